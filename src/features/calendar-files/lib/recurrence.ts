import ICAL from 'ical.js';
import {z} from 'zod';
import type {LocalDate} from '../../../shared/time';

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

/** ical.js searches forever for a date, or throws, when the parts of a rule exclude every candidate. */
function isIterable({freq, interval, byday, bymonthday, bymonth, bysetpos}: Recurrence): boolean {
  if (byday.length > 0 && bymonthday.length > 0) return false;
  if (freq === 'YEARLY') return true;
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
  const {count = Infinity, until = '9999-12-31', ...pattern} = recurrence;
  const parts = Object.entries(pattern).filter(([, value]) => String(value) !== '');
  const rule = ICAL.Recur.fromData(Object.fromEntries(parts));
  const iterator = rule.iterator(ICAL.Time.fromDateString(startDate));

  // The start counts as the first occurrence, also when it is off the rule.
  yield startDate;
  for (let dateCount = 1; dateCount < Math.min(count, MAX_OCCURRENCE_COUNT);) {
    const date = (iterator.next() as ICAL.Time | null)?.toString();
    if (date === undefined || date > until) return;
    if (date === startDate) continue;
    dateCount += 1;
    yield date;
  }
}
