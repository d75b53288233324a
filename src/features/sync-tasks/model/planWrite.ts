import {SYNCED_FIELDS, type PendingChanges} from '../../../entities/sync-operation';
import type {RemoteTaskFields} from '../../../shared/api';
import {encodeOccurrence, encodeTaskEdits} from '../lib/encodeTask';
import {isRepeatingTask} from '../lib/serverRepeat';
import type {SentWrite} from './sentWrite';
import {pickFields, type SyncedValues} from './syncedValues';
import type {TaskSnapshot} from './taskSnapshot';

interface PlannedWrite {
  fields: Partial<RemoteTaskFields>;
  sentWrite: SentWrite;
  /** The changes that this request leaves for a later one. */
  remainingChanges: PendingChanges;
}

interface PlanInput {
  values: SyncedValues;
  /** As `mergeReminder` returned them for `snapshot`. */
  changes: PendingChanges;
  snapshot: TaskSnapshot;
  serverTimestamp: number;
  timeZone: string;
}

/**
 * Returns the next request of an update, or null when the task is up to date. `done: true` on a
 * repeating task travels alone, because the server overrides the dates that come with it.
 */
export function planWrite(input: PlanInput): PlannedWrite | null {
  const {values, changes, snapshot, serverTimestamp, timeZone} = input;
  const {editedAt, advance} = changes;

  function buildPlan(
    fields: Partial<RemoteTaskFields>,
    sent: Pick<SentWrite, 'editedAt' | 'advance' | 'isCompletion'>,
  ): PlannedWrite {
    const unsentFields = SYNCED_FIELDS.filter(field => !(field in sent.editedAt));
    return {
      fields,
      sentWrite: {...sent, values, sentAt: serverTimestamp},
      remainingChanges: {...changes, editedAt: pickFields(editedAt, unsentFields), advance: null},
    };
  }

  if (advance && !advance.isRecorded) {
    return buildPlan({isDone: true}, {editedAt: {}, advance, isCompletion: true});
  }

  const isDoneAnAdvance = 'isDone' in editedAt && values.isDone && isRepeatingTask(snapshot.task);
  const editedFields = SYNCED_FIELDS.filter(
    field => field in editedAt && !(field === 'isDone' && isDoneAnAdvance),
  );
  const dueAt = advance ? encodeOccurrence(values.schedule, snapshot) : snapshot.correctedDueAt;
  if (isDoneAnAdvance && editedFields.length === 0) {
    return buildPlan({isDone: true}, {editedAt, advance: null, isCompletion: true});
  }
  if (editedFields.length === 0 && dueAt === null) return null;

  const edits = encodeTaskEdits(pickFields(values, editedFields), snapshot, timeZone);
  return buildPlan(
    {...(dueAt !== null && {dueAt}), ...edits},
    {editedAt: pickFields(editedAt, editedFields), advance, isCompletion: false},
  );
}
