import {MINUTE_MS, type LocalDate} from '../../../shared/time';

export const SYNCED_FIELDS = ['title', 'notes', 'schedule', 'isDone'] as const;
export type SyncedField = (typeof SYNCED_FIELDS)[number];

/** No hold or backoff is longer. A later deadline means that the clock was set back. */
export const MAX_OPERATION_DELAY_MS = 5 * MINUTE_MS;

/** The occurrences of a repeat that were completed. Both bounds are inclusive. */
interface OccurrenceRange {
  fromDate: LocalDate;
  throughDate: LocalDate;
}

/** Completions of a repeat that the server's due date does not reflect yet. */
export interface RepeatAdvance extends OccurrenceRange {
  completedAt: number;
  /** The server has received `done: true`. Only the next due date remains to be written. */
  isRecorded: boolean;
}

interface HeldCompletion {
  completionId: string;
  completedAt: number;
  holdUntil: number;
  /** Null for a one-off reminder. */
  occurrences: OccurrenceRange | null;
}

/** Says what changed and when, in device time. The values are in the reminder's row. */
export interface PendingChanges {
  editedAt: Partial<Record<SyncedField, number>>;
  advance: RepeatAdvance | null;
  /** Completions that can still be undone, oldest first. */
  heldCompletions: HeldCompletion[];
  deletedAt: number | null;
  /** The task changed while the reminder was held, and must be read again. */
  needsRead: boolean;
  /** The reminder comes from a backup, and has not been compared with the server since. */
  isRestored: boolean;
}

export type LocalChange =
  | {kind: 'create'}
  | {kind: 'edit'; fields: readonly SyncedField[]}
  | ({kind: 'complete'} & Omit<HeldCompletion, 'completedAt'>)
  | {kind: 'undoComplete'; completionId: string}
  | {kind: 'delete'}
  | {kind: 'undoDelete'};

export const NO_PENDING_CHANGES: PendingChanges = {
  editedAt: {},
  advance: null,
  heldCompletions: [],
  deletedAt: null,
  needsRead: false,
  isRestored: false,
};

export function hasPendingChanges(changes: PendingChanges): boolean {
  return (
    Object.keys(changes.editedAt).length > 0 ||
    changes.advance !== null ||
    changes.heldCompletions.length > 0 ||
    changes.deletedAt !== null ||
    changes.needsRead ||
    changes.isRestored
  );
}

/** One `done: true` stands for all of them: after it, the server is at no known occurrence. */
export function combineAdvances(
  earlier: RepeatAdvance | null,
  later: RepeatAdvance | null,
): RepeatAdvance | null {
  if (earlier === null || later === null) return earlier ?? later;
  return {...later, fromDate: earlier.fromDate, isRecorded: earlier.isRecorded};
}

export function markFieldsEdited(
  changes: PendingChanges,
  fields: readonly SyncedField[],
  editedAt: number,
): PendingChanges {
  const entries = fields.map(field => [field, editedAt] as const);
  return {...changes, editedAt: {...changes.editedAt, ...Object.fromEntries(entries)}};
}

/** Turns each completion whose hold has ended into an edit of `isDone` or a repeat advance. */
export function releaseCompletions(changes: PendingChanges, now: number): PendingChanges {
  const [completion, ...heldCompletions] = changes.heldCompletions;
  if (!completion) return changes;
  const {holdUntil, completedAt, occurrences} = completion;
  if (now < holdUntil && holdUntil <= now + MAX_OPERATION_DELAY_MS) return changes;

  const editedAt = Math.max(completedAt, changes.editedAt.isDone ?? completedAt);
  const advance = occurrences && {...occurrences, completedAt, isRecorded: false};
  const releasedChanges = advance
    ? {...changes, advance: combineAdvances(changes.advance, advance)}
    : markFieldsEdited(changes, ['isDone'], editedAt);
  return releaseCompletions({...releasedChanges, heldCompletions}, now);
}

function removeCompletion(changes: PendingChanges, completionId: string, now: number) {
  const heldCompletions = changes.heldCompletions.filter(
    completion => completion.completionId !== completionId,
  );
  if (heldCompletions.length < changes.heldCompletions.length) return {...changes, heldCompletions};
  // The completion was already released, so reversing it is an ordinary edit.
  return markFieldsEdited(changes, ['isDone', 'schedule'], now);
}

/** Coalesces `change` into `changes`. Any change other than a deletion cancels a deletion. */
export function addLocalChange(
  changes: PendingChanges,
  change: LocalChange,
  now: number,
): PendingChanges {
  const keptChanges = {...changes, deletedAt: null};
  switch (change.kind) {
    case 'create':
    case 'undoDelete':
      return keptChanges;
    case 'edit':
      return markFieldsEdited(keptChanges, change.fields, now);
    case 'complete': {
      const {completionId, holdUntil, occurrences} = change;
      const completion = {completionId, completedAt: now, holdUntil, occurrences};
      const heldCompletions = [...changes.heldCompletions, completion];
      return releaseCompletions({...keptChanges, heldCompletions}, now);
    }
    case 'undoComplete':
      return removeCompletion(changes, change.completionId, now);
    case 'delete':
      return {...changes, deletedAt: now};
  }
}
