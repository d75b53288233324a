import {expect, test} from './support';
import {getButton} from './support/locators';

test.beforeEach(async ({app, page}) => {
  await app.open();
  await page.getByRole('button', {name: 'Create a reminder'}).click();
});

const getTitleField = page => page.getByRole('textbox', {name: 'Title'});
const pressButton = (page, name) => getButton(page, name).click();
const chooseOption = (page, name) => page.getByRole('radio', {name, exact: true}).click();

test('check 2: an empty title shows "Title required" and saves nothing', async ({app, page}) => {
  await pressButton(page, 'Save');

  await expect(page.getByText('Title required')).toBeVisible();
  expect(await app.queryDatabase('SELECT id FROM reminders')).toEqual([]);
});

test('keeps a saved reminder across a reload', async ({app, page}) => {
  await getTitleField(page).fill('  Water plants ');
  await pressButton(page, 'Save');
  await expect(page.getByRole('checkbox', {name: 'Water plants'})).toBeVisible();

  await app.reload();

  await expect(page.getByRole('button', {name: 'Water plants', exact: true})).toBeVisible();
});

test('grows the title field to show a long title', async ({page}) => {
  await getTitleField(page).fill('Ask the landlord about the boiler service. '.repeat(4));

  const hiddenHeight = await getTitleField(page).evaluate(
    field => field.scrollHeight - field.clientHeight,
  );

  expect(hiddenHeight).toBe(0);
});

test('inserts no line break into the title on Enter', async ({page}) => {
  await getTitleField(page).fill('Water plants');

  await page.keyboard.press('Enter');

  await expect(getTitleField(page)).toHaveValue('Water plants');
});

test('saves once on a double tap', async ({app, page}) => {
  await getTitleField(page).fill('Water plants');

  await page.getByRole('button', {name: 'Save'}).dblclick();

  await expect(getTitleField(page)).toBeHidden();
  expect(await app.queryDatabase('SELECT id FROM reminders')).toHaveLength(1);
});

test('shows a failed save and keeps the draft', async ({app, page}) => {
  await getTitleField(page).fill('Water plants');
  await app.failNextWrite({pattern: /INTO reminders/});

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText("Couldn't save");
  await expect(getTitleField(page)).toHaveValue('Water plants');
});

test('keeps the draft when the discard prompt is declined', async ({page}) => {
  await getTitleField(page).fill('Water plants');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Keep editing');

  await expect(getTitleField(page)).toHaveValue('Water plants');
});

test('closes without saving when the changes are discarded', async ({page}) => {
  await getTitleField(page).fill('Water plants');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Discard');

  await expect(page.getByText('No reminders yet')).toBeVisible();
});

test('closes an unchanged editor without a prompt', async ({page}) => {
  await pressButton(page, 'Cancel');

  await expect(page.getByText('No reminders yet')).toBeVisible();
});

test('dates a time that has passed today as tomorrow', async ({app, page}) => {
  await page.getByRole('button', {name: /^Time/}).click();

  await app.pickTime('08:00');

  await expect(page.getByRole('radio', {name: 'Tomorrow'})).toBeChecked();
});

test('previews the next three dates of a weekly repeat', async ({page}) => {
  await chooseOption(page, 'Today');
  await chooseOption(page, 'Weekly');

  await page.getByRole('checkbox', {name: 'Wednesday'}).click();
  await page.getByRole('checkbox', {name: 'Friday'}).click();

  await expect(page.getByText(/Wed\s13\sJan.*Fri\s15\sJan.*Mon\s18\sJan/)).toBeVisible();
});

test('says that a repeat needs a date', async ({page}) => {
  await chooseOption(page, 'Daily');

  await expect(page.getByText('A repeat needs a date')).toBeVisible();
});

test('says that an interval is past its limit', async ({page}) => {
  await chooseOption(page, 'Today');
  await chooseOption(page, 'Every N days');

  await page.getByRole('textbox', {name: 'Days between'}).fill('366');

  await expect(page.getByText('Enter a number of days from 1 to 365.')).toBeVisible();
});

test('saves an early alert', async ({app, page}) => {
  await getTitleField(page).fill('Dentist');
  await chooseOption(page, 'Tomorrow');
  await page.getByRole('button', {name: /^Early alert/}).click();
  await chooseOption(page, '1 hour before');
  await expect(page.getByRole('button', {name: 'Early alert, 1 hour before'})).toBeVisible();

  await pressButton(page, 'Save');

  await expect
    .poll(async () => (await app.listScheduledAlerts()).map(alert => alert.time))
    .toEqual(['2027-01-12T08:00', '2027-01-12T09:00']);
});
