import {
  NO_PENDING_CHANGES,
  SYNCED_FIELDS,
  type PendingChanges,
  type SyncedField,
} from '../../../entities/sync-operation';
import {decodeTask} from '../lib/decodeTask';
import {encodeOccurrence} from '../lib/encodeTask';
import {isRepeatingTask} from '../lib/serverRepeat';
import {
  applyAdvance,
  isAdvancedByCompletion,
  keepEditedSchedule,
  replayAdvance,
  type MergedSchedule,
  type ScheduleVersions,
} from './mergeRepeat';
import {hasNewDoneAt, resolveSentWrite, type MergeBase, type SentWrite} from './sentWrite';
import {isSameSchedule, isSameValue, pickFields, type SyncedValues} from './syncedValues';
import type {TaskSnapshot} from './taskSnapshot';

interface MergeInput {
  local: SyncedValues;
  /** Must have no held completion. */
  changes: PendingChanges;
  sentWrite: SentWrite | null;
  baseSnapshot: TaskSnapshot | null;
  remoteSnapshot: TaskSnapshot;
  /** Server time minus device time. */
  clockOffsetMs: number;
  timeZone: string;
}

export interface LostText {
  field: 'title' | 'notes';
  text: string;
}

export interface MergeResult {
  values: SyncedValues;
  /** What is still to be sent, relative to `remoteSnapshot`. */
  changes: PendingChanges;
  lostTexts: LostText[];
  /** The reminder's latest Completion no longer holds. */
  isReopened: boolean;
  /** A completion made elsewhere, which this device does not have. */
  remoteCompletion: {dueAt: number | null; completedAt: number} | null;
}

/** The three versions, once the outcome of `sentWrite` is known. */
interface Versions extends MergeInput {
  base: MergeBase | null;
  remote: SyncedValues;
  remoteDoneAt: number | null;
}

function getScheduleVersions(versions: Versions): ScheduleVersions {
  const {base, local, remote, remoteDoneAt, timeZone} = versions;
  return {
    base: (base?.values ?? remote).schedule,
    local: local.schedule,
    remote: remote.schedule,
    remoteDoneAt,
    timeZone,
  };
}

/** True when a done task was reopened and completed again. Write responses round `doneAt`. */
function isCompletedAgain({base, remote, remoteDoneAt}: Versions): boolean {
  if (!base?.values.isDone || !remote.isDone || base.doneAt === null) return false;
  return remoteDoneAt !== null && remoteDoneAt - base.doneAt > 1000;
}

function isEditedLocally(field: SyncedField, {changes, base, local, remote}: Versions): boolean {
  if (!(field in changes.editedAt) || isSameValue(field, local, remote)) return false;
  return base === null || !isSameValue(field, local, base.values);
}

function isEditedRemotely(field: SyncedField, versions: Versions): boolean {
  const {base, remote, changes, baseSnapshot, remoteSnapshot} = versions;
  if (base === null) return true;
  // An edit in a backup may have been sent, and then reverted on the server.
  if (changes.isRestored) return remoteSnapshot.task.updatedAt !== baseSnapshot?.task.updatedAt;
  if (field === 'isDone' && isCompletedAgain(versions)) return true;
  if (isSameValue(field, remote, base.values)) return false;
  return (
    field !== 'schedule' ||
    !isAdvancedByCompletion(getScheduleVersions(versions), remoteSnapshot.task)
  );
}

function isLocalEditNewer(field: SyncedField, versions: Versions): boolean {
  const {changes, clockOffsetMs, remoteSnapshot} = versions;
  return (changes.editedAt[field] ?? 0) + clockOffsetMs >= remoteSnapshot.task.updatedAt;
}

/**
 * A repeat that the app cannot express is completed like a one-off. That completion is void once
 * the server has left the occurrence, since `done: true` would advance the task again.
 */
function isStaleCompletion({base, local, remote, remoteDoneAt, remoteSnapshot}: Versions): boolean {
  if (!local.isDone || !isRepeatingTask(remoteSnapshot.task)) return false;
  return remoteDoneAt !== null || remote.schedule.dueAt !== base?.values.schedule.dueAt;
}

function mergeSchedule(versions: Versions, winner: 'local' | 'remote' | null): MergedSchedule {
  const schedules = getScheduleVersions(versions);
  const {remote, timeZone} = schedules;
  const {advance} = versions.changes;
  if (winner === 'local') return keepEditedSchedule(schedules, advance);
  if (advance === null) return {schedule: remote, advance};
  if (winner === null) return applyAdvance(schedules, advance);
  // Completions after the losing edit were for occurrences that the winner does not have.
  return replayAdvance(remote, {...advance, throughDate: advance.fromDate}, timeZone);
}

/** Drops an advance for which nothing is left to send. */
function settleAdvance(merged: MergedSchedule, {remote, remoteSnapshot}: Versions): MergedSchedule {
  const {schedule, advance} = merged;
  if (advance === null) return merged;
  const {task, correctedDueAt} = remoteSnapshot;
  if (!advance.isRecorded && isRepeatingTask(task) && !task.isDone) return merged;
  const isOnServer =
    (correctedDueAt === null && isSameSchedule(schedule, remote.schedule)) ||
    encodeOccurrence(schedule, remoteSnapshot) === task.dueAt;
  return {schedule, advance: isOnServer ? null : {...advance, isRecorded: true}};
}

function findRemoteCompletion(versions: Versions, values: SyncedValues) {
  const {base, local, remote, remoteDoneAt, changes, sentWrite, remoteSnapshot} = versions;
  const {doneAt, updatedAt} = remoteSnapshot.task;
  if (values.isDone && remote.isDone && (!local.isDone || isCompletedAgain(versions))) {
    return {dueAt: remote.schedule.dueAt, completedAt: doneAt ?? updatedAt};
  }
  if (remote.isDone || remoteDoneAt === null || base === null) return null;
  const isEcho =
    changes.advance !== null ||
    sentWrite?.isCompletion ||
    (local.isDone && 'isDone' in changes.editedAt);
  const {dueAt} = base.values.schedule;
  // A due date that did not advance means that the completion was undone.
  const hasAdvanced = dueAt === null || (remote.schedule.dueAt ?? Infinity) > dueAt;
  return hasAdvanced && !isEcho ? {dueAt, completedAt: remoteDoneAt} : null;
}

function isReopenedBy(versions: Versions, values: SyncedValues): boolean {
  const {base, local, remoteSnapshot} = versions;
  if (!local.isDone) return false;
  if (values.isDone) return isCompletedAgain(versions);
  // A repeat that is to-do again has advanced, and its Completion is kept.
  return base?.values.isDone === true || !isRepeatingTask(remoteSnapshot.task);
}

function listLostTexts(versions: Versions, conflicts: SyncedField[], values: SyncedValues) {
  const {local, remote, baseSnapshot, remoteSnapshot} = versions;
  // A server that was restored from its backup has lost the later edits.
  const isRolledBack = remoteSnapshot.task.updatedAt < (baseSnapshot?.task.updatedAt ?? 0);
  return (['title', 'notes'] as const)
    .filter(field => conflicts.includes(field) || (isRolledBack && values[field] !== local[field]))
    .map(field => ({field, text: values[field] === local[field] ? remote[field] : local[field]}))
    .filter(({text}) => text !== '');
}

/** A deletion that the server refused stays queued for Retry, until the task is edited elsewhere. */
function mergeDeletion({changes: {deletedAt}, baseSnapshot, remoteSnapshot}: Versions) {
  const isEdited = baseSnapshot && baseSnapshot.task.updatedAt !== remoteSnapshot.task.updatedAt;
  return isEdited ? null : deletedAt;
}

function resolveVersions(input: MergeInput): Versions {
  const remote = decodeTask(input.remoteSnapshot, input.timeZone);
  const {base, changes} = resolveSentWrite({...input, remote});
  const {doneAt} = input.remoteSnapshot.task;
  const remoteDoneAt = base && hasNewDoneAt(doneAt, base.doneAt) ? doneAt : null;
  return {...input, base, changes, remote, remoteDoneAt};
}

/**
 * Merges three ways, field by field. A field that only one side edited takes that side's value.
 * When both did, the newer edit wins. Push and pull both use it.
 */
export function mergeReminder(input: MergeInput): MergeResult {
  const versions = resolveVersions(input);
  const {local, remote, changes} = versions;

  const editedFields = SYNCED_FIELDS.filter(field => isEditedLocally(field, versions));
  const conflicts = editedFields.filter(field => isEditedRemotely(field, versions));
  const winningFields = editedFields.filter(
    field => !conflicts.includes(field) || isLocalEditNewer(field, versions),
  );
  const isScheduleKept = winningFields.includes('schedule');
  const keptFields = winningFields.filter(
    field => field !== 'isDone' || isScheduleKept || !isStaleCompletion(versions),
  );

  const conflictWinner = conflicts.includes('schedule') ? 'remote' : null;
  const mergedSchedule = mergeSchedule(versions, isScheduleKept ? 'local' : conflictWinner);
  const {schedule, advance} = settleAdvance(mergedSchedule, versions);
  const isRemoteSchedule = !isScheduleKept && advance === null;
  const values = {
    ...remote,
    ...pickFields(local, keptFields),
    schedule: isRemoteSchedule ? remote.schedule : schedule,
  };

  const editedAt = pickFields(changes.editedAt, keptFields);
  return {
    values,
    changes: {...NO_PENDING_CHANGES, editedAt, advance, deletedAt: mergeDeletion(versions)},
    lostTexts: listLostTexts(versions, conflicts, values),
    isReopened: isReopenedBy(versions, values),
    remoteCompletion: findRemoteCompletion(versions, values),
  };
}
