import {selectAttachments} from '../src/entities/attachment';
import {selectCompletions} from '../src/entities/completion';
import {createTransferDirectoryPath} from '../src/entities/data-transfer';
import {selectReminders} from '../src/entities/reminder';
import {readSettings} from '../src/entities/settings';
import {createBackup, restoreBackup, type RestoreMode} from '../src/features/backup-data';
import {exportCalendar, importCalendar} from '../src/features/calendar-files';
import {previewFile} from '../src/pages/restore/model/previewFile';
import type {FakePickedFile} from '../dev/fakes/fakeFileDialogs';
import type {TestDevice} from './createTestDevice';

type FileContent = FakePickedFile['content'];

/** Returns the bytes that the save dialog received. */
export async function saveBackup(device: TestDevice): Promise<Uint8Array> {
  await createBackup(device);
  return device.platform.saveDialog.savedFiles.pop().content;
}

export async function saveCalendar(device: TestDevice): Promise<string> {
  await exportCalendar(device);
  return new TextDecoder().decode(device.platform.saveDialog.savedFiles.pop().content);
}

/** Picks `file`, and returns its preview as the Restore screen would get it. */
export async function pickAndPreview(
  device: TestDevice,
  file: FakePickedFile,
  directory = createTransferDirectoryPath(),
) {
  device.platform.filePicker.enqueueResult(file);
  return previewFile(device, await device.platform.filePicker.pickFile('any'), directory);
}

export async function restoreFile(device: TestDevice, content: FileContent, mode: RestoreMode) {
  const directory = createTransferDirectoryPath();
  const {backup} = await pickAndPreview(device, {content}, directory);
  const {syncEngine} = device.session;
  const result = await syncEngine.runWhilePaused(() => restoreBackup(device, backup, mode));
  await device.platform.fileStore.deletePath(directory);
  await device.session.waitForIdle();
  return result;
}

/** Returns the preview that was imported. */
export async function importFile(device: TestDevice, content: FileContent) {
  const {calendar} = await pickAndPreview(device, {content});
  await importCalendar(device, calendar);
  await device.session.waitForIdle();
  return calendar;
}

export function listReminders(device: TestDevice) {
  return selectReminders(device.database, 'ORDER BY rowid');
}

export function listCompletions(device: TestDevice) {
  return selectCompletions(device.database, 'ORDER BY completed_at, id');
}

/** Returns all of the user's data. An attachment has its bytes in place of its path. */
export async function readUserData(device: TestDevice) {
  const {fileStore, keyValueStore} = device.platform;
  const attachments = await selectAttachments(device.database, 'ORDER BY rowid');
  return {
    reminders: await listReminders(device),
    completions: await listCompletions(device),
    attachments: attachments.map(({localUri, ...attachment}) => ({
      ...attachment,
      bytes: [...fileStore.readBytes(localUri)],
    })),
    fileCount: fileStore.listPaths().length,
    settings: await readSettings(keyValueStore),
  };
}
