import {DAY_MS, toLocalDateTime, toTimestamp, type LocalDateTime} from '../../../shared/time';

/** The distances between offset lookups, coarsest first. */
const LOOKUP_STEPS_MS = [7 * DAY_MS, DAY_MS];

function parseAsUtc({date, time}: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * Returns `toTimestamp` for one zone. On a phone each offset lookup is a native call, so the result
 * looks up one offset per week, and calls `toTimestamp` only near a change of offset.
 */
export function createWallClockConverter(timeZone: string): (value: LocalDateTime) => number {
  const offsetByTimestamp = new Map<number, number>();

  function getOffsetMs(timestamp: number): number {
    const offsetMs =
      offsetByTimestamp.get(timestamp) ??
      parseAsUtc(toLocalDateTime(timestamp, timeZone)) - timestamp;
    offsetByTimestamp.set(timestamp, offsetMs);
    return offsetMs;
  }

  return value => {
    // The true instant is less than a day from this one.
    const utcValue = parseAsUtc(value);
    for (const stepMs of LOOKUP_STEPS_MS) {
      const offsetBefore = getOffsetMs(Math.floor((utcValue - DAY_MS) / stepMs) * stepMs);
      const offsetAfter = getOffsetMs(Math.ceil((utcValue + DAY_MS) / stepMs) * stepMs);
      if (offsetBefore === offsetAfter) return utcValue - offsetBefore;
    }
    return toTimestamp(value, timeZone);
  };
}
