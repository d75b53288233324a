import {strFromU8, unzipSync} from 'fflate';
import {connectTestDevice, type TestDevice} from '../../../../test/createTestDevice';
import {completeOccurrence} from '../../../../test/reminderFactory';
import {editLater} from '../../../../test/sampleUserData';
import {
  importFile,
  listCompletions,
  listReminders,
  readUserData,
  restoreFile,
  saveBackup,
  saveCalendar,
} from '../../../../test/transferHelpers';
import {findReminder} from '../../../entities/reminder';
import {deleteReminder} from '../../delete-reminder';
import {createReminder} from '../../save-reminder';
import type {RestoreMode} from '..';
import {
  createSetup,
  listTitles,
  RESTORE_CASES,
  restoreAndConnect,
  SAMPLE_TITLES,
} from './restoreScenario';

async function setOnline(device: TestDevice, isOnline: boolean) {
  device.platform.networkMonitor.setConnected(isOnline);
  await device.platform.clock.advanceBy(0);
  await device.session.waitForIdle();
}

describe.each(RESTORE_CASES)('%s on a new phone, %s it connects', (mode, order) => {
  it('duplicates no reminder, task or completion', async () => {
    const setup = await createSetup();

    const target = await restoreAndConnect(setup, await saveBackup(setup.source), mode, order);

    expect(await listTitles(target)).toEqual(SAMPLE_TITLES);
    expect(setup.listServerTitles()).toEqual(SAMPLE_TITLES);
    expect(await listCompletions(target)).toHaveLength(2);
  });

  it('writes nothing to a server that matches the backup', async () => {
    const setup = await createSetup();
    const expectedTasks = setup.server.web.listTasks();

    await restoreAndConnect(setup, await saveBackup(setup.source), mode, order);

    expect(setup.server.web.listTasks()).toEqual(expectedTasks);
  });

  it('gives the task its attachments and alert options', async () => {
    const setup = await createSetup();

    const target = await restoreAndConnect(setup, await saveBackup(setup.source), mode, order);

    const {reminders, attachments} = await readUserData(target);
    const {id, earlyAlertMinutes} = reminders.find(({title}) => title === 'Renew passport');
    expect(attachments.map(({reminderId}) => reminderId)).toEqual([id, id]);
    expect(earlyAlertMinutes).toBe(60);
  });

  it('keeps a task that was created after the backup', async () => {
    const setup = await createSetup();
    const archive = await saveBackup(setup.source);
    setup.server.web.createTask({title: 'Added later'});

    const target = await restoreAndConnect(setup, archive, mode, order);

    expect(setup.listServerTitles()).toContain('Added later');
    expect(await listTitles(target)).toContain('Added later');
  });

  it('keeps a repeat that was completed again after the backup', async () => {
    const setup = await createSetup();
    const {source, plants} = setup;
    const archive = await saveBackup(source);
    await completeOccurrence(source, await findReminder(source.database, plants.id));
    await source.platform.clock.advanceBy(5000);
    await source.session.waitForIdle();

    const target = await restoreAndConnect(setup, archive, mode, order);

    const reminder = (await listReminders(target)).find(({title}) => title === 'Water plants');
    expect(reminder.dueLocalDate).toBe('2027-01-15');
  });

  it('sends an edit that the backup had not sent', async () => {
    const setup = await createSetup();
    await setOnline(setup.source, false);
    await editLater(setup.source, setup.light.id, {title: 'Unsent'});

    await restoreAndConnect(setup, await saveBackup(setup.source), mode, order);

    expect(setup.server.web.getTask(await setup.getTaskId(setup.light)).title).toBe('Unsent');
  });

  it('does not overwrite a newer task with an unsent edit', async () => {
    const setup = await createSetup();
    const {server, source, light} = setup;
    await setOnline(source, false);
    await editLater(source, light.id, {title: 'Unsent'});
    const archive = await saveBackup(source);
    await source.platform.clock.advanceBy(60_000);
    server.web.updateTask(await setup.getTaskId(light), {title: 'Newer'});

    const target = await restoreAndConnect(setup, archive, mode, order);

    expect(setup.listServerTitles()).toEqual(['Newer', ...SAMPLE_TITLES.slice(1)]);
    expect(await listTitles(target)).toEqual(setup.listServerTitles());
  });

  it('does not send a deletion that the backup had not sent', async () => {
    const setup = await createSetup();
    await setOnline(setup.source, false);
    await deleteReminder(setup.source, setup.light.id);
    await setup.source.platform.clock.advanceBy(5000);

    await restoreAndConnect(setup, await saveBackup(setup.source), mode, order);

    expect(setup.listServerTitles()).toEqual(SAMPLE_TITLES);
  });
});

describe.each<RestoreMode>(['merge', 'replace'])(
  '%s on the connected phone that made the backup',
  mode => {
    it.each([true, false])(
      'keeps later edits and tasks on the server (linked in the file: %s)',
      async isConnected => {
        const {server, source, light, listServerTitles} = await createSetup({isConnected});
        const archive = await saveBackup(source);
        if (!isConnected) await connectTestDevice(source, server);
        await editLater(source, light.id, {title: 'Newer'});
        await createReminder(source, {title: 'Added later'});
        await source.session.waitForIdle();

        await restoreFile(source, archive, mode);

        expect(listServerTitles()).toEqual(['Added later', 'Newer', ...SAMPLE_TITLES.slice(1)]);
        expect(await listTitles(source)).toEqual(listServerTitles());
      },
    );

    it('keeps a restored reminder whose task has been deleted', async () => {
      const {server, source, passport, getTaskId} = await createSetup();
      const archive = await saveBackup(source);
      server.web.deleteTask(await getTaskId(passport));
      await source.session.syncEngine.syncNow();

      await restoreFile(source, archive, mode);

      expect(await listTitles(source)).toEqual(SAMPLE_TITLES);
    });

    it('does not read each restored task by a request of its own', async () => {
      const {server, source} = await createSetup();
      const archive = await saveBackup(source);
      const requestCount = server.requests.length;

      await restoreFile(source, archive, mode);

      const paths = server.requests.slice(requestCount).map(({path}) => path);
      expect(paths.filter(path => /^\/tasks\/\d+$/.test(path)).length).toBeLessThanOrEqual(1);
    });
  },
);

it('keeps the token and the server address out of the backup', async () => {
  const {source} = await createSetup();
  const {baseUrl, credentials} = JSON.parse(await source.platform.credentialStore.readSecret());

  const files = Object.values(unzipSync(await saveBackup(source)));

  const text = files.map(bytes => strFromU8(bytes)).join();
  for (const secret of [baseUrl, credentials.accessToken, credentials.refreshToken]) {
    expect(text).not.toContain(secret);
  }
});

it('imports nothing from a calendar file of tasks that the phone has pulled', async () => {
  const {server, source, createTarget} = await createSetup();
  const target = await createTarget();
  await connectTestDevice(target, server);

  await importFile(target, await saveCalendar(source));

  expect(await listTitles(target)).toEqual(SAMPLE_TITLES);
});
