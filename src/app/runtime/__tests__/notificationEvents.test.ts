import {
  addReminder,
  advanceTo,
  createPermittedDevice,
  DAILY,
  getDisplayed,
  getScheduled,
  listDeliveryTimes,
  listScheduledTimes,
  TODAY_AT_SIX,
} from '../../../../test/alertFixtures';
import {killApp, restartTestDevice} from '../../../../test/createTestDevice';
import {findReminder, getOccurrenceKey} from '../../../entities/reminder';
import {saveSettings} from '../../../entities/settings';
import {cancelSnooze, snoozeOccurrence} from '../../../features/snooze-reminder';
import {HOUR_MS} from '../../../shared/time';

/** Returns a device at 18:00 that shows the alert of one reminder. */
async function createAlertingDevice(timing = {}) {
  const device = await createPermittedDevice();
  const reminder = await addReminder(device, {...TODAY_AT_SIX, ...timing});
  await advanceTo(device, '2027-01-11 18:00');
  const [notification] = getDisplayed(device);
  return {device, reminder, notification, scheduler: device.platform.notificationScheduler};
}

const queryRows = (device, sql) => device.platform.sqlDriver.query(sql);

describe('press', () => {
  it('requests the detail in a running app', async () => {
    const {device, reminder, notification, scheduler} = await createAlertingDevice();
    await scheduler.emitAction('press', notification.id);
    expect(device.runtime.navigationRequestStore.getState()).toEqual({reminderId: reminder.id});
  });

  it('requests the detail of the notification that launched the app', async () => {
    const {device, reminder, notification, scheduler} = await createAlertingDevice();
    scheduler.setLaunchNotification(notification);
    const {runtime, session} = await restartTestDevice(device);
    session.enterForeground();
    await session.waitForIdle();
    expect(runtime.navigationRequestStore.getState()).toEqual({reminderId: reminder.id});
  });
});

describe('Done', () => {
  it('completes the reminder with the app killed', async () => {
    const {device, notification, scheduler} = await createAlertingDevice();
    killApp(device);
    await scheduler.emitAction('done', notification.id);
    expect(queryRows(device, 'SELECT state FROM reminders')).toEqual([{state: 'done'}]);
  });

  it('writes one Completion when it is delivered twice', async () => {
    const {device, notification, scheduler} = await createAlertingDevice({repeatRule: DAILY});
    const event = {type: 'done', notification};
    await Promise.all([scheduler.emitEvent(event), scheduler.emitEvent(event)]);
    expect(queryRows(device, 'SELECT id FROM completions')).toHaveLength(1);
  });

  it('has refilled the plan when the handler resolves', async () => {
    const device = await createPermittedDevice();
    const scheduler = device.platform.notificationScheduler;
    await addReminder(device, TODAY_AT_SIX, {alertRepeatMinutes: 5});
    await advanceTo(device, '2027-01-11 18:00');
    killApp(device);
    await scheduler.emitAction('done', getDisplayed(device)[0].id);
    expect(getScheduled(device)).toEqual([]);
  });

  it('says so when the write fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const {device, notification, scheduler} = await createAlertingDevice();
    device.platform.sqlDriver.failNextWrite();
    await scheduler.emitAction('done', notification.id);
    await advanceTo(device, '2027-01-11 18:01');
    expect(getDisplayed(device)).toMatchObject([{title: "The reminder wasn't marked done"}]);
    warn.mockRestore();
  });
});

describe('Snooze', () => {
  it('alerts again after 10 minutes, with the app killed', async () => {
    const {device, notification, scheduler} = await createAlertingDevice();
    killApp(device);
    await scheduler.emitAction('snooze', notification.id);
    await device.platform.clock.advanceBy(HOUR_MS);
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 18:00', '2027-01-11 18:10']);
  });

  it('takes its length from the settings', async () => {
    const {device, notification, scheduler} = await createAlertingDevice();
    await saveSettings(device, {snoozeMinutes: 30});
    await scheduler.emitAction('snooze', notification.id);
    expect(listScheduledTimes(device)).toEqual(['2027-01-11 18:30']);
  });

  it('changes no other field', async () => {
    const {device, reminder, notification, scheduler} = await createAlertingDevice();
    await scheduler.emitAction('snooze', notification.id);
    const snoozedReminder = await findReminder(device.database, reminder.id);
    expect({...snoozedReminder, snoozedUntil: null}).toEqual(reminder);
  });

  it('has no effect on a completed occurrence', async () => {
    const {device, notification, scheduler} = await createAlertingDevice({repeatRule: DAILY});
    await scheduler.emitEvent({type: 'done', notification});
    await scheduler.emitEvent({type: 'snooze', notification});
    expect(listScheduledTimes(device)[0]).toBe('2027-01-12 18:00');
  });

  it('withdraws the displayed alert when it is chosen in the app', async () => {
    const {device, reminder} = await createAlertingDevice();
    const snoozedUntil = reminder.dueAt + HOUR_MS;
    await snoozeOccurrence(device, {
      reminderId: reminder.id,
      occurrenceKey: getOccurrenceKey(reminder),
      snoozedUntil,
    });
    expect(getDisplayed(device)).toEqual([]);
  });

  it('does not alert once it is cancelled', async () => {
    const {device, reminder, notification, scheduler} = await createAlertingDevice();
    await scheduler.emitAction('snooze', notification.id);
    await cancelSnooze(device, reminder.id);
    await device.session.waitForIdle();
    expect(getScheduled(device)).toEqual([]);
  });
});
