import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {AppText, SectionHeading, useHaptics} from '../../../shared/ui';
import {getCompletionPercent, type DatedCounts} from '../model/statistics';
import {ChartCanvas} from './ChartCanvas';
import {GRID_PERCENTS, PLOT_HEIGHT, TrendPlot} from './TrendPlot';

const text = strings.statistics.trend;

export function WeeklyTrendChart({weeks}: {weeks: DatedCounts[]}) {
  const {formatter} = useDisplayTime();
  const triggerHaptic = useHaptics();
  const currentIndex = weeks.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);

  const points = weeks.map((week, index) => {
    const percent = getCompletionPercent(week);
    const date = formatter.formatDayAndMonth(week.startDate);
    const totalCount = week.completedCount + week.stillOverdueCount;
    return {
      percent,
      date,
      name: index === currentIndex ? text.thisWeek : text.weekOf(date),
      result:
        percent === null ? text.noResult : text.result(percent, week.completedCount, totalCount),
    };
  });
  const percents = points.map(point => point.percent);

  return (
    <>
      <SectionHeading title={text.title} style={styles.heading} />
      <View accessible style={[styles.spread, styles.readout]}>
        <AppText variant="secondary">{points[selectedIndex]?.name}</AppText>
        <AppText variant="chip">{points[selectedIndex]?.result}</AppText>
      </View>
      <View style={styles.chart}>
        <View aria-hidden style={styles.percentAxis}>
          {GRID_PERCENTS.map(percent => (
            <AxisLabel key={percent} label={strings.statistics.percent(percent)} />
          ))}
        </View>
        <View style={styles.fill}>
          <ChartCanvas
            height={PLOT_HEIGHT}
            renderShapes={width => (
              <TrendPlot width={width} percents={percents} selectedIndex={selectedIndex} />
            )}
          />
          <View aria-hidden style={[styles.spread, styles.weekAxis]}>
            <AxisLabel label={points[0]?.date} />
            <AxisLabel label={text.thisWeek} />
          </View>
          <View role="radiogroup" aria-label={text.title} style={styles.targets}>
            {points.map(({name, result}, index) => (
              <Pressable
                key={name}
                role="radio"
                aria-label={`${name}, ${result}`}
                aria-checked={index === selectedIndex}
                onPress={() => {
                  triggerHaptic('selection');
                  setSelectedIndex(index);
                }}
                style={styles.fill}
              />
            ))}
          </View>
        </View>
      </View>
    </>
  );
}

function AxisLabel({label}: {label?: string}) {
  return (
    <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  readout: {paddingBottom: spacing.sm},
  heading: {paddingTop: 28},
  chart: {flexDirection: 'row', gap: spacing.sm},
  percentAxis: {height: PLOT_HEIGHT, justifyContent: 'space-between', paddingVertical: 1},
  weekAxis: {paddingTop: spacing.xs},
  targets: {position: 'absolute', inset: 0, flexDirection: 'row'},
});
