import {
  buildSchedule,
  computeDueAt,
  getNextOccurrence,
  getNextRuleDate,
  isRepeating,
  type RepeatRule,
} from '../../../entities/reminder';
import type {RemoteTask} from '../../../shared/api';
import {isSameJson} from '../../../shared/lib';
import {
  addDays,
  DAY_MS,
  getDayDifference,
  HOUR_MS,
  toLocalDateTime,
  type LocalDate,
  type LocalTime,
} from '../../../shared/time';
import type {TaskSnapshot} from '../model/taskSnapshot';
import {decodeLinkedDueAt, findValidLink, MAX_DUE_AT, type DueDateTime} from './decodeTask';
import type {RepeatLink} from './repeatLink';
import {getServerIntervalDays, isCompletionLastChange} from './serverRepeat';

/** One day less than the shortest month, so that the search starts after the previous occurrence. */
const MONTHLY_SEARCH_DAYS = 27;

interface PreviousDue extends DueDateTime {
  dueAt: number;
}

function hasSameLink({task}: TaskSnapshot, link: RepeatLink): boolean {
  return isSameJson(findValidLink(task), link);
}

/** Returns the due date before the completion: as last seen, or else as the link has it. */
function getPreviousDue(link: RepeatLink, previous: TaskSnapshot | null): PreviousDue {
  if (previous === null || previous.task.dueAt === null || !hasSameLink(previous, link)) {
    const {date, time, timeZone} = link;
    return {date, time, dueAt: computeDueAt(date, time, timeZone)};
  }
  const {dueAt} = previous.task;
  return {...decodeLinkedDueAt(previous.correctedDueAt ?? dueAt, link), dueAt};
}

function getNearestDate(timestamp: number, time: LocalTime, timeZone: string) {
  const timeOfDayMs = Date.parse(`1970-01-01T${time}:00Z`);
  return toLocalDateTime(timestamp - timeOfDayMs + 12 * HOUR_MS, timeZone).date;
}

/** Undoes the shift that the server's fixed interval causes across daylight saving. */
function restoreWallClock(dueAt: number, link: RepeatLink, previous: PreviousDue): DueDateTime {
  const due = decodeLinkedDueAt(dueAt, link);
  const {time} = previous;
  if (time === null || due.time === null) return due;

  const date = getNearestDate(dueAt, time, link.timeZone);
  const isServerShift =
    link.repeatRule.kind === 'monthly'
      ? Math.abs(computeDueAt(date, time, link.timeZone) - dueAt) <= HOUR_MS
      : (dueAt - previous.dueAt) % DAY_MS === 0;
  return isServerShift ? {date, time} : due;
}

/** Returns the date that the server advanced from to reach `date`, or one with the same successor. */
function findCompletedDate(rule: RepeatRule, date: LocalDate, previousDate: LocalDate): LocalDate {
  if (rule.kind !== 'monthly') return addDays(date, -getServerIntervalDays(rule));
  const dayCount = getDayDifference(previousDate, date);
  const isOnRule = getNextRuleDate(rule, date, addDays(date, -1)) === date;
  const isOneMonthLater = dayCount >= 28 && dayCount <= 31;
  return isOneMonthLater && !isOnRule ? previousDate : addDays(date, -MONTHLY_SEARCH_DAYS);
}

/**
 * Returns the due date that the link's rule gives after a completion, where the server's own differs.
 * Returns null once anything else has changed the task, because the date may then be deliberate.
 */
export function findCorrectedDueAt(task: RemoteTask, previous: TaskSnapshot | null): number | null {
  const {dueAt, doneAt} = task;
  if (task.isDone || doneAt === null || dueAt === null || dueAt > MAX_DUE_AT) return null;
  const link = isCompletionLastChange(task) ? findValidLink(task) : null;
  if (link === null) return null;
  const {repeatRule, timeZone} = link;
  // A phone set this very date, right after a completion.
  if (dueAt === computeDueAt(link.date, link.time, timeZone)) return null;
  if (previous?.task.dueAt === dueAt && hasSameLink(previous, link)) return previous.correctedDueAt;

  const previousDue = getPreviousDue(link, previous);
  const {date, time} = restoreWallClock(dueAt, link, previousDue);
  const completedDate = findCompletedDate(repeatRule, date, previousDue.date);
  const completed = buildSchedule({date: completedDate, time, repeatRule}, timeZone);
  if (!isRepeating(completed)) return null;
  // A date that is on the rule stays, even when it is past: an offline completion can leave one.
  const after = Math.min(doneAt, computeDueAt(date, time, timeZone) - 1);
  const correctedDueAt = getNextOccurrence(completed, after, timeZone).dueAt;
  return correctedDueAt === dueAt ? null : correctedDueAt;
}
