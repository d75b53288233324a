import {G, Line, Rect} from 'react-native-svg';
import {sizes, useAppTheme} from '../../../shared/theme';

export const PLOT_HEIGHT = 128;
export const GRID_PERCENTS = [100, 50, 0];

const PLOT_PADDING = 8;
const POINT_SIZE = 8;
const SELECTED_POINT_SIZE = 12;

interface TrendPlotProps {
  width: number;
  /** Null is a gap in the line. */
  percents: (number | null)[];
  selectedIndex: number;
}

function getY(percent: number): number {
  return PLOT_PADDING + (1 - percent / 100) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

/** The shapes of the trend chart. Each point is centered in an equal share of `width`. */
export function TrendPlot({width, percents, selectedIndex}: TrendPlotProps) {
  const {colors} = useAppTheme();
  const columnWidth = width / percents.length;
  const getX = (index: number) => (index + 0.5) * columnWidth;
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
      {percents.map((percent, index) => {
        if (percent === null) return null;
        const nextPercent = percents[index + 1] ?? null;
        const size = index === selectedIndex ? SELECTED_POINT_SIZE : POINT_SIZE;
        return (
          <G key={index}>
            {nextPercent !== null && (
              <Line
                x1={getX(index)}
                y1={getY(percent)}
                x2={getX(index + 1)}
                y2={getY(nextPercent)}
                stroke={colors.foreground}
                strokeWidth={sizes.border}
              />
            )}
            <Rect
              x={getX(index) - size / 2}
              y={getY(percent) - size / 2}
              width={size}
              height={size}
              fill={colors.foreground}
            />
          </G>
        );
      })}
    </G>
  );
}
