/** A calendar date without a zone, as `YYYY-MM-DD`. String order is date order. */
export type LocalDate = string;
/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;

interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the timestamp of `date` at 00:00 UTC. Arithmetic on it is free of daylight saving. */
export function getUtcMidnight(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function getUtcDate(timestamp: number): LocalDate {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function getDateParts(date: LocalDate): DateParts {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return {year, month, day};
}

export function getTimeParts(time: LocalTime): {hour: number; minute: number} {
  const [hour = NaN, minute = NaN] = time.split(':').map(Number);
  return {hour, minute};
}

/** A `month` past 12 carries into the year. A `day` past the month's end becomes its last day. */
export function buildLocalDate({year, month, day}: DateParts): LocalDate {
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return getUtcDate(Date.UTC(year, month - 1, Math.min(day, lastDay)));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(getUtcMidnight(date) + dayCount * DAY_MS);
}

export function getDayDifference(startDate: LocalDate, endDate: LocalDate): number {
  return (getUtcMidnight(endDate) - getUtcMidnight(startDate)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(getUtcMidnight(date)).getUTCDay();
}

/** Returns the first date on or after `date` that falls on `weekday`. */
export function findWeekdayOnOrAfter(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

export function getStartOfWeek(date: LocalDate, firstWeekday: number): LocalDate {
  return findWeekdayOnOrAfter(addDays(date, -6), firstWeekday);
}

/** Returns the seven weekday numbers, starting with `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({length: 7}, (_, offset) => (firstWeekday + offset) % 7);
}
