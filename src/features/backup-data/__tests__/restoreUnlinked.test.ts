import {connectTestDevice} from '../../../../test/createTestDevice';
import {
  listCompletions,
  listReminders,
  restoreFile,
  saveBackup,
} from '../../../../test/transferHelpers';
import {createReminder} from '../../save-reminder';
import {
  createSetup,
  listTitles,
  RESTORE_CASES,
  restoreAndConnect,
  SAMPLE_TITLES,
} from './restoreScenario';

// These backups have no task ids, so a restore can compare only the content.
describe.each(RESTORE_CASES)('%s on a new phone, %s it connects', (mode, order) => {
  it('duplicates nothing that was uploaded after the backup', async () => {
    const setup = await createSetup({isConnected: false});
    const archive = await saveBackup(setup.source);
    await connectTestDevice(setup.source, setup.server);

    const target = await restoreAndConnect(setup, archive, mode, order);

    expect(await listTitles(target)).toEqual(SAMPLE_TITLES);
    expect(setup.listServerTitles()).toEqual(SAMPLE_TITLES);
    expect(await listCompletions(target)).toHaveLength(2);
  });

  it.each([
    ['notes', {description: 'Ask for the fast track'}],
    ['due date', {due_date: '2027-02-01T12:00:00Z'}],
  ])('duplicates no task that was uploaded after the backup and got new %s', async (_, patch) => {
    const setup = await createSetup({isConnected: false});
    const archive = await saveBackup(setup.source);
    await connectTestDevice(setup.source, setup.server);
    await setup.source.platform.clock.advanceBy(60_000);
    setup.server.web.updateTask(await setup.getTaskId(setup.passport), patch);

    const target = await restoreAndConnect(setup, archive, mode, order);

    expect(await listTitles(target)).toEqual(SAMPLE_TITLES);
    expect(setup.listServerTitles()).toEqual(SAMPLE_TITLES);
  });

  it('duplicates no task with notes that was uploaded after the backup and renamed', async () => {
    const setup = await createSetup({isConnected: false});
    const archive = await saveBackup(setup.source);
    await connectTestDevice(setup.source, setup.server);
    await setup.source.platform.clock.advanceBy(60_000);
    setup.server.web.updateTask(await setup.getTaskId(setup.passport), {title: 'Renew ID card'});

    const target = await restoreAndConnect(setup, archive, mode, order);

    expect(await listTitles(target)).toEqual(SAMPLE_TITLES.with(2, 'Renew ID card'));
    expect(setup.listServerTitles()).toEqual(await listTitles(target));
  });

  it.each([
    ['only its notes', {description: '<p>Balcony</p>'}],
    ['only its due date', {due_date: '2027-02-01T12:00:00Z'}],
  ])('keeps a reminder apart from an edited task that shares %s', async (_, fields) => {
    const setup = await createSetup({isConnected: false});
    const timing = {date: '2027-02-01', time: '12:00', repeatRule: null};
    await createReminder(setup.source, {title: 'Sweep', notes: 'Balcony', timing});
    const archive = await saveBackup(setup.source);
    const {id} = setup.server.web.createTask({title: 'Draft', ...fields});
    await setup.source.platform.clock.advanceBy(60_000);
    setup.server.web.updateTask(id, {title: 'Paint'});

    const target = await restoreAndConnect(setup, archive, mode, order);

    expect(await listTitles(target)).toEqual([...SAMPLE_TITLES, 'Paint', 'Sweep'].sort());
  });

  it('keeps a reminder apart from a task that was created with its notes and due date', async () => {
    const setup = await createSetup({isConnected: false});
    const timing = {date: '2027-02-01', time: '12:00', repeatRule: null};
    await createReminder(setup.source, {title: 'Sweep', notes: 'Balcony', timing});
    const archive = await saveBackup(setup.source);
    const fields = {description: '<p>Balcony</p>', due_date: '2027-02-01T12:00:00Z'};
    setup.server.web.createTask({title: 'Paint', ...fields});

    const target = await restoreAndConnect(setup, archive, mode, order);

    expect(await listTitles(target)).toEqual([...SAMPLE_TITLES, 'Paint', 'Sweep'].sort());
  });

  it('links a reminder to its own task, not to an edited one with its notes', async () => {
    const setup = await createSetup({isConnected: false});
    const timing = {date: '2027-02-01', time: '12:00', repeatRule: null};
    const draft = {title: 'Vitamin D', notes: 'With lunch', timing, alertRepeatMinutes: 5};
    await createReminder(setup.source, draft);
    const archive = await saveBackup(setup.source);
    const fields = {description: '<p>With lunch</p>', due_date: '2027-02-01T12:00:00Z'};
    const {id} = setup.server.web.createTask({title: 'Iron', ...fields});
    await setup.source.platform.clock.advanceBy(60_000);
    setup.server.web.updateTask(id, {title: 'Iron tablet'});
    await setup.source.platform.clock.advanceBy(60_000);
    await connectTestDevice(setup.source, setup.server);

    const target = await restoreAndConnect(setup, archive, mode, order);

    const reminders = (await listReminders(target)).filter(row => row.alertRepeatMinutes === 5);
    expect(reminders.map(({title}) => title)).toEqual(['Vitamin D']);
  });

  it('keeps an undated reminder apart from an edited, undated task with its notes', async () => {
    const setup = await createSetup({isConnected: false});
    await createReminder(setup.source, {title: 'Sweep', notes: 'Balcony'});
    const archive = await saveBackup(setup.source);
    const {id} = setup.server.web.createTask({title: 'Paint', description: '<p>Balcony</p>'});
    await setup.source.platform.clock.advanceBy(60_000);
    setup.server.web.updateTask(id, {done: true});

    const target = await restoreAndConnect(setup, archive, mode, order);

    expect(await listTitles(target)).toEqual([...SAMPLE_TITLES, 'Paint', 'Sweep'].sort());
  });

  it('keeps a repeat apart from an older task that repeats at another time', async () => {
    const setup = await createSetup({isConnected: false});
    const fields = {due_date: '2027-01-12T20:00:00Z', repeat_after: 86_400};
    setup.server.web.createTask({title: 'Pills', ...fields});
    await setup.source.platform.clock.advanceBy(3_600_000);
    const timing = {date: '2027-01-12', time: '08:00', repeatRule: {kind: 'daily'}};
    await createReminder(setup.source, {title: 'Pills', timing});

    const target = await restoreAndConnect(setup, await saveBackup(setup.source), mode, order);

    const reminders = (await listReminders(target)).filter(({title}) => title === 'Pills');
    expect(reminders.map(({dueLocalTime}) => dueLocalTime).sort()).toEqual(['08:00', '20:00']);
  });
});

it('keeps a reminder apart from an older task that shares only its title', async () => {
  const setup = await createSetup({isConnected: false});
  const {server, source} = setup;
  server.web.createTask({title: 'Dentist', due_date: '2027-02-01T12:00:00Z'});
  await source.platform.clock.advanceBy(3_600_000);
  await createReminder(source, {title: 'Dentist'});
  const target = await setup.createTarget();
  await connectTestDevice(target, server);

  await restoreFile(target, await saveBackup(source), 'merge');

  expect(await listTitles(target)).toEqual(['Dentist', 'Dentist', ...SAMPLE_TITLES]);
});
