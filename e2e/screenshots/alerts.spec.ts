import {captureScreen, expect, test} from '../support';
import {getButton} from '../support/locators';

test('permission banner', async ({app}) => {
  await app.open({time: '2027-01-11T12:00', permission: 'denied'});
  await captureScreen(app, 'active-empty-alerts-off');

  await app.seedReminders([{title: 'Water plants', dueDate: '2027-01-11', dueTime: '18:00'}]);
  await captureScreen(app, 'active-alerts-off');
});

test('snooze', async ({app, page}) => {
  await app.open({reminders: [{title: 'Renew passport', dueDate: '2027-01-10', dueTime: '17:00'}]});
  await getButton(page, /^Renew passport/).click();
  await getButton(page, 'Snooze').click();
  await captureScreen(app, 'detail-snooze-sheet');

  await getButton(page, /^1 hour/).click();
  await expect(getButton(page, /^Snoozed/)).toBeVisible();
  await captureScreen(app, 'detail-snoozed');
});

test('alert check', async ({app, page}) => {
  await app.open({time: '2027-01-11T12:00', permission: 'granted', sampleData: true});
  await app.openTab('Settings');
  await getButton(page, 'Alert check').click();
  await captureScreen(app, 'alert-check');

  await app.changeNotificationSettings({exactAlarms: 'restricted', battery: 'restricted'});
  await captureScreen(app, 'alert-check-delayed');
});

test('alert check on an iPhone without permission', async ({app, page}) => {
  await app.open({permission: 'denied'});
  await app.changeNotificationSettings({
    channel: 'unsupported',
    exactAlarms: 'unsupported',
    battery: 'unsupported',
  });
  await app.openTab('Settings');
  await getButton(page, 'Alert check').click();
  await captureScreen(app, 'alert-check-blocked');
});

test('alert check that fails to load', async ({app, page}) => {
  await app.open();
  await app.breakNotificationStatus();
  await app.openTab('Settings');
  await getButton(page, 'Alert check').click();
  await app.returnToForeground();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(app, 'alert-check-error');
});
