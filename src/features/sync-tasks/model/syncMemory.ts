import type {SyncCheckpoint} from '../api/checkpointRepository';

/** The server's state when a pull starts. A task created later is left to the next pull. */
export interface PullStart {
  taskCount: number;
  highestId: number;
  serverTimestamp: number;
}

/** `afterId` is exclusive, and `maxId` inclusive. */
export interface IdRange {
  afterId: number;
  maxId: number;
}

/** How far one pull has come. Its steps update it as they go. */
export interface PullState {
  start: PullStart;
  /** Null when the pull lists everything. */
  checkpoint: SyncCheckpoint | null;
  remainingRanges: Set<IdRange>;
  /** The project id of each task that a full listing has returned, by task id. */
  listedProjectIds: Map<number, number>;
  /** The reminders whose tasks are confirmed to be deleted. */
  deletedIds: Set<string>;
}

/** What one run leaves for the next. It is not stored, and a pause discards it. */
export interface SyncMemory {
  /** A pull that a 429 stopped. Started anew, it could exceed the limit every time. */
  interruptedPull: PullState | null;
  /** A task was older than its snapshot, so the server may have been restored from a backup. */
  hasSeenRollback: boolean;
}

export function createSyncMemory(): SyncMemory {
  return {interruptedPull: null, hasSeenRollback: false};
}
