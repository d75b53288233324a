import {expect, test} from './support';

const buildCompleted = completedAt => ({title: 'Stretch', completedAt});

async function openStatistics(app, reminders) {
  await app.open({reminders});
  await app.openTab('Statistics');
}

test('check 11, seven-day chart: the bars show 3 today and 1 yesterday', async ({app, page}) => {
  const times = ['2027-01-11T00:00', '2027-01-11T07:00', '2027-01-11T08:00', '2027-01-10T23:59'];
  await openStatistics(app, times.map(buildCompleted));

  const chart = page.getByRole('img', {name: 'Last seven days'});

  await expect(chart).toHaveAccessibleName(/Saturday 0, Sunday 1, Today 3$/);
  await expect(chart.locator('svg').first().locator('rect')).toHaveCount(1);
  await expect(chart.locator('svg').last().locator('rect')).toHaveCount(3);
});

test('the first completion replaces the empty state', async ({app, page}) => {
  await openStatistics(app, [{title: 'Stretch'}]);
  await page.getByRole('button', {name: 'See active reminders'}).click();

  await page.getByRole('checkbox', {name: 'Stretch'}).click();
  await app.openTab('Statistics');

  await expect(page.getByRole('img', {name: 'Completion rate: 100%'})).toBeVisible();
});

test('the period drives the completion rate', async ({app, page}) => {
  await openStatistics(app, [
    buildCompleted('2027-01-10T12:00'),
    {title: 'Return books', dueDate: '2026-12-20'},
  ]);
  const rate = page.getByRole('img', {name: 'Completion rate'});
  await expect(rate).toContainText('100%');

  await page.getByRole('radio', {name: '30 days'}).click();

  await expect(rate).toHaveAccessibleName('Completion rate: 50%, 1 completed, 1 still overdue');
});

test('mostly late completions lead to the on-time setting', async ({app, page}) => {
  const due = {dueDate: '2027-01-11', dueTime: '08:00'};
  await openStatistics(app, [{...buildCompleted('2027-01-11T08:01'), ...due}]);

  await page.getByRole('button', {name: 'Change what counts as on time'}).click();

  await expect(page.getByRole('button', {name: /^Counts as on time/})).toBeInViewport();
});

test('the rate is a dash when its divisor is 0', async ({app, page}) => {
  await openStatistics(app, [buildCompleted('2026-12-01T12:00')]);

  await expect(page.getByRole('img', {name: 'Completion rate'})).toContainText('—');
});

test('the rate drops by itself when a reminder becomes overdue', async ({app, page}) => {
  await openStatistics(app, [
    buildCompleted('2027-01-10T12:00'),
    {title: 'Call mum', dueDate: '2027-01-11', dueTime: '10:00', alertEnabled: false},
  ]);
  const rate = page.getByRole('img', {name: 'Completion rate'});
  await expect(rate).toContainText('100%');

  await app.setTime('2027-01-11T10:01');

  await expect(rate).toContainText('50%');
});

test('tapping a trend point shows its week and rate', async ({app, page}) => {
  await openStatistics(app, [
    buildCompleted('2026-12-22T12:00'),
    {title: 'Return books', dueDate: '2026-12-23'},
  ]);

  // x=175 is in the fifth of the plot's eight columns.
  await page.getByRole('slider', {name: '8-week trend'}).tap({position: {x: 175, y: 60}});

  await expect(page.getByText('Week of 21 Dec')).toBeVisible();
  await expect(page.getByText('50% · 1 of 2')).toBeVisible();
});

test('dragging across the trend selects the week under the finger', async ({app, page}) => {
  await openStatistics(app, [buildCompleted('2026-12-22T12:00')]);

  await app.swipeLeft(page.getByRole('slider', {name: '8-week trend'}));

  await expect(page.getByText('Week of 23 Nov')).toBeVisible();
});
