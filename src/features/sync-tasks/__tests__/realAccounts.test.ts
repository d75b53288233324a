import {
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  listReminders,
  listTitles,
  poll,
} from '../../../../test/syncScenario';
import {MINUTE_MS} from '../../../shared/time';
import {createReminder} from '../../save-reminder';
import {readReminderSyncDetails} from '..';

/** A few tasks then fill many pages. */
const createScenario = () => createSyncScenario({maxItemsPerPage: 2});

describe('a rate limit of 15 requests a minute', () => {
  function enableRateLimit(server) {
    const requestCounts = new Map();
    server.setRequestInterceptor(() => {
      const minuteIndex = Math.floor(server.clock.getTimestamp() / MINUTE_MS);
      requestCounts.set(minuteIndex, (requestCounts.get(minuteIndex) ?? 0) + 1);
      return requestCounts.get(minuteIndex) > 15 ? 'rateLimited' : undefined;
    });
  }

  async function runInForeground(phone, advanceBy, minuteCount) {
    phone.session.syncEngine.setForeground(true);
    for (let stepIndex = 0; stepIndex < 2 * minuteCount; stepIndex++) {
      await phone.session.waitForIdle();
      await advanceBy(MINUTE_MS / 2);
    }
    await phone.session.waitForIdle();
  }

  it('lets a first sync of 30 pages finish', async () => {
    const {server, addDevice, createTasks, advanceBy} = createScenario();
    createTasks(60);
    enableRateLimit(server);
    const phone = await addDevice();

    await runInForeground(phone, advanceBy, 6);

    expect(await listReminders(phone)).toHaveLength(60);
    expect(getSyncStatus(phone).lastSyncAt).not.toBeNull();
  });

  it('lets a poll of 30 changed pages finish', async () => {
    const {server, web, addDevice, createTasks, advanceBy} = createScenario();
    const tasks = createTasks(60);
    const phone = await addDevice();
    tasks.forEach(({id}) => web.updateTask(id, {title: 'Renamed'}));
    enableRateLimit(server);

    await runInForeground(phone, advanceBy, 6);

    expect(new Set(await listTitles(phone))).toEqual(new Set(['Renamed']));
  });

  it('lets 20 deletions be confirmed', async () => {
    const {server, web, addDevice, createTasks, advanceBy} = createScenario();
    const tasks = createTasks(40);
    const phone = await addDevice();
    tasks.slice(20).forEach(({id}) => web.deleteTask(id));
    enableRateLimit(server);

    await runInForeground(phone, advanceBy, 6);

    expect(await listReminders(phone)).toHaveLength(20);
  });
});

it('hides a favorite that stays listed after its project is unshared', async () => {
  const {web, addDevice} = createScenario();
  const project = web.createProject({title: 'Shared', permission: 'write'});
  web.createTask({title: 'Favorite', project_id: project.id, is_favorite: true});
  const phone = await addDevice();
  web.updateProject(project.id, {permission: 'none'});

  await phone.session.syncEngine.syncNow();

  expect(await listTitles(phone)).toEqual([]);
});

it('keeps the reminders when "keep" is answered while their deletion is confirmed again', async () => {
  const {server, web, addDevice, createTasks} = createScenario();
  const tasks = createTasks(3);
  const phone = await addDevice();
  const {syncEngine} = phone.session;
  tasks.forEach(({id}) => web.deleteTask(id));
  await poll(phone);
  server.setRequestInterceptor(async ({path}) => {
    if (path === `/tasks/${tasks[0].id}`) await syncEngine.answerMassDeletion('keep');
  });

  await syncEngine.syncNow();

  expect(await listReminders(phone)).toHaveLength(3);
});

it('shows an error, and stops, when a listed task cannot be read by its id', async () => {
  const {server, web, addDevice} = createScenario();
  const {id} = web.createTask({title: 'Favorite'});
  const phone = await addDevice();
  let refusalCount = 0;
  server.setRequestInterceptor(({path}) => {
    if (path !== `/tasks/${id}` || ++refusalCount > 10) return undefined;
    return {status: 403, headers: {}, body: '{"message":"Forbidden"}'};
  });

  await editOnlyReminder(phone, {title: 'Renamed'});
  await poll(phone);

  expect(refusalCount).toBe(1);
  expect(await getOnlyReminder(phone)).toMatchObject({title: 'Renamed', syncState: 'error'});
});

it('finds a lost create behind a proxy whose clock is ahead', async () => {
  const {server, web, addDevice} = createScenario();
  const {transport} = server;
  server.transport = async request => {
    const response = await transport(request);
    return {...response, serverTimestamp: response.serverTimestamp + 3000};
  };
  const phone = await addDevice();
  server.failNextRequest('dropResponse', ({method}) => method === 'PUT');

  await createReminder(phone, {title: 'Once'});
  await phone.session.waitForIdle();
  await phone.session.syncEngine.syncNow();

  expect(web.listTasks()).toHaveLength(1);
});

it('pulls an edit that was made after the server’s clock was set back', async () => {
  const {web, addDevice, setTime} = createScenario();
  const {id} = web.createTask({title: 'Before'});
  const phone = await addDevice();
  setTime('2027-01-11T08:00:00Z');
  web.updateTask(id, {title: 'After'});

  await poll(phone);

  expect(await listTitles(phone)).toEqual(['After']);
});

describe('a server that was restored from its backup', () => {
  /** Returns the task to its state at the backup, `updated` included. */
  function restoreTask(web, backedUpTask) {
    Object.assign(web.getTask(backedUpTask.id), backedUpTask);
  }

  async function renameAndRestore() {
    const {web, addDevice, setTime} = createScenario();
    const backedUpTask = web.createTask({title: 'Old'});
    const phone = await addDevice();
    setTime('2027-01-11T10:00:00Z');
    await editOnlyReminder(phone, {title: 'New'});
    restoreTask(web, backedUpTask);
    return {web, phone};
  }

  it('leaves the title that it lost recoverable', async () => {
    const {phone} = await renameAndRestore();

    await phone.session.syncEngine.syncNow();

    const {id} = await getOnlyReminder(phone);
    const {conflictTexts} = await readReminderSyncDetails(phone.database, id);
    expect(conflictTexts).toMatchObject([{text: 'New'}]);
  });

  it('deletes no reminder that it lost without asking', async () => {
    const {web, phone} = await renameAndRestore();
    const backedUpTask = {...web.listTasks()[0]};
    await createReminder(phone, {title: 'After the backup'});
    await phone.session.waitForIdle();
    web.deleteTask(web.listTasks()[1].id);
    restoreTask(web, backedUpTask);

    await phone.session.syncEngine.syncNow();

    expect(await listTitles(phone)).toContain('After the backup');
  });
});
