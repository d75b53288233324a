import {INEXACT_ALARM_DELAY_MS} from '../../../../dev/fakes/fakeTriggerStore';
import {
  addReminder,
  advanceTo,
  createPermittedDevice,
  DAILY,
  getDisplayed,
  listDeliveryTimes,
  parseUtc,
  refillAlerts,
  TODAY_AT_SIX,
} from '../../../../test/alertFixtures';
import {restartTestDevice} from '../../../../test/createTestDevice';
import {DAY_MS} from '../../../shared/time';
import {moveReminder} from '../../reschedule-reminder';
import {CLOSING_CHANGES} from './reminderChanges';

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

describe('displayed notifications', () => {
  it.each([
    ...CLOSING_CHANGES,
    ['moved', (device, {id}) => moveReminder(device, id, '2027-01-12')],
  ])('withdraws that of a %s reminder', async (_, change) => {
    const device = await createPermittedDevice();
    const reminder = await addReminder(device, TODAY_AT_SIX);
    await advanceTo(device, '2027-01-11 18:01');
    await change(device, reminder);
    await device.session.waitForIdle();
    expect(getDisplayed(device)).toEqual([]);
  });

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
