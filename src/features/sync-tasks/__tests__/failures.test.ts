import {connectTestDevice} from '../../../../test/createTestDevice';
import {saveEdit} from '../../../../test/reminderFactory';
import {
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  isTaskWrite,
  listReminders,
  listTitles,
  poll,
  setOnline,
} from '../../../../test/syncScenario';
import {MINUTE_MS} from '../../../shared/time';
import {createReminder} from '../../save-reminder';
import {createFailureScenario} from './failureScenario';

afterEach(() => jest.restoreAllMocks());

describe('timeouts and server errors', () => {
  it('retries after 5 s, 30 s and then every 5 min, five times in all', async () => {
    const {server, advanceBy, phone} = await createFailureScenario();
    const attemptTimes = [];
    server.setRequestInterceptor(request => {
      if (!isTaskWrite(request)) return undefined;
      attemptTimes.push(server.clock.getTimestamp());
      return 'serverError';
    });
    await editOnlyReminder(phone, {title: 'Renamed'});
    await advanceBy(30 * MINUTE_MS);

    expect(attemptTimes.map(time => (time - attemptTimes[0]) / 1000)).toEqual([0, 5, 35, 335, 635]);
  });

  it('shows the error badge after five attempts against a server that is down', async () => {
    const {server, advanceBy, phone, getSyncState} = await createFailureScenario();
    server.setRequestInterceptor(() => 'timeout');
    await editOnlyReminder(phone, {title: 'Renamed'});
    await advanceBy(10 * MINUTE_MS);
    expect(await getSyncState()).toBe('pending');

    await advanceBy(MINUTE_MS);

    expect(await getSyncState()).toBe('error');
  });

  it.each([
    [
      'Retry',
      async phone => phone.session.syncEngine.retryChange((await getOnlyReminder(phone)).id),
    ],
    ['Sync now', phone => phone.session.syncEngine.syncNow()],
    ['foreground', phone => phone.session.enterForeground()],
    ['a network change', phone => setOnline(phone, true)],
  ])('sends an operation in error on %s', async (_, trigger) => {
    const {server, web, advanceBy, phone, failWrites, getSyncState} = await createFailureScenario();
    failWrites('serverError');
    await editOnlyReminder(phone, {title: 'Renamed'});
    await advanceBy(11 * MINUTE_MS);
    server.setRequestInterceptor(null);

    await trigger(phone);

    expect(await getSyncState()).toBe('synced');
    expect(web.getTask(1).title).toBe('Renamed');
  });

  it('holds back only the failing reminder', async () => {
    const {server, phone} = await createFailureScenario();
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
    const {server, advanceBy, phone, getSyncState} = await createFailureScenario();
    server.setRequestInterceptor(() => 'unreachable');
    await editOnlyReminder(phone, {title: 'Renamed'});
    await advanceBy(60 * MINUTE_MS);

    expect(await getSyncState()).toBe('pending');
    expect(getSyncStatus(phone)).toMatchObject({failureKind: 'unreachable', pendingCount: 1});
  });

  it('is retried with a backoff', async () => {
    const {server, advanceBy, phone} = await createFailureScenario();
    server.setRequestInterceptor(() => 'unreachable');
    server.requests.length = 0;
    await editOnlyReminder(phone, {title: 'Renamed'});
    await advanceBy(6 * MINUTE_MS);

    expect(server.requests).toHaveLength(4);
  });
});

it('waits as long as a 429 asks, even for Sync now', async () => {
  const {server, advanceBy, phone, engine, getSyncState} = await createFailureScenario();
  server.failNextRequest('rateLimited', isTaskWrite);
  await editOnlyReminder(phone, {title: 'Renamed'});
  await advanceBy(25_000);
  await engine.syncNow();
  expect(await getSyncState()).toBe('pending');

  await advanceBy(5000);

  expect(await getSyncState()).toBe('synced');
});

it('asks for one sign-in when the session is revoked, then sends all three queued edits', async () => {
  const {server, web, advanceBy, phone, engine} = await createFailureScenario();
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
  await advanceBy(11 * MINUTE_MS);
  await setOnline(phone, true);
  await advanceBy(11 * MINUTE_MS);
  expect(getSyncStatus(phone)).toMatchObject({needsSignIn: true, pendingCount: 3});

  await connectTestDevice(phone, server);

  expect(promptCount).toBe(1);
  expect(web.listTasks()).toMatchObject(Array(3).fill({description: '<p>Edited</p>'}));
});

it('recovers from a full disk during a pull', async () => {
  const {web, phone} = await createFailureScenario();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  web.createTask({title: 'Second'});
  phone.platform.sqlDriver.failNextWrite({pattern: /INSERT INTO reminders/});
  await poll(phone);
  expect(getSyncStatus(phone).failureKind).toBe('storage');

  await poll(phone);

  expect(await listTitles(phone)).toEqual(['Base', 'Second']);
});
