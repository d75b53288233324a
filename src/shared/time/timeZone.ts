import {DateTime, IANAZone, SystemZone, type Zone} from 'luxon';
import {
  addDays,
  getDateParts,
  getTimeParts,
  MINUTE_MS,
  type LocalDate,
  type LocalTime,
} from './localDate';

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

/** The current time and zone. Domain code receives it as a parameter. */
export interface TimeContext {
  now: number;
  timeZone: string;
}

export function isSupportedTimeZone(timeZone: string): boolean {
  return IANAZone.create(timeZone).isValid;
}

/** An older system rejects a name that its zone database lacks. The system zone replaces it. */
function resolveZone(timeZone: string): Zone {
  return isSupportedTimeZone(timeZone) ? IANAZone.create(timeZone) : SystemZone.instance;
}

/**
 * Returns the instant of a wall-clock time. A time that daylight saving skips moves forward by the
 * gap, and a doubled time takes its first instance.
 */
export function toTimestamp({date, time}: LocalDateTime, timeZone: string): number {
  const dateTime = DateTime.fromObject(
    {...getDateParts(date), ...getTimeParts(time)},
    {zone: resolveZone(timeZone)},
  );
  return Math.min(...dateTime.getPossibleOffsets().map(instance => instance.toMillis()));
}

/** Returns the date and time of `timestamp` in UTC, without an offset lookup. */
export function toUtcDateTime(timestamp: number): LocalDateTime {
  const isoText = new Date(timestamp).toISOString();
  return {date: isoText.slice(0, 10), time: isoText.slice(11, 16)};
}

export function toLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  return toUtcDateTime(timestamp + resolveZone(timeZone).offset(timestamp) * MINUTE_MS);
}

export function getToday({now, timeZone}: TimeContext): LocalDate {
  return toLocalDateTime(now, timeZone).date;
}

export function getStartOfDay(date: LocalDate, timeZone: string): number {
  return toTimestamp({date, time: '00:00'}, timeZone);
}

/** Returns the last whole second of the day, 23:59:59. */
export function getEndOfDay(date: LocalDate, timeZone: string): number {
  return getStartOfDay(addDays(date, 1), timeZone) - 1000;
}

/** Returns the date on which `time` next occurs: today when it is still ahead, else tomorrow. */
export function getNextDateOfTime(time: LocalTime, context: TimeContext): LocalDate {
  const today = getToday(context);
  const isAhead = toTimestamp({date: today, time}, context.timeZone) > context.now;
  return isAhead ? today : addDays(today, 1);
}
