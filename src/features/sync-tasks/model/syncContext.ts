import type {RemoteProject, TaskServerClient, TaskServerResponse} from '../../../shared/api';
import type {SqlExecutor} from '../../../shared/db';
import type {AppServices} from '../../../shared/services';
import type {SyncMemory} from './syncMemory';

export interface SyncProgress {
  step: 'download' | 'upload';
  completedCount: number;
  totalCount: number;
}

class SyncAbortedError extends Error {
  constructor() {
    super('Sync run was aborted');
  }
}

export interface SyncRunOptions {
  services: AppServices;
  client: TaskServerClient;
  baseUrl: string;
  defaultProjectId: number;
  onTimeGraceMinutes: number;
  projects: Map<number, RemoteProject>;
  memory: SyncMemory;
  isAborted: () => boolean;
  reportProgress(progress: SyncProgress): void;
}

/** The state of one run. Its steps reach the server and write only through `request` and `commit`. */
export interface SyncContext extends Omit<SyncRunOptions, 'client' | 'isAborted'> {
  /** The `Date` of the latest response, or 0 before the first. */
  serverTimestamp: number;
  /** Server time minus device time, as of the latest response. */
  clockOffsetMs: number;
  /** The highest task id seen in this run, or null before the server was asked. */
  highestTaskId: number | null;
  request: <Data>(
    send: (client: TaskServerClient) => Promise<TaskServerResponse<Data>>,
  ) => Promise<Data>;
  /** Runs `work` in a transaction, and publishes a change if it wrote anything. */
  commit: <Result>(work: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
  /** As `commit`, without publishing. */
  commitSilently: <Result>(work: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

export function createSyncContext({client, isAborted, ...options}: SyncRunOptions): SyncContext {
  const {services} = options;

  function assertNotAborted(): void {
    if (isAborted()) throw new SyncAbortedError();
  }

  const context: SyncContext = {
    ...options,
    serverTimestamp: 0,
    clockOffsetMs: 0,
    highestTaskId: null,

    async request(send) {
      assertNotAborted();
      const {data, serverTimestamp} = await send(client);
      context.serverTimestamp = serverTimestamp;
      context.clockOffsetMs = serverTimestamp - services.platform.clock.getTimestamp();
      return data;
    },

    commitSilently: work =>
      services.database.runTransaction(transaction => {
        assertNotAborted();
        return work(transaction);
      }),

    async commit(work) {
      let hasWritten = false;
      const result = await context.commitSilently(transaction =>
        work({
          ...transaction,
          execute(sql, parameters) {
            hasWritten = true;
            return transaction.execute(sql, parameters);
          },
        }),
      );
      if (hasWritten) services.publishChange('system');
      return result;
    },
  };
  return context;
}
