import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {
  WindowedList,
  type HeadingItem,
  type WindowBinding,
  type WindowItem,
} from '../../../shared/paging';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import type {LocalDate} from '../../../shared/time';
import {MessageSpacer, SectionHeading} from '../../../shared/ui';
import type {HistoryCriteria, HistoryEntry} from '../model/historyEntry';
import {HistoryRow} from './HistoryRow';

/** Memoized, because its page renders on each keystroke and each change of focus. */
export const HistoryList = memo(function HistoryListView(
  props: WindowBinding<HistoryEntry, LocalDate, HistoryCriteria>,
) {
  return <WindowedList {...props} renderItem={renderItem} ListFooterComponent={MessageSpacer} />;
});

function renderItem(item: WindowItem<HistoryEntry, LocalDate>, index: number) {
  if (item.type === 'row') return <HistoryRow entry={item.row} />;
  return <DayHeading heading={item} isFirst={index === 0} />;
}

function DayHeading({heading, isFirst}: {heading: HeadingItem<LocalDate>; isFirst: boolean}) {
  const {formatter} = useDisplayTime();
  return (
    <SectionHeading
      title={formatter.formatRelativeLocalDate(heading.section)}
      count={heading.rowCount}
      style={[styles.heading, isFirst && styles.firstHeading]}
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: spacing.gutter},
  firstHeading: {paddingTop: 14},
});
