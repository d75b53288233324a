import {captureScreen, expect, test} from '../support';

async function openStatistics(app, options) {
  await app.open(options);
  await app.openTab('Statistics');
}

test('Statistics with sample data', async ({app, page}) => {
  await openStatistics(app, {time: '2027-01-14T12:00', sampleData: true});
  await captureScreen(app, 'statistics');

  const trend = page.getByRole('slider', {name: '8-week trend'});
  await trend.tap();
  await captureScreen(app, 'statistics-week-selected', {scrollTo: trend});
});

test('Statistics without completions', async ({app}) => {
  await openStatistics(app, {});
  await captureScreen(app, 'statistics-empty');
});

test('Statistics with one completion', async ({app}) => {
  await openStatistics(app, {reminders: [{title: 'Stretch', completedAt: '2027-01-11T08:00'}]});
  await captureScreen(app, 'statistics-one');
});

test('Statistics with mostly late completions', async ({app, page}) => {
  const timing = {dueDate: '2027-01-11', dueTime: '08:00', completedAt: '2027-01-11T08:01'};
  await openStatistics(app, {reminders: [{title: 'Take vitamin D', ...timing}]});
  await captureScreen(app, 'statistics-late', {scrollTo: page.getByText(/^Change what counts/)});
});

test('Statistics with nothing in the period', async ({app}) => {
  await openStatistics(app, {reminders: [{title: 'Stretch', completedAt: '2026-12-09T08:00'}]});
  await captureScreen(app, 'statistics-no-rate');
});

test('Statistics with hundreds of completions a day', async ({app}) => {
  const countsByDay = {'05': 500, '06': 1, '08': 1250, '09': 760, '10': 320, '11': 500};
  const pastCompletions = Object.entries(countsByDay).flatMap(([day, count]) =>
    Array(count).fill(`2027-01-${day}T08:00`),
  );
  await openStatistics(app, {reminders: [{title: 'Stretch', pastCompletions}]});
  await captureScreen(app, 'statistics-extreme');
});

test('Statistics after a failed read', async ({app, page}) => {
  await app.open();
  await app.failNextWrite({pattern: /SELECT 1 FROM completions/});
  await app.openTab('Statistics');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(app, 'statistics-error');
});
