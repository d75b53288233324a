import {captureScreen, expect, test} from '../support';

const TIME = '2027-01-14T12:00';

test('History with sample data', async ({app, page}) => {
  await app.open({time: TIME, sampleData: true});
  await app.openTab('History');
  await captureScreen(app, 'history');

  const searchField = page.getByRole('searchbox', {name: 'Search history'});
  await searchField.fill('pla');
  await captureScreen(app, 'history-search');

  await searchField.fill('zebra');
  await captureScreen(app, 'history-no-results');
});

test('History without completions', async ({app}) => {
  await app.open();
  await app.openTab('History');
  await captureScreen(app, 'history-empty');
});

test('History with long, emoji and right-to-left titles, and a four-digit count', async ({
  app,
  page,
}) => {
  await app.open({
    reminders: [
      {
        title: 'Send the meter reading to the landlord. '.repeat(7).slice(0, 250),
        completedAt: '2027-01-11T08:30',
      },
      {title: '🎂 Order the cake 🎉', completedAt: '2027-01-11T08:20'},
      {title: 'اتصل بالطبيب غدًا صباحًا', completedAt: '2027-01-11T08:10'},
      {title: 'Drink water', pastCompletions: Array(1200).fill('2027-01-10T12:00')},
    ],
  });
  await app.openTab('History');
  await captureScreen(app, 'history-extreme');

  await page.getByRole('radio', {name: 'Late'}).click();
  await captureScreen(app, 'history-nothing-late');
});

test('History after a failed read', async ({app, page}) => {
  await app.open();
  await app.failNextWrite({pattern: /FROM completions CROSS JOIN/});
  await app.openTab('History');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(app, 'history-error');
});
