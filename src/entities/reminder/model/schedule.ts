import {
  addDays,
  getEndOfDay,
  toLocalDateTime,
  toTimestamp,
  type LocalDate,
  type LocalTime,
} from '../../../shared/time';
import {getNextRuleDate, normalizeRepeatRule, type RepeatRule} from './repeatRule';

/** When a reminder is due, as the user enters it. */
export interface Timing {
  date: LocalDate | null;
  time: LocalTime | null;
  repeatRule: RepeatRule | null;
}

/** When a reminder is due, as it is stored. */
export interface Schedule {
  /** For a date-only reminder, 23:59:59 of its day. */
  dueAt: number | null;
  hasTime: boolean;
  /**
   * Set for date-only and repeating reminders, which keep their wall-clock values in every zone.
   * Null for a one-off with a time, which keeps its instant.
   */
  dueLocalDate: LocalDate | null;
  dueLocalTime: LocalTime | null;
  repeatRule: RepeatRule | null;
}

export interface RepeatingSchedule extends Schedule {
  dueAt: number;
  dueLocalDate: LocalDate;
  repeatRule: RepeatRule;
}

export const EMPTY_TIMING: Timing = {date: null, time: null, repeatRule: null};

export function computeDueAt(date: LocalDate, time: LocalTime | null, timeZone: string): number {
  return time === null ? getEndOfDay(date, timeZone) : toTimestamp({date, time}, timeZone);
}

/** Returns `computeDueAt` for one zone. It converts each wall-clock value once, for bulk use. */
export function createDueAtCalculator(timeZone: string) {
  const dueAtByWallClock = new Map<string, number>();
  return (date: LocalDate, time: LocalTime | null): number => {
    const wallClock = `${date} ${time}`;
    const dueAt = dueAtByWallClock.get(wallClock) ?? computeDueAt(date, time, timeZone);
    dueAtByWallClock.set(wallClock, dueAt);
    return dueAt;
  };
}

export function buildSchedule({date, time, repeatRule}: Timing, timeZone: string): Schedule {
  if (date === null) {
    return {dueAt: null, hasTime: false, dueLocalDate: null, dueLocalTime: null, repeatRule: null};
  }
  const keepsWallClock = time === null || repeatRule !== null;
  return {
    dueAt: computeDueAt(date, time, timeZone),
    hasTime: time !== null,
    dueLocalDate: keepsWallClock ? date : null,
    dueLocalTime: keepsWallClock ? time : null,
    repeatRule: repeatRule && normalizeRepeatRule(repeatRule),
  };
}

export function getTiming(schedule: Schedule, timeZone: string): Timing {
  const {dueAt, dueLocalDate, dueLocalTime, repeatRule} = schedule;
  if (dueAt === null) return EMPTY_TIMING;
  if (dueLocalDate === null) return {...toLocalDateTime(dueAt, timeZone), repeatRule};
  return {date: dueLocalDate, time: dueLocalTime, repeatRule};
}

/** Returns only the schedule fields of a reminder. */
export function getSchedule(reminder: Schedule): Schedule {
  const {dueAt, hasTime, dueLocalDate, dueLocalTime, repeatRule} = reminder;
  return {dueAt, hasTime, dueLocalDate, dueLocalTime, repeatRule};
}

export function isRepeating<Value extends Schedule>(
  schedule: Value,
): schedule is Value & RepeatingSchedule {
  return schedule.repeatRule !== null && schedule.dueLocalDate !== null && schedule.dueAt !== null;
}

/** Returns the repeat's occurrence on `date`. */
export function getOccurrenceOnDate(
  {hasTime, dueLocalTime, repeatRule}: RepeatingSchedule,
  date: LocalDate,
  timeZone: string,
): RepeatingSchedule {
  const dueAt = computeDueAt(date, dueLocalTime, timeZone);
  return {dueAt, hasTime, dueLocalDate: date, dueLocalTime, repeatRule};
}

/** Returns the first occurrence after the later of `after` and the schedule's own `dueAt`. */
export function getNextOccurrence(
  schedule: RepeatingSchedule,
  after: number,
  timeZone: string,
): RepeatingSchedule {
  const {repeatRule, dueLocalDate: anchorDate} = schedule;
  let afterDate = anchorDate;
  if (after > schedule.dueAt) {
    // Starts two days early: a daylight saving gap can move an occurrence into the next day.
    const searchStartDate = addDays(toLocalDateTime(after, timeZone).date, -2);
    if (searchStartDate > anchorDate) afterDate = searchStartDate;
  }
  for (;;) {
    afterDate = getNextRuleDate(repeatRule, anchorDate, afterDate);
    const occurrence = getOccurrenceOnDate(schedule, afterDate, timeZone);
    if (occurrence.dueAt > Math.max(after, schedule.dueAt)) return occurrence;
  }
}

/** Names one occurrence of a reminder. The key is the same in every zone. */
export function getOccurrenceKey({dueAt, dueLocalDate}: Schedule): string {
  return dueLocalDate ?? (dueAt === null ? 'undated' : String(dueAt));
}

/** Like `getOccurrenceKey`, but the same for every occurrence of a repeat. */
export function getScheduleKey(schedule: Schedule): string {
  const {repeatRule, dueLocalTime} = schedule;
  return repeatRule ? JSON.stringify([repeatRule, dueLocalTime]) : getOccurrenceKey(schedule);
}

/**
 * Returns the occurrence that `occurrenceKey` names while it is still open: the current one, or a
 * later one of a repeat. Returns null once it was completed, skipped or moved.
 */
export function findOpenOccurrence(
  schedule: Schedule,
  occurrenceKey: string,
  timeZone: string,
): Schedule | null {
  if (occurrenceKey === getOccurrenceKey(schedule)) return getSchedule(schedule);
  if (!isRepeating(schedule) || !/^\d{4}-\d{2}-\d{2}$/.test(occurrenceKey)) return null;
  const {repeatRule, dueLocalDate} = schedule;
  const isLaterOccurrence =
    occurrenceKey > dueLocalDate &&
    getNextRuleDate(repeatRule, dueLocalDate, addDays(occurrenceKey, -1)) === occurrenceKey;
  return isLaterOccurrence ? getOccurrenceOnDate(schedule, occurrenceKey, timeZone) : null;
}
