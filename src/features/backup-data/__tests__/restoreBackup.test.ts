import fc from 'fast-check';
import {storeAttachment} from '../../../../test/attachmentFactory';
import {createTestDevice, type TestDevice} from '../../../../test/createTestDevice';
import {reminderListArbitrary} from '../../../../test/reminderArbitraries';
import {completeOccurrence} from '../../../../test/reminderFactory';
import {addSampleUserData, editLater} from '../../../../test/sampleUserData';
import {
  listCompletions,
  listReminders,
  readUserData,
  restoreFile,
  saveBackup,
} from '../../../../test/transferHelpers';
import {insertAttachments} from '../../../entities/attachment';
import {insertCompletions} from '../../../entities/completion';
import {buildReminder, findReminder, insertReminders} from '../../../entities/reminder';
import {DEFAULT_SETTINGS, readSettings, saveSettings} from '../../../entities/settings';
import {createUuid} from '../../../shared/lib';
import {reopenReminder} from '../../complete-reminder';
import {deleteReminder} from '../../delete-reminder';
import {createReminder} from '../../save-reminder';

async function createBackedUpDevice() {
  const source = await createTestDevice();
  const reminders = await addSampleUserData(source);
  return {source, ...reminders, archive: await saveBackup(source)};
}

async function createRestoredDevice(archive: Uint8Array, options = {}) {
  const device = await createTestDevice(options);
  await restoreFile(device, archive, 'replace');
  return device;
}

const listTitles = async (device: TestDevice) =>
  (await listReminders(device)).map(({title}) => title);

describe('replace', () => {
  it('gives the rows, attachment bytes and settings of the file, and nothing else', async () => {
    const {source, archive} = await createBackedUpDevice();
    const target = await createTestDevice();
    const attachment = await storeAttachment(target, [9]);
    await completeOccurrence(target, await createReminder(target, {title: 'Old'}, [attachment]));

    await restoreFile(target, archive, 'replace');

    expect(await readUserData(target)).toEqual(await readUserData(source));
  });

  it('schedules the same alerts', async () => {
    const {source, archive} = await createBackedUpDevice();
    const target = await createTestDevice({timestamp: source.getTimeContext().now});
    for (const {platform} of [source, target]) {
      platform.notificationScheduler.setSystemStatus({permission: 'granted'});
    }
    source.session.refillAlerts();
    await source.session.waitForIdle();

    await restoreFile(target, archive, 'replace');

    const {scheduled} = target.platform.notificationScheduler.getState();
    expect(scheduled).not.toEqual([]);
    expect(scheduled).toEqual(source.platform.notificationScheduler.getState().scheduled);
  });

  it('gives a wall-clock reminder its due time in the zone of the phone', async () => {
    const {archive, plants} = await createBackedUpDevice();

    const {database} = await createRestoredDevice(archive, {timeZone: 'Asia/Tokyo'});

    expect((await findReminder(database, plants.id)).dueAt).toBe(
      Date.parse('2027-01-13T18:00+09:00'),
    );
  });

  it('keeps the instant of a one-off in another zone', async () => {
    const {archive, passport} = await createBackedUpDevice();

    const {database} = await createRestoredDevice(archive, {timeZone: 'Asia/Tokyo'});

    expect((await findReminder(database, passport.id)).dueAt).toBe(passport.dueAt);
  });
});

describe('merge', () => {
  it('adds the file to what the phone has', async () => {
    const {source, archive} = await createBackedUpDevice();
    const target = await createTestDevice();
    await createReminder(target, {title: 'Own'});

    await restoreFile(target, archive, 'merge');

    expect(await listTitles(target)).toEqual(['Own', ...(await listTitles(source))]);
  });

  it('keeps the settings of the phone', async () => {
    const {archive} = await createBackedUpDevice();
    const target = await createTestDevice();

    await restoreFile(target, archive, 'merge');

    expect(await readSettings(target.platform.keyValueStore)).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps an edit made after the backup', async () => {
    const {source, archive, light} = await createBackedUpDevice();
    await editLater(source, light.id, {title: 'Newer'});

    await restoreFile(source, archive, 'merge');

    expect(await findReminder(source.database, light.id)).toMatchObject({title: 'Newer'});
  });

  it('takes a newer version from the file, and keeps the attachments of both', async () => {
    const {source, archive, passport} = await createBackedUpDevice();
    const target = await createRestoredDevice(archive);
    const ownAttachment = {...(await storeAttachment(target, [9])), reminderId: passport.id};
    await insertAttachments(target.database, [ownAttachment]);
    await editLater(source, passport.id, {title: 'Newer'});

    await restoreFile(target, await saveBackup(source), 'merge');

    expect(await findReminder(target.database, passport.id)).toMatchObject({title: 'Newer'});
    expect((await readUserData(target)).attachments).toHaveLength(3);
  });

  it('takes a completion out of History when the file has reopened its reminder', async () => {
    const {source, archive, rent} = await createBackedUpDevice();
    const target = await createRestoredDevice(archive);
    await reopenReminder(source, rent.id);

    await restoreFile(target, await saveBackup(source), 'merge');

    expect(await listCompletions(target)).toEqual(await listCompletions(source));
  });

  it.each([0, 5000])('brings back a reminder deleted %d ms ago, with its files', async delayMs => {
    const {source, archive, passport} = await createBackedUpDevice();
    const {attachments} = await readUserData(source);
    await deleteReminder(source, passport.id);
    await source.platform.clock.advanceBy(delayMs);

    await restoreFile(source, archive, 'merge');
    await source.platform.clock.advanceBy(5000);

    expect(await findReminder(source.database, passport.id)).toEqual(passport);
    expect(await readUserData(source)).toMatchObject({attachments, fileCount: 2});
  });
});

it.each(['merge', 'replace'] as const)('changes nothing on a second %s', async mode => {
  const {archive} = await createBackedUpDevice();
  const target = await createTestDevice();
  await restoreFile(target, archive, mode);
  const expectedData = await readUserData(target);

  await restoreFile(target, archive, mode);

  expect(await readUserData(target)).toEqual(expectedData);
});

it('inserts rows in bulk', async () => {
  const [source, target] = [await createTestDevice(), await createTestDevice()];
  const reminders = Array.from({length: 2000}, () => buildReminder({title: 'Task', createdAt: 0}));
  await insertReminders(source.database, reminders);
  const archive = await saveBackup(source);
  target.platform.sqlDriver.resetCounters();

  await restoreFile(target, archive, 'replace');

  expect(target.platform.sqlDriver.getCounters().statementCount).toBeLessThan(200);
});

it('round-trips generated data', async () => {
  const bytesArbitrary = fc.array(fc.array(fc.nat(255)), {maxLength: 4});
  const snoozeArbitrary = fc.constantFrom(5, 15, 60);
  const property = fc.asyncProperty(
    reminderListArbitrary,
    bytesArbitrary,
    snoozeArbitrary,
    async (reminders, fileContents, snoozeMinutes) => {
      const source = await createTestDevice();
      await insertReminders(source.database, reminders);
      const completions = reminders.map(({id, dueAt, createdAt, alertEnabled}) => ({
        id: createUuid(),
        reminderId: id,
        dueAt,
        completedAt: createdAt,
        onTime: alertEnabled,
        reopenedAt: alertEnabled ? null : createdAt,
      }));
      await insertCompletions(source.database, completions);
      for (const [index, bytes] of fileContents.entries()) {
        const reminderId = reminders[index % reminders.length].id;
        await insertAttachments(source.database, [
          {...(await storeAttachment(source, bytes)), reminderId},
        ]);
      }
      await saveSettings(source, {snoozeMinutes});

      const target = await createRestoredDevice(await saveBackup(source));

      expect(await readUserData(target)).toEqual(await readUserData(source));
    },
  );
  await fc.assert(property, {seed: 20270111, numRuns: 40});
});
