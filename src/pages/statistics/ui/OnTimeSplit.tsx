import {StyleSheet, View} from 'react-native';
import {Rect} from 'react-native-svg';
import {strings} from '../../../shared/locale';
import {sizes, spacing, useAppTheme} from '../../../shared/theme';
import {AppText, SectionHeading} from '../../../shared/ui';
import {scaleShare, type RangeCounts} from '../model/statistics';
import {ChartCanvas} from './ChartCanvas';

const BLOCK_COUNT = 20;
const BLOCK_HEIGHT = 20;
const BLOCK_GAP = 3;

const text = strings.statistics.split;

/** On-time blocks are solid and overdue blocks are hollow, so color is not the only difference. */
export function OnTimeSplit({counts: {completedCount, onTimeCount}}: {counts: RangeCounts}) {
  const {colors} = useAppTheme();
  const overdueCount = completedCount - onTimeCount;
  const onTimeBlockCount = scaleShare(onTimeCount, completedCount, BLOCK_COUNT);
  const summary = `${text.title}: ${text.onTime(onTimeCount)}, ${text.overdue(overdueCount)}`;

  function getBlockPaint(index: number) {
    if (completedCount === 0) return {fill: colors.fillStrong, stroke: colors.fillStrong};
    if (index < onTimeBlockCount) return {fill: colors.foreground, stroke: colors.foreground};
    return {fill: 'none', stroke: colors.danger};
  }

  function renderBlocks(width: number) {
    const blockPitch = (width + BLOCK_GAP) / BLOCK_COUNT;
    return Array.from({length: BLOCK_COUNT}, (_, index) => (
      <Rect
        key={index}
        x={index * blockPitch + sizes.border / 2}
        y={sizes.border / 2}
        width={blockPitch - BLOCK_GAP - sizes.border}
        height={BLOCK_HEIGHT - sizes.border}
        strokeWidth={sizes.border}
        {...getBlockPaint(index)}
      />
    ));
  }

  return (
    <>
      <SectionHeading title={text.title} style={styles.heading} />
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <ChartCanvas height={BLOCK_HEIGHT} renderShapes={renderBlocks} />
        <View style={styles.legend}>
          <AppText variant="secondary">{text.onTime(onTimeCount)}</AppText>
          <AppText variant="secondary" color={overdueCount > 0 ? 'danger' : 'textSecondary'}>
            {text.overdue(overdueCount)}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 28},
  chart: {gap: spacing.sm, paddingTop: spacing.xs},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});
