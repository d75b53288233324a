import {readFileSync} from 'node:fs';
import {strToU8, zipSync} from 'fflate';
import {captureScreen, test} from '../support';
import {
  buildFile,
  chooseFile,
  createBackupFile,
  openSettingsRow,
  saveFile,
  stallArchiver,
} from '../support/transfers';

const readCalendar = (name: string) => readFileSync(`test/fixtures/calendar/${name}.ics`, 'utf8');
const buildZip = (path: string, text: string) => zipSync({[path]: strToU8(text)});

const REFUSED_FILES = {
  unsupported: buildFile('notes.txt', 'Buy milk'),
  empty: buildFile('tasks.ics', ''),
  damaged: buildFile('backup.zip', 'PK'),
  foreign: buildFile('photos.zip', buildZip('a.txt', 'a')),
  newer: buildFile('backup.zip', buildZip('bitbell-manifest.json', '{"formatVersion":2}')),
  unsafe: buildFile('backup.zip', buildZip('../a.txt', 'a')),
  incomplete: buildFile('tasks.ics', readCalendar('nextcloud').slice(0, 200)),
  encoding: buildFile('tasks.ics', Buffer.from(readCalendar('nextcloud'), 'utf16le')),
  events: buildFile('events.ics', readCalendar('nextcloud').replaceAll('VTODO', 'VEVENT')),
};

test('Back up', async ({app, page}) => {
  await app.open({sampleData: true});
  await openSettingsRow(app, 'Back up to a file');
  await captureScreen(app, 'backup');

  await saveFile(app, 'Back up now');
  await captureScreen(app, 'backup-saved');

  await page.getByRole('button', {name: 'Done'}).click();
  await stallArchiver(app);
  await page.getByRole('button', {name: 'Back up now'}).click();
  await captureScreen(app, 'backup-progress');

  await app.pauseClock();
  await page.getByRole('button', {name: 'Cancel'}).click();
  await captureScreen(app, 'backup-cancelled');

  await app.fillDisk();
  await page.getByRole('button', {name: 'Back up now'}).click();
  await captureScreen(app, 'backup-no-space');
});

test('Back up with no data', async ({app}) => {
  await app.open();
  await openSettingsRow(app, 'Back up to a file');
  await captureScreen(app, 'backup-empty');
});

test('Back up after a failed read', async ({app, page}) => {
  await app.open();
  await app.failNextWrite({pattern: /AS attachmentBytes/});
  await openSettingsRow(app, 'Back up to a file');
  await page.getByRole('button', {name: 'Retry'}).waitFor();
  await captureScreen(app, 'backup-error');
});

test('Restore', async ({app, page}) => {
  await app.open({sampleData: true});
  const file = await createBackupFile(app);
  await openSettingsRow(app, 'Restore or import');
  await captureScreen(app, 'restore');

  await chooseFile(app, file);
  await captureScreen(app, 'restore-preview');

  await page.getByRole('button', {name: 'Replace'}).click();
  await captureScreen(app, 'restore-confirm');

  await page.getByRole('dialog').getByRole('button', {name: 'Replace'}).click();
  await captureScreen(app, 'restore-done');
});

test('Import', async ({app, page}) => {
  const calendars = ['tasks-org', 'nextcloud', 'thunderbird', 'apple-reminders'].map(readCalendar);
  const longTodos = Array.from(
    {length: 1200},
    (_, index) => `BEGIN:VTODO\nSUMMARY:${index} ${'שלום 🙂 long title '.repeat(20)}\nEND:VTODO\n`,
  );
  const content = `${calendars.join('')}BEGIN:VCALENDAR\n${longTodos.join('')}END:VCALENDAR`;
  await app.open();
  await openSettingsRow(app, 'Restore or import');
  await chooseFile(app, buildFile('tasks.ics', content));
  const showMoreButton = page.getByRole('button', {name: 'Show 50 more'});
  await showMoreButton.waitFor();
  await captureScreen(app, 'import-preview');
  await captureScreen(app, 'import-preview-issues', {scrollTo: showMoreButton});

  await page.getByRole('button', {name: /^Import \d+/}).click();
  await page.getByRole('heading', {name: 'Import finished'}).waitFor();
  await captureScreen(app, 'import-done');
});

test('Refused files', async ({app}) => {
  await app.open();
  await openSettingsRow(app, 'Restore or import');
  for (const [name, file] of Object.entries(REFUSED_FILES)) {
    await chooseFile(app, file);
    await captureScreen(app, `restore-refused-${name}`);
  }
});
