import {
  findOpenOccurrence,
  getNextOccurrence,
  getOccurrenceOnDate,
  isRepeating,
  type Schedule,
} from '../../../entities/reminder';
import type {RepeatAdvance} from '../../../entities/sync-operation';
import type {RemoteTask} from '../../../shared/api';
import {isCompletionLastChange, isRepeatingTask} from '../lib/serverRepeat';
import {isSameRule, isSameSchedule} from './syncedValues';

export interface ScheduleVersions {
  base: Schedule;
  local: Schedule;
  remote: Schedule;
  /** The time of a completion on the server since `base`. */
  remoteDoneAt: number | null;
  timeZone: string;
}

export interface MergedSchedule {
  schedule: Schedule;
  advance: RepeatAdvance | null;
}

/** True when completions alone explain the remote schedule. A completion is not an edit of it. */
export function isAdvancedByCompletion(versions: ScheduleVersions, task: RemoteTask): boolean {
  const {base, remote, remoteDoneAt, timeZone} = versions;
  if (remoteDoneAt === null || task.isDone || !isRepeatingTask(task)) return false;
  if (!isSameRule(base, remote)) return false;
  if (!isRepeating(base) || !isRepeating(remote)) return isCompletionLastChange(task);

  const isLaterOccurrence =
    base.dueLocalTime === remote.dueLocalTime &&
    findOpenOccurrence(base, remote.dueLocalDate, timeZone) !== null;
  // A date past the next occurrence comes from several completions, or from a later move.
  const isNextOccurrence = remote.dueAt <= getNextOccurrence(base, remoteDoneAt, timeZone).dueAt;
  return isLaterOccurrence && (isNextOccurrence || isCompletionLastChange(task));
}

/** The local edit wins. It moves past the occurrences that were completed elsewhere meanwhile. */
export function keepEditedSchedule(
  versions: ScheduleVersions,
  advance: RepeatAdvance | null,
): MergedSchedule {
  const {base, local, remote, remoteDoneAt, timeZone} = versions;
  if (remoteDoneAt === null) return {schedule: local, advance};

  const isCompletedElsewhere =
    isRepeating(local) &&
    isRepeating(remote) &&
    local.dueLocalDate < remote.dueLocalDate &&
    findOpenOccurrence(base, local.dueLocalDate, timeZone) !== null;
  if (!isCompletedElsewhere) return {schedule: local, advance: null};
  const schedule = isSameRule(local, remote)
    ? getOccurrenceOnDate(local, remote.dueLocalDate, timeZone)
    : getNextOccurrence(local, remoteDoneAt, timeZone);
  return {schedule, advance: null};
}

/** Applies local completions to the remote schedule, if it is still at one of their occurrences. */
export function applyAdvance(
  {base, local, remote, timeZone}: ScheduleVersions,
  advance: RepeatAdvance,
): MergedSchedule {
  if (isSameSchedule(base, remote) && isSameRule(local, remote)) return {schedule: local, advance};
  return replayAdvance(remote, advance, timeZone);
}

export function replayAdvance(
  remote: Schedule,
  advance: RepeatAdvance,
  timeZone: string,
): MergedSchedule {
  const {fromDate, throughDate, completedAt, isRecorded} = advance;
  const isAtCompletedOccurrence =
    isRepeating(remote) &&
    remote.dueLocalDate <= throughDate &&
    // Back at `fromDate` after the server recorded the completion, someone has undone it.
    (isRecorded ? remote.dueLocalDate > fromDate : remote.dueLocalDate >= fromDate);
  if (!isAtCompletedOccurrence) return {schedule: remote, advance: null};

  const lastCompletedAt = getOccurrenceOnDate(remote, throughDate, timeZone).dueAt;
  const schedule = getNextOccurrence(remote, Math.max(lastCompletedAt, completedAt), timeZone);
  return {schedule, advance};
}
