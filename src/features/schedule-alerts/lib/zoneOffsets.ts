import {
  addDays,
  DAY_MS,
  getUtcMidnight,
  HOUR_MS,
  MINUTE_MS,
  toUtcDateTime,
} from '../../../shared/time';
import type {AlertContext} from '../model/alert';

/** No zone changes its offset twice within this time. */
const MIN_PERIOD_MS = 7 * DAY_MS;
/** The largest daylight saving change of any zone. */
const MAX_OFFSET_CHANGE_MS = 2 * HOUR_MS;

/** Wall-clock times, read as UTC timestamps, that convert to instants with one offset. */
export interface OffsetPeriod {
  /** The first wall-clock time after the period. */
  wallClockEnd: number;
  offsetMs: number;
}

export interface ZoneOffsets {
  /** Consecutive, from yesterday on. */
  periods: OffsetPeriod[];
  /** The smallest offset of the periods. */
  minOffsetMs: number;
  /** An upper bound of the offset, also after the last period. */
  maxOffsetMs: number;
}

/** Samples `convertWallClock` from yesterday to `dayCount` days ahead, so that SQL can apply it. */
export function getZoneOffsets(context: AlertContext, dayCount: number): ZoneOffsets {
  const getOffsetMs = (wallClock: number) =>
    wallClock - context.convertWallClock(toUtcDateTime(wallClock));

  /** Bisects the range, and returns the periods that end within it. */
  function listEndingPeriods(start: number, end: number): OffsetPeriod[] {
    const minuteCount = (end - start) / MINUTE_MS;
    if (end - start <= MIN_PERIOD_MS && getOffsetMs(start) === getOffsetMs(end)) return [];
    if (minuteCount === 1) return [{wallClockEnd: end, offsetMs: getOffsetMs(start)}];
    const middle = start + Math.floor(minuteCount / 2) * MINUTE_MS;
    return [...listEndingPeriods(start, middle), ...listEndingPeriods(middle, end)];
  }

  const start = getUtcMidnight(addDays(context.today, -1));
  const end = getUtcMidnight(addDays(context.today, dayCount));
  const periods = [
    ...listEndingPeriods(start, end),
    {wallClockEnd: end, offsetMs: getOffsetMs(end)},
  ];
  const offsets = periods.map(period => period.offsetMs);
  return {
    periods,
    minOffsetMs: Math.min(...offsets),
    maxOffsetMs: Math.max(...offsets) + MAX_OFFSET_CHANGE_MS,
  };
}
