import {
  buildSchedule,
  computeDueAt,
  getNextOccurrence,
  isRepeating,
} from '../../../entities/reminder';
import type {RemoteTask} from '../../../shared/api';
import {addDays, DAY_MS, HOUR_MS, toLocalDateTime, type LocalTime} from '../../../shared/time';
import type {TaskSnapshot} from '../model/taskSnapshot';
import {decodeLinkedDueAt, findValidLink} from './decodeTask';
import type {RepeatLink} from './repeatLink';
import {getServerIntervalDays, isCompletionLastChange, isMonthlyTask} from './serverRepeat';

/** One day less than the shortest month, so that the search starts after the previous occurrence. */
const MONTHLY_SEARCH_DAYS = 27;

/** Returns the due time before the completion: as last seen, or else as the link has it. */
function getPreviousDue(link: RepeatLink, previous: TaskSnapshot | null) {
  const previousLink = previous && findValidLink(previous.task);
  const dueAt = previous?.task.dueAt ?? null;
  if (dueAt === null || JSON.stringify(previousLink) !== JSON.stringify(link)) {
    return {dueAt: computeDueAt(link.date, link.time, link.timeZone), time: link.time};
  }
  return {dueAt, time: decodeLinkedDueAt(previous?.correctedDueAt ?? dueAt, link).time};
}

function getNearestDate(timestamp: number, time: LocalTime, timeZone: string) {
  const timeOfDayMs = Date.parse(`1970-01-01T${time}:00Z`);
  return toLocalDateTime(timestamp - timeOfDayMs + 12 * HOUR_MS, timeZone).date;
}

/** Undoes the shift that the server's fixed interval causes across daylight saving. */
function restoreWallClock(
  task: RemoteTask,
  dueAt: number,
  link: RepeatLink,
  previous: TaskSnapshot | null,
) {
  const due = decodeLinkedDueAt(dueAt, link);
  const {time, dueAt: previousDueAt} = getPreviousDue(link, previous);
  if (time === null || due.time === null) return due;

  const date = getNearestDate(dueAt, time, link.timeZone);
  const isServerShift = isMonthlyTask(task)
    ? Math.abs(computeDueAt(date, time, link.timeZone) - dueAt) <= HOUR_MS
    : (dueAt - previousDueAt) % DAY_MS === 0;
  return isServerShift ? {date, time} : due;
}

/**
 * Returns the due date that the link's rule gives after a completion, where the server's own differs.
 * Returns null once anything else has changed the task, because the date may then be deliberate.
 */
export function findCorrectedDueAt(task: RemoteTask, previous: TaskSnapshot | null): number | null {
  const {dueAt, doneAt} = task;
  if (task.isDone || dueAt === null || doneAt === null || !isCompletionLastChange(task))
    return null;
  const link = findValidLink(task);
  if (link === null) return null;
  const {repeatRule, timeZone} = link;
  // A phone set this very date, right after a completion.
  if (dueAt === computeDueAt(link.date, link.time, timeZone)) return null;

  const {date, time} = restoreWallClock(task, dueAt, link, previous);
  const searchDays =
    repeatRule.kind === 'monthly' ? MONTHLY_SEARCH_DAYS : getServerIntervalDays(repeatRule);
  const start = buildSchedule({date: addDays(date, -searchDays), time, repeatRule}, timeZone);
  if (!isRepeating(start)) return null;
  // A date that is on the rule stays, even when it is past: an offline completion can leave one.
  const after = Math.min(doneAt, computeDueAt(date, time, timeZone) - 1);
  const correctedDueAt = getNextOccurrence(start, after, timeZone).dueAt;
  return correctedDueAt === dueAt ? null : correctedDueAt;
}
