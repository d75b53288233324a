import {isDeepStrictEqual} from 'node:util';
import {createTestDevice, startTestDevice} from '../../../../test/createTestDevice';
import {createTestPlatform} from '../../../../test/createTestPlatform';
import {addSampleUserData} from '../../../../test/sampleUserData';
import {
  pickAndPreview,
  readUserData,
  restoreFile,
  saveBackup,
} from '../../../../test/transferHelpers';
import {saveSettings} from '../../../entities/settings';
import {restoreBackup} from '..';

let phoneArchive: Uint8Array;
let fileArchive: Uint8Array;

beforeAll(async () => {
  const [phone, other] = [await createTestDevice(), await createTestDevice()];
  await addSampleUserData(phone);
  await addSampleUserData(other);
  await saveSettings(other, {theme: 'light'});
  phoneArchive = await saveBackup(phone);
  fileArchive = await saveBackup(other);
});

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

/** Returns a phone with data, whose every database, file and settings call runs `onCall` first. */
async function createInterceptedDevice() {
  const platform = await createTestPlatform();
  const interceptor = {onCall() {}};
  const intercept = (target, methodNames: string[]) => ({
    ...target,
    ...Object.fromEntries(
      methodNames.map(name => [
        name,
        async (...parameters) => {
          interceptor.onCall();
          return target[name](...parameters);
        },
      ]),
    ),
  });
  const device = await startTestDevice({
    ...platform,
    fileStore: intercept(platform.fileStore, ['importFile', 'readText', 'moveFile', 'deletePath']),
    archiver: intercept(platform.archiver, ['extractArchive']),
    keyValueStore: intercept(platform.keyValueStore, ['getItem', 'setItem']),
    sqlDriver: {open: async () => intercept(await platform.sqlDriver.open(), ['execute'])},
  });
  await restoreFile(device, phoneArchive, 'replace');
  return {platform, device, interceptor};
}

/** Makes call number `callNumber` of a restore fail. A kill fails every later call too. */
async function interruptRestore(mode, callNumber: number, isKill: boolean) {
  const {platform, device, interceptor} = await createInterceptedDevice();
  let callCount = 0;
  interceptor.onCall = () => {
    callCount += 1;
    if (isKill && callCount === callNumber) platform.killProcess();
    if (isKill ? callCount >= callNumber : callCount === callNumber) throw new Error('Interrupted');
  };
  const isResolved = await pickAndPreview(device, {content: fileArchive})
    .then(({backup}) => restoreBackup(device, backup, mode))
    .then(
      () => true,
      () => false,
    );
  const isInterrupted = callCount >= callNumber;
  if (!isKill) interceptor.onCall = () => {};
  await device.session.waitForIdle();
  return {platform, device, isResolved, isInterrupted};
}

async function readExpectedData(mode) {
  const {device} = await createInterceptedDevice();
  const before = await readUserData(device);
  await restoreFile(device, fileArchive, mode);
  return {before, after: await readUserData(device)};
}

describe.each(['merge', 'replace'] as const)('%s', mode => {
  it('leaves all of the old or all of the new data after a kill at any call', async () => {
    const {before, after} = await readExpectedData(mode);
    const outcomes = new Set();

    for (let callNumber = 1, isInterrupted = true; isInterrupted; callNumber += 1) {
      const interruption = await interruptRestore(mode, callNumber, true);
      isInterrupted = interruption.isInterrupted;
      interruption.platform.killProcess();
      const data = await readUserData(await startTestDevice(interruption.platform));

      const isRestored = isDeepStrictEqual(data.reminders, after.reminders);
      expect({callNumber, ...data}).toEqual({callNumber, ...(isRestored ? after : before)});
      outcomes.add(isRestored);
    }

    expect([...outcomes]).toEqual([false, true]);
  });

  it('keeps the old data, with no restart, after any one failed call that it reports', async () => {
    const {before, after} = await readExpectedData(mode);

    for (let callNumber = 1, isInterrupted = true; isInterrupted; callNumber += 1) {
      const {device, isResolved, ...interruption} = await interruptRestore(mode, callNumber, false);
      isInterrupted = interruption.isInterrupted;
      await device.platform.fileStore.deletePath('transfer');

      // An old file that failed to delete after the commit stays until the next start.
      const expectedData = isResolved ? {...after, fileCount: expect.any(Number)} : before;
      expect({callNumber, ...(await readUserData(device))}).toEqual({callNumber, ...expectedData});
    }
  });

  it.each(['copyingAttachments', 'restoring'])(
    'keeps the old data when cancelled at stage %s',
    async cancelStage => {
      const {device} = await createInterceptedDevice();
      const expectedData = await readUserData(device);
      const {backup} = await pickAndPreview(device, {content: fileArchive});
      const controller = new AbortController();
      const onProgress = ({stage, fraction}) =>
        stage === cancelStage && fraction > 0 && controller.abort();

      const restore = restoreBackup(device, backup, mode, {signal: controller.signal, onProgress});

      await expect(restore).rejects.toThrow('aborted');
      await device.platform.fileStore.deletePath('transfer');
      expect(await readUserData(device)).toEqual(expectedData);
    },
  );
});
