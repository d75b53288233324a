import {strFromU8, unzipSync} from 'fflate';
import {createTestDevice} from '../../../../test/createTestDevice';
import {addSampleUserData} from '../../../../test/sampleUserData';
import {pickAndPreview, saveBackup} from '../../../../test/transferHelpers';
import {readLastBackupTime} from '../../../entities/data-transfer';
import {buildReminder, insertReminders} from '../../../entities/reminder';
import {deleteReminder} from '../../delete-reminder';
import {createBackup} from '..';

async function createSampleDevice() {
  const device = await createTestDevice();
  return {device, reminders: await addSampleUserData(device)};
}

it('saves one dated ZIP with the manifest and the attachments', async () => {
  const {device} = await createSampleDevice();

  await createBackup(device);

  const [{fileName, mimeType, content}] = device.platform.saveDialog.savedFiles;
  expect([fileName, mimeType]).toEqual(['bitbell-backup-2027-01-11.zip', 'application/zip']);
  expect(Object.keys(unzipSync(content))).toEqual([
    'attachments/1.png',
    'attachments/2.png',
    'bitbell-manifest.json',
    'manifest/attachments-1.json',
    'manifest/completions-1.json',
    'manifest/reminders-1.json',
  ]);
});

it('writes the manifest in pages of 1,000 rows', async () => {
  const device = await createTestDevice();
  const reminders = Array.from({length: 2001}, () => buildReminder({title: 'Task', createdAt: 0}));
  await insertReminders(device.database, reminders);

  const files = unzipSync(await saveBackup(device));

  const readPage = (page: number) =>
    JSON.parse(strFromU8(files[`manifest/reminders-${page}.json`]));
  expect([1, 2, 3].map(page => readPage(page).length)).toEqual([1000, 1000, 1]);
});

it('records the time of a saved backup', async () => {
  const {device} = await createSampleDevice();

  await createBackup(device);

  expect(await readLastBackupTime(device.database)).toBe(device.getTimeContext().now);
});

it('records no backup when the dialog is cancelled', async () => {
  const {device} = await createSampleDevice();
  device.platform.saveDialog.cancelNextSave();

  expect(await createBackup(device)).toBeNull();
  expect(await readLastBackupTime(device.database)).toBeNull();
});

it('leaves out a deleted reminder with its attachments', async () => {
  const {device, reminders} = await createSampleDevice();
  await deleteReminder(device, reminders.passport.id);

  const {backup} = await pickAndPreview(device, {content: await saveBackup(device)});

  expect([backup.reminders.length, backup.attachments.length]).toEqual([3, 0]);
});

it('names an attachment whose file is gone, and backs up the rest', async () => {
  const {device} = await createSampleDevice();
  const {fileStore, saveDialog} = device.platform;
  await fileStore.deletePath(fileStore.listPaths()[0]);

  const {missingFileNames} = await createBackup(device);

  const {backup} = await pickAndPreview(device, saveDialog.savedFiles[0]);
  expect(missingFileNames).toEqual(['фото 1.png']);
  expect(backup.attachments).toHaveLength(1);
});

it.each(['writingReminders', 'copyingAttachments', 'compressing'])(
  'saves nothing and leaves no file when cancelled at stage %s',
  async cancelStage => {
    const {device} = await createSampleDevice();
    const controller = new AbortController();
    const onProgress = ({stage}) => stage === cancelStage && controller.abort();

    await expect(createBackup(device, {signal: controller.signal, onProgress})).rejects.toThrow(
      /abort/,
    );

    expect(device.platform.saveDialog.savedFiles).toEqual([]);
    expect(device.platform.fileStore.listPaths('transfer')).toEqual([]);
  },
);

it('refuses to start without enough free space', async () => {
  const {device} = await createSampleDevice();
  device.platform.fileStore.setFreeBytes(100);

  await expect(createBackup(device)).rejects.toMatchObject({
    refusal: {reason: 'insufficientSpace'},
  });
});
