import {useState} from 'react';
import {View} from 'react-native';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {createThemedStyles, sizes, spacing, useIsTextLarge} from '../../../shared/theme';
import {AppText, SectionHeading} from '../../../shared/ui';
import {getCompletionPercent, getOnTimePercent, type DatedCounts} from '../model/statistics';
import {ChartCanvas} from './ChartCanvas';
import {GRID_PERCENTS, PLOT_HEIGHT, TrendPlot} from './TrendPlot';
import {WeekSlider} from './WeekSlider';

const text = strings.statistics.trend;
/** Larger axis labels would overlap. The legend has the figures at full size. */
const MAX_AXIS_FONT_SCALE = 1.6;

function formatCompletionResult(week: DatedCounts): string {
  const percent = getCompletionPercent(week);
  const totalCount = week.completedCount + week.stillOverdueCount;
  return percent === null ? text.noResult : text.result(percent, week.completedCount, totalCount);
}

function formatOnTimeResult(week: DatedCounts): string {
  const percent = getOnTimePercent(week);
  if (percent === null) return text.noCompletions;
  return text.result(percent, week.onTimeCount, week.completedCount);
}

export function WeeklyTrendChart({weeks}: {weeks: DatedCounts[]}) {
  const styles = useStyles();
  const {formatter} = useDisplayTime();
  const isTextLarge = useIsTextLarge();
  const currentIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const [firstWeek] = weeks;
  const selectedWeek = weeks[selectedIndex];
  if (!firstWeek || !selectedWeek) return null;

  const weekName =
    selectedIndex === currentIndex
      ? text.thisWeek
      : text.weekOf(formatter.formatDayAndMonth(selectedWeek.startDate));
  const completionResult = formatCompletionResult(selectedWeek);
  const onTimeResult = formatOnTimeResult(selectedWeek);
  const spokenPercents = weeks.map(getCompletionPercent).map(strings.statistics.spokenPercent);

  return (
    <>
      <SectionHeading
        title={text.title}
        count={weekName}
        style={[styles.heading, isTextLarge && styles.stackedHeading]}
      />
      <LegendRow name={text.completed} result={completionResult} />
      <LegendRow name={text.onTime} result={onTimeResult} isSecondary />
      <View style={styles.chart}>
        <View aria-hidden style={styles.percentAxis}>
          {GRID_PERCENTS.map(percent => (
            <AxisLabel key={percent} label={strings.statistics.percent(percent)} />
          ))}
        </View>
        <View style={styles.plot}>
          <WeekSlider
            label={`${text.title}: ${spokenPercents.join(', ')}`}
            valueText={text.spokenWeek(weekName, completionResult, onTimeResult)}
            weekCount={weeks.length}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          >
            <ChartCanvas
              height={PLOT_HEIGHT}
              renderShapes={width => (
                <TrendPlot width={width} weeks={weeks} selectedIndex={selectedIndex} />
              )}
            />
          </WeekSlider>
          <View aria-hidden style={styles.weekAxis}>
            <AxisLabel label={formatter.formatDayAndMonth(firstWeek.startDate)} />
            <AxisLabel label={text.thisWeek} />
          </View>
        </View>
      </View>
    </>
  );
}

function LegendRow({
  name,
  result,
  isSecondary,
}: {
  name: string;
  result: string;
  isSecondary?: boolean;
}) {
  const styles = useStyles();
  return (
    <View accessible style={useIsTextLarge() ? styles.stackedLegendRow : styles.legendRow}>
      <View style={styles.legendName}>
        <View style={[styles.legendPoint, !isSecondary && styles.solidPoint]} />
        <AppText variant="secondary">{name}</AppText>
      </View>
      <AppText variant="secondary">{result}</AppText>
    </View>
  );
}

function AxisLabel({label}: {label: string}) {
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
      {label}
    </AppText>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  heading: {paddingTop: 28},
  // Large text is always stacked: wrapping for some weeks only would move the plot under the finger.
  stackedHeading: {flexDirection: 'column', flexWrap: 'nowrap'},
  stackedLegendRow: {paddingBottom: spacing.xs},
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  legendPoint: {width: 10, height: 10, borderWidth: sizes.border, borderColor: colors.foreground},
  solidPoint: {backgroundColor: colors.foreground},
  legendName: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  chart: {flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.md},
  percentAxis: {height: PLOT_HEIGHT, justifyContent: 'space-between', paddingVertical: 1},
  plot: {flex: 1},
  weekAxis: {flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.xs},
}));
