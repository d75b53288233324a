import {connectTestDevice, createTestDevice} from '../../../../test/createTestDevice';
import {createFakeTaskServer} from '../../../../test/fakes/createFakeTaskServer';
import {
  completeOnlyReminder,
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  isTaskPage,
  listReminders,
  listTitles,
  poll,
} from '../../../../test/syncScenario';
import {MINUTE_MS} from '../../../shared/time';
import {deleteReminder} from '../../delete-reminder';
import {createReminder} from '../../save-reminder';
import {countRemindersToUpload} from '..';

function disconnect({session}) {
  return session.syncEngine.runWhilePaused(() => session.serverConnection.disconnect());
}

describe('with no server connected', () => {
  it('makes no request', async () => {
    const {server, addDevice, advanceBy} = createSyncScenario();
    const phone = await addDevice({isConnected: false});
    phone.session.enterForeground();
    await createReminder(phone, {title: 'Local'});
    await phone.session.syncEngine.syncNow();
    await advanceBy(5 * MINUTE_MS);

    expect(server.requests).toEqual([]);
  });

  it('keeps the queue the same size however often a repeat is completed', async () => {
    const {addDevice} = createSyncScenario();
    const phone = await addDevice({isConnected: false});
    const timing = {date: '2027-01-11', time: '18:00', repeatRule: {kind: 'daily'}};
    await createReminder(phone, {title: 'Run', timing});
    const getSize = () => phone.database.query('SELECT length(payload) FROM sync_operations');
    await completeOnlyReminder(phone);
    const initialSize = await getSize();

    for (let count = 0; count < 10; count++) await completeOnlyReminder(phone);

    expect(await getSize()).toEqual(initialSize);
  });
});

describe('triggers', () => {
  it('calls only the connected origin', async () => {
    const {server, web} = createSyncScenario();
    const urls = [];
    const transport = request => {
      urls.push(request.url);
      return server.transport(request);
    };
    const phone = await createTestDevice({server: {transport}});
    web.createTask({title: 'Web', description: '<img src="https://other.example/a.png">'});
    await connectTestDevice(phone, server);
    await editOnlyReminder(phone, {title: 'Renamed'});

    expect([...new Set(urls.map(url => new URL(url).origin))]).toEqual([server.baseUrl]);
  });

  it('pulls every 60 s in the foreground', async () => {
    const {web, addDevice, advanceBy} = createSyncScenario();
    const phone = await addDevice();
    phone.session.enterForeground();
    await phone.session.waitForIdle();
    web.createTask({title: 'Web'});
    await advanceBy(55_000);
    expect(await listTitles(phone)).toEqual([]);

    await advanceBy(5000);

    expect(await listTitles(phone)).toEqual(['Web']);
  });

  it('does not poll in the background', async () => {
    const {server, addDevice, advanceBy} = createSyncScenario();
    await addDevice();
    server.requests.length = 0;
    await advanceBy(5 * MINUTE_MS);

    expect(server.requests).toEqual([]);
  });

  it('has scheduled the alert of a web task when a background run ends', async () => {
    const {web, addDevice} = createSyncScenario();
    const {platform} = await addDevice();
    platform.notificationScheduler.setSystemStatus({permission: 'granted'});
    web.createTask({title: 'Web', due_date: '2027-01-11T18:00:00Z'});

    await platform.backgroundTasks.runTask();

    expect(platform.notificationScheduler.getState().scheduled).toMatchObject([{title: 'Web'}]);
  });

  it('stops background runs on disconnect', async () => {
    const {addDevice} = createSyncScenario();
    const phone = await addDevice();
    await disconnect(phone);
    await phone.session.waitForIdle();

    expect(phone.platform.backgroundTasks.isEnabled()).toBe(false);
  });

  it('writes nothing after a data reset during a sync', async () => {
    const {server, web, addDevice} = createSyncScenario();
    const phone = await addDevice();
    const {syncEngine, serverConnection} = phone.session;
    web.createTask({title: 'Web'});
    const writes = [];
    server.setRequestInterceptor(async request => {
      if (!isTaskPage(request)) return;
      await syncEngine.runWhilePaused(async () => {
        await serverConnection.disconnect();
        await phone.database.execute('DELETE FROM reminders');
      });
      phone.platform.sqlDriver.subscribe(({sql}) => writes.push(sql));
    });

    await poll(phone);

    expect(writes.filter(sql => /^(INSERT|UPDATE|DELETE)/.test(sql))).toEqual([]);
    expect(getSyncStatus(phone).isConnected).toBe(false);
  });
});

describe('reconnecting to the same server', () => {
  async function createDisconnectedScenario() {
    const scenario = createSyncScenario();
    scenario.web.createTask({title: 'Base'});
    const phone = await scenario.addDevice();
    await disconnect(phone);
    return {...scenario, phone};
  }

  it('sends an edit that was made meanwhile, and duplicates nothing', async () => {
    const {server, web, phone} = await createDisconnectedScenario();
    await editOnlyReminder(phone, {title: 'Renamed'});
    await connectTestDevice(phone, server);

    expect(web.listTasks()).toMatchObject([{title: 'Renamed'}]);
  });

  it('sends a deletion that was made meanwhile', async () => {
    const {server, web, advanceBy, phone} = await createDisconnectedScenario();
    await deleteReminder(phone, (await getOnlyReminder(phone)).id);
    await advanceBy(5000);
    await connectTestDevice(phone, server);

    expect(web.listTasks()).toEqual([]);
  });

  it('recognizes it when every linked task is archived', async () => {
    const {server, web, listWrites, phone} = await createDisconnectedScenario();
    web.updateProject(server.defaultProjectId, {is_archived: true});
    web.createProject({title: 'Other'});
    await connectTestDevice(phone, server);

    expect(listWrites()).toEqual([]);
  });

  it('counts only new reminders as uploads', async () => {
    const {server, phone} = await createDisconnectedScenario();
    await createReminder(phone, {title: 'New'});

    expect(await countRemindersToUpload(phone.database, server.createClient())).toBe(1);
  });
});

describe('connecting to another server', () => {
  /** The phone has left the first server with four tasks, and has deleted one of them since. */
  async function createTwoServerScenario() {
    const {server, web, addDevice, advanceBy} = createSyncScenario();
    const otherServer = createFakeTaskServer({baseUrl: 'https://other.example.org'});
    otherServer.setTimestamp(Date.parse('2027-01-11T09:30:00Z'));
    const transport = request =>
      (request.url.startsWith(server.baseUrl) ? server : otherServer).transport(request);
    ['A', 'B', 'C', 'D'].forEach(title => web.createTask({title}));
    const phone = await addDevice({server: {transport}});
    await disconnect(phone);
    await deleteReminder(phone, (await listReminders(phone))[0].id);
    await advanceBy(5000);
    return {phone, otherServer};
  }

  it('uploads everything to an empty one, and deletes nothing', async () => {
    const {phone, otherServer} = await createTwoServerScenario();
    await connectTestDevice(phone, otherServer);

    expect(await listTitles(phone)).toEqual(['B', 'C', 'D']);
    expect(otherServer.web.listTasks()).toHaveLength(3);
  });

  it('deletes and overwrites nothing on one that reuses the ids', async () => {
    const {phone, otherServer} = await createTwoServerScenario();
    const tasks = ['W', 'X', 'Y'].map(title => otherServer.web.createTask({title}));
    await connectTestDevice(phone, otherServer);

    expect(await listTitles(phone)).toEqual(['B', 'C', 'D', 'W', 'X', 'Y']);
    expect(otherServer.web.listTasks().slice(0, 3)).toEqual(tasks);
  });

  it('counts every reminder as an upload', async () => {
    const {phone, otherServer} = await createTwoServerScenario();
    expect(await countRemindersToUpload(phone.database, otherServer.createClient())).toBe(3);
  });
});

it('never writes to a task that has taken over a known id', async () => {
  const {server, web, addDevice, listWrites} = createSyncScenario();
  const task = web.createTask({title: 'Base'});
  const phone = await addDevice();
  const body = JSON.stringify({...task, created: '2027-01-11T09:30:00Z'});
  server.failNextRequest({status: 200, headers: {}, body}, ({path}) => path === '/tasks/1');

  await editOnlyReminder(phone, {title: 'Renamed'});

  expect(listWrites()).toMatchObject([{method: 'PUT', body: {title: 'Renamed'}}]);
});
