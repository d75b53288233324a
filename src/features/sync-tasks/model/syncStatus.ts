import type {TaskServerFailureKind} from '../../../shared/api';
import type {SyncProgress} from './syncContext';

/** `storage`: the run failed on the device, for example with a full disk. */
export type SyncFailureKind = TaskServerFailureKind | 'storage';

export interface SyncStatus {
  isConnected: boolean;
  phase: 'idle' | 'syncing' | 'offline' | 'failed';
  /** Why the last run stopped. */
  failureKind: SyncFailureKind | null;
  needsSignIn: boolean;
  lastSyncAt: number | null;
  /** Set during a first sync. */
  progress: SyncProgress | null;
  pendingCount: number;
  errorCount: number;
  /** Reminders whose tasks are deleted, and that wait for `answerMassDeletion`. */
  missingCount: number;
}

export const DISCONNECTED_STATUS: SyncStatus = {
  isConnected: false,
  phase: 'idle',
  failureKind: null,
  needsSignIn: false,
  lastSyncAt: null,
  progress: null,
  pendingCount: 0,
  errorCount: 0,
  missingCount: 0,
};
