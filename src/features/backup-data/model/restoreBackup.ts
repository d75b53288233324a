import {
  ATTACHMENT_DIRECTORY,
  deleteAttachmentFiles,
  selectAttachments,
  type Attachment,
} from '../../../entities/attachment';
import {selectCompletions} from '../../../entities/completion';
import {reportProgress, selectAllRows, type TransferOptions} from '../../../entities/data-transfer';
import {createDueAtCalculator, selectReminders, type Reminder} from '../../../entities/reminder';
import {commitWithSettings} from '../../../entities/settings';
import type {SqlExecutor} from '../../../shared/db';
import {createUuid} from '../../../shared/lib';
import type {FileStore} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';
import {writeRestorePlan} from '../api/writeRestorePlan';
import {getFileExtension} from '../lib/archivePaths';
import {planMerge, planReplace, type RestorePlan} from '../lib/planRestore';
import type {BackupContent, BackupRows} from './backupFormat';

/** Merge keeps the phone's data and settings. Replace takes the file's. */
export type RestoreMode = 'merge' | 'replace';

/** What was taken from the file. */
export interface RestoreResult {
  reminderCount: number;
  completionCount: number;
  attachmentCount: number;
}

/** Gives date-only and repeating reminders their `dueAt` in `timeZone`. */
function convertDueTimes(reminders: Reminder[], timeZone: string): Reminder[] {
  const calculateDueAt = createDueAtCalculator(timeZone);
  return reminders.map(reminder => {
    const {dueLocalDate: date, dueLocalTime: time} = reminder;
    return date === null ? reminder : {...reminder, dueAt: calculateDueAt(date, time)};
  });
}

/** New names guarantee that no file in use is overwritten. Each copy is pushed to `movedFiles`. */
async function moveAttachmentFiles(
  fileStore: FileStore,
  attachments: Attachment[],
  movedFiles: Attachment[],
  options: TransferOptions,
): Promise<void> {
  for (const [index, attachment] of attachments.entries()) {
    reportProgress(options, 'copyingAttachments', index / attachments.length);
    const extension = getFileExtension(attachment.localUri);
    const localUri = `${ATTACHMENT_DIRECTORY}/${createUuid()}${extension}`;
    movedFiles.push({...attachment, localUri});
    await fileStore.moveFile(attachment.localUri, localUri);
  }
}

async function preparePlan(transaction: SqlExecutor, file: BackupRows, mode: RestoreMode) {
  const reminders = await selectAllRows(transaction, 'reminders', selectReminders);
  const attachments = await selectAllRows(transaction, 'attachments', selectAttachments);
  if (mode === 'replace') {
    await transaction.execute('DELETE FROM completions');
    return {plan: planReplace(file, reminders), obsoleteFiles: attachments};
  }
  const completions = await selectAllRows(transaction, 'completions', selectCompletions);
  return {plan: planMerge(file, {reminders, completions, attachments}), obsoleteFiles: []};
}

function countRestoredRows({reminders, completions, newAttachments}: RestorePlan): RestoreResult {
  return {
    reminderCount: reminders.length,
    completionCount: completions.length,
    attachmentCount: newAttachments.length,
  };
}

/**
 * Restores all of `backup` or nothing. The one commit decides: files are added before it and
 * deleted after it, so a kill leaves only unreferenced files, which the next start removes.
 * It consumes the extracted files, and must run while sync is paused.
 */
export async function restoreBackup(
  services: AppServices,
  backup: BackupContent,
  mode: RestoreMode,
  options: TransferOptions = {},
): Promise<RestoreResult> {
  const {fileStore} = services.platform;
  const movedFiles: Attachment[] = [];

  async function writeBackup(transaction: SqlExecutor) {
    const {now, timeZone} = services.getTimeContext();
    const file = {...backup, reminders: convertDueTimes(backup.reminders, timeZone)};
    const {plan, obsoleteFiles} = await preparePlan(transaction, file, mode);
    await moveAttachmentFiles(fileStore, plan.newAttachments, movedFiles, options);
    await writeRestorePlan(transaction, {...plan, newAttachments: movedFiles}, now, options);
    return {result: countRestoredRows(plan), obsoleteFiles};
  }

  const commit =
    mode === 'replace'
      ? commitWithSettings(services, backup.settings, writeBackup)
      : services.commitChange(writeBackup);
  const {result, obsoleteFiles} = await commit.catch(async (error: unknown) => {
    await deleteAttachmentFiles(fileStore, movedFiles);
    throw error;
  });
  await deleteAttachmentFiles(fileStore, obsoleteFiles);
  return result;
}
