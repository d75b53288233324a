import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useMemo, useRef, useState, type ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import {useCompletionActions} from '../../../features/complete-reminder';
import {useDeleteAction} from '../../../features/delete-reminder';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {MessageSpacer, SectionHeading} from '../../../shared/ui';
import {SyncRefreshControl} from '../../../widgets/sync-status';
import type {ActiveReminder} from '../api/activeListQueries';
import type {ActiveListItem} from '../model/useActiveList';
import {ReminderRow, type RowActions} from './ReminderRow';
import {RescheduleMenu} from './RescheduleMenu';
import {IsRemovingRowContext, SlidingCell} from './SlidingCell';
import {useRemovalTransition} from './useRemovalTransition';

interface ReminderListProps {
  items: ActiveListItem[];
  terms: readonly string[];
  /** Scrolls away with the rows. */
  Header?: ComponentType;
  isServerConnected: boolean;
  onEndReached: () => void;
}

const getItemKey = (item: ActiveListItem) =>
  item.type === 'heading' ? item.group : item.reminder.id;
const getItemType = (item: ActiveListItem) => item.type;

/** Memoized, because its page renders on each keystroke and each change of focus. */
export const ReminderList = memo(function ReminderListView({
  items,
  terms,
  Header,
  isServerConnected,
  onEndReached,
}: ReminderListProps) {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<ActiveListItem>>(null);
  const {markDone} = useCompletionActions();
  const deleteWithUndo = useDeleteAction();
  const {visibleItems, isRemovingRow, removeAfterHold} = useRemovalTransition(items, listRef);
  const [menuReminder, setMenuReminder] = useState<ActiveReminder | null>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({offset: 0, animated: false}), [terms]);

  const actions = useMemo<RowActions>(
    () => ({
      openDetail: ({id}) => navigation.navigate('ReminderDetail', {reminderId: id}),
      openMenu: setMenuReminder,
      markDone: reminder => removeAfterHold(markDone(reminder)),
      deleteReminder: ({id}) => removeAfterHold(deleteWithUndo(id)),
    }),
    [navigation, markDone, deleteWithUndo, removeAfterHold],
  );

  const renderItem = useCallback(
    ({item}: {item: ActiveListItem}) =>
      item.type === 'heading' ? (
        <SectionHeading
          title={strings.activeList.groups[item.group]}
          count={item.count}
          isDanger={item.group === 'overdue'}
          style={styles.heading}
        />
      ) : (
        <ReminderRow
          reminder={item.reminder}
          group={item.group}
          terms={terms}
          hasSyncBadge={isServerConnected}
          actions={actions}
        />
      ),
    [terms, isServerConnected, actions],
  );

  return (
    <IsRemovingRowContext value={isRemovingRow}>
      <FlashList
        ref={listRef}
        data={visibleItems}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        CellRendererComponent={SlidingCell}
        ListHeaderComponent={Header}
        ListFooterComponent={MessageSpacer}
        refreshControl={isServerConnected ? <SyncRefreshControl /> : undefined}
        onEndReached={onEndReached}
        onEndReachedThreshold={0.5}
        // The default keeps the first visible row still, which hides a row added above it.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <RescheduleMenu reminder={menuReminder} onClose={() => setMenuReminder(null)} />
    </IsRemovingRowContext>
  );
});

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.gutter},
});
