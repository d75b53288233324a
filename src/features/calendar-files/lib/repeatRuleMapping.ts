import {repeatRuleSchema, type RepeatRule} from '../../../entities/reminder';
import {getDateParts, getWeekday, type LocalDate} from '../../../shared/time';
import {ANY_MONTH, getMonthLengths, type MonthLengths} from './monthLengths';
import {WEEKDAY_CODES, type Recurrence} from './recurrence';

function listDays(firstDay: number, lastDay: number): number[] {
  return Array.from({length: lastDay - firstDay + 1}, (_, offset) => firstDay + offset);
}

/** RFC 5545 skips a month that lacks the day. The app takes that month's last day. */
function encodeDayOfMonth(day: number, {min, max}: MonthLengths): string {
  if (day <= min) return `BYMONTHDAY=${day}`;
  return day >= max ? 'BYMONTHDAY=-1' : `BYMONTHDAY=${listDays(min, day).join()};BYSETPOS=-1`;
}

/** Returns the RRULE value that has exactly the dates of `rule`. */
export function encodeRepeatRule(rule: RepeatRule): string {
  switch (rule.kind) {
    case 'daily':
      return 'FREQ=DAILY';
    case 'interval':
      return `FREQ=DAILY;INTERVAL=${rule.intervalDays}`;
    case 'weekly':
      return `FREQ=WEEKLY;BYDAY=${rule.weekdays.map(weekday => WEEKDAY_CODES[weekday]).join()}`;
    case 'monthly':
      return `FREQ=MONTHLY;${encodeDayOfMonth(rule.dayOfMonth, ANY_MONTH)}`;
    case 'yearly': {
      const dayPart = encodeDayOfMonth(rule.dayOfMonth, getMonthLengths(rule.month));
      return `FREQ=YEARLY;BYMONTH=${rule.month};${dayPart}`;
    }
  }
}

interface RepeatMapping {
  rule: RepeatRule;
  /** The source skips the months that lack its day, and `rule` does not. */
  addsShortMonths: boolean;
}

function decodeDayOfMonth(
  {byday, bymonthday, bysetpos}: Recurrence,
  startDay: number,
  {min, max}: MonthLengths,
): {dayOfMonth: number; addsShortMonths: boolean} | null {
  if (byday.length > 0) return null;
  const day = bymonthday.at(-1) ?? startDay;
  if (bysetpos.length > 0) {
    const isLastOfRange =
      bysetpos.join() === '-1' && bymonthday.join() === listDays(min, day).join();
    return isLastOfRange && day >= min ? {dayOfMonth: day, addsShortMonths: false} : null;
  }
  if (bymonthday.length > 1 || day > max) return null;
  return {dayOfMonth: day === -1 ? max : day, addsShortMonths: day > min};
}

function decodeDayPattern({freq, interval, byday}: Recurrence, startDate: LocalDate): RepeatRule {
  const weekdays = byday.map(code => WEEKDAY_CODES.indexOf(code));
  if (interval === 1 && weekdays.length > 0) return {kind: 'weekly', weekdays};
  if (freq === 'DAILY') {
    return interval === 1 ? {kind: 'daily'} : {kind: 'interval', intervalDays: interval};
  }
  if (interval === 1) return {kind: 'weekly', weekdays: [getWeekday(startDate)]};
  return {kind: 'interval', intervalDays: interval * 7};
}

function mapRecurrence(recurrence: Recurrence, startDate: LocalDate): RepeatMapping | null {
  const {freq, interval, byday, bymonth, bymonthday} = recurrence;
  const start = getDateParts(startDate);
  if (freq === 'DAILY' || freq === 'WEEKLY') {
    // "Every second week" is an interval only while it has one day a week.
    const hasOtherWeekday = byday.some(code => code !== WEEKDAY_CODES[getWeekday(startDate)]);
    if (interval > 1 && hasOtherWeekday) return null;
    return {rule: decodeDayPattern(recurrence, startDate), addsShortMonths: false};
  }

  // Without BYMONTH, a yearly BYMONTHDAY occurs in every month.
  const isOncePerYear = bymonth.length === 1 || bymonth.length + bymonthday.length === 0;
  if (interval > 1 || (freq === 'YEARLY' && !isOncePerYear)) return null;
  const month = bymonth[0] ?? start.month;
  const monthLengths = freq === 'YEARLY' ? getMonthLengths(month) : ANY_MONTH;
  const day = decodeDayOfMonth(recurrence, start.day, monthLengths);
  if (day === null) return null;
  const {dayOfMonth, addsShortMonths} = day;
  const rule: RepeatRule =
    freq === 'YEARLY' ? {kind: 'yearly', month, dayOfMonth} : {kind: 'monthly', dayOfMonth};
  return {rule, addsShortMonths};
}

/** Returns null when no rule has every date of `rule` moved by `dayShift`. */
function shiftRule(rule: RepeatRule, dayShift: number): RepeatRule | null {
  if (dayShift === 0 || rule.kind === 'daily' || rule.kind === 'interval') return rule;
  if (rule.kind === 'weekly') {
    return {...rule, weekdays: rule.weekdays.map(day => (day + (dayShift % 7) + 7) % 7)};
  }
  const {min} = rule.kind === 'yearly' ? getMonthLengths(rule.month) : ANY_MONTH;
  const dayOfMonth = rule.dayOfMonth + dayShift;
  return Math.max(dayOfMonth, rule.dayOfMonth) <= min ? {...rule, dayOfMonth} : null;
}

/**
 * Returns the rule whose dates are those of `recurrence` moved by `dayShift`, or null when the app
 * has none. COUNT and UNTIL are not considered.
 */
export function decodeRepeatRule(
  recurrence: Recurrence,
  startDate: LocalDate,
  dayShift: number,
): RepeatMapping | null {
  const mapping = mapRecurrence(recurrence, startDate);
  if (mapping === null || !repeatRuleSchema.safeParse(mapping.rule).success) return null;
  const {data: rule} = repeatRuleSchema.safeParse(shiftRule(mapping.rule, dayShift));
  return rule ? {...mapping, rule} : null;
}
