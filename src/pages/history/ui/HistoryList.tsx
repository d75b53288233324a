import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {memo, useEffect, useMemo, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {MessageSpacer, SectionHeading} from '../../../shared/ui';
import {
  buildHistoryItems,
  type DayHeading,
  type HistoryBatch,
  type HistoryCriteria,
  type HistoryItem,
} from '../model/historyEntry';
import {HistoryRow} from './HistoryRow';

interface HistoryListProps {
  batches: HistoryBatch[];
  criteria: HistoryCriteria;
  onEndReached: () => void;
}

/** Memoized, because its page renders on each keystroke and each change of focus. */
export const HistoryList = memo(function HistoryListView({
  batches,
  criteria,
  onEndReached,
}: HistoryListProps) {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const items = useMemo(() => buildHistoryItems(batches), [batches]);
  const criteriaKey = JSON.stringify(criteria);
  useEffect(() => listRef.current?.scrollToOffset({offset: 0, animated: false}), [criteriaKey]);
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      // A new completion must appear at the top, not above the visible rows.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={MessageSpacer}
    />
  );
});

function renderItem({item, index}: {item: HistoryItem; index: number}) {
  if (item.kind === 'entry') return <HistoryRow entry={item.entry} />;
  return <HistoryDayHeading heading={item} isFirst={index === 0} />;
}

function HistoryDayHeading({heading, isFirst}: {heading: DayHeading; isFirst: boolean}) {
  const {formatter} = useDisplayTime();
  return (
    <SectionHeading
      title={formatter.formatRelativeDate(heading.key)}
      count={heading.entryCount}
      style={[styles.heading, isFirst && styles.firstHeading]}
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.gutter},
  firstHeading: {paddingTop: 14},
});
