import {DAY_MS} from '../../../shared/time';
import {readCheckpoint, writeCheckpoint, type SyncCheckpoint} from '../api/checkpointRepository';
import {countAccessibleLinks} from '../api/linkRepository';
import {applyRemoteTasks, refreshProjects} from './applyRemoteTasks';
import {detectRemoteDeletions} from './detectRemoteDeletions';
import {listTaskPages} from './listTaskPages';
import type {SyncContext} from './syncContext';

/** Covers a change that the server stamps before the pull starts and commits after. */
const CURSOR_OVERLAP_MS = 30_000;

/** The server's state when a pull starts. A task created later is left to the next pull. */
interface PullStart {
  taskCount: number;
  highestId: number;
  serverTimestamp: number;
}

export async function requestPullStart(context: SyncContext): Promise<PullStart> {
  const summary = await context.request(client => client.getTaskSummary());
  context.highestTaskId = summary.highestId;
  return {...summary, serverTimestamp: context.serverTimestamp};
}

/** Returns false when the task count shows a deletion, or a change of access. */
async function pullSinceCursor(context: SyncContext, checkpoint: SyncCheckpoint, start: PullStart) {
  const query = {afterId: 0, maxId: start.highestId, updatedSince: checkpoint.cursor};
  await listTaskPages(context, query, tasks => applyRemoteTasks(context, tasks));
  return context.commitSilently(async transaction => {
    const expectedCount = (await countAccessibleLinks(transaction)) + checkpoint.countOffset;
    if (start.taskCount !== expectedCount) return false;
    const cursor = start.serverTimestamp - CURSOR_OVERLAP_MS;
    await writeCheckpoint(transaction, {...checkpoint, cursor});
    return true;
  });
}

/** Applies every task, and returns their ids. */
async function applyAllTasks(context: SyncContext, start: PullStart): Promise<Set<number>> {
  const listedIds = new Set<number>();
  let publishedCount = 0;
  const reportProgress = () =>
    context.reportProgress({
      step: 'download',
      completedCount: listedIds.size,
      totalCount: Math.max(start.taskCount, listedIds.size),
    });

  reportProgress();
  try {
    await listTaskPages(context, {afterId: 0, maxId: start.highestId}, async tasks => {
      await applyRemoteTasks(context, tasks, context.commitSilently);
      tasks.forEach(({id}) => listedIds.add(id));
      reportProgress();
      // Each publication reloads the screens and replans the alerts, so it waits for twice the rows.
      if (listedIds.size < 2 * publishedCount) return;
      publishedCount = listedIds.size;
      context.services.publishChange('system');
    });
  } finally {
    if (listedIds.size > publishedCount) context.services.publishChange('system');
  }
  return listedIds;
}

async function pullAllTasks(context: SyncContext, start: PullStart): Promise<void> {
  await refreshProjects(context);
  const listedIds = await applyAllTasks(context, start);
  await detectRemoteDeletions(context, listedIds);
  await context.commitSilently(async transaction =>
    writeCheckpoint(transaction, {
      baseUrl: context.baseUrl,
      cursor: start.serverTimestamp - CURSOR_OVERLAP_MS,
      fullPullAt: start.serverTimestamp,
      countOffset: listedIds.size - (await countAccessibleLinks(transaction)),
    }),
  );
}

/**
 * Applies the server's changes. An idle pull is two requests: the count and the changes. The cursor
 * moves only after every page has committed, so a failed pull repeats pages and skips none.
 */
export async function pullChangedTasks(context: SyncContext): Promise<void> {
  const checkpoint = await readCheckpoint(context.services.database, context.baseUrl);
  const start = await requestPullStart(context);
  const isRecent = checkpoint && Math.abs(start.serverTimestamp - checkpoint.fullPullAt) < DAY_MS;
  if (isRecent && (await pullSinceCursor(context, checkpoint, start))) return;
  await pullAllTasks(context, start);
}
