import {
  addReminder,
  advanceTo,
  createPermittedDevice,
  DAILY,
  listDeliveryTimes,
  refillAlerts,
  TODAY_AT_SIX,
} from '../../../../test/alertFixtures';
import {type TestDevice} from '../../../../test/createTestDevice';

async function changeTimeZone(device: TestDevice, timeZone: string) {
  const {notificationScheduler, regionalSettingsProvider} = device.platform;
  notificationScheduler.changeTimeZone(device.getTimeContext().timeZone, timeZone);
  regionalSettingsProvider.updateRegionalSettings({timeZone});
  await refillAlerts(device);
}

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
