import {EMPTY_TIMING, type ReminderDraft, type Timing} from '../src/entities/reminder';
import {createReminder} from '../src/features/save-reminder';
import {createTestDevice, type TestDevice} from './createTestDevice';

export const DAILY = {kind: 'daily'} as const;
export const TODAY_AT_SIX = {date: '2027-01-11', time: '18:00'};

/** `dateTime` is in UTC, which is London's winter time. */
export const parseUtc = (dateTime: string) => Date.parse(`${dateTime.replace(' ', 'T')}Z`);
export const formatUtc = (timestamp: number) =>
  new Date(timestamp).toISOString().slice(0, 16).replace('T', ' ');

export async function createPermittedDevice(options?: Parameters<typeof createTestDevice>[0]) {
  const device = await createTestDevice(options);
  device.platform.notificationScheduler.setSystemStatus({permission: 'granted'});
  await refillAlerts(device);
  return device;
}

export async function refillAlerts({session}: TestDevice) {
  session.refillAlerts();
  await session.waitForIdle();
}

export async function addReminder(
  device: TestDevice,
  timing: Partial<Timing>,
  fields: Partial<ReminderDraft> = {},
) {
  const draft = {title: 'Water plants', timing: {...EMPTY_TIMING, ...timing}, ...fields};
  const reminder = await createReminder(device, draft);
  await device.session.waitForIdle();
  return reminder;
}

export const getScheduled = (device: TestDevice) =>
  device.platform.notificationScheduler.getState().scheduled;
export const getDisplayed = (device: TestDevice) =>
  device.platform.notificationScheduler.getState().displayed;
export const listScheduledTimes = (device: TestDevice) =>
  getScheduled(device).map(request => formatUtc(request.fireAt));
export const listDeliveryTimes = (device: TestDevice) =>
  device.platform.notificationScheduler.deliveries.map(({deliveredAt}) => formatUtc(deliveredAt));

export async function advanceTo(device: TestDevice, dateTime: string) {
  await device.platform.clock.advanceTo(parseUtc(dateTime));
  await device.session.waitForIdle();
}
