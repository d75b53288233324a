import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import Svg, {Rect} from 'react-native-svg';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {createThemedStyles, durationsMs, spacing, useAppTheme} from '../../../shared/theme';
import {getWeekday} from '../../../shared/time';
import {AppText, SectionHeading} from '../../../shared/ui';
import {scaleShare, type DatedCounts} from '../model/statistics';

const BAR_WIDTH = 32;
const MAX_BAR_HEIGHT = 80;
const MAX_BLOCK_COUNT = 8;
const MAX_BLOCK_PITCH = 16;
const BLOCK_GAP = 3;
/** Seven labels share the width, so they cannot grow with the full font scale. */
const MAX_LABEL_SCALE = 1.15;

export function DailyBarChart({days}: {days: DatedCounts[]}) {
  const styles = useStyles();
  const {formatter} = useDisplayTime();
  const {title} = strings.statistics.daily;
  const highestCount = Math.max(...days.map(day => day.completedCount), 1);
  const highestBlockCount = Math.min(highestCount, MAX_BLOCK_COUNT);
  const blockPitch = Math.min(Math.floor(MAX_BAR_HEIGHT / highestBlockCount), MAX_BLOCK_PITCH);

  const columns = days.map(({startDate, completedCount}, index) => {
    const isToday = index === days.length - 1;
    const formatDay = (width: 'short' | 'long') =>
      isToday ? strings.dates.today : formatter.formatWeekday(getWeekday(startDate), width);
    const summary = `${formatDay('long')} ${completedCount}`;
    return {completedCount, isToday, label: formatDay('short'), summary};
  });
  const summary = `${title}: ${columns.map(column => column.summary).join(', ')}`;

  return (
    <>
      <SectionHeading title={title} style={styles.heading} />
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        {columns.map(({completedCount, isToday, label}, index) => (
          <View key={index} style={styles.column}>
            <AppText variant="tag" maxFontSizeMultiplier={MAX_LABEL_SCALE} numberOfLines={1}>
              {completedCount}
            </AppText>
            {completedCount === 0 ? (
              <View style={styles.baseline} />
            ) : (
              <BlockBar
                blockCount={scaleShare(completedCount, highestCount, highestBlockCount)}
                blockPitch={blockPitch}
                isEmphasized={isToday}
              />
            )}
            <AppText
              variant="caption"
              color={isToday ? 'foreground' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

interface BlockBarProps {
  blockCount: number;
  blockPitch: number;
  isEmphasized: boolean;
}

function BlockBar({blockCount, blockPitch, isEmphasized}: BlockBarProps) {
  const styles = useStyles();
  const {colors} = useAppTheme();
  const height = blockCount * blockPitch;
  const growth = useSharedValue(0);
  const growthStyle = useAnimatedStyle(() => ({transform: [{scaleY: growth.get()}]}));
  useEffect(() => growth.set(withTiming(1, {duration: durationsMs.slow})), [growth]);
  return (
    <Animated.View style={[styles.bar, growthStyle]}>
      <Svg width={BAR_WIDTH} height={height}>
        {Array.from({length: blockCount}, (_, index) => (
          <Rect
            key={index}
            y={index * blockPitch + BLOCK_GAP}
            width={BAR_WIDTH}
            height={blockPitch - BLOCK_GAP}
            fill={isEmphasized ? colors.foreground : colors.textSecondary}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  heading: {paddingTop: 28},
  chart: {flexDirection: 'row', alignItems: 'flex-end', minHeight: MAX_BAR_HEIGHT + 40},
  column: {flex: 1, alignItems: 'center', gap: 2},
  bar: {transformOrigin: 'bottom'},
  baseline: {
    width: BAR_WIDTH,
    height: 2,
    marginTop: BLOCK_GAP,
    backgroundColor: colors.strokeMuted,
  },
  label: {marginTop: spacing.xs},
}));
