import {expect, test} from './support';

const getField = page => page.getByRole('textbox', {name: 'Quick add'});
const getButton = (page, name) => page.getByRole('button', {name});

async function submitLine(page, line) {
  await getField(page).pressSequentially(line);
  await page.keyboard.press('Enter');
}

test.beforeEach(({app}) => app.open());

test('a line and Enter save a reminder that alerts', async ({app, page}) => {
  await submitLine(page, 'Call mum tomorrow 6pm');

  await expect(getButton(page, /^Call mum, Tomorrow 18:00/)).toBeVisible();
  await expect
    .poll(() => app.listScheduledAlerts())
    .toEqual([{title: 'Call mum', time: '2027-01-12T18:00'}]);
});

test('is empty and focused for the next line after a save', async ({page}) => {
  await submitLine(page, 'Milk');

  await expect(getField(page)).toHaveValue('');
  await expect(getField(page)).toBeFocused();
});

test('says where the reminder went', async ({page}) => {
  await getField(page).fill('Dentist 5 may');
  await getButton(page, 'Save reminder').click();

  await expect(page.getByRole('status')).toContainText('Added for Wed 5 May: “Dentist”');
});

test('saves once on a double Enter', async ({app, page}) => {
  await submitLine(page, 'Milk');
  await page.keyboard.press('Enter');

  await expect(getField(page)).toHaveValue('');
  expect(await app.queryDatabase('SELECT title FROM reminders')).toEqual([{title: 'Milk'}]);
});

test('shows the date and the repeat as chips before saving', async ({page}) => {
  await getField(page).fill('Bins every thu 7pm');

  await expect(getButton(page, /^Remove/)).toHaveText(['Thu 14 Jan 19:00', 'Weekly']);
});

test("warns when today's default alert time has passed", async ({app, page}) => {
  await app.setTime('2027-01-11T14:00');
  await getField(page).fill('Pay bill today');

  await expect(page.getByRole('alert')).toContainText('09:00 has passed');
});

test('says that two times a day need two reminders', async ({page}) => {
  await getField(page).fill('Pills every day at 8am and 8pm');

  await expect(page.getByRole('alert')).toContainText('“at 8am and 8pm” needs one reminder');
});

test("keeps a dismissed chip's words in the title", async ({app, page}) => {
  await getField(page).fill('Watch Friday');
  await getButton(page, 'Remove Fri 15 Jan').click();
  await page.keyboard.press('Enter');

  await expect
    .poll(() => app.queryDatabase('SELECT title, due_at FROM reminders'))
    .toEqual([{title: 'Watch Friday', due_at: null}]);
});

test('asks for a title when the line has only a date', async ({page}) => {
  await submitLine(page, 'tomorrow 6pm');

  await expect(page.getByText('Title required')).toBeVisible();
});

test('keeps the line when the save fails', async ({app, page}) => {
  await app.failNextWrite({pattern: /INSERT INTO reminders/});
  await submitLine(page, 'Milk tomorrow');

  await expect(page.getByRole('alert')).toContainText("Couldn't save that reminder");
  await expect(getField(page)).toHaveValue('Milk tomorrow');
});

test('keeps the line during a search', async ({app, page}) => {
  await app.seedReminders([{title: 'Bread'}]);
  await getField(page).fill('Milk');
  await getButton(page, 'Search').click();
  await getButton(page, 'Close search').click();

  await expect(getField(page)).toHaveValue('Milk');
});

test('opens an empty editor from "+"', async ({page}) => {
  await getButton(page, 'Add reminder').click();

  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue('');
});

test('carries a typed line into the editor', async ({page}) => {
  await getField(page).fill('Call mum tomorrow');
  await getButton(page, 'Open in editor').click();

  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue('Call mum');
  await expect(page.getByRole('radio', {name: 'Tomorrow'})).toBeChecked();
});

test('warns that a repeat does not stop at the end that was typed', async ({app, page}) => {
  await app.open();

  await page.getByRole('textbox', {name: 'Quick add'}).fill('Antibiotics daily 8pm for 7 days');

  await expect(page.getByText('Repeats have no end date.')).toBeVisible();
});
