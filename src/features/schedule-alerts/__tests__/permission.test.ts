import {addReminder, listScheduledTimes, TODAY_AT_SIX} from '../../../../test/alertFixtures';
import {createTestDevice, type TestDevice} from '../../../../test/createTestDevice';
import {MINUTE_MS} from '../../../shared/time';

const countPrompts = (device: TestDevice) =>
  device.platform.notificationScheduler.calls.filter(({method}) => method === 'requestPermission')
    .length;

it('the permission is not requested without an alert', async () => {
  const device = await createTestDevice();
  device.session.enterForeground();
  await addReminder(device, {});
  expect(countPrompts(device)).toBe(0);
});

it('the permission is not requested in the background', async () => {
  const device = await createTestDevice();
  await addReminder(device, TODAY_AT_SIX);
  expect(countPrompts(device)).toBe(0);
});

it('the permission is requested once, also when it is refused', async () => {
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
