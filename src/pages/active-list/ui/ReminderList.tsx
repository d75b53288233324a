import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useMemo, useState, type ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import {useCompletionActions} from '../../../features/complete-reminder';
import {useDeleteAction} from '../../../features/delete-reminder';
import {strings} from '../../../shared/locale';
import {WindowedList, type WindowBinding, type WindowItem} from '../../../shared/paging';
import {spacing} from '../../../shared/theme';
import {MessageSpacer, SectionHeading} from '../../../shared/ui';
import {SyncRefreshControl} from '../../../widgets/sync-status';
import type {ActiveReminder} from '../api/activeListQueries';
import type {DueGroup} from '../model/dueGroups';
import {ReminderRow, type RowActions} from './ReminderRow';
import {RescheduleMenu} from './RescheduleMenu';
import {IsRemovingRowContext, SlidingCell} from './SlidingCell';
import {useRemovalTransition} from './useRemovalTransition';

interface ReminderListProps extends WindowBinding<ActiveReminder, DueGroup, readonly string[]> {
  /** Scrolls away with the rows. */
  Header?: ComponentType;
  isServerConnected: boolean;
}

/** Memoized, because its page renders on each keystroke and each change of focus. */
export const ReminderList = memo(function ReminderListView({
  listWindow,
  listRef,
  onScroll,
  Header,
  isServerConnected,
}: ReminderListProps) {
  const navigation = useNavigation();
  const {markDone} = useCompletionActions();
  const deleteWithUndo = useDeleteAction();
  const {visibleWindow, isRemovingRow, removeAfterHold} = useRemovalTransition(listWindow, listRef);
  const [menuReminder, setMenuReminder] = useState<ActiveReminder | null>(null);
  const terms = visibleWindow.criteria;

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
    (item: WindowItem<ActiveReminder, DueGroup>) =>
      item.type === 'heading' ? (
        <SectionHeading
          title={strings.activeList.groups[item.section]}
          count={item.rowCount}
          isDanger={item.section === 'overdue'}
          style={styles.heading}
        />
      ) : (
        <ReminderRow
          reminder={item.row}
          group={item.section}
          terms={terms}
          hasSyncBadge={isServerConnected}
          actions={actions}
        />
      ),
    [terms, isServerConnected, actions],
  );

  return (
    <IsRemovingRowContext value={isRemovingRow}>
      <WindowedList
        listWindow={visibleWindow}
        listRef={listRef}
        onScroll={onScroll}
        renderItem={renderItem}
        CellRendererComponent={SlidingCell}
        ListHeaderComponent={Header}
        ListFooterComponent={MessageSpacer}
        refreshControl={isServerConnected ? <SyncRefreshControl /> : undefined}
      />
      <RescheduleMenu reminder={menuReminder} onClose={() => setMenuReminder(null)} />
    </IsRemovingRowContext>
  );
});

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.gutter},
});
