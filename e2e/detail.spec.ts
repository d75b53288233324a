import {expect, test} from './support';

async function openDetail(app, fields = {}) {
  await app.open({reminders: [{title: 'Passport', dueDate: '2027-01-11', ...fields}]});
  await app.page.getByRole('button', {name: /^Passport/}).click();
}

test('shows an edit in the detail and then in the list', async ({app, page}) => {
  await openDetail(app);
  await page.getByRole('button', {name: 'Edit'}).click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Renew passport');

  await page.getByRole('button', {name: 'Save'}).click();

  await expect(page.getByRole('heading', {name: 'Renew passport'})).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('checkbox', {name: 'Renew passport'})).toBeVisible();
});

test('opens a link in the notes', async ({app, page}) => {
  await openDetail(app, {notes: 'Book at https://example.org/passport.'});
  await page.evaluate(() => (window.open = url => (document.title = url)));

  await page.getByRole('link').click();

  await expect(page).toHaveTitle('https://example.org/passport');
});

for (const action of ['Mark done', 'Delete']) {
  test(`returns to the list with an undo bar after ${action}`, async ({app, page}) => {
    await openDetail(app);

    await page.getByRole('button', {name: action}).click();

    await expect(page.getByText('No reminders yet')).toBeVisible();
    await expect(page.getByRole('button', {name: 'Undo'})).toBeVisible();
  });
}

test('skips an occurrence of a repeat', async ({app, page}) => {
  await openDetail(app, {repeatRule: {kind: 'daily'}});

  await page.getByRole('button', {name: 'Skip this one'}).click();

  await expect(page.getByRole('button', {name: /^Passport, Tomorrow/})).toBeVisible();
});

test("lists a repeat's completions", async ({app, page}) => {
  await openDetail(app, {repeatRule: {kind: 'daily'}, pastCompletions: ['2027-01-10T08:30']});

  await expect(page.getByText('Yesterday 08:30')).toBeVisible();
});

test("pages through a repeat's completions in both directions", async ({app, page}) => {
  const pastCompletions = Array.from({length: 10}, (_, index) => `2027-01-10T08:0${index}`);
  await openDetail(app, {repeatRule: {kind: 'daily'}, pastCompletions});
  const times = page.getByText(/^Yesterday 08:0/);

  await page.getByRole('button', {name: 'Older'}).click();
  await expect(times).toHaveText([/08:02/, /08:01/, /08:00/]);
  await page.getByRole('button', {name: 'Newer'}).click();

  await expect(times.first()).toHaveText(/08:09/);
});

test('Skip names the occurrence that it moves to', async ({app, page}) => {
  const timing = {dueDate: '2027-01-11', dueTime: '18:00', repeatRule: {kind: 'daily'}} as const;
  await app.open({reminders: [{title: 'Water plants', ...timing}]});

  await page.getByRole('button', {name: /^Water plants/}).click();

  await expect(page.getByRole('button', {name: 'Skip this one'})).toContainText(
    'Next: Tomorrow 18:00',
  );
});
