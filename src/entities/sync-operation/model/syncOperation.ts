import type {TaskServerFailureKind} from '../../../shared/api';
import {NO_PENDING_CHANGES, type PendingChanges} from './pendingChanges';

export type SyncOperationKind = 'create' | 'update' | 'delete';

export interface OperationFailure {
  kind: TaskServerFailureKind;
  serverMessage?: string;
}

/** Everything that the server still has to learn about one reminder. */
export interface SyncOperation {
  reminderId: string;
  kind: SyncOperationKind;
  changes: PendingChanges;
  /** A write whose outcome is unknown, serialized by sync. */
  sentWrite: string | null;
  /** The number of consecutive failures. */
  attempts: number;
  failure: OperationFailure | null;
  retryAt: number;
  createdAt: number;
}

export const NO_OPERATION_FAILURE = {attempts: 0, failure: null, retryAt: 0} as const;

export function buildSyncOperation(
  fields: Partial<SyncOperation> & Pick<SyncOperation, 'reminderId' | 'kind' | 'createdAt'>,
): SyncOperation {
  return {changes: NO_PENDING_CHANGES, sentWrite: null, ...NO_OPERATION_FAILURE, ...fields};
}

export function getOperationKind(changes: PendingChanges, isLinked: boolean): SyncOperationKind {
  if (changes.deletedAt !== null) return 'delete';
  return isLinked ? 'update' : 'create';
}
