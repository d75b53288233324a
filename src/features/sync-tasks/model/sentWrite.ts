import {
  combineAdvances,
  SYNCED_FIELDS,
  type PendingChanges,
  type SyncOperation,
} from '../../../entities/sync-operation';
import {decodeTask} from '../lib/decodeTask';
import {isSingleAdvance} from '../lib/serverRepeat';
import {isSameRule, isSameValue, pickFields, type SyncedValues} from './syncedValues';
import type {TaskSnapshot} from './taskSnapshot';

/** A completion later than this after the send is not that request's own. */
const REQUEST_WINDOW_MS = 30_000;

/**
 * A request, stored before it is sent. Its changes move here from the queue, so that an edit made
 * during the request stays pending, and they move back if the request was not applied.
 */
export interface SentWrite extends Pick<PendingChanges, 'editedAt' | 'advance'> {
  /** The local values at the time of the send. */
  values: SyncedValues;
  /** The request is `done: true` on a repeating task. */
  isCompletion: boolean;
  /** A server time at or before the send. */
  sentAt: number;
  /** For a create: the id of the new task is higher. */
  highestTaskId?: number;
}

/** The common ancestor of a merge. */
export interface MergeBase {
  values: SyncedValues;
  doneAt: number | null;
}

interface ResolvedWrite {
  base: MergeBase | null;
  changes: PendingChanges;
}

export function parseSentWrite(operation: SyncOperation | null): SentWrite | null {
  return operation?.sentWrite ? (JSON.parse(operation.sentWrite) as SentWrite) : null;
}

export function hasNewDoneAt(doneAt: number | null, previousDoneAt: number | null): boolean {
  return doneAt !== null && doneAt > (previousDoneAt ?? -Infinity);
}

/** Returns the changes that remain after the server has applied `sentWrite`. */
export function acknowledgeWrite(changes: PendingChanges, sentWrite: SentWrite): PendingChanges {
  if (!sentWrite.isCompletion || sentWrite.advance === null) return changes;
  const recordedAdvance = {...sentWrite.advance, isRecorded: true};
  return {...changes, advance: combineAdvances(recordedAdvance, changes.advance)};
}

function restoreChanges(
  changes: PendingChanges,
  {editedAt, advance}: Pick<SentWrite, 'editedAt' | 'advance'>,
): PendingChanges {
  return {
    ...changes,
    editedAt: {...editedAt, ...changes.editedAt},
    advance: combineAdvances(advance, changes.advance),
  };
}

interface UnknownOutcome {
  sentWrite: SentWrite;
  changes: PendingChanges;
  baseSnapshot: TaskSnapshot;
  base: MergeBase;
  remoteSnapshot: TaskSnapshot;
  remote: SyncedValues;
}

function resolveCompletion(outcome: UnknownOutcome): ResolvedWrite {
  const {sentWrite, changes, base, baseSnapshot, remoteSnapshot, remote} = outcome;
  const {doneAt} = remoteSnapshot.task;
  if (doneAt === null || !hasNewDoneAt(doneAt, base.doneAt)) {
    return {base, changes: restoreChanges(changes, sentWrite)};
  }
  // The occurrence is complete, whoever sent it. The due date is ours to adjust only when nothing
  // but this request can have set it.
  const isOwnAdvance =
    doneAt - sentWrite.sentAt <= REQUEST_WINDOW_MS &&
    isSameRule(base.values.schedule, remote.schedule) &&
    isSingleAdvance(baseSnapshot.task, remoteSnapshot.task);
  const values = isOwnAdvance ? {...base.values, schedule: remote.schedule} : base.values;
  return {
    base: {values, doneAt: isOwnAdvance ? doneAt : base.doneAt},
    changes: acknowledgeWrite(changes, sentWrite),
  };
}

/** A remote field that equals the sent value becomes the base. The other fields are pending again. */
function resolveEdits(outcome: UnknownOutcome): ResolvedWrite {
  const {sentWrite, changes, base, remote, remoteSnapshot} = outcome;
  // A due date that still needs its correction has not been written.
  const isStored = (field: keyof SyncedValues) =>
    field !== 'schedule' || remoteSnapshot.correctedDueAt === null;
  const isSent = (field: keyof SyncedValues) =>
    field in sentWrite.editedAt || (field === 'schedule' && sentWrite.advance !== null);
  const appliedFields = SYNCED_FIELDS.filter(
    field => isSent(field) && isStored(field) && isSameValue(field, sentWrite.values, remote),
  );
  const unappliedFields = SYNCED_FIELDS.filter(field => !appliedFields.includes(field));
  return {
    base: {...base, values: {...base.values, ...pickFields(remote, appliedFields)}},
    changes: restoreChanges(changes, {
      editedAt: pickFields(sentWrite.editedAt, unappliedFields),
      advance: appliedFields.includes('schedule') ? null : sentWrite.advance,
    }),
  };
}

/** Returns the merge base, after deciding from the task whether `sentWrite` was applied. */
export function resolveSentWrite(
  input: Omit<UnknownOutcome, 'sentWrite' | 'baseSnapshot' | 'base'> & {
    sentWrite: SentWrite | null;
    baseSnapshot: TaskSnapshot | null;
    timeZone: string;
  },
): ResolvedWrite {
  const {sentWrite, baseSnapshot, remoteSnapshot, changes, timeZone} = input;
  // Without a snapshot, the write was the create that made the task.
  if (baseSnapshot === null) {
    return {base: sentWrite && {values: sentWrite.values, doneAt: null}, changes};
  }
  // A correction that has lapsed is no change of the due date.
  const isSameDueAt = baseSnapshot.task.dueAt === remoteSnapshot.task.dueAt;
  const {correctedDueAt} = isSameDueAt ? remoteSnapshot : baseSnapshot;
  const values = decodeTask({...baseSnapshot, correctedDueAt}, timeZone);
  const base = {values, doneAt: baseSnapshot.task.doneAt};
  if (sentWrite === null) return {base, changes};
  const outcome = {...input, sentWrite, baseSnapshot, base};
  return sentWrite.isCompletion ? resolveCompletion(outcome) : resolveEdits(outcome);
}
