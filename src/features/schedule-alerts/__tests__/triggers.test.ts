import {
  addReminder,
  advanceTo,
  createPermittedDevice,
  DAILY,
  getScheduled,
  listScheduledTimes,
  parseUtc,
  refillAlerts,
  TODAY_AT_SIX,
} from '../../../../test/alertFixtures';
import {completeOccurrence} from '../../../../test/reminderFactory';
import {saveSettings} from '../../../entities/settings';
import {undoCompletion} from '../../complete-reminder';
import {deleteReminder, undoDeletion} from '../../delete-reminder';
import {scheduleTestAlert} from '../model/statusNotification';
import {CLOSING_CHANGES, editFields} from './reminderChanges';

it('names the due date, so that the text is right on any later day', async () => {
  const device = await createPermittedDevice();
  await addReminder(device, {date: '2027-01-12', time: '18:00'});
  expect(getScheduled(device)).toMatchObject([
    {title: 'Water plants', body: 'Due Tue 12 Jan 18:00'},
  ]);
});

it.each(CLOSING_CHANGES)('cancels the trigger of a %s reminder', async (_, change) => {
  const device = await createPermittedDevice();
  await change(device, await addReminder(device, TODAY_AT_SIX));
  await device.session.waitForIdle();
  expect(getScheduled(device)).toEqual([]);
});

it('restores the trigger when Done is undone', async () => {
  const device = await createPermittedDevice();
  const result = await completeOccurrence(device, await addReminder(device, TODAY_AT_SIX));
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
