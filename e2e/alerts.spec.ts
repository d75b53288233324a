import {expect, test} from './support';

const WATER_PLANTS = {title: 'Water plants', dueDate: '2027-01-11', dueTime: '18:00'};

const getButton = (scope, name) => scope.getByRole('button', {name});

async function openWithDueAlert(app) {
  await app.open({permission: 'granted', reminders: [WATER_PLANTS]});
  await expect.poll(() => app.listScheduledAlerts()).toHaveLength(1);
  await app.setTime('2027-01-11T18:00');
}

async function snoozeFromDetail(page, choice) {
  await getButton(page, /^Water plants/).click();
  await getButton(page, 'Snooze').click();
  await getButton(page, choice).click();
  await expect(getButton(page, /^Snoozed/)).toBeVisible();
}

async function openAlertCheck(app, options = {}) {
  await app.open(options);
  await app.openTab('Settings');
  await getButton(app.page, 'Alert check').click();
}

const listOpenedSettings = page =>
  page.evaluate(() =>
    window.preview.platform.notificationScheduler.calls
      .filter(({method}) => method === 'openSystemSettings')
      .map(({argument}) => argument),
  );

test('check 1, first save: "Water plants" is under Today, and alerts at 18:00', async ({
  app,
  page,
}) => {
  await app.open();
  await getButton(page, 'Create a reminder').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Water plants');
  await page.getByRole('radio', {name: 'Today'}).click();
  await getButton(page, /^Time/).click();
  await app.pickTime('18:00');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading')).toHaveText(['Active', 'Today1']);
  await expect
    .poll(() => app.listScheduledAlerts())
    .toEqual([{title: 'Water plants', time: '2027-01-11T18:00'}]);
  await app.setTime('2027-01-11T18:00');
  await expect(app.notification).toContainText('Water plants');
});

test('check 12, permission denied: the banner shows, and a reminder still saves', async ({
  app,
  page,
}) => {
  await app.open({permission: 'denied'});
  await expect(page.getByText('Alerts are off')).toBeVisible();

  await getButton(page, 'Create a reminder').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Water plants');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Water plants/)).toBeVisible();
  await expect(page.getByText('Alerts are off')).toBeVisible();
});

test.describe('permission banner', () => {
  test('clears on return from the system settings', async ({app, page}) => {
    await app.open({permission: 'denied'});
    await getButton(page, 'Open settings').click();
    await app.changeNotificationSettings({permission: 'granted'});
    await expect(page.getByText('Alerts are off')).toBeHidden();
  });

  test("links to a blocked channel's settings", async ({app, page}) => {
    await app.open({permission: 'granted'});
    await app.changeNotificationSettings({channel: 'restricted'});
    await getButton(page, 'Open settings').click();
    expect(await listOpenedSettings(page)).toEqual(['channel']);
  });
});

test.describe('a due alert', () => {
  test('opens the detail on a tap', async ({app, page}) => {
    await openWithDueAlert(app);
    await getButton(app.notification, 'Open').click();
    await expect(page.getByRole('heading', {name: 'Water plants'})).toBeVisible();
  });

  test('completes the reminder on Done', async ({app, page}) => {
    await openWithDueAlert(app);
    await getButton(app.notification, 'Done').click();
    await expect(page.getByText('No reminders yet')).toBeVisible();
  });

  test('marks the row on Snooze', async ({app, page}) => {
    await openWithDueAlert(app);
    await getButton(app.notification, 'Snooze').click();
    await expect(getButton(page, /^Water plants.*Snoozed to 18:10/)).toBeVisible();
  });

  test('is withdrawn when the reminder is completed in the list', async ({app, page}) => {
    await openWithDueAlert(app);
    await expect(app.notification).toBeVisible();
    await page.getByRole('checkbox', {name: 'Water plants'}).dispatchEvent('click');
    await expect(app.notification).toBeHidden();
  });
});

test.describe('snooze on the detail', () => {
  test.beforeEach(({app}) =>
    app.open({time: '2027-01-11T19:00', permission: 'granted', reminders: [WATER_PLANTS]}),
  );

  test('alerts again after a reload', async ({app, page}) => {
    await snoozeFromDetail(page, '1 hour');
    await app.reload();
    await app.setTime('2027-01-11T20:01');
    await expect(app.notification).toContainText('Snoozed earlier');
  });

  test('"Tomorrow" uses the default alert time', async ({app, page}) => {
    await snoozeFromDetail(page, 'Tomorrow');
    await expect
      .poll(() => app.listScheduledAlerts())
      .toEqual([{title: 'Water plants', time: '2027-01-12T09:00'}]);
  });

  test('can be cancelled', async ({app, page}) => {
    await snoozeFromDetail(page, '10 minutes');
    await getButton(page, /^Snoozed/).click();
    await getButton(page, 'Cancel snooze').click();
    await expect.poll(() => app.listScheduledAlerts()).toEqual([]);
  });
});

test.describe('Alert check', () => {
  test('shows the next alert', async ({app, page}) => {
    await openAlertCheck(app, {permission: 'granted', reminders: [WATER_PLANTS]});
    await expect(page.getByText('Today 18:00')).toBeVisible();
  });

  test('asks for a permission that was never requested', async ({app, page}) => {
    await openAlertCheck(app);
    await getButton(page, 'Allow notifications').click();
    await expect(page.getByText('Alerts are ready')).toBeVisible();
  });

  test('links to the exact alarm setting', async ({app, page}) => {
    await openAlertCheck(app, {permission: 'granted'});
    await app.changeNotificationSettings({exactAlarms: 'restricted'});
    await getButton(page, 'Allow exact alarms').click();
    expect(await listOpenedSettings(page)).toEqual(['exactAlarms']);
  });

  test('delivers a test alert', async ({app, page}) => {
    await openAlertCheck(app);
    await getButton(page, 'Send a test alert').click();
    await expect(page.getByText('The test alert comes in 5 seconds.')).toBeVisible();
    await app.advanceClock(5000);
    await expect(app.notification).toContainText('Alerts are working');
  });

  test('says why a test alert cannot be shown', async ({app, page}) => {
    await openAlertCheck(app, {permission: 'denied'});
    await getButton(page, 'Send a test alert').click();
    await expect(page.getByRole('alert')).toContainText('Turn notifications on first');
  });
});
