import {createTestDevice, restartTestDevice} from '../../../../test/createTestDevice';
import {createReminder} from '../../save-reminder';
import {discardDraftAttachment} from '../model/deleteAttachments';
import {importAttachment, pickAttachmentFile} from '../model/importAttachment';

async function importPhoto(device) {
  device.platform.photoPicker.enqueueResult({content: 'photo', mimeType: 'image/jpeg'});
  return importAttachment(device, await pickAttachmentFile(device.platform, 'camera'), 'camera');
}

it('deletes only the unsaved copies on the next start', async () => {
  const device = await createTestDevice();
  const savedPhoto = await importPhoto(device);
  await createReminder(device, {title: 'Renew passport'}, [savedPhoto]);
  await importPhoto(device);
  await device.session.waitForIdle();

  await restartTestDevice(device);

  expect(device.platform.fileStore.listPaths()).toEqual([savedPhoto.localUri]);
});

it('deletes no file when the references cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const device = await createTestDevice();
  const photo = await importPhoto(device);
  await createReminder(device, {title: 'Renew passport'}, [photo]);
  device.platform.sqlDriver.failNextWrite({pattern: /FROM attachments$/});
  await device.session.waitForIdle();

  await restartTestDevice(device);

  expect(device.platform.fileStore.listPaths()).toEqual([photo.localUri]);
});

it('deletes an unsaved copy although a saved file is missing', async () => {
  const device = await createTestDevice();
  const {fileStore} = device.platform;
  const savedPhoto = await importPhoto(device);
  await createReminder(device, {title: 'Renew passport'}, [savedPhoto]);
  await fileStore.deletePath(savedPhoto.localUri);
  await fileStore.writeText('attachments/unsaved.jpg', 'another photo');
  await device.session.waitForIdle();

  await restartTestDevice(device);

  expect(fileStore.listPaths()).toEqual([]);
});

it('keeps a discarded file whose save is still in progress', async () => {
  const device = await createTestDevice();
  const photo = await importPhoto(device);

  await Promise.all([
    createReminder(device, {title: 'Renew passport'}, [photo]),
    discardDraftAttachment(device, photo),
  ]);

  expect(device.platform.fileStore.listPaths()).toEqual([photo.localUri]);
});
