import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ServerConnection} from '../../../entities/server-config';
import {TaskServerError} from '../../../shared/api';
import {createCoalescedTask, logError} from '../../../shared/lib';
import type {AppServices} from '../../../shared/services';
import {deleteCheckpoint} from '../api/checkpointRepository';
import {readQueueSummary} from '../api/queueQueries';
import {runSync, type SyncRequest} from './runSync';
import {
  answerMassDeletion,
  discardChange,
  retryChange,
  type MassDeletionAnswer,
} from './syncActions';
import type {SyncProgress} from './syncContext';
import {createSyncMemory} from './syncMemory';
import {createSyncScheduler} from './syncScheduler';
import {DISCONNECTED_STATUS, type SyncStatus} from './syncStatus';

export interface SyncEngine {
  connection: ServerConnection;
  statusStore: StoreApi<SyncStatus>;
  /** Starts a push and a pull, unless no server is connected. */
  requestSync(): void;
  /** Lists everything and retries failed operations. A failure shows in the status. */
  syncNow(): Promise<void>;
  /** The engine polls only in the foreground. */
  setForeground(isForeground: boolean): void;
  retryChange(reminderId: string): Promise<void>;
  discardChange(reminderId: string): Promise<void>;
  answerMassDeletion(answer: MassDeletionAnswer): Promise<void>;
  /**
   * Aborts the current run, which then writes nothing more, and runs `work`. The next run checks the
   * server's identity and lists everything. Connect, disconnect, restore and reset all go through it.
   */
  runWhilePaused<Result>(work: () => Promise<Result>): Promise<Result>;
  waitForIdle(): Promise<void>;
}

const PLAIN_REQUEST: SyncRequest = {retriesFailed: false, listsEverything: false};

export function createSyncEngine(services: AppServices, connection: ServerConnection): SyncEngine {
  const {database, platform} = services;
  const statusStore = createStore<SyncStatus>(() => DISCONNECTED_STATUS);
  const scheduler = createSyncScheduler(platform.clock, requestSync);
  const syncTask = createCoalescedTask('Sync', executeRequest);
  const statusTask = createCoalescedTask('Sync status', refreshStatus);
  let nextRequest = PLAIN_REQUEST;
  let activeRun: {isAborted: boolean} | null = null;
  let memory = createSyncMemory();
  let pauseCount = 0;
  let isBackgroundEnabled: boolean | null = null;

  function requestSync(options: Partial<SyncRequest> = {}): void {
    nextRequest = {...nextRequest, ...options};
    syncTask.request();
  }

  async function refreshStatus(): Promise<void> {
    const config = await connection.getConfig();
    if (isBackgroundEnabled !== (config !== null)) {
      isBackgroundEnabled = config !== null;
      await platform.backgroundTasks
        .setEnabled(isBackgroundEnabled)
        .catch(error => logError('backgroundTasks.setEnabled', error));
    }
    if (config === null) {
      scheduler.reset();
      statusStore.setState(DISCONNECTED_STATUS, true);
      return;
    }
    const now = platform.clock.getTimestamp();
    const {nextReadyAt, ...counts} = await readQueueSummary(database, now);
    const needsSignIn = config.status === 'error';
    statusStore.setState({
      isConnected: true,
      needsSignIn,
      lastSyncAt: config.lastSyncAt,
      ...counts,
    });
    // A run or a pause refreshes the status when it ends.
    if (activeRun || pauseCount > 0) return;
    scheduler.scheduleQueue(nextReadyAt === null || needsSignIn ? null : nextReadyAt - now);
  }

  async function handleFailure(error: unknown): Promise<void> {
    const failureKind = error instanceof TaskServerError ? error.kind : 'storage';
    statusStore.setState({phase: failureKind === 'offline' ? 'offline' : 'failed', failureKind});
    if (!(error instanceof TaskServerError)) logError('Sync', error);
    if (error instanceof TaskServerError && error.kind === 'rateLimited') {
      scheduler.recordRateLimit(error.details.retryAfterMs);
    } else {
      scheduler.recordFailure();
    }
    if (failureKind === 'unauthorized') await connection.updateConfig({status: 'error'});
  }

  async function syncIfConnected(request: SyncRequest, isAborted: () => boolean): Promise<void> {
    const config = await connection.getConfig();
    // After a refusal of the credentials, only Sync now tries them again.
    if (config === null || (config.status === 'error' && !request.listsEverything)) return;
    const client = await connection.getClient();
    if (client === null || isAborted()) return;

    statusStore.setState({phase: 'syncing'});
    const reportProgress = (progress: SyncProgress) => statusStore.setState({progress});
    await runSync({services, client, memory, isAborted, reportProgress}, config, request);
    if (isAborted()) return;
    await connection.updateConfig({lastSyncAt: platform.clock.getTimestamp(), status: 'ok'});
    statusStore.setState({phase: 'idle', failureKind: null});
    scheduler.recordSuccess();
  }

  async function executeRequest(): Promise<void> {
    if (pauseCount > 0 || scheduler.isRateLimited()) return;
    const request = nextRequest;
    const run = {isAborted: false};
    nextRequest = PLAIN_REQUEST;
    activeRun = run;
    try {
      await syncIfConnected(request, () => run.isAborted);
    } catch (error) {
      if (!run.isAborted) await handleFailure(error);
    } finally {
      activeRun = null;
      statusStore.setState({progress: null});
      statusTask.request();
      await statusTask.waitForIdle();
    }
  }

  async function waitForIdle(): Promise<void> {
    // A status refresh can start a run. A run ends with a refresh of its own.
    await statusTask.waitForIdle();
    await syncTask.waitForIdle();
  }

  async function runWhilePaused<Result>(work: () => Promise<Result>): Promise<Result> {
    pauseCount += 1;
    memory = createSyncMemory();
    if (activeRun) activeRun.isAborted = true;
    try {
      // This also waits for a transaction that the aborted run has already begun.
      await deleteCheckpoint(database);
      return await work();
    } finally {
      pauseCount -= 1;
      scheduler.reset();
      statusStore.setState({phase: 'idle', failureKind: null, progress: null});
      statusTask.request();
      requestSync({retriesFailed: true});
    }
  }

  services.subscribeToChanges(origin => {
    if (origin === 'user') scheduler.skipBackoff();
    statusTask.request();
  });
  connection.subscribe(() => statusTask.request());
  platform.networkMonitor.subscribe(() => requestSync({retriesFailed: true}));
  statusTask.request();
  requestSync();

  return {
    connection,
    statusStore,
    requestSync: () => requestSync(),
    async syncNow() {
      requestSync({retriesFailed: true, listsEverything: true});
      await waitForIdle();
    },
    setForeground(isForeground) {
      scheduler.setForeground(isForeground);
      if (isForeground) requestSync({retriesFailed: true});
    },
    retryChange: reminderId => retryChange(services, reminderId),
    discardChange: reminderId => discardChange(services, reminderId),
    answerMassDeletion: answer => answerMassDeletion(services, answer),
    runWhilePaused,
    waitForIdle,
  };
}
