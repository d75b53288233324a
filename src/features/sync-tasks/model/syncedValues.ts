import {getSchedule, type Reminder, type Schedule} from '../../../entities/reminder';
import {isSameJson} from '../../../shared/lib';
import type {SyncedField} from '../../../entities/sync-operation';

/** The four fields that merge independently. Due date, time and repeat are one of them. */
export interface SyncedValues {
  title: string;
  notes: string;
  schedule: Schedule;
  isDone: boolean;
}

export function getSyncedValues(reminder: Reminder): SyncedValues {
  const {title, notes, state} = reminder;
  return {title, notes, schedule: getSchedule(reminder), isDone: state === 'done'};
}

export function isSameRule(first: Schedule, second: Schedule): boolean {
  return isSameJson(first.repeatRule, second.repeatRule);
}

/** Compares wall-clock values where a schedule has them, so the result is the same in every zone. */
export function isSameSchedule(first: Schedule, second: Schedule): boolean {
  if (first.dueLocalDate === null) {
    return second.dueLocalDate === null && first.dueAt === second.dueAt;
  }
  return (
    first.dueLocalDate === second.dueLocalDate &&
    first.dueLocalTime === second.dueLocalTime &&
    isSameRule(first, second)
  );
}

export function isSameValue(field: SyncedField, first: SyncedValues, second: SyncedValues) {
  return field === 'schedule'
    ? isSameSchedule(first.schedule, second.schedule)
    : first[field] === second[field];
}

/** Returns the entries of `record` whose field is in `fields`. */
export function pickFields<Values extends Partial<Record<SyncedField, unknown>>>(
  record: Values,
  fields: readonly SyncedField[],
): Partial<Values> {
  const entries = Object.entries(record).filter(([key]) => fields.some(field => field === key));
  return Object.fromEntries(entries) as Partial<Values>;
}
