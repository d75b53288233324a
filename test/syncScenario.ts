import {selectCompletions} from '../src/entities/completion';
import {getOccurrenceKey, selectReminders} from '../src/entities/reminder';
import {completeReminder} from '../src/features/complete-reminder';
import {connectTestDevice, createTestDevice} from './createTestDevice';
import {createFakeTaskServer} from './fakes/createFakeTaskServer';
import {saveEdit} from './reminderFactory';
import {START_TIMESTAMP} from './startTimestamp';

const STEP_MS = 5000;

/** A fake server and any number of phones, on one timeline that starts on Monday 11 January 2027. */
export function createSyncScenario(serverOptions = {}) {
  let timestamp = START_TIMESTAMP;
  const server = createFakeTaskServer({...serverOptions, clock: {getTimestamp: () => timestamp}});
  const clocks = [];

  /** `skewMs` sets the phone's clock ahead of the server's. */
  async function addDevice({isConnected = true, skewMs = 0, ...options} = {}) {
    const device = await createTestDevice({server, timestamp: timestamp + skewMs, ...options});
    clocks.push({clock: device.platform.clock, skewMs});
    if (isConnected) await connectTestDevice(device, server);
    return device;
  }

  return {
    server,
    web: server.web,
    addDevice,

    /** Creates the web tasks "T0", "T1" and so on. */
    createTasks: (count, fields = {}) =>
      Array.from({length: count}, (_, index) =>
        server.web.createTask({title: `T${index}`, ...fields}),
      ),

    /** Runs every phone's timers. */
    async advanceBy(durationMs) {
      const endTimestamp = timestamp + durationMs;
      while (timestamp < endTimestamp) {
        timestamp = Math.min(timestamp + STEP_MS, endTimestamp);
        for (const {clock, skewMs} of clocks) await clock.advanceTo(timestamp + skewMs);
      }
    },

    /** Runs no timer. */
    setTime(isoTime) {
      timestamp = Date.parse(isoTime);
      clocks.forEach(({clock, skewMs}) => clock.setTimestamp(timestamp + skewMs));
    },

    listWrites: () => server.requests.filter(isTaskWrite),
  };
}

export function isTaskWrite({method, path}) {
  return method !== 'GET' && path.includes('/tasks');
}

export function isTaskPage({query}) {
  return query.order_by === 'asc';
}

/** Runs what the 60 s poll runs, on each device in turn. */
export async function poll(...devices) {
  for (const {session} of devices) {
    session.syncEngine.requestSync();
    await session.waitForIdle();
  }
}

export async function setOnline(device, isOnline) {
  await device.session.waitForIdle();
  device.platform.networkMonitor.setConnected(isOnline);
  await device.session.waitForIdle();
}

export function getSyncStatus(device) {
  return device.session.syncEngine.statusStore.getState();
}

/** In title order, without tombstones and hidden reminders. */
export async function listReminders(device) {
  await device.session.waitForIdle();
  return selectReminders(
    device.database,
    "WHERE state <> 'deleted' AND is_accessible = 1 ORDER BY title",
  );
}

export async function getOnlyReminder(device) {
  const reminders = await listReminders(device);
  if (reminders.length !== 1) throw new Error(`Expected one reminder, found ${reminders.length}`);
  return reminders[0];
}

export async function listTitles(device) {
  return (await listReminders(device)).map(({title}) => title);
}

export function listCompletions(device) {
  return selectCompletions(device.database, 'ORDER BY completed_at');
}

export async function editOnlyReminder(device, changes) {
  await saveEdit(device, (await getOnlyReminder(device)).id, changes);
  await device.session.waitForIdle();
}

/** Without an undo window by default, so that the completion is sent at once. */
export async function completeOnlyReminder(device, {isUndoable = false} = {}) {
  const reminder = await getOnlyReminder(device);
  const request = {reminderId: reminder.id, occurrenceKey: getOccurrenceKey(reminder), isUndoable};
  const result = await completeReminder(device, request);
  await device.session.waitForIdle();
  return result;
}
