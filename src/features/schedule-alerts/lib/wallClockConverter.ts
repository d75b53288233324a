import {DAY_MS, toLocalDateTime, toTimestamp, type LocalDateTime} from '../../../shared/time';

const WEEK_MS = 7 * DAY_MS;

function parseAsUtc({date, time}: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * Returns `toTimestamp` for one zone. On a phone each offset lookup is a native call, so the result
 * looks up one offset per week, and calls `toTimestamp` only near a change of offset.
 */
export function createWallClockConverter(timeZone: string): (value: LocalDateTime) => number {
  const offsetByWeekIndex = new Map<number, number>();

  function getOffsetAtWeekStart(weekIndex: number): number {
    const timestamp = weekIndex * WEEK_MS;
    const offsetMs =
      offsetByWeekIndex.get(weekIndex) ??
      parseAsUtc(toLocalDateTime(timestamp, timeZone)) - timestamp;
    offsetByWeekIndex.set(weekIndex, offsetMs);
    return offsetMs;
  }

  return value => {
    const utcValue = parseAsUtc(value);
    const offsetBefore = getOffsetAtWeekStart(Math.floor((utcValue - DAY_MS) / WEEK_MS));
    const offsetAfter = getOffsetAtWeekStart(Math.ceil((utcValue + DAY_MS) / WEEK_MS));
    return offsetBefore === offsetAfter ? utcValue - offsetBefore : toTimestamp(value, timeZone);
  };
}
