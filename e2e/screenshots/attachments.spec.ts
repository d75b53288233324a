import {captureScreen, expect, test} from '../support';
import {
  createSparseFile,
  deleteStoredFiles,
  openAttachmentMenu,
  openDetailWithFiles,
  openDetailWithLoadFailure,
} from '../support/attachments';

test('attachments in the detail', async ({app, page}) => {
  await app.open({sampleData: true});
  await page.getByRole('button', {name: /^Renew passport/}).click();
  const slider = page.getByRole('slider');
  await captureScreen(app, 'attachments-detail', {scrollTo: slider});

  await page.getByRole('button', {name: 'Play what-to-bring.wav'}).click();
  await slider.tap();
  await captureScreen(app, 'attachments-playing', {scrollTo: slider});

  await page.getByRole('button', {name: 'Remove sunset.png'}).click();
  await captureScreen(app, 'attachments-removal');
});

test('attachment viewer', async ({app, page}) => {
  await openDetailWithFiles(app, ['sunset.png', 'route.webm', 'damaged.mp4']);
  await page.getByRole('button', {name: 'View sunset.png'}).click();
  await captureScreen(app, 'attachments-image');

  await page.getByRole('button', {name: 'Next file'}).click();
  await page.getByRole('button', {name: 'Pause route.webm'}).click();
  await page.getByRole('slider').tap();
  await captureScreen(app, 'attachments-video');

  await page.getByRole('button', {name: 'Next file'}).click();
  await expect(page.getByRole('dialog')).toContainText("Can't be played");
  await captureScreen(app, 'attachments-video-unplayable');
});

test('unusable attachments', async ({app, page}) => {
  await openDetailWithFiles(app, ['meter.png', 'damaged.png', 'damaged.mp3']);
  await page.getByRole('button', {name: 'Play damaged.mp3'}).click();
  await captureScreen(app, 'attachments-unreadable');

  await deleteStoredFiles(app);
  await captureScreen(app, 'attachments-missing');
});

test('adding an attachment', async ({app, page}) => {
  await openDetailWithFiles(app, ['sunset.png', 'meter.png', 'what-to-bring.wav']);
  await page.getByRole('button', {name: 'Edit'}).click();
  const menuItem = await openAttachmentMenu(page, 'Video file');
  await captureScreen(app, 'attachments-menu');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), menuItem.click()]);
  await captureScreen(app, 'attachments-busy', {scrollTo: page.getByText('Adding the file…')});

  await chooser.setFiles(createSparseFile('Summer holiday by the lake, uncut.mp4', 150_000_000));
  await captureScreen(app, 'attachments-refused', {scrollTo: page.getByRole('alert')});
});

test('the attachment limit', async ({app, page}) => {
  await openDetailWithFiles(app, Array(5).fill(['sunset.png', 'meter.png']).flat());
  await page.getByRole('button', {name: 'Edit'}).click();
  await captureScreen(app, 'attachments-limit', {scrollTo: page.getByText('A reminder holds')});
});

test('camera without permission', async ({app, page}) => {
  await app.open();
  await page.evaluate(() => window.preview.denyCameraAccess());
  await page.getByRole('button', {name: 'Create a reminder'}).click();
  await (await openAttachmentMenu(page, 'Take a photo')).click();
  await captureScreen(app, 'attachments-camera-denied', {scrollTo: page.getByRole('alert')});
});

test('attachments that fail to load', async ({app, page}) => {
  await openDetailWithLoadFailure(app);
  await captureScreen(app, 'attachments-error', {scrollTo: page.getByRole('alert')});
});
