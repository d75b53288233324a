import {
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  listReminders,
  listTitles,
  poll,
} from '../../../../test/syncScenario';
import {createReminder} from '../../save-reminder';
import {readReminderSyncDetails} from '..';

const MINUTE_MS = 60_000;

let scenario;
let server;
let web;

beforeEach(() => {
  scenario = createSyncScenario({maxItemsPerPage: 2});
  ({server, web} = scenario);
});

function createTasks(count) {
  return Array.from({length: count}, (_, index) => web.createTask({title: `T${index}`}));
}

describe('a rate limit of 15 requests a minute', () => {
  function enableRateLimit() {
    const requestCounts = new Map();
    server.setRequestInterceptor(() => {
      const minuteIndex = Math.floor(server.clock.getTimestamp() / MINUTE_MS);
      requestCounts.set(minuteIndex, (requestCounts.get(minuteIndex) ?? 0) + 1);
      return requestCounts.get(minuteIndex) > 15 ? 'rateLimited' : undefined;
    });
  }

  async function runInForeground(phone, minuteCount) {
    phone.session.syncEngine.setForeground(true);
    for (let stepIndex = 0; stepIndex < 2 * minuteCount; stepIndex++) {
      await phone.session.waitForIdle();
      await scenario.advanceBy(MINUTE_MS / 2);
    }
    await phone.session.waitForIdle();
  }

  it('lets a first sync of 30 pages finish', async () => {
    createTasks(60);
    enableRateLimit();
    const phone = await scenario.addDevice();

    await runInForeground(phone, 6);

    expect(await listReminders(phone)).toHaveLength(60);
    expect(getSyncStatus(phone).lastSyncAt).not.toBeNull();
  });

  it('lets a poll of 30 changed pages finish', async () => {
    const tasks = createTasks(60);
    const phone = await scenario.addDevice();
    tasks.forEach(({id}) => web.updateTask(id, {title: 'Renamed'}));
    enableRateLimit();

    await runInForeground(phone, 6);

    expect(new Set(await listTitles(phone))).toEqual(new Set(['Renamed']));
  });

  it('lets 20 deletions be confirmed', async () => {
    const tasks = createTasks(40);
    const phone = await scenario.addDevice();
    tasks.slice(20).forEach(({id}) => web.deleteTask(id));
    enableRateLimit();

    await runInForeground(phone, 6);

    expect(await listReminders(phone)).toHaveLength(20);
  });
});

it('hides a favorite that stays listed after its project is unshared', async () => {
  const project = web.createProject({title: 'Shared', permission: 'write'});
  web.createTask({title: 'Favorite', project_id: project.id, is_favorite: true});
  const phone = await scenario.addDevice();
  web.updateProject(project.id, {permission: 'none'});

  await phone.session.syncEngine.syncNow();

  expect(await listTitles(phone)).toEqual([]);
});

it('keeps the reminders when "keep" is answered while their deletion is confirmed again', async () => {
  const tasks = createTasks(3);
  const phone = await scenario.addDevice();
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
  const {id} = web.createTask({title: 'Favorite'});
  const phone = await scenario.addDevice();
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
  const {transport} = server;
  server.transport = async request => {
    const response = await transport(request);
    return {...response, serverTimestamp: response.serverTimestamp + 3000};
  };
  const phone = await scenario.addDevice();
  server.failNextRequest('dropResponse', ({method}) => method === 'PUT');

  await createReminder(phone, {title: 'Once'});
  await phone.session.waitForIdle();
  await phone.session.syncEngine.syncNow();

  expect(web.listTasks()).toHaveLength(1);
});

it('pulls an edit that was made after the server’s clock was set back', async () => {
  const {id} = web.createTask({title: 'Before'});
  const phone = await scenario.addDevice();
  scenario.setTime('2027-01-11T08:00:00Z');
  web.updateTask(id, {title: 'After'});

  await poll(phone);

  expect(await listTitles(phone)).toEqual(['After']);
});

describe('a server that was restored from its backup', () => {
  /** Returns the task to its state at the backup, `updated` included. */
  function restoreTask(backedUpTask) {
    Object.assign(web.getTask(backedUpTask.id), backedUpTask);
  }

  async function renameAndRestore() {
    const backedUpTask = web.createTask({title: 'Old'});
    const phone = await scenario.addDevice();
    scenario.setTime('2027-01-11T10:00:00Z');
    await editOnlyReminder(phone, {title: 'New'});
    restoreTask(backedUpTask);
    return phone;
  }

  it('leaves the title that it lost recoverable', async () => {
    const phone = await renameAndRestore();

    await phone.session.syncEngine.syncNow();

    const {id} = await getOnlyReminder(phone);
    const {conflictTexts} = await readReminderSyncDetails(phone.database, id);
    expect(conflictTexts).toMatchObject([{text: 'New'}]);
  });

  it('deletes no reminder that it lost without asking', async () => {
    const phone = await renameAndRestore();
    const backedUpTask = {...web.listTasks()[0]};
    await createReminder(phone, {title: 'After the backup'});
    await phone.session.waitForIdle();
    web.deleteTask(web.listTasks()[1].id);
    restoreTask(backedUpTask);

    await phone.session.syncEngine.syncNow();

    expect(await listTitles(phone)).toContain('After the backup');
  });
});
