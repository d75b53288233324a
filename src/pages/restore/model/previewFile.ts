import {
  assertFreeSpace,
  deleteTransferDirectory,
  MAX_CALENDAR_BYTES,
  reportProgress,
  TransferRefusalError,
  type TransferOptions,
} from '../../../entities/data-transfer';
import {readBackup, type BackupContent} from '../../../features/backup-data';
import {previewCalendar, type CalendarPreview} from '../../../features/calendar-files';
import type {PickedFile, StoragePath} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';

export type FilePreview =
  | {kind: 'backup'; fileName: string | null; backup: BackupContent}
  | {kind: 'calendar'; fileName: string | null; calendar: CalendarPreview};

/** The content decides what a file is. Its label only allows an early or a more exact refusal. */
function getLabeledKind({fileName, mimeType}: PickedFile) {
  if (/\.zip$/i.test(fileName ?? '') || mimeType === 'application/zip') return 'zip';
  if (/\.ics$/i.test(fileName ?? '') || mimeType === 'text/calendar') return 'calendar';
  return /^(image|audio|video)\//.test(mimeType ?? '') ? 'media' : 'unknown';
}

async function readPickedFile(
  services: AppServices,
  file: PickedFile,
  directory: StoragePath,
  options: TransferOptions,
): Promise<FilePreview> {
  const {archiver, fileStore} = services.platform;
  const {fileName} = file;
  const labeledKind = getLabeledKind(file);
  const isOverCalendarLimit = (file.sizeBytes ?? 0) > MAX_CALENDAR_BYTES;
  if (labeledKind === 'media') throw new TransferRefusalError({reason: 'unsupportedFile'});
  if (labeledKind === 'calendar' && isOverCalendarLimit) {
    throw new TransferRefusalError({reason: 'calendarTooLarge'});
  }
  await assertFreeSpace(fileStore, file.sizeBytes ?? 0);

  const path = `${directory}/source`;
  await fileStore.importFile(file.uri, path);
  if ((await fileStore.getFileSize(path)) === 0)
    throw new TransferRefusalError({reason: 'emptyFile'});
  reportProgress(options, 'readingFile', 0);
  const entries = await archiver.listEntries(path).catch(() => null);
  if (entries !== null) {
    const outputDirectory = `${directory}/content`;
    const backup = await readBackup(services.platform, {path, entries}, outputDirectory, options);
    await fileStore.deletePath(path);
    return {kind: 'backup', fileName, backup};
  }

  if (labeledKind === 'zip') throw new TransferRefusalError({reason: 'damagedBackup'});
  if (isOverCalendarLimit) throw new TransferRefusalError({reason: 'unsupportedFile'});
  const calendar = await previewCalendar(services, path, options);
  await fileStore.deletePath(path);
  return {kind: 'calendar', fileName, calendar};
}

/**
 * Copies and validates a backup or a calendar file, and changes none of the app's data. It replaces
 * the content of `directory`, which then holds a backup's attachments until the caller deletes it.
 */
export async function previewFile(
  services: AppServices,
  file: PickedFile,
  directory: StoragePath,
  options: TransferOptions = {},
): Promise<FilePreview> {
  const {fileStore} = services.platform;
  try {
    await fileStore.deletePath(directory);
    reportProgress(options, 'readingFile', 0);
    return await readPickedFile(services, file, directory, options);
  } catch (error) {
    await deleteTransferDirectory(fileStore, directory);
    throw error;
  }
}
