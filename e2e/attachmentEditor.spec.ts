import {expect, test, type AppDriver} from './support';
import {
  createSparseFile,
  getPlaybackSeconds,
  openAttachmentMenu,
  openDetailWithFiles,
  removeFile,
  VIDEO_PATH,
} from './support/attachments';
import {getButton} from './support/locators';

async function openNewReminder(app: AppDriver) {
  await app.open();
  await getButton(app.page, 'Add reminder').click();
  await app.page.getByRole('textbox', {name: 'Title'}).fill('Plan the route');
}

async function attachVideo(app: AppDriver, path = VIDEO_PATH) {
  await app.pickFile(await openAttachmentMenu(app.page, 'Video file'), path);
}

test('check 6, attachment limit: a 150 MB video is refused with its size', async ({app, page}) => {
  await openNewReminder(app);

  await attachVideo(app, createSparseFile('holiday.mp4', 150_000_000));

  await expect(page.getByRole('alert')).toHaveText(
    '“holiday.mp4” is 150 MB. Choose a file of 100 MB or less.',
  );
  expect(await app.listStoredFiles()).toEqual([]);
});

test('a picked video is saved, and plays after a restart', async ({app, page}) => {
  await openNewReminder(app);
  await attachVideo(app);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', {name: /^Plan the route/})).toBeVisible();
  await app.reload();

  await page.getByRole('button', {name: /^Plan the route/}).click();
  await getButton(page, 'Play route.webm').click();

  await expect.poll(() => getPlaybackSeconds(page)).toBeGreaterThan(0.5);
});

test('cancelling the picker leaves the draft as it was', async ({app, page}) => {
  await openNewReminder(app);

  await app.cancelFilePicker(await openAttachmentMenu(page, 'Image file'));

  await expect(getButton(page, 'Save')).toBeEnabled();
  await expect(page.getByText('0 of 10')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a full disk is reported, and the draft is kept', async ({app, page}) => {
  await openNewReminder(app);
  await app.fillDisk();

  await attachVideo(app);

  await expect(page.getByRole('alert')).toContainText("isn't enough space for “route.webm”");
  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue('Plan the route');
});

test('Save waits for a file that is being added', async ({app, page}) => {
  await openNewReminder(app);
  const menuItem = await openAttachmentMenu(page, 'Video file');

  await Promise.all([page.waitForEvent('filechooser'), menuItem.click()]);

  await expect(page.getByText('Adding the file…')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a failed save keeps the file for the next attempt', async ({app, page}) => {
  await openNewReminder(app);
  await attachVideo(app);
  await app.failNextWrite();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getButton(page, 'Save').click();

  await page.getByRole('button', {name: /^Plan the route/}).click();
  await expect(getButton(page, 'Play route.webm')).toBeVisible();
  expect(await app.listStoredFiles()).toHaveLength(1);
});

test('discarding deletes the added file, and keeps the removed one', async ({app, page}) => {
  await openDetailWithFiles(app, ['sunset.png']);
  const savedFiles = await app.listStoredFiles();
  await getButton(page, 'Edit').click();
  await attachVideo(app);
  await removeFile(page, 'sunset.png');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();

  await expect.poll(() => app.listStoredFiles()).toEqual(savedFiles);
});

test('saving deletes a removed file', async ({app, page}) => {
  await openDetailWithFiles(app, ['sunset.png']);
  await getButton(page, 'Edit').click();
  await removeFile(page, 'sunset.png');

  await getButton(page, 'Save').click();

  await expect.poll(() => app.listStoredFiles()).toEqual([]);
});

test('an eleventh file cannot be added', async ({app, page}) => {
  await openDetailWithFiles(app, Array(9).fill('meter.png'));
  await getButton(page, 'Edit').click();

  await attachVideo(app);

  await expect(page.getByText('A reminder holds up to 10 files')).toBeVisible();
  await expect(getButton(page, 'Add photo, audio or video')).toBeHidden();
});
