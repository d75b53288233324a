import {createPermittedDevice, getScheduled} from '../../../../test/alertFixtures';
import {createTimedReminder} from '../../../../test/reminderFactory';

async function saveInForeground() {
  const device = await createPermittedDevice();
  device.session.enterForeground();
  await device.session.waitForIdle();
  await createTimedReminder(device, {date: '2027-01-11', time: '18:00'});
  return device;
}

it('schedules an alert within half a second of a save', async () => {
  const device = await saveInForeground();

  await device.platform.clock.advanceBy(500);

  expect(getScheduled(device)).toMatchObject([{title: 'Water plants'}]);
});

it('schedules an alert as soon as the screens have updated', async () => {
  const device = await saveInForeground();

  device.session.reportScreensUpdated();
  await device.platform.clock.advanceBy(0);

  expect(getScheduled(device)).toMatchObject([{title: 'Water plants'}]);
});

it('schedules an alert without a timer when the app leaves the foreground', async () => {
  const device = await saveInForeground();

  device.session.enterBackground();
  await device.platform.clock.advanceBy(0);

  expect(getScheduled(device)).toMatchObject([{title: 'Water plants'}]);
});
