import ICAL from 'ical.js';
import {z} from 'zod';
import type {LocalDate} from '../../../shared/time';
import {getMonthLengths} from './monthLengths';

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const MAX_OCCURRENCE_COUNT = 10_000;

const buildListSchema = <Item extends z.ZodType>(itemSchema: Item) =>
  z.preprocess(value => (value === undefined ? [] : [value].flat()), z.array(itemSchema));

/** The rule parts that select whole days. A rule with any other part fails to parse. */
const recurrenceSchema = z.strictObject({
  freq: z.enum(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
  interval: z.int().max(1000).default(1),
  count: z.int().optional(),
  until: z.string().optional(),
  wkst: z.string().optional(),
  byday: buildListSchema(z.string()),
  bymonthday: buildListSchema(z.int()),
  bymonth: buildListSchema(z.int()),
  bysetpos: buildListSchema(z.int()),
});

/** An RRULE value. Its keys are the rule parts of RFC 5545. */
export type Recurrence = z.infer<typeof recurrenceSchema>;

function occursEachLeapYear({byday, bymonthday, bymonth, bysetpos}: Recurrence): boolean {
  const isDayOfMonths = (day: number) =>
    bymonth.length > 0 &&
    bymonth.every(month => day === -1 || (day > 0 && day <= getMonthLengths(month).max));
  const isInEveryMonth = (code: string) => /^([+-]?[1-4])?[A-Z]{2}$/.test(code);
  return bysetpos.length === 0 && byday.every(isInEveryMonth) && bymonthday.every(isDayOfMonths);
}

/** When a rule has no date at all, ical.js throws, searches for many seconds, or never returns. */
function isIterable(recurrence: Recurrence): boolean {
  const {freq, interval, byday, bymonthday, bymonth, bysetpos} = recurrence;
  if (byday.length > 0 && bymonthday.length > 0) return false;
  if (freq === 'YEARLY') return occursEachLeapYear(recurrence);
  if (bymonth.length > 0) return false;
  if (freq === 'MONTHLY') return true;
  if (bymonthday.length > 0 || bysetpos.length > 0) return false;
  if (freq === 'DAILY' && interval > 1) return byday.length === 0;
  return byday.every(code => WEEKDAY_CODES.includes(code));
}

/** Returns null for an invalid rule, and for one that `iterateDates` cannot follow. */
export function parseRecurrence(ruleText: string): Recurrence | null {
  try {
    const parts = ruleText.split(';').filter(Boolean).join(';');
    const recurrence = recurrenceSchema.parse({...ICAL.Recur.fromString(parts).toJSON()});
    return isIterable(recurrence) ? recurrence : null;
  } catch {
    return null;
  }
}

/** Yields the dates of `recurrence` in order, beginning with `startDate`. */
export function* iterateDates(recurrence: Recurrence, startDate: LocalDate): Generator<LocalDate> {
  // The start counts as the first occurrence, also when it is off the rule.
  yield startDate;

  const {count = Infinity, until = '9999-12-31', ...pattern} = recurrence;
  const parts = Object.entries(pattern).filter(([, value]) => String(value) !== '');
  const rule = ICAL.Recur.fromData(Object.fromEntries(parts));
  const iterator = rule.iterator(ICAL.Time.fromDateString(startDate));
  for (let dateCount = 1; dateCount < Math.min(count, MAX_OCCURRENCE_COUNT);) {
    const date = (iterator.next() as ICAL.Time | null)?.toString();
    if (date === undefined || date > until) return;
    if (date === startDate) continue;
    dateCount += 1;
    yield date;
  }
}
