import type {ServerConfig} from '../../../entities/server-config';
import {readSettings} from '../../../entities/settings';
import {TaskServerError} from '../../../shared/api';
import {expireFullPull, readCheckpoint} from '../api/checkpointRepository';
import {readProjects} from '../api/projectRepository';
import {releaseFailedOperations} from '../api/queueQueries';
import {pullChangedTasks, resumeInterruptedPull} from './pullChangedTasks';
import {pushSyncQueue} from './pushSyncQueue';
import {verifyServerIdentity} from './serverIdentity';
import {createSyncContext, type SyncRunOptions} from './syncContext';

export interface SyncRequest {
  /** Also sends the operations that are in backoff, or in error after timeouts and 5xx. */
  retriesFailed: boolean;
  listsEverything: boolean;
}

type RunDependencies = Pick<
  SyncRunOptions,
  'services' | 'client' | 'memory' | 'isAborted' | 'reportProgress'
>;

/** Pushes, then pulls. Rejects with the failure that ended the run. */
export async function runSync(
  dependencies: RunDependencies,
  {baseUrl, defaultProjectId}: ServerConfig,
  {retriesFailed, listsEverything}: SyncRequest,
): Promise<void> {
  const {database, platform} = dependencies.services;
  if (!(await platform.networkMonitor.isConnected())) throw new TaskServerError('offline');

  const isFirstSync = (await readCheckpoint(database, baseUrl)) === null;
  const context = createSyncContext({
    ...dependencies,
    baseUrl,
    defaultProjectId,
    onTimeGraceMinutes: (await readSettings(platform.keyValueStore)).onTimeGraceMinutes,
    projects: await readProjects(database),
    reportProgress: progress => isFirstSync && dependencies.reportProgress(progress),
  });
  if (retriesFailed) {
    await context.commit(transaction => releaseFailedOperations(transaction, defaultProjectId));
  }
  if (listsEverything) {
    context.memory.interruptedPull = null;
    await context.commitSilently(expireFullPull);
  }
  // A push in the middle of a pull would falsify its task count.
  const hasResumedPull = await resumeInterruptedPull(context);

  // Nothing is written to a server before its tasks have been compared with the stored links.
  if (isFirstSync && !hasResumedPull) {
    await verifyServerIdentity(context);
    await pullChangedTasks(context);
  }
  const operationCount = await pushSyncQueue(context);
  if (!isFirstSync || hasResumedPull || operationCount > 0) await pullChangedTasks(context);
}
