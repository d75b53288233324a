import {version} from '../package.json';
import {expect, test} from './support';

const EMBER_FOREGROUND = 'rgb(255, 186, 59)';
const PHOSPHOR_FOREGROUND = 'rgb(92, 242, 122)';

async function openSettings(app, options = {}) {
  await app.open(options);
  await app.openTab('Settings');
}

async function chooseInSheet(page, rowName, optionName) {
  await page.getByRole('button', {name: rowName}).click();
  await page.getByRole('radio', {name: optionName}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a chosen theme and palette apply after a restart', async ({app, page}) => {
  await openSettings(app);
  await page.getByRole('button', {name: 'Theme'}).click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await page.getByRole('radio', {name: 'Ember'}).click();
  await expect(page.getByRole('heading', {name: 'Theme'})).toHaveCSS('color', EMBER_FOREGROUND);

  await app.reload();

  await expect(page.getByRole('heading', {name: 'Active'})).toHaveCSS('color', EMBER_FOREGROUND);
});

test('the System theme follows the phone', async ({app, page}) => {
  await openSettings(app);

  await page.emulateMedia({colorScheme: 'dark'});

  await expect(page.getByRole('heading', {name: 'Settings'})).toHaveCSS(
    'color',
    PHOSPHOR_FOREGROUND,
  );
});

test('a new default alert time reschedules date-only reminders', async ({app, page}) => {
  await openSettings(app, {
    permission: 'granted',
    reminders: [{title: 'Pay rent', dueDate: '2027-01-12'}],
  });

  await page.getByRole('button', {name: 'Default alert time'}).click();
  await app.pickTime('07:30');

  await expect
    .poll(() => app.listScheduledAlerts())
    .toEqual([{title: 'Pay rent', time: '2027-01-12T07:30'}]);
});

test('the snooze length shows on its row', async ({app, page}) => {
  await openSettings(app);

  await chooseInSheet(page, 'Snooze length', '30 minutes');

  await expect(page.getByRole('button', {name: 'Snooze length, 30 min'})).toBeVisible();
});

test('a sheet works with reduced motion', async ({app, page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await openSettings(app);

  await chooseInSheet(page, 'Snooze length', '1 hour');

  await expect(page.getByRole('button', {name: 'Snooze length, 1 h'})).toBeVisible();
});

test('Back closes a sheet and changes nothing', async ({app, page}) => {
  await openSettings(app);
  await page.getByRole('button', {name: 'Snooze length'}).click();
  await page.getByRole('radio', {name: '30 minutes'}).hover();

  await app.pressBack();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('button', {name: 'Snooze length, 10 min'})).toBeVisible();
});

test('"Counts as on time" applies to later completions only', async ({app, page}) => {
  const due = {dueDate: '2027-01-11', dueTime: '08:50'};
  await openSettings(app, {
    reminders: [
      {title: 'Earlier', ...due, completedAt: '2027-01-11T08:55'},
      {title: 'Afterwards', ...due},
    ],
  });
  await chooseInSheet(page, 'Counts as on time', 'Within 15 minutes');

  await app.openTab('Active');
  await page.getByRole('checkbox', {name: 'Afterwards'}).click();
  await app.openTab('History');

  await expect(page.getByRole('button', {name: 'Afterwards, On time'})).toBeVisible();
  await expect(page.getByRole('button', {name: 'Earlier, Late'})).toBeVisible();
});

test('presses give no haptic once Haptics is off', async ({app, page}) => {
  const countHaptics = () => page.evaluate(() => window.preview.platform.haptics.effects.length);
  await openSettings(app);
  await page.getByRole('switch', {name: 'Haptics'}).click();
  await expect(page.getByRole('switch', {name: 'Haptics'})).not.toBeChecked();
  const hapticCount = await countHaptics();

  await app.openTab('Active');

  expect(await countHaptics()).toBe(hapticCount);
});

test('About shows the package version', async ({app, page}) => {
  await openSettings(app);

  await page.getByRole('button', {name: 'About'}).click();

  await expect(page.getByText(`Version ${version}`)).toBeVisible();
});

test('Delete all local data stays disabled until the word is typed', async ({app, page}) => {
  await openSettings(app);
  await page.getByRole('button', {name: 'Delete all local data'}).click();

  await page.getByRole('textbox', {name: 'Type “DELETE” to confirm'}).fill('DELET');

  await expect(page.getByRole('button', {name: 'Delete', exact: true})).toBeDisabled();
});

test('Delete all local data leaves a fresh install', async ({app, page}) => {
  await openSettings(app, {permission: 'granted', sampleData: true});
  await page.getByRole('switch', {name: 'Haptics'}).click();
  await page.getByRole('button', {name: 'Delete all local data'}).click();

  await page.getByRole('textbox', {name: 'Type “DELETE” to confirm'}).fill('delete ');
  await page.getByRole('button', {name: 'Delete', exact: true}).click();

  await expect(page.getByText('All local data was deleted.')).toBeVisible();
  await expect(page.getByRole('switch', {name: 'Haptics'})).toBeChecked();
  await app.reload();
  await expect(page.getByText('No reminders yet')).toBeVisible();
  expect(await app.listStoredFiles()).toEqual([]);
  expect(await app.listScheduledAlerts()).toEqual([]);
});
