import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CalendarIssue} from '../../../features/calendar-files';
import {strings} from '../../../shared/locale';
import {spacing} from '../../../shared/theme';
import {AppButton, AppText, Tag} from '../../../shared/ui';

const INITIAL_TITLE_COUNT = 3;
const TITLE_PAGE_SIZE = 50;

export function CalendarIssueItem({issue: {kind, titles}}: {issue: CalendarIssue}) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_TITLE_COUNT);
  const {title, effect} = strings.calendar.issues[kind];
  const nextCount = Math.min(titles.length - visibleCount, TITLE_PAGE_SIZE);
  return (
    <View style={styles.item}>
      <View style={styles.heading}>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        <Tag label={String(titles.length)} />
      </View>
      <AppText variant="metadata" color="textSecondary">
        {effect}
      </AppText>
      {titles.slice(0, visibleCount).map((itemTitle, index) => (
        <AppText key={index} variant="secondary" numberOfLines={1}>
          {`> ${itemTitle}`}
        </AppText>
      ))}
      {nextCount > 0 && (
        <AppButton
          variant="link"
          label={strings.calendar.showMore(nextCount)}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
          style={styles.showMore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {gap: 2, paddingVertical: spacing.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
  showMore: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
});
