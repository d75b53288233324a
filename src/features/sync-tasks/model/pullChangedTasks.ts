import {isTaskServerError} from '../../../shared/api';
import {DAY_MS} from '../../../shared/time';
import {readCheckpoint, writeCheckpoint, type SyncCheckpoint} from '../api/checkpointRepository';
import {countAccessibleLinks} from '../api/linkRepository';
import {applyListedTasks, refreshProjects} from './applyRemoteTasks';
import {detectRemoteDeletions} from './detectRemoteDeletions';
import {listTaskPages} from './listTaskPages';
import type {SyncContext} from './syncContext';
import type {PullStart, PullState} from './syncMemory';

/** Covers a change that the server stamps before the pull starts and commits after. */
const CURSOR_OVERLAP_MS = 30_000;

export async function requestPullStart(context: SyncContext): Promise<PullStart> {
  const summary = await context.request(client => client.getTaskSummary());
  context.highestTaskId = summary.highestId;
  return {...summary, serverTimestamp: context.serverTimestamp};
}

/** Returns false when the task count shows a deletion, or a change of access. */
async function pullSinceCursor(context: SyncContext, checkpoint: SyncCheckpoint, pull: PullState) {
  const {start, remainingRanges} = pull;
  const listing = {remainingRanges, updatedSince: checkpoint.cursor};
  await listTaskPages(context, listing, tasks => applyListedTasks(context, tasks));
  return context.commitSilently(async transaction => {
    const expectedCount = (await countAccessibleLinks(transaction)) + checkpoint.countOffset;
    if (start.taskCount !== expectedCount) return false;
    const cursor = start.serverTimestamp - CURSOR_OVERLAP_MS;
    await writeCheckpoint(transaction, {...checkpoint, cursor});
    return true;
  });
}

async function applyAllTasks(context: SyncContext, pull: PullState): Promise<void> {
  const {start, remainingRanges, listedProjectIds} = pull;
  let publishedCount = 0;
  const reportProgress = () =>
    context.reportProgress({
      step: 'download',
      completedCount: listedProjectIds.size,
      totalCount: Math.max(start.taskCount, listedProjectIds.size),
    });

  reportProgress();
  try {
    await listTaskPages(context, {remainingRanges}, async tasks => {
      await applyListedTasks(context, tasks, context.commitSilently);
      tasks.forEach(({id, projectId}) => listedProjectIds.set(id, projectId));
      reportProgress();
      // Each publication reloads the screens and replans the alerts, so it waits for twice the rows.
      if (listedProjectIds.size < 2 * publishedCount) return;
      publishedCount = listedProjectIds.size;
      context.services.publishChange('system');
    });
  } finally {
    if (listedProjectIds.size > publishedCount) context.services.publishChange('system');
  }
}

async function pullAllTasks(context: SyncContext, pull: PullState): Promise<void> {
  const {serverTimestamp} = pull.start;
  await refreshProjects(context);
  await applyAllTasks(context, pull);
  await detectRemoteDeletions(context, pull);
  await context.commitSilently(async transaction =>
    writeCheckpoint(transaction, {
      baseUrl: context.baseUrl,
      cursor: serverTimestamp - CURSOR_OVERLAP_MS,
      fullPullAt: serverTimestamp,
      countOffset: pull.listedProjectIds.size - (await countAccessibleLinks(transaction)),
    }),
  );
}

function buildPullState(start: PullStart, checkpoint: SyncCheckpoint | null): PullState {
  const remainingRanges = new Set([{afterId: 0, maxId: start.highestId}]);
  return {start, checkpoint, remainingRanges, listedProjectIds: new Map(), deletedIds: new Set()};
}

async function runPull(context: SyncContext, firstPull: PullState): Promise<void> {
  let pull = firstPull;
  try {
    if (pull.checkpoint) {
      if (await pullSinceCursor(context, pull.checkpoint, pull)) return;
      pull = buildPullState(pull.start, null);
    }
    await pullAllTasks(context, pull);
  } catch (error) {
    if (isTaskServerError(error, 'rateLimited')) context.memory.interruptedPull = pull;
    throw error;
  }
}

/** False after a day, and after the server's clock was set back behind the cursor. */
function isCheckpointUsable({cursor, fullPullAt}: SyncCheckpoint, serverTimestamp: number) {
  return serverTimestamp >= cursor && serverTimestamp - fullPullAt < DAY_MS;
}

/**
 * Applies the server's changes. An idle pull is two requests: the count and the changes. The cursor
 * moves only after every page has committed, so a failed pull repeats pages and skips none.
 */
export async function pullChangedTasks(context: SyncContext): Promise<void> {
  const checkpoint = await readCheckpoint(context.services.database, context.baseUrl);
  const start = await requestPullStart(context);
  const isUsable = checkpoint && isCheckpointUsable(checkpoint, start.serverTimestamp);
  await runPull(context, buildPullState(start, isUsable ? checkpoint : null));
}

/** Finishes the pull that a 429 stopped. Returns false when there is none. */
export async function resumeInterruptedPull(context: SyncContext): Promise<boolean> {
  const pull = context.memory.interruptedPull;
  if (pull === null) return false;
  context.memory.interruptedPull = null;
  await runPull(context, pull);
  return true;
}
