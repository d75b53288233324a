import {G, Line, Rect} from 'react-native-svg';
import {sizes, useAppTheme} from '../../../shared/theme';
import {getCompletionPercent, getOnTimePercent, type RangeCounts} from '../model/statistics';

export const PLOT_HEIGHT = 108;
export const GRID_PERCENTS = [100, 50, 0];

const PLOT_PADDING = 8;
const POINT_SIZE = 6;
const SELECTED_POINT_SIZE = 10;

interface TrendPlotProps {
  width: number;
  weeks: RangeCounts[];
  selectedIndex: number;
}

interface TrendLineProps {
  /** Null is a gap in the line. */
  percents: (number | null)[];
  columnWidth: number;
  selectedIndex: number;
  /** Draws a dashed line with hollow points. */
  isSecondary?: boolean;
}

function getY(percent: number): number {
  return PLOT_PADDING + (1 - percent / 100) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

/** The shapes of the trend chart. Each week is centered in an equal share of `width`. */
export function TrendPlot({width, weeks, selectedIndex}: TrendPlotProps) {
  const {colors} = useAppTheme();
  const columnWidth = width / weeks.length;
  const layout = {columnWidth, selectedIndex};
  return (
    <G>
      <Rect
        x={selectedIndex * columnWidth}
        width={columnWidth}
        height={PLOT_HEIGHT}
        rx={sizes.radiusSmall}
        fill={colors.fillSubtle}
      />
      {GRID_PERCENTS.map(percent => (
        <Line
          key={percent}
          x2={width}
          y1={getY(percent)}
          y2={getY(percent)}
          stroke={colors.strokeMuted}
          strokeDasharray="2 4"
        />
      ))}
      <TrendLine {...layout} isSecondary percents={weeks.map(getOnTimePercent)} />
      <TrendLine {...layout} percents={weeks.map(getCompletionPercent)} />
    </G>
  );
}

function TrendLine({percents, columnWidth, selectedIndex, isSecondary}: TrendLineProps) {
  const {colors} = useAppTheme();
  const getX = (index: number) => (index + 0.5) * columnWidth;
  return percents.map((percent, index) => {
    if (percent === null) return null;
    const nextPercent = percents[index + 1] ?? null;
    const size = index === selectedIndex ? SELECTED_POINT_SIZE : POINT_SIZE;
    return (
      <G key={index} stroke={colors.foreground} strokeWidth={sizes.border}>
        {nextPercent !== null && (
          <Line
            x1={getX(index)}
            y1={getY(percent)}
            x2={getX(index + 1)}
            y2={getY(nextPercent)}
            strokeDasharray={isSecondary ? '3 3' : undefined}
          />
        )}
        <Rect
          x={getX(index) - size / 2}
          y={getY(percent) - size / 2}
          width={size}
          height={size}
          fill={isSecondary ? colors.background : colors.foreground}
        />
      </G>
    );
  });
}
