import {updateReminderFields} from '../../../entities/reminder';
import {findSyncOperation, saveSyncOperation} from '../../../entities/sync-operation';
import {TaskServerError} from '../../../shared/api';
import {expireFullPull} from '../api/checkpointRepository';
import {unlinkReminders} from '../api/linkRepository';
import {listReadyReminderIds} from '../api/queueQueries';
import {findQueuedReminder, getReleasedChanges, type QueuedReminder} from './mergeIntoReminder';
import {pushCreate} from './pushCreate';
import {purgeDeletedReminder, pushDelete} from './pushDelete';
import {pushUpdate} from './pushUpdate';
import {
  CONNECTION_FAILURES,
  getRetryDelayMs,
  MAX_ATTEMPTS,
  TRANSIENT_FAILURES,
} from './retryPolicy';
import {parseSentWrite} from './sentWrite';
import type {SyncContext} from './syncContext';
import {isSameTask} from './taskSnapshot';

/** The longest operation is a create's recovery, a completion, and the next due date. */
const MAX_STEPS_PER_OPERATION = 3;

/** After this many operations in a row have failed, the fault is likely the server's. */
const MAX_CONSECUTIVE_FAILURES = 3;

function isSendable(queued: QueuedReminder, now: number): boolean {
  const {state, undoExpiresAt, isAccessible} = queued.reminder;
  if (!isAccessible) return false;
  return state === 'deleted' ? undoExpiresAt === null : getReleasedChanges(queued, now) !== null;
}

/** Reads the task first: the server has no conditional write. */
async function pushLinkedStep(context: SyncContext, queued: QueuedReminder, remoteId: number) {
  const {reminder, operation} = queued;
  const {now} = context.services.getTimeContext();
  const deletedAt = operation?.changes.deletedAt ?? null;
  const lookup = await context.request(client => client.getTask(remoteId));

  if (lookup.status === 'forbidden') {
    // Only the pull hides a reminder. While the task is listed, it would undo that in every run.
    throw new TaskServerError('forbidden');
  } else if (lookup.status === 'deleted') {
    // Only the pull deletes a reminder, because it can tell a mass deletion.
    if (deletedAt === null) throw new TaskServerError('taskNotFound');
    await purgeDeletedReminder(context, reminder.id);
  } else if (!isSameTask(reminder, lookup.task)) {
    await context.commit(transaction => unlinkReminders(transaction, [reminder.id], now));
  } else if (deletedAt === null) {
    await pushUpdate(context, reminder.id, lookup);
  } else {
    await pushDelete(context, reminder, lookup.task, deletedAt);
  }
}

async function pushOperation(context: SyncContext, reminderId: string): Promise<void> {
  const {database, platform} = context.services;
  for (let stepIndex = 0; stepIndex < MAX_STEPS_PER_OPERATION; stepIndex++) {
    const queued = await database.runTransaction(transaction =>
      findQueuedReminder(transaction, reminderId),
    );
    if (!queued?.operation || !isSendable(queued, platform.clock.getTimestamp())) return;
    const {remoteId} = queued.reminder;
    if (remoteId === null) await pushCreate(context, reminderId, parseSentWrite(queued.operation));
    else await pushLinkedStep(context, queued, remoteId);
  }
}

function recordFailure(context: SyncContext, reminderId: string, error: TaskServerError) {
  return context.commit(async transaction => {
    const operation = await findSyncOperation(transaction, reminderId);
    if (operation === null) return;
    const isTransient = TRANSIENT_FAILURES.includes(error.kind);
    const attempts = operation.attempts + 1;
    await saveSyncOperation(transaction, {
      ...operation,
      attempts,
      failure: {kind: error.kind, serverMessage: error.details.serverMessage},
      retryAt: context.services.getTimeContext().now + getRetryDelayMs(attempts),
    });
    if (!isTransient || attempts >= MAX_ATTEMPTS) {
      await updateReminderFields(transaction, reminderId, {syncState: 'error'});
    }
    // The task, its project or the user's access differs from what the last listing showed.
    if (!isTransient || error.kind === 'taskNotFound') await expireFullPull(transaction);
  });
}

/**
 * Sends the operations that are ready, in queue order. A failed operation holds back only its own
 * reminder. Returns the number of operations that were ready.
 */
export async function pushSyncQueue(context: SyncContext): Promise<number> {
  const {database, platform} = context.services;
  const reminderIds = await listReadyReminderIds(database, platform.clock.getTimestamp());
  let consecutiveFailureCount = 0;

  for (const [index, reminderId] of reminderIds.entries()) {
    context.reportProgress({step: 'upload', completedCount: index, totalCount: reminderIds.length});
    try {
      await pushOperation(context, reminderId);
      consecutiveFailureCount = 0;
    } catch (error) {
      if (!(error instanceof TaskServerError) || CONNECTION_FAILURES.includes(error.kind))
        throw error;
      await recordFailure(context, reminderId, error);
      if (TRANSIENT_FAILURES.includes(error.kind)) consecutiveFailureCount += 1;
      // The pull that follows either fails and starts the backoff, or lets the next run continue.
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) break;
    }
  }
  return reminderIds.length;
}
