import {createNotifeeDevice} from './createNotifeeDevice';

const AUTHORIZATION = {notDetermined: -1, denied: 0, authorized: 1, provisional: 2};

it.each([
  ['android', 33, 'denied', 'undetermined'],
  ['android', 32, 'denied', 'denied'],
  ['android', 33, 'authorized', 'granted'],
  ['ios', undefined, 'notDetermined', 'undetermined'],
  ['ios', undefined, 'denied', 'denied'],
  ['ios', undefined, 'provisional', 'granted'],
])('before any prompt on %s %s, reports %s as %s', async (os, apiLevel, status, expected) => {
  const {scheduler, system} = createNotifeeDevice(os, apiLevel);
  system.authorizationStatus = AUTHORIZATION[status];

  expect((await scheduler.getSystemStatus()).permission).toBe(expected);
});

it('reports denied on Android after the user refuses the prompt', async () => {
  const {scheduler, system} = createNotifeeDevice('android');
  system.promptResult = AUTHORIZATION.denied;

  await scheduler.requestPermission();

  expect((await scheduler.getSystemStatus()).permission).toBe('denied');
});

it('returns the result of the prompt', async () => {
  const {scheduler, system} = createNotifeeDevice('ios');
  system.authorizationStatus = AUTHORIZATION.notDetermined;

  expect(await scheduler.requestPermission()).toBe('granted');
});

it("reports each of Android's restrictions", async () => {
  const {scheduler, system} = createNotifeeDevice('android');
  system.isChannelBlocked = true;
  system.canScheduleExactAlarms = false;
  system.isBatteryOptimized = true;

  expect(await scheduler.getSystemStatus()).toMatchObject({
    channel: 'restricted',
    exactAlarms: 'restricted',
    battery: 'restricted',
  });
});

it.each([
  ['android', 24, {channel: 'unsupported', exactAlarms: 'unsupported', battery: 'allowed'}],
  ['android', 31, {channel: 'allowed', exactAlarms: 'allowed', battery: 'allowed'}],
  ['ios', undefined, {channel: 'unsupported', exactAlarms: 'unsupported', battery: 'unsupported'}],
])('reports the controls that %s %s has', async (os, apiLevel, expected) => {
  const {scheduler} = createNotifeeDevice(os, apiLevel);

  expect(await scheduler.getSystemStatus()).toMatchObject(expected);
});

it.each([
  ['android', 'permission', 'app'],
  ['android', 'channel', 'channel:reminders'],
  ['android', 'exactAlarms', 'alarms'],
  ['android', 'battery', 'battery'],
  ['ios', 'permission', 'ios-settings'],
])('on %s, opens the settings screen for %s', async (os, screen, expected) => {
  const {scheduler, system} = createNotifeeDevice(os);

  await scheduler.openSystemSettings(screen);

  expect(system.openScreen).toBe(expected);
});
