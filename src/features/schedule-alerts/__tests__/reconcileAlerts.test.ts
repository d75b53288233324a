import {INEXACT_ALARM_DELAY_MS} from '../../../../dev/fakes/fakeTriggerStore';
import {
  createTestDevice,
  restartTestDevice,
  type TestDevice,
} from '../../../../test/createTestDevice';
import {
  buildDraft,
  getOccurrenceKey,
  type Reminder,
  type ReminderDraft,
} from '../../../entities/reminder';
import {saveSettings} from '../../../entities/settings';
import {DAY_MS, MINUTE_MS} from '../../../shared/time';
import {completeReminder, undoCompletion} from '../../complete-reminder';
import {deleteReminder, undoDeletion} from '../../delete-reminder';
import {moveReminder} from '../../reschedule-reminder';
import {editReminder} from '../../save-reminder';
import {scheduleTestAlert} from '../model/statusNotification';
import {
  addReminder,
  advanceTo,
  createPermittedDevice,
  DAILY,
  getDisplayed,
  getScheduled,
  listDeliveryTimes,
  listScheduledTimes,
  parseUtc,
  refillAlerts,
} from '../../../../test/alertFixtures';

const TODAY_AT_SIX = {date: '2027-01-11', time: '18:00'};

function completeCurrent(device: TestDevice, reminder: Reminder) {
  return completeReminder(device, {
    reminderId: reminder.id,
    occurrenceKey: getOccurrenceKey(reminder),
  });
}

async function editFields(device: TestDevice, reminder: Reminder, fields: Partial<ReminderDraft>) {
  const initialDraft = buildDraft(reminder, 'Europe/London');
  await editReminder(device, {
    reminderId: reminder.id,
    initialDraft,
    draft: {...initialDraft, ...fields},
  });
  await device.session.waitForIdle();
}

async function changeTimeZone(device: TestDevice, timeZone: string) {
  const {notificationScheduler, regionalSettingsProvider} = device.platform;
  notificationScheduler.changeTimeZone(device.getTimeContext().timeZone, timeZone);
  regionalSettingsProvider.updateRegionalSettings({timeZone});
  await refillAlerts(device);
}

const closingChanges = [
  ['completed', completeCurrent],
  ['deleted', (device, {id}) => deleteReminder(device, id)],
  ['muted', (device, reminder) => editFields(device, reminder, {alertEnabled: false})],
];

describe('triggers', () => {
  it('names the due date, so that the text is right on any later day', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, {date: '2027-01-12', time: '18:00'});
    expect(getScheduled(device)).toMatchObject([
      {title: 'Water plants', body: 'Due Tue 12 Jan 18:00'},
    ]);
  });

  it.each(closingChanges)('cancels the trigger of a %s reminder', async (_, change) => {
    const device = await createPermittedDevice();
    await change(device, await addReminder(device, TODAY_AT_SIX));
    await device.session.waitForIdle();
    expect(getScheduled(device)).toEqual([]);
  });

  it('restores the trigger when Done is undone', async () => {
    const device = await createPermittedDevice();
    const result = await completeCurrent(device, await addReminder(device, TODAY_AT_SIX));
    await device.session.waitForIdle();
    await undoCompletion(device, result);
    await device.session.waitForIdle();
    expect(listScheduledTimes(device)).toEqual(['2027-01-11 18:00']);
  });

  it('restores the trigger when Delete is undone at once', async () => {
    const device = await createPermittedDevice();
    const {id} = await addReminder(device, TODAY_AT_SIX);
    await undoDeletion(device, await deleteReminder(device, id));
    await device.session.waitForIdle();
    expect(listScheduledTimes(device)).toEqual(['2027-01-11 18:00']);
  });

  it('rewrites the trigger of a renamed reminder', async () => {
    const device = await createPermittedDevice();
    await editFields(device, await addReminder(device, TODAY_AT_SIX), {title: 'Feed the cat'});
    expect(getScheduled(device)).toMatchObject([{title: 'Feed the cat'}]);
  });

  it('follows a new default alert time', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, {date: '2027-01-11'});
    await saveSettings(device, {defaultAlertTime: '19:00'});
    await device.session.waitForIdle();
    expect(listScheduledTimes(device)).toEqual(['2027-01-11 19:00']);
  });

  it("sets no past alert when a repeat's time moves to earlier today", async () => {
    const device = await createPermittedDevice();
    const timing = {...TODAY_AT_SIX, repeatRule: DAILY};
    await editFields(device, await addReminder(device, timing), {
      timing: {...timing, time: '08:00'},
    });
    expect(listScheduledTimes(device)[0]).toBe('2027-01-12 08:00');
  });

  it('plans an alert again after the clock is set back', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, TODAY_AT_SIX);
    await advanceTo(device, '2027-01-11 19:00');
    device.platform.clock.setTimestamp(parseUtc('2027-01-11 10:00'));
    await refillAlerts(device);
    expect(listScheduledTimes(device)).toEqual(['2027-01-11 18:00']);
  });

  it('refills when the database refuses writes', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const device = await createPermittedDevice();
    device.platform.sqlDriver.failNextWrite({pattern: /INTO metadata/});
    await addReminder(device, TODAY_AT_SIX);
    expect(listScheduledTimes(device)).toEqual(['2027-01-11 18:00']);
    warn.mockRestore();
  });

  it('leaves the test alert in place', async () => {
    const device = await createPermittedDevice();
    await scheduleTestAlert(device.platform);
    await refillAlerts(device);
    expect(getScheduled(device)).toMatchObject([{title: 'Alerts are working'}]);
  });
});

describe('delivery', () => {
  it.each(['android', 'ios'])(
    'alerts on each of three ignored days on %s, with the app killed',
    async system => {
      const device = await createPermittedDevice();
      device.platform.notificationScheduler.setOperatingSystem(system);
      await addReminder(device, {...TODAY_AT_SIX, repeatRule: DAILY});
      device.platform.killProcess();
      await device.platform.clock.advanceBy(3 * DAY_MS);
      expect(listDeliveryTimes(device)).toEqual([
        '2027-01-11 18:00',
        '2027-01-12 18:00',
        '2027-01-13 18:00',
      ]);
    },
  );

  it('refills on each Android delivery, so the notice never fires', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, {...TODAY_AT_SIX, repeatRule: DAILY});
    await device.platform.clock.advanceBy(60 * DAY_MS);
    const titles = device.platform.notificationScheduler.deliveries.map(
      ({request}) => request.title,
    );
    expect(titles).toEqual(Array(60).fill('Water plants'));
  });

  it('asks to open the app when the iOS plan runs out', async () => {
    const device = await createPermittedDevice();
    device.platform.notificationScheduler.setOperatingSystem('ios');
    await addReminder(device, {...TODAY_AT_SIX, repeatRule: DAILY});
    await device.platform.clock.advanceBy(60 * DAY_MS);
    expect(getDisplayed(device).at(-1).title).toBe('Open Bitbell to keep alerts coming');
  });

  it('keeps a due trigger that an inexact alarm has not delivered yet', async () => {
    const device = await createPermittedDevice();
    device.platform.notificationScheduler.setSystemStatus({exactAlarms: 'restricted'});
    await addReminder(device, TODAY_AT_SIX);
    await advanceTo(device, '2027-01-11 18:05');
    await refillAlerts(device);
    await device.platform.clock.advanceBy(INEXACT_ALARM_DELAY_MS);
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 18:10']);
  });

  it('sets the alarms again on the start after a force-stop', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, TODAY_AT_SIX);
    device.platform.notificationScheduler.forceStop();
    await advanceTo(await restartTestDevice(device), '2027-01-11 19:00');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 18:00']);
  });

  it('delivers an alert that a force-stop lost, on the next start', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, TODAY_AT_SIX);
    device.platform.notificationScheduler.forceStop();
    await advanceTo(device, '2027-01-11 20:00');
    await advanceTo(await restartTestDevice(device), '2027-01-11 21:00');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 20:00']);
  });

  it.each([
    ['its due alert', '2027-01-11 17:00'],
    ['only its repeated alerts', '2027-01-11 18:01'],
  ])('alerts once for an occurrence after a force-stop lost %s', async (_, stopTime) => {
    const device = await createPermittedDevice();
    await addReminder(device, TODAY_AT_SIX, {alertRepeatMinutes: 5});
    await advanceTo(device, stopTime);
    device.platform.notificationScheduler.forceStop();
    await advanceTo(device, '2027-01-11 20:00');
    await advanceTo(await restartTestDevice(device), '2027-01-11 21:00');
    expect(listDeliveryTimes(device).filter(time => time === '2027-01-11 20:00')).toHaveLength(1);
  });

  it('delivers a lost alert when the app starts within a minute of its time', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, TODAY_AT_SIX);
    device.platform.notificationScheduler.forceStop();
    await advanceTo(device, '2027-01-11 18:00:30');
    await advanceTo(await restartTestDevice(device), '2027-01-11 18:05');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 18:00']);
  });

  it('switches to inexact alarms when exact ones are revoked', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, TODAY_AT_SIX);
    device.platform.notificationScheduler.setSystemStatus({exactAlarms: 'restricted'});
    await refillAlerts(device);
    await advanceTo(device, '2027-01-11 19:00');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 18:10']);
  });
});

describe.each(['android', 'ios'])('travel on %s', system => {
  async function createTravellingDevice(timing) {
    const device = await createPermittedDevice();
    device.platform.notificationScheduler.setOperatingSystem(system);
    await addReminder(device, timing);
    return device;
  }

  it('keeps the instant of a one-off', async () => {
    const device = await createTravellingDevice(TODAY_AT_SIX);
    await changeTimeZone(device, 'America/New_York');
    await advanceTo(device, '2027-01-12 09:00');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 18:00']);
  });

  it('does not alert twice when a delivered time comes again in the west', async () => {
    const device = await createTravellingDevice({...TODAY_AT_SIX, repeatRule: DAILY});
    await advanceTo(device, '2027-01-11 19:00');
    await changeTimeZone(device, 'America/New_York');
    await advanceTo(device, '2027-01-13 00:00');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 18:00', '2027-01-12 23:00']);
  });

  it('alerts at once for a time that has already passed in the east', async () => {
    const device = await createTravellingDevice({
      date: '2027-01-11',
      time: '12:00',
      repeatRule: DAILY,
    });
    await changeTimeZone(device, 'Asia/Tokyo');
    await advanceTo(device, '2027-01-12 09:00');
    expect(listDeliveryTimes(device)).toEqual(['2027-01-11 09:00', '2027-01-12 03:00']);
  });
});

it('alerts at once for a time that travel east skipped beyond the end of the plan', async () => {
  const device = await createPermittedDevice();
  device.platform.notificationScheduler.setOperatingSystem('ios');
  await addReminder(device, {...TODAY_AT_SIX, repeatRule: DAILY});
  await advanceTo(device, '2027-03-01 12:00');
  await changeTimeZone(device, 'Asia/Tokyo');
  await advanceTo(device, '2027-03-01 13:00');
  expect(listDeliveryTimes(device).at(-1)).toBe('2027-03-01 12:00');
});

describe('displayed notifications', () => {
  it.each([...closingChanges, ['moved', (device, {id}) => moveReminder(device, id, '2027-01-12')]])(
    'withdraws that of a %s reminder',
    async (_, change) => {
      const device = await createPermittedDevice();
      const reminder = await addReminder(device, TODAY_AT_SIX);
      await advanceTo(device, '2027-01-11 18:01');
      await change(device, reminder);
      await device.session.waitForIdle();
      expect(getDisplayed(device)).toEqual([]);
    },
  );

  it('keeps that of an open reminder across a restart', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, TODAY_AT_SIX);
    await advanceTo(device, '2027-01-11 18:01');
    expect(getDisplayed(await restartTestDevice(device))).toHaveLength(1);
  });

  it('keeps only the newest of an occurrence', async () => {
    const device = await createPermittedDevice();
    await addReminder(device, TODAY_AT_SIX, {alertRepeatMinutes: 5, earlyAlertMinutes: 10});
    await advanceTo(device, '2027-01-11 18:11');
    expect(getDisplayed(device)).toMatchObject([{fireAt: parseUtc('2027-01-11 18:10')}]);
  });
});

describe('permission', () => {
  const countPrompts = (device: TestDevice) =>
    device.platform.notificationScheduler.calls.filter(({method}) => method === 'requestPermission')
      .length;

  it('is not requested without an alert', async () => {
    const device = await createTestDevice();
    device.session.enterForeground();
    await addReminder(device, {});
    expect(countPrompts(device)).toBe(0);
  });

  it('is not requested in the background', async () => {
    const device = await createTestDevice();
    await addReminder(device, TODAY_AT_SIX);
    expect(countPrompts(device)).toBe(0);
  });

  it('is requested once, also when it is refused', async () => {
    const device = await createTestDevice();
    device.platform.notificationScheduler.setPromptResponse('denied');
    device.session.enterForeground();
    await addReminder(device, TODAY_AT_SIX);
    await addReminder(device, TODAY_AT_SIX);
    expect(countPrompts(device)).toBe(1);
  });

  it('sets the triggers that iOS refused before the prompt', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const device = await createTestDevice();
    device.platform.notificationScheduler.setOperatingSystem('ios');
    device.session.enterForeground();
    await addReminder(device, TODAY_AT_SIX);
    await device.platform.clock.advanceBy(MINUTE_MS);
    expect(listScheduledTimes(device)).toEqual(['2027-01-11 18:00']);
    warn.mockRestore();
  });
});
