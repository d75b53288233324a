import type {RepeatRule} from '../../../entities/reminder';
import type {RemoteTask, RemoteTaskFields} from '../../../shared/api';
import {DAY_MS, getDateParts, getWeekday, HOUR_MS, type LocalDate} from '../../../shared/time';

type RepeatFields = Pick<RemoteTaskFields, 'repeatAfterSeconds' | 'repeatMode'>;

const DAY_SECONDS = DAY_MS / 1000;
const INTERVAL_MODE = 0;
const MONTHLY_MODE = 1;
const MAX_INTERVAL_DAYS = 365;

export const NO_REPEAT_FIELDS: RepeatFields = {repeatAfterSeconds: 0, repeatMode: INTERVAL_MODE};

function isMonthlyTask({repeatMode}: RepeatFields): boolean {
  return repeatMode === MONTHLY_MODE;
}

/** True when `done: true` advances the task, whether or not the app can express its rule. */
export function isRepeatingTask(task: RepeatFields): boolean {
  return task.repeatAfterSeconds > 0 || isMonthlyTask(task);
}

/** Returns the number of days by which the server advances a rule that is not monthly. */
export function getServerIntervalDays(rule: Exclude<RepeatRule, {kind: 'monthly'}>): number {
  switch (rule.kind) {
    case 'daily':
      return 1;
    case 'weekly':
      return rule.weekdays.length === 1 ? 7 : 1;
    case 'yearly':
      return 365;
    case 'interval':
      return rule.intervalDays;
  }
}

/** Returns the server's nearest equivalent of `rule`. */
export function encodeRepeatRule(rule: RepeatRule): RepeatFields {
  if (rule.kind === 'monthly') return {repeatAfterSeconds: 0, repeatMode: MONTHLY_MODE};
  return {repeatAfterSeconds: getServerIntervalDays(rule) * DAY_SECONDS, repeatMode: INTERVAL_MODE};
}

export function isEncodingOfRule(task: RepeatFields, rule: RepeatRule): boolean {
  const {repeatAfterSeconds, repeatMode} = encodeRepeatRule(rule);
  if (task.repeatMode !== repeatMode) return false;
  // The server ignores the interval in monthly mode.
  return isMonthlyTask(task) || task.repeatAfterSeconds === repeatAfterSeconds;
}

/** Returns null for no repeat, and for a repeat that the app cannot express. */
export function decodeRepeatRule(task: RepeatFields, dueDate: LocalDate): RepeatRule | null {
  if (isMonthlyTask(task)) return {kind: 'monthly', dayOfMonth: getDateParts(dueDate).day};
  const intervalDays = task.repeatAfterSeconds / DAY_SECONDS;
  if (task.repeatMode !== INTERVAL_MODE || !Number.isInteger(intervalDays)) return null;
  if (intervalDays < 1 || intervalDays > MAX_INTERVAL_DAYS) return null;
  if (intervalDays === 1) return {kind: 'daily'};
  if (intervalDays === 7) return {kind: 'weekly', weekdays: [getWeekday(dueDate)]};
  return {kind: 'interval', intervalDays};
}

export function isCompletionLastChange({doneAt, updatedAt}: RemoteTask): boolean {
  return doneAt !== null && Math.abs(updatedAt - doneAt) <= 1000;
}

/** True when the due date of `after` is the one that a single completion of `before` gives. */
export function isSingleAdvance(before: RemoteTask, {dueAt, doneAt}: RemoteTask): boolean {
  if (before.dueAt === null || dueAt === null || doneAt === null) return false;
  const advanceMs = dueAt - before.dueAt;
  if (isMonthlyTask(before)) {
    // The server adds a month in its own zone, which can change its offset meanwhile.
    const dayCount = Math.round(advanceMs / DAY_MS);
    return dayCount >= 28 && dayCount <= 31 && Math.abs(advanceMs - dayCount * DAY_MS) <= HOUR_MS;
  }
  const intervalMs = before.repeatAfterSeconds * 1000;
  const overdueCount = Math.max(0, Math.floor((doneAt - before.dueAt) / intervalMs));
  return advanceMs === (overdueCount + 1) * intervalMs;
}
