import {getNextRuleDate, type RepeatRule, type Timing} from '../../../entities/reminder';
import {isSameJson} from '../../../shared/lib';
import {
  getDateParts,
  getNextDateOfTime,
  getWeekday,
  type LocalDate,
  type LocalTime,
  type TimeContext,
} from '../../../shared/time';

const DEFAULT_INTERVAL_DAYS = 2;
const PREVIEW_DATE_COUNT = 3;

/** Returns the rule of `kind` that `date` falls on. */
export function buildDefaultRule(kind: RepeatRule['kind'], date: LocalDate): RepeatRule {
  const {month, day: dayOfMonth} = getDateParts(date);
  switch (kind) {
    case 'daily':
      return {kind};
    case 'weekly':
      return {kind, weekdays: [getWeekday(date)]};
    case 'monthly':
      return {kind, dayOfMonth};
    case 'yearly':
      return {kind, month, dayOfMonth};
    case 'interval':
      return {kind, intervalDays: DEFAULT_INTERVAL_DAYS};
  }
}

/**
 * Sets or clears the date. A rule that is still the default for the previous date follows the new
 * one, and so does a yearly rule, which has no field of its own.
 */
export function changeDate(timing: Timing, date: LocalDate | null, today: LocalDate): Timing {
  const {repeatRule} = timing;
  if (date === null) return {date, time: null, repeatRule};
  if (repeatRule === null || date === timing.date) return {...timing, date};
  const previousDefault = buildDefaultRule(repeatRule.kind, timing.date ?? today);
  const followsDate = repeatRule.kind === 'yearly' || isSameJson(repeatRule, previousDefault);
  return {
    ...timing,
    date,
    repeatRule: followsDate ? buildDefaultRule(repeatRule.kind, date) : repeatRule,
  };
}

/** A time without a date means its next instance. */
export function changeTime(timing: Timing, time: LocalTime, context: TimeContext): Timing {
  return {...timing, time, date: timing.date ?? getNextDateOfTime(time, context)};
}

/** Returns the three dates of `rule` that follow `date`. */
export function listPreviewDates(rule: RepeatRule, date: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  while (dates.length < PREVIEW_DATE_COUNT) {
    dates.push(getNextRuleDate(rule, date, dates.at(-1) ?? date));
  }
  return dates;
}
