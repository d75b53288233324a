import {
  connectTestDevice,
  createTestDevice,
  type TestDevice,
} from '../../../../test/createTestDevice';
import {createFakeTaskServer} from '../../../../test/fakes/createFakeTaskServer';
import {addSampleUserData} from '../../../../test/sampleUserData';
import {listReminders, restoreFile} from '../../../../test/transferHelpers';
import {findReminder} from '../../../entities/reminder';
import type {RestoreMode} from '..';

export const SAMPLE_TITLES = ['Fix the bike light', 'Pay rent', 'Renew passport', 'Water plants'];

/** A phone with the sample data, and a server that follows its clock. */
export async function createSetup({isConnected = true} = {}) {
  const clock = {getTimestamp: () => 0};
  const server = createFakeTaskServer({clock});
  const source = await createTestDevice({server});
  clock.getTimestamp = source.platform.clock.getTimestamp;
  if (isConnected) await connectTestDevice(source, server);
  const reminders = await addSampleUserData(source);

  /** Starts a new phone a minute later. */
  async function createTarget() {
    await source.platform.clock.advanceBy(60_000);
    return createTestDevice({server, timestamp: clock.getTimestamp()});
  }
  const listServerTitles = () =>
    server.web
      .listTasks()
      .map(({title}) => title)
      .sort();
  const getTaskId = async ({id}) => (await findReminder(source.database, id)).remoteId;
  return {server, source, ...reminders, createTarget, listServerTitles, getTaskId};
}

/** Each mode, with whether the new phone restores before or after it connects. */
export const RESTORE_CASES: [RestoreMode, string][] = [
  ['merge', 'before'],
  ['merge', 'after'],
  ['replace', 'before'],
  ['replace', 'after'],
];

/** Returns the new phone after its sync. */
export async function restoreAndConnect(
  {server, createTarget},
  archive: Uint8Array,
  mode: RestoreMode,
  order: string,
) {
  const target = await createTarget();
  if (order === 'after') await connectTestDevice(target, server);
  await restoreFile(target, archive, mode);
  if (order === 'before') await connectTestDevice(target, server);
  await target.session.syncEngine.syncNow();
  return target;
}

export async function listTitles(device: TestDevice) {
  return (await listReminders(device)).map(({title}) => title).sort();
}
