import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {getWeekday} from '../../../shared/time';
import {AppText, SectionHeading} from '../../../shared/ui';
import {scaleShare, type DatedCounts} from '../model/statistics';
import {BlockBar} from './BlockBar';

const MAX_BAR_LENGTH = 80;
const MAX_BLOCK_COUNT = 8;
const MAX_BLOCK_PITCH = 16;
/** The width of "Today", the longest label, at the default text size. */
const LABEL_WIDTH = 35;

/** Shows a column for each day, or a row for each where seven labels do not fit side by side. */
export function DailyBarChart({days}: {days: DatedCounts[]}) {
  const {formatter} = useDisplayTime();
  const {width, fontScale} = useWindowDimensions();
  const {title} = strings.statistics.daily;
  const labelWidth = LABEL_WIDTH * fontScale;
  const isHorizontal = labelWidth * days.length > width - 2 * spacing.gutter;
  const highestCount = Math.max(...days.map(day => day.completedCount), 1);
  const highestBlockCount = Math.min(highestCount, MAX_BLOCK_COUNT);
  const maxBarLength = isHorizontal ? width / 3 : MAX_BAR_LENGTH;
  const blockPitch = Math.min(Math.floor(maxBarLength / highestBlockCount), MAX_BLOCK_PITCH);

  const bars = days.map(({startDate, completedCount}, index) => {
    const isCurrentDay = index === days.length - 1;
    const formatDay = (length: 'short' | 'long') =>
      isCurrentDay ? strings.dates.today : formatter.formatWeekday(getWeekday(startDate), length);
    const summary = `${formatDay('long')} ${completedCount}`;
    return {completedCount, isCurrentDay, label: formatDay('short'), summary};
  });
  const summary = `${title}: ${bars.map(bar => bar.summary).join(', ')}`;

  return (
    <>
      <SectionHeading title={title} style={styles.heading} />
      <View
        accessible
        role="img"
        aria-label={summary}
        style={isHorizontal ? styles.rows : styles.columns}
      >
        {bars.map(({completedCount, isCurrentDay, label}, index) => (
          <View key={index} style={isHorizontal ? styles.row : styles.column}>
            <AppText
              variant="caption"
              color={isCurrentDay ? 'foreground' : 'textSecondary'}
              numberOfLines={1}
              style={isHorizontal ? {width: labelWidth} : styles.columnLabel}
            >
              {label}
            </AppText>
            <BlockBar
              blockCount={scaleShare(completedCount, highestCount, highestBlockCount)}
              blockPitch={blockPitch}
              isEmphasized={isCurrentDay}
              isHorizontal={isHorizontal}
            />
            <AppText variant="tag" numberOfLines={1}>
              {completedCount}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 28},
  columns: {flexDirection: 'row', minHeight: MAX_BAR_LENGTH + 40},
  column: {flex: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: 2},
  columnLabel: {marginTop: spacing.xs},
  rows: {gap: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
