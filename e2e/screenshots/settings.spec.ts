import {captureScreen, test} from '../support';

test.beforeEach(async ({app}) => {
  await app.open();
  await app.openTab('Settings');
});

test('Settings', async ({app, page}) => {
  await captureScreen(app, 'settings');
  await captureScreen(app, 'settings-end', {scrollTo: page.getByRole('button', {name: 'About'})});
});

test('Snooze length sheet', async ({app, page}) => {
  await page.getByRole('button', {name: 'Snooze length'}).click();
  await captureScreen(app, 'settings-snooze');
});

test('"Counts as on time" sheet', async ({app, page}) => {
  await page.getByRole('button', {name: 'Counts as on time'}).click();
  await captureScreen(app, 'settings-on-time');
});

test('Theme', async ({app, page}) => {
  await page.getByRole('button', {name: 'Theme'}).click();
  await captureScreen(app, 'theme');

  await page.getByRole('radio', {name: 'Ice'}).click();
  await page.getByRole('radio', {name: 'Violet'}).click();
  await captureScreen(app, 'theme-ice-violet', {variants: ['light', 'dark']});
});

test('About', async ({app, page}) => {
  await page.getByRole('button', {name: 'About'}).click();
  await captureScreen(app, 'about');
});

test('Delete all local data', async ({app, page}) => {
  await page.getByRole('button', {name: 'Delete all local data'}).click();
  await captureScreen(app, 'delete-all');

  await page.getByRole('textbox', {name: 'Type “DELETE” to confirm'}).fill('DELETE');
  await app.failNextWrite({pattern: /DELETE FROM completions/});
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
  await captureScreen(app, 'delete-all-failed', {scrollTo: page.getByRole('alert')});

  await app.pauseClock();
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
  await captureScreen(app, 'delete-all-done');
});
