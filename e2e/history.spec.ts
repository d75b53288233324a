import {expect, test} from './support';

const PLANE_TICKETS = {title: 'Book plane tickets', completedAt: '2027-01-11T08:12'};
const GARAGE = {
  title: 'Call the garage',
  notes: 'Ask whether they can fit the new number plate.',
  dueDate: '2027-01-07',
  completedAt: '2027-01-08T10:05',
};
const CAFE = {title: 'Pay at the Café', completedAt: '2027-01-06T17:52'};

const getRows = page => page.getByRole('button', {name: /, (On time|Late), /});
const getSearchField = page => page.getByRole('searchbox', {name: 'Search history'});

async function openHistory(app, reminders) {
  await app.open({reminders});
  await app.openTab('History');
}

test('check 3, late completion: History labels it Late and Statistics counts it as overdue', async ({
  app,
  page,
}) => {
  await app.open({reminders: [{title: 'Renew passport', dueDate: '2027-01-10', dueTime: '17:00'}]});

  await page.getByRole('checkbox', {name: 'Mark done: Renew passport'}).click();

  await app.openTab('History');
  await expect(page.getByRole('button', {name: 'Renew passport, Late'})).toBeVisible();
  await app.openTab('Statistics');
  await expect(page.getByRole('img', {name: '0 on time, 1 overdue'})).toBeVisible();
});

test('check 4, weekly repeat: History shows one completion', async ({app, page}) => {
  const repeatRule = {kind: 'weekly' as const, weekdays: [1, 3, 5]};
  await app.open({
    reminders: [{title: 'Water plants', dueDate: '2027-01-11', dueTime: '18:00', repeatRule}],
  });

  await page.getByRole('checkbox', {name: 'Mark done: Water plants'}).click();
  await app.openTab('History');

  await expect(getRows(page)).toHaveText([/^Water plants.*On time.*Mon Wed Fri$/]);
});

test('lists completions newest first under day headings', async ({app, page}) => {
  await openHistory(app, [CAFE, PLANE_TICKETS, GARAGE]);

  await expect(page.getByRole('heading').or(getRows(page))).toHaveText([
    'History',
    /^Today/,
    /^Book plane tickets/,
    /8 Jan/,
    /^Call the garage/,
    /6 Jan/,
    /^Pay at the Café/,
  ]);
});

test('search matches titles and notes, and quotes the notes', async ({app, page}) => {
  await openHistory(app, [PLANE_TICKETS, GARAGE, CAFE]);

  await getSearchField(page).pressSequentially('pla');

  await expect(getRows(page)).toHaveText([/^Book plane tickets/, /^Call the garage.*number plate/]);
});

test('search highlights a match that differs in case and accents', async ({app, page}) => {
  await openHistory(app, [PLANE_TICKETS, CAFE]);

  await getSearchField(page).fill('CAFE');

  await expect(page.getByText('Café', {exact: true})).toHaveCSS(
    'background-color',
    'rgb(27, 26, 23)',
  );
});

test('a search without results offers to clear it', async ({app, page}) => {
  await openHistory(app, [PLANE_TICKETS, CAFE]);
  await getSearchField(page).fill('zebra');

  await page.getByRole('button', {name: 'Clear search'}).click();

  await expect(getRows(page)).toHaveCount(2);
});

test('the Late chip lists only late completions', async ({app, page}) => {
  await openHistory(app, [PLANE_TICKETS, GARAGE]);

  await page.getByRole('radio', {name: 'Late'}).click();

  await expect(getRows(page)).toHaveText([/^Call the garage/]);
});

test('Reopen moves a reminder from History to the Active list', async ({app, page}) => {
  await openHistory(app, [PLANE_TICKETS]);
  await getRows(page).click();

  await page.getByRole('button', {name: 'Reopen'}).click();

  await expect(page.getByText('Nothing completed yet')).toBeVisible();
  await app.openTab('Active');
  await expect(page.getByRole('checkbox', {name: 'Book plane tickets'})).toBeVisible();
});

test('scrolling reaches the oldest of 100 completions', async ({app, page}) => {
  const reminders = Array.from({length: 99}, (_, index) => ({
    ...PLANE_TICKETS,
    title: `Errand ${index}`,
  }));
  await openHistory(app, [...reminders, CAFE]);
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText(CAFE.title)).toBeInViewport({timeout: 300});
  }).toPass({intervals: [100]});
});

test('Retry loads History after a failed read', async ({app, page}) => {
  await app.open({reminders: [CAFE]});
  await app.failNextWrite({pattern: /FROM completions CROSS JOIN/});
  await app.openTab('History');

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(getRows(page)).toHaveCount(1);
});
