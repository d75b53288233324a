import {zipSync} from 'fflate';
import {expect, test, type AppDriver} from './support';
import {
  buildFile,
  chooseFile,
  goBack,
  createBackupFile,
  openSettingsRow,
  saveFile,
  stallArchiver,
} from './support/transfers';

const RENT = {title: 'Pay rent', dueDate: '2027-01-12'};

/** Returns the tabs' text, the attachments' checksums and the scheduled alerts. */
async function readVisibleState(app: AppDriver) {
  const {page} = app;
  await app.reload();
  await app.setTime('2027-01-11T09:00');
  await app.returnToForeground();
  const tabTexts = [];
  for (const [tab, loadedText] of [
    ['Active', 'Overdue'],
    ['History', 'Yesterday'],
    ['Statistics', 'Completion rate'],
  ] as const) {
    await app.openTab(tab);
    await expect(page.getByRole('heading', {name: loadedText})).toBeVisible();
    await expect(page.getByRole('heading', {name: tab, exact: true})).toBeVisible();
    tabTexts.push(await page.locator('#root').ariaSnapshot());
  }
  const attachments = await page.evaluate(async () => {
    const {fileStore, sqlDriver} = window.preview.platform;
    const rows = sqlDriver.query('SELECT file_name, local_uri FROM attachments ORDER BY rowid');
    return Promise.all(
      rows.map(async row => {
        const digest = await crypto.subtle.digest('SHA-256', fileStore.readBytes(row.local_uri));
        return {fileName: row.file_name, checksum: new Uint8Array(digest).join()};
      }),
    );
  });
  return {tabTexts, attachments, alerts: await app.listScheduledAlerts()};
}

async function deleteAllData(app: AppDriver) {
  await openSettingsRow(app, 'Delete all local data');
  await app.page.getByRole('textbox').fill('DELETE');
  await app.page.getByRole('button', {name: 'Delete', exact: true}).click();
  await expect(app.page.getByText('All local data was deleted.')).toBeVisible();
}

/** Returns a phone that has "Walk the dog", on the preview of a backup that has "Pay rent". */
async function openForeignBackup(app: AppDriver, source: AppDriver) {
  await source.open({reminders: [RENT]});
  const file = await createBackupFile(source);
  await app.open({reminders: [{title: 'Walk the dog'}]});
  await openSettingsRow(app, 'Restore or import');
  await chooseFile(app, file);
}

async function listTitles(app: AppDriver) {
  return (await app.queryDatabase('SELECT title FROM reminders ORDER BY title')).map(
    row => row.title,
  );
}

test('a restore after "Delete all local data" brings everything back', async ({app, page}) => {
  await app.open({sampleData: true, permission: 'granted'});
  const expectedState = await readVisibleState(app);
  const file = await createBackupFile(app);
  await deleteAllData(app);
  expect(await app.listStoredFiles()).toEqual([]);

  await openSettingsRow(app, 'Restore or import');
  await chooseFile(app, file);
  await page.getByRole('button', {name: 'Restore', exact: true}).click();
  await expect(page.getByRole('heading', {name: 'Backup restored'})).toBeVisible();

  await expect.poll(() => app.listScheduledAlerts()).toEqual(expectedState.alerts);
  expect(await readVisibleState(app)).toEqual(expectedState);
  expect(expectedState.attachments).not.toEqual([]);
  expect(expectedState.alerts).not.toEqual([]);
});

test('Settings shows the date of the last backup', async ({app, page}) => {
  await app.open({reminders: [RENT]});

  await createBackupFile(app);

  await expect(page.getByText(/Last backup: Today 09:0\d/)).toBeVisible();
});

test('Cancel stops a backup and leaves no file', async ({app, page}) => {
  await app.open({reminders: [RENT]});
  await stallArchiver(app);
  await openSettingsRow(app, 'Back up to a file');
  await page.getByRole('button', {name: 'Back up now'}).click();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '60');

  await page.getByRole('button', {name: 'Cancel'}).click();

  await expect(page.getByText('Never', {exact: true})).toBeVisible();
  expect(await app.listStoredFiles()).toEqual([]);
});

test('a backup on a full disk says how much space it needs', async ({app, page}) => {
  await app.open({reminders: [RENT]});
  await app.fillDisk();
  await openSettingsRow(app, 'Back up to a file');

  await page.getByRole('button', {name: 'Back up now'}).click();

  await expect(page.getByRole('alert')).toContainText('Free up at least 2 KB');
});

test('Retry makes the backup once there is space', async ({app, page}) => {
  await app.open({reminders: [RENT]});
  await app.fillDisk();
  await openSettingsRow(app, 'Back up to a file');
  await page.getByRole('button', {name: 'Back up now'}).click();
  await page.getByRole('alert').waitFor();
  await page.evaluate(() => window.preview.platform.fileStore.setFreeBytes(1_000_000));

  const file = await saveFile(app, 'Retry');

  expect(file.name).toBe('bitbell-backup-2027-01-11.zip');
});

test('Merge shows the reminders of both', async ({app, page, createApp}) => {
  await openForeignBackup(app, await createApp());

  await page.getByRole('button', {name: 'Merge'}).click();
  await page.getByRole('button', {name: 'Show reminders'}).click();

  await expect(page.getByText('Pay rent')).toBeVisible();
  await expect(page.getByText('Walk the dog')).toBeVisible();
});

test('Replace changes nothing until it is confirmed', async ({app, page, createApp}) => {
  await openForeignBackup(app, await createApp());
  await page.getByRole('button', {name: 'Replace'}).click();
  await expect(page.getByRole('dialog')).toContainText('This erases the 1 reminder');
  expect(await listTitles(app)).toEqual(['Walk the dog']);

  await page.getByRole('dialog').getByRole('button', {name: 'Replace'}).click();

  await expect.poll(() => listTitles(app)).toEqual(['Pay rent']);
});

test('a failed restore says so and keeps the data', async ({app, page, createApp}) => {
  await openForeignBackup(app, await createApp());
  await app.failNextWrite({pattern: /INTO reminders/});

  await page.getByRole('button', {name: 'Merge'}).click();

  await expect(page.getByRole('alert')).toContainText('Nothing on this phone was changed');
  expect(await listTitles(app)).toEqual(['Walk the dog']);
});

test('leaving the preview removes the extracted files', async ({app, page, createApp}) => {
  await openForeignBackup(app, await createApp());
  await expect(page.getByRole('button', {name: 'Merge'})).toBeVisible();

  await goBack(app);

  await expect.poll(() => app.listStoredFiles()).toEqual([]);
});

test('after a refusal, another file can be chosen', async ({app, page}) => {
  await app.open();
  await openSettingsRow(app, 'Restore or import');
  await chooseFile(app, buildFile('photos.zip', zipSync({'a.txt': new Uint8Array(1)})));
  await expect(page.getByRole('alert')).toContainText("This isn't a Bitbell backup");

  await chooseFile(app, 'test/fixtures/backup-v1.zip');

  await expect(page.getByRole('heading', {name: 'backup-v1.zip'})).toBeVisible();
});

test('a calendar import first lists what is not carried over', async ({app, page}) => {
  await app.open();
  await openSettingsRow(app, 'Restore or import');

  await chooseFile(app, 'test/fixtures/calendar/thunderbird.ics');

  await expect(page.getByText('Other repeat rules')).toBeVisible();
  await expect(page.getByText('Submit the timesheet')).toBeVisible();
  expect(await listTitles(app)).toEqual([]);
});

test('an exported calendar file imports on another phone', async ({app, page, createApp}) => {
  const source = await createApp();
  await source.open({reminders: [RENT]});
  await openSettingsRow(source, 'Back up to a file');
  const file = await saveFile(source, 'Export a calendar file');
  await app.open();
  await openSettingsRow(app, 'Restore or import');

  await chooseFile(app, file);
  await page.getByRole('button', {name: 'Import 1 reminder'}).click();
  await page.getByRole('button', {name: 'Show reminders'}).click();

  await expect(page.getByText('Pay rent')).toBeVisible();
});

test('the backup and calendar code loads when its screen first opens', async ({app, page}) => {
  const scriptTexts: Promise<string>[] = [];
  page.on('response', response => {
    if (response.url().endsWith('.js')) scriptTexts.push(response.text());
  });
  const isCodeLoaded = async () =>
    /BEGIN:VCALENDAR|bitbell-manifest/.test((await Promise.all(scriptTexts)).join());
  await app.open();
  await app.openTab('Settings');
  expect(await isCodeLoaded()).toBe(false);

  await openSettingsRow(app, 'Restore or import');

  await expect.poll(isCodeLoaded).toBe(true);
});
