import {connectTestDevice} from '../../../../test/createTestDevice';
import {
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  isTaskWrite,
  listReminders,
  listTitles,
  poll,
  saveEdit,
  setOnline,
} from '../../../../test/syncScenario';
import {MINUTE_MS} from '../../../shared/time';
import {deleteReminder} from '../../delete-reminder';
import {createReminder} from '../../save-reminder';
import {readReminderSyncDetails} from '..';

let scenario;
let server;
let web;
let phone;
let engine;

beforeEach(async () => {
  scenario = createSyncScenario();
  ({server, web} = scenario);
  web.createTask({title: 'Base'});
  phone = await scenario.addDevice();
  engine = phone.session.syncEngine;
});

afterEach(() => jest.restoreAllMocks());

const failWrites = fault =>
  server.setRequestInterceptor(request => (isTaskWrite(request) ? fault : undefined));
const getSyncState = async () => (await getOnlyReminder(phone)).syncState;

describe('timeouts and server errors', () => {
  it('retries after 5 s, 30 s and then every 5 min, five times in all', async () => {
    const attemptTimes = [];
    server.setRequestInterceptor(request => {
      if (!isTaskWrite(request)) return undefined;
      attemptTimes.push(server.clock.getTimestamp());
      return 'serverError';
    });
    await editOnlyReminder(phone, {title: 'Renamed'});
    await scenario.advanceBy(30 * MINUTE_MS);

    expect(attemptTimes.map(time => (time - attemptTimes[0]) / 1000)).toEqual([0, 5, 35, 335, 635]);
  });

  it('shows the error badge after five attempts against a server that is down', async () => {
    server.setRequestInterceptor(() => 'timeout');
    await editOnlyReminder(phone, {title: 'Renamed'});
    await scenario.advanceBy(10 * MINUTE_MS);
    expect(await getSyncState()).toBe('pending');

    await scenario.advanceBy(MINUTE_MS);

    expect(await getSyncState()).toBe('error');
  });

  it.each([
    ['Retry', async () => engine.retryChange((await getOnlyReminder(phone)).id)],
    ['Sync now', () => engine.syncNow()],
    ['foreground', () => phone.session.enterForeground()],
    ['a network change', () => setOnline(phone, true)],
  ])('sends an operation in error on %s', async (_, trigger) => {
    failWrites('serverError');
    await editOnlyReminder(phone, {title: 'Renamed'});
    await scenario.advanceBy(11 * MINUTE_MS);
    server.setRequestInterceptor(null);

    await trigger();

    expect(await getSyncState()).toBe('synced');
    expect(web.getTask(1).title).toBe('Renamed');
  });

  it('holds back only the failing reminder', async () => {
    server.setRequestInterceptor(({method}) => (method === 'POST' ? 'serverError' : undefined));
    await editOnlyReminder(phone, {title: 'Renamed'});
    await createReminder(phone, {title: 'Second'});

    expect(await listReminders(phone)).toMatchObject([
      {syncState: 'pending'},
      {syncState: 'synced'},
    ]);
  });
});

describe('an unreachable server', () => {
  it('leaves the badge pending however long it lasts', async () => {
    server.setRequestInterceptor(() => 'unreachable');
    await editOnlyReminder(phone, {title: 'Renamed'});
    await scenario.advanceBy(60 * MINUTE_MS);

    expect(await getSyncState()).toBe('pending');
    expect(getSyncStatus(phone)).toMatchObject({failureKind: 'unreachable', pendingCount: 1});
  });

  it('is retried with a backoff', async () => {
    server.setRequestInterceptor(() => 'unreachable');
    server.requests.length = 0;
    await editOnlyReminder(phone, {title: 'Renamed'});
    await scenario.advanceBy(6 * MINUTE_MS);

    expect(server.requests).toHaveLength(4);
  });
});

it('waits as long as a 429 asks, even for Sync now', async () => {
  server.failNextRequest('rateLimited', isTaskWrite);
  await editOnlyReminder(phone, {title: 'Renamed'});
  await scenario.advanceBy(25_000);
  await engine.syncNow();
  expect(await getSyncState()).toBe('pending');

  await scenario.advanceBy(5000);

  expect(await getSyncState()).toBe('synced');
});

it('asks for one sign-in when the session is revoked, then sends all three queued edits', async () => {
  web.createTask({title: 'Second'});
  web.createTask({title: 'Third'});
  await poll(phone);
  await setOnline(phone, false);
  for (const {id} of await listReminders(phone)) await saveEdit(phone, id, {notes: 'Edited'});
  let promptCount = 0;
  engine.statusStore.subscribe((status, previous) => {
    if (status.needsSignIn && !previous.needsSignIn) promptCount += 1;
  });
  web.revokeSessions();
  await scenario.advanceBy(11 * MINUTE_MS);
  await setOnline(phone, true);
  await scenario.advanceBy(11 * MINUTE_MS);
  expect(getSyncStatus(phone)).toMatchObject({needsSignIn: true, pendingCount: 3});

  await connectTestDevice(phone, server);

  expect(promptCount).toBe(1);
  expect(web.listTasks()).toMatchObject(Array(3).fill({description: '<p>Edited</p>'}));
});

it('recovers from a full disk during a pull', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  web.createTask({title: 'Second'});
  phone.platform.sqlDriver.failNextWrite({pattern: /INSERT INTO reminders/});
  await poll(phone);
  expect(getSyncStatus(phone).failureKind).toBe('storage');

  await poll(phone);

  expect(await listTitles(phone)).toEqual(['Base', 'Second']);
});

describe('a refusal', () => {
  it('is an error at once, with its reason', async () => {
    failWrites('rejected');
    await editOnlyReminder(phone, {title: 'Renamed'});

    const {id} = await getOnlyReminder(phone);
    expect((await readReminderSyncDetails(phone.database, id)).failure).toEqual({
      operation: 'update',
      kind: 'rejected',
      serverMessage: 'Invalid data.',
    });
  });

  it('is not repeated by Sync now', async () => {
    failWrites('rejected');
    await editOnlyReminder(phone, {title: 'Renamed'});
    await engine.syncNow();

    expect(scenario.listWrites()).toHaveLength(1);
  });

  it('does not stop pulled changes to the same reminder', async () => {
    failWrites('rejected');
    await editOnlyReminder(phone, {title: 'Renamed'});
    web.updateTask(1, {description: '<p>Web</p>'});
    await poll(phone);

    expect(await getOnlyReminder(phone)).toMatchObject({title: 'Renamed', notes: 'Web'});
  });

  it('returns to the server’s version on Discard change', async () => {
    failWrites('rejected');
    await editOnlyReminder(phone, {title: 'Renamed'});

    await engine.discardChange((await getOnlyReminder(phone)).id);

    expect(await getOnlyReminder(phone)).toMatchObject({title: 'Base', syncState: 'synced'});
  });

  it('keeps a new reminder on the phone on Discard change', async () => {
    failWrites('rejected');
    const {id} = await createReminder(phone, {title: 'New'});
    await phone.session.waitForIdle();

    await engine.discardChange(id);

    expect(await listTitles(phone)).toEqual(['Base', 'New']);
    expect(getSyncStatus(phone)).toMatchObject({pendingCount: 0, errorCount: 0});
  });

  it('of a create ends with Sync now once another default project is chosen', async () => {
    const {id: defaultProjectId} = web.createProject({title: 'Other'});
    web.updateProject(server.defaultProjectId, {is_archived: true});
    await createReminder(phone, {title: 'New'});
    expect(await getSyncState()).toBe('error');

    await engine.connection.updateConfig({defaultProjectId});
    await engine.syncNow();

    expect(await getSyncState()).toBe('synced');
  });

  describe('of a deletion', () => {
    beforeEach(async () => {
      failWrites('rejected');
      await deleteReminder(phone, (await getOnlyReminder(phone)).id);
      await scenario.advanceBy(5000);
    });

    it('brings the reminder back with an error badge', async () => {
      expect(await getOnlyReminder(phone)).toMatchObject({title: 'Base', syncState: 'error'});
    });

    it('is withdrawn when the task is edited elsewhere', async () => {
      await scenario.advanceBy(5000);
      web.updateTask(1, {priority: 5});
      await poll(phone);

      expect(await getSyncState()).toBe('synced');
    });

    it('deletes on Retry', async () => {
      server.setRequestInterceptor(null);
      await engine.retryChange((await getOnlyReminder(phone)).id);

      expect(await listTitles(phone)).toEqual([]);
      expect(web.listTasks()).toEqual([]);
    });
  });
});
