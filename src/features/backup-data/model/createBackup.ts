import {selectAttachments, type Attachment} from '../../../entities/attachment';
import {selectCompletions} from '../../../entities/completion';
import {
  assertFreeSpace,
  forEachPage,
  reportProgress,
  runInTransferDirectory,
  TRANSFER_PAGE_SIZE,
  writeLastBackupTime,
  type PagedQuery,
  type TransferOptions,
} from '../../../entities/data-transfer';
import {selectReminders} from '../../../entities/reminder';
import {readSettings} from '../../../entities/settings';
import type {SqlExecutor} from '../../../shared/db';
import {logError, splitIntoChunks, sumBytes} from '../../../shared/lib';
import type {FileStore, StoragePath} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';
import {getToday} from '../../../shared/time';
import {readDataSummary} from '../api/readDataSummary';
import {getFileExtension} from '../lib/archivePaths';
import {assertWithinLimits} from '../lib/backupLimits';
import {
  BACKUP_FORMAT_VERSION,
  getPagePath,
  MANIFEST_FILE_NAME,
  MANIFEST_PAGE_DIRECTORY,
  type Manifest,
  type SectionName,
} from './backupFormat';

const ESTIMATED_REMINDER_BYTES = 1000;
const ESTIMATED_COMPLETION_BYTES = 200;
/** The content is on the phone twice: in a directory, and in the archive made from it. */
const STAGED_COPY_COUNT = 2;

export interface BackupResult {
  fileName: string;
  sizeBytes: number;
  /** The names of attachments that were left out, because their file is no longer on the phone. */
  missingFileNames: string[];
}

interface BackupContext {
  fileStore: FileStore;
  contentDirectory: StoragePath;
  options: TransferOptions;
}

function createSectionWriter({fileStore, contentDirectory}: BackupContext, name: SectionName) {
  const section = {rowCount: 0, pageCount: 0};
  async function writePage(rows: readonly object[]): Promise<void> {
    section.rowCount += rows.length;
    section.pageCount += 1;
    const path = `${contentDirectory}/${getPagePath(name, section.pageCount)}`;
    await fileStore.writeText(path, JSON.stringify(rows));
  }
  return {section, writePage};
}

/** Runs in one transaction, so that the rows are consistent with each other. */
async function writeRows(transaction: SqlExecutor, context: BackupContext) {
  const {activeCount, doneCount, completionCount, attachmentBytes} =
    await readDataSummary(transaction);
  const reminderCount = activeCount + doneCount;
  assertWithinLimits({reminderCount, completionCount});
  const rowBytes =
    reminderCount * ESTIMATED_REMINDER_BYTES + completionCount * ESTIMATED_COMPLETION_BYTES;
  await assertFreeSpace(context.fileStore, STAGED_COPY_COUNT * (rowBytes + attachmentBytes));

  let writtenCount = 0;
  async function writeSection<Row extends {id: string}>(
    query: PagedQuery<Row> & {table: SectionName},
  ) {
    const {section, writePage} = createSectionWriter(context, query.table);
    await forEachPage(transaction, query, async rows => {
      await writePage(rows);
      writtenCount += rows.length;
      const fraction = writtenCount / (reminderCount + completionCount);
      reportProgress(context.options, 'writingReminders', fraction);
    });
    return section;
  }

  const condition = "state <> 'deleted'";
  return {
    reminders: await writeSection({table: 'reminders', condition, select: selectReminders}),
    completions: await writeSection({
      table: 'completions',
      condition: '1',
      select: selectCompletions,
    }),
    storedAttachments: await selectAttachments(
      transaction,
      `WHERE reminder_id IN (SELECT id FROM reminders WHERE ${condition}) ORDER BY rowid`,
    ),
  };
}

async function writeAttachments(storedAttachments: Attachment[], context: BackupContext) {
  const {fileStore, contentDirectory, options} = context;
  const copiedAttachments: Attachment[] = [];
  const missingFileNames: string[] = [];
  for (const [index, attachment] of storedAttachments.entries()) {
    reportProgress(options, 'copyingAttachments', index / storedAttachments.length);
    const sizeBytes = await fileStore.getFileSize(attachment.localUri);
    if (sizeBytes === null) {
      missingFileNames.push(attachment.fileName);
      continue;
    }
    const localUri = `attachments/${index + 1}${getFileExtension(attachment.localUri)}`;
    await fileStore.copyFile(attachment.localUri, `${contentDirectory}/${localUri}`);
    copiedAttachments.push({...attachment, localUri, sizeBytes});
  }

  const {section, writePage} = createSectionWriter(context, 'attachments');
  for (const page of splitIntoChunks(copiedAttachments, TRANSFER_PAGE_SIZE)) await writePage(page);
  return {attachments: section, missingFileNames};
}

/** Returns the names of the attachments that have no file. */
async function writeContent(services: AppServices, createdAt: number, context: BackupContext) {
  const {fileStore, contentDirectory} = context;
  const {reminders, completions, storedAttachments} = await services.database.runTransaction(
    transaction => writeRows(transaction, context),
  );
  const {attachments, missingFileNames} = await writeAttachments(storedAttachments, context);
  const pages = await fileStore.listDirectory(`${contentDirectory}/${MANIFEST_PAGE_DIRECTORY}`);
  assertWithinLimits({manifestBytes: sumBytes(pages)});

  const manifest: Manifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    settings: await readSettings(services.platform.keyValueStore),
    reminders,
    completions,
    attachments,
  };
  const manifestJson = JSON.stringify(manifest, null, 2);
  await fileStore.writeText(`${contentDirectory}/${MANIFEST_FILE_NAME}`, manifestJson);
  return missingFileNames;
}

/** Builds the ZIP and offers it in the save dialog. Returns null when the user cancels the dialog. */
export function createBackup(
  services: AppServices,
  options: TransferOptions = {},
): Promise<BackupResult | null> {
  const {archiver, fileStore, saveDialog} = services.platform;
  const timeContext = services.getTimeContext();
  const fileName = `bitbell-backup-${getToday(timeContext)}.zip`;

  return runInTransferDirectory(fileStore, async directory => {
    const contentDirectory = `${directory}/content`;
    const archivePath = `${directory}/${fileName}`;
    const context = {fileStore, contentDirectory, options};
    const missingFileNames = await writeContent(services, timeContext.now, context);
    await archiver.createArchive(contentDirectory, archivePath, {
      signal: options.signal,
      onProgress: fraction => options.onProgress?.({stage: 'compressing', fraction}),
    });
    // Frees disk space for the saved copy.
    await fileStore.deletePath(contentDirectory);
    const sizeBytes = (await fileStore.getFileSize(archivePath)) ?? 0;
    reportProgress(options, 'saving', 1);

    if ((await saveDialog.saveFile(archivePath, 'application/zip')) === 'cancelled') return null;
    await services
      .commitChange(transaction => writeLastBackupTime(transaction, timeContext.now), 'system')
      .catch(error => logError('writeLastBackupTime', error));
    return {fileName, sizeBytes, missingFileNames};
  });
}
