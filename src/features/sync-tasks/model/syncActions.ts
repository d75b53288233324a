import {deleteAttachmentFiles} from '../../../entities/attachment';
import {updateReminderFields} from '../../../entities/reminder';
import {readSettings} from '../../../entities/settings';
import {
  deleteSyncOperation,
  findSyncOperation,
  NO_OPERATION_FAILURE,
  saveSyncOperation,
} from '../../../entities/sync-operation';
import type {AppServices} from '../../../shared/services';
import {expireFullPull} from '../api/checkpointRepository';
import {deleteConflictText} from '../api/conflictTextRepository';
import {listMissingReminderIds, purgeReminders, unlinkReminders} from '../api/linkRepository';
import {readProjects} from '../api/projectRepository';
import {findQueuedReminder, mergeIntoReminder} from './mergeIntoReminder';
import {parseBaseSnapshot} from './taskSnapshot';

export type MassDeletionAnswer = 'delete' | 'keep';

export function retryChange(services: AppServices, reminderId: string): Promise<void> {
  return services.commitChange(async transaction => {
    const operation = await findSyncOperation(transaction, reminderId);
    if (operation === null) return;
    await saveSyncOperation(transaction, {...operation, ...NO_OPERATION_FAILURE});
    await updateReminderFields(transaction, reminderId, {syncState: 'pending'});
  });
}

/** Returns a reminder in error to the server's version. An unlinked one stays, on this device only. */
export async function discardChange(services: AppServices, reminderId: string): Promise<void> {
  const {onTimeGraceMinutes} = await readSettings(services.platform.keyValueStore);
  await services.commitChange(async transaction => {
    const reminder = (await findQueuedReminder(transaction, reminderId))?.reminder;
    if (reminder?.syncState !== 'error' || reminder.state === 'deleted') return;
    await deleteSyncOperation(transaction, reminderId);
    await updateReminderFields(transaction, reminderId, {syncState: 'synced'});

    const snapshot = parseBaseSnapshot(reminder);
    if (snapshot === null) return;
    const projects = await readProjects(transaction);
    await mergeIntoReminder(
      {services, projects, onTimeGraceMinutes, clockOffsetMs: 0},
      transaction,
      {reminder: {...reminder, syncState: 'synced'}, operation: null},
      snapshot.task,
    );
  });
}

export async function answerMassDeletion(services: AppServices, answer: MassDeletionAnswer) {
  const attachments = await services.commitChange(async transaction => {
    const ids = await listMissingReminderIds(transaction);
    // The expected task count was measured with these reminders linked.
    await expireFullPull(transaction);
    if (answer === 'delete') return purgeReminders(transaction, ids);
    await unlinkReminders(transaction, ids, services.getTimeContext().now);
    return [];
  });
  await deleteAttachmentFiles(services.platform.fileStore, attachments);
}

export function dismissConflictText(services: AppServices, id: number): Promise<void> {
  return services.commitChange(transaction => deleteConflictText(transaction, id), 'system');
}
