import {
  deleteAttachmentFiles,
  deleteAttachmentRows,
  listAttachments,
  type Attachment,
} from '../../../entities/attachment';
import {purgeReminder, selectReminders, updateReminderFields} from '../../../entities/reminder';
import {releaseDeleteOperation} from '../../../entities/sync-operation';
import type {AppServices} from '../../../shared/services';

/** A tombstone keeps the task's identity and none of its text. */
const TOMBSTONE_FIELDS = {undoExpiresAt: null, title: '', notes: '', baseSnapshot: null};

/**
 * Finishes each deletion whose undo window ends at or before `deadline`: removes its attachments,
 * releases its sync operation, and purges the row unless the server must confirm first.
 */
export async function finishDeletions(services: AppServices, deadline: number): Promise<void> {
  const removedAttachments: Attachment[] = [];
  const finishedCount = await services.database.runTransaction(async transaction => {
    const reminders = await selectReminders(
      transaction,
      "WHERE state = 'deleted' AND undo_expires_at <= ?",
      [deadline],
    );
    for (const {id} of reminders) {
      const attachments = await listAttachments(transaction, id);
      await deleteAttachmentRows(transaction, attachments);
      removedAttachments.push(...attachments);
      const awaitsServer = await releaseDeleteOperation(transaction, id);
      if (awaitsServer) await updateReminderFields(transaction, id, TOMBSTONE_FIELDS);
      else await purgeReminder(transaction, id);
    }
    return reminders.length;
  });
  if (finishedCount > 0) services.publishChange('user');
  await deleteAttachmentFiles(services.platform.fileStore, removedAttachments);
}
