import {restartTestDevice} from '../../../../test/createTestDevice';
import {
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  isTaskPage,
  listCompletions,
  listReminders,
  listTitles,
  poll,
  saveEdit,
  setOnline,
} from '../../../../test/syncScenario';
import {insertAttachments, listAttachments} from '../../../entities/attachment';
import {readReminderSyncDetails} from '..';

let scenario;
let server;
let web;

beforeEach(() => {
  scenario = createSyncScenario();
  ({server, web} = scenario);
});

function createTasks(count, fields = {}) {
  return Array.from({length: count}, (_, index) => web.createTask({title: `T${index}`, ...fields}));
}

async function attachFile(phone, reminderId) {
  const file = {
    kind: 'image',
    fileName: 'a.png',
    mimeType: 'image/png',
    sizeBytes: 1,
    createdAt: 0,
  };
  const localUri = 'attachments/a.png';
  phone.platform.fileStore.writeBytes(localUri, new Uint8Array(1));
  await insertAttachments(phone.database, [{...file, id: 'a', reminderId, localUri}]);
}

describe('listing', () => {
  it('fills History from done tasks', async () => {
    web.createTask({title: 'Old', done: true, done_at: '2027-01-05T10:00:00Z'});
    const phone = await scenario.addDevice();

    expect(await listCompletions(phone)).toMatchObject([
      {completedAt: Date.parse('2027-01-05T10:00:00Z')},
    ]);
  });

  it('takes a task out of History when the web reopens it', async () => {
    const [task] = createTasks(1, {done: true});
    const phone = await scenario.addDevice();
    web.updateTask(task.id, {done: false});
    await poll(phone);

    expect(await listCompletions(phone)).toMatchObject([{reopenedAt: expect.any(Number)}]);
  });

  it('keeps a title past the app’s limit whole through an edit of the notes', async () => {
    const [task] = createTasks(1, {title: 'x'.repeat(600)});
    const phone = await scenario.addDevice();
    await editOnlyReminder(phone, {notes: 'Short'});

    expect(web.getTask(task.id).title).toHaveLength(600);
  });

  it('deletes nothing when page 2 of 120 tasks in 60 projects fails, and gets all on retry', async () => {
    for (let index = 0; index < 60; index++) {
      createTasks(2, {project_id: web.createProject({title: `P${index}`}).id});
    }
    const phone = await scenario.addDevice();
    web.listTasks().forEach(({id}) => web.updateTask(id, {title: 'Renamed'}));
    server.failNextRequest('serverError', ({query}) => query.filter?.startsWith('id > 50'));

    await phone.session.syncEngine.syncNow();
    expect(getSyncStatus(phone).phase).toBe('failed');
    expect(await listReminders(phone)).toHaveLength(120);

    await poll(phone);
    expect(await listTitles(phone)).toEqual(Array(120).fill('Renamed'));
  });

  it('completes a first sync whose second page of projects failed', async () => {
    for (let index = 0; index < 60; index++) {
      createTasks(2, {project_id: web.createProject({title: `P${index}`}).id});
    }
    const phone = await scenario.addDevice({isConnected: false});
    await server.connectDevice(phone.session.serverConnection);
    server.failNextRequest('serverError', ({query}) => query.page === '2');

    await poll(phone, phone);

    expect(await listReminders(phone)).toHaveLength(120);
  });

  it('does not skip a task that changes while the pull is paging', async () => {
    const [task] = createTasks(120);
    server.setRequestInterceptor(({query}) => {
      if (query.filter?.startsWith('id > 50')) web.updateTask(task.id, {title: 'A change'});
    });
    const phone = await scenario.addDevice();
    await poll(phone);

    expect((await listTitles(phone))[0]).toBe('A change');
  });

  it('commits each page of a first sync, and reports progress', async () => {
    createTasks(100);
    const phone = await scenario.addDevice({isConnected: false});
    await server.connectDevice(phone.session.serverConnection);
    let observed;
    server.setRequestInterceptor(({query}) => {
      if (!query.filter?.startsWith('id > 50')) return;
      const [{count}] = phone.platform.sqlDriver.query('SELECT count(*) AS count FROM reminders');
      observed = {count, progress: getSyncStatus(phone).progress};
    });
    await poll(phone);

    expect(observed).toEqual({
      count: 50,
      progress: {step: 'download', completedCount: 50, totalCount: 100},
    });
  });

  it('lists four id ranges at once, also when the ids are uneven', async () => {
    createTasks(3000).forEach(({id}) => id > 5 && id <= 2000 && web.deleteTask(id));
    let activeCount = 0;
    let peakCount = 0;
    server.setRequestInterceptor(async request => {
      if (!isTaskPage(request)) return;
      peakCount = Math.max(peakCount, ++activeCount);
      await new Promise(setImmediate);
      activeCount -= 1;
    });
    const phone = await scenario.addDevice();

    expect(peakCount).toBe(4);
    expect(await listReminders(phone)).toHaveLength(1005);
  });

  it('polls an idle server with two requests and no reminder write', async () => {
    createTasks(30);
    const phone = await scenario.addDevice();
    const statements = [];
    phone.platform.sqlDriver.subscribe(({sql}) => statements.push(sql));
    server.requests.length = 0;

    await poll(phone);

    expect(server.requests).toHaveLength(2);
    expect(statements.filter(sql => /^(INSERT|UPDATE|DELETE).* reminders/.test(sql))).toEqual([]);
  });

  it.each(['htmlPage', 'truncatedBody', 'proxyNotFound'])(
    'changes nothing after %s',
    async fault => {
      createTasks(4);
      const phone = await scenario.addDevice();
      const reminders = await listReminders(phone);
      server.failNextRequest(fault, isTaskPage);

      await phone.session.syncEngine.syncNow();

      expect(getSyncStatus(phone).failureKind).toBe('invalidResponse');
      expect(await listReminders(phone)).toEqual(reminders);
    },
  );

  it('sends a field that it does not know back unchanged', async () => {
    const [task] = createTasks(1);
    const phone = await scenario.addDevice();
    const body = JSON.stringify({...task, future_field: {level: 2}});
    server.failNextRequest({status: 200, headers: {}, body}, ({path}) => path === '/tasks/1');

    await editOnlyReminder(phone, {title: 'Renamed'});

    expect(scenario.listWrites()[0].body).toMatchObject({future_field: {level: 2}});
    expect(await listTitles(phone)).toEqual(['Renamed']);
  });
});

describe('deletion on the server', () => {
  it('removes the reminder and its files at the next poll', async () => {
    const [task] = createTasks(1);
    const phone = await scenario.addDevice();
    await attachFile(phone, (await getOnlyReminder(phone)).id);
    web.deleteTask(task.id);
    await poll(phone);

    expect(await listTitles(phone)).toEqual([]);
    expect(phone.platform.fileStore.listPaths()).toEqual([]);
  });

  it('wins over a pending edit', async () => {
    const [task] = createTasks(1);
    const phone = await scenario.addDevice();
    web.deleteTask(task.id);
    await editOnlyReminder(phone, {title: 'Renamed'});

    expect(await listTitles(phone)).toEqual([]);
  });

  it('is not inferred from an empty list', async () => {
    createTasks(2);
    const phone = await scenario.addDevice();
    const emptyPage = {status: 200, headers: {'x-pagination-total-pages': '0'}, body: '[]'};
    server.failNextRequest(emptyPage, isTaskPage);
    await phone.session.syncEngine.syncNow();

    expect(await listTitles(phone)).toEqual(['T0', 'T1']);
  });

  it('is not inferred from a proxy’s 404', async () => {
    const [task] = createTasks(1);
    const phone = await scenario.addDevice();
    web.deleteTask(task.id);
    server.failNextRequest('proxyNotFound', ({path}) => path === '/tasks/1');
    await poll(phone);

    expect(await listTitles(phone)).toEqual(['T0']);
  });
});

describe('mass deletion', () => {
  let phone;

  beforeEach(async () => {
    const tasks = createTasks(5);
    phone = await scenario.addDevice();
    await setOnline(phone, false);
    await saveEdit(phone, (await listReminders(phone))[0].id, {notes: 'Pending'});
    tasks.slice(0, 3).forEach(({id}) => web.deleteTask(id));
    await setOnline(phone, true);
  });

  it('asks first, also after a restart', async () => {
    phone = await restartTestDevice(phone);

    expect(getSyncStatus(phone).missingCount).toBe(3);
    expect(await listReminders(phone)).toHaveLength(5);
  });

  it('keeps asking after new tasks have lowered the ratio', async () => {
    createTasks(10);
    await phone.session.syncEngine.syncNow();

    expect(getSyncStatus(phone).missingCount).toBe(3);
  });

  it('polls with two requests while it waits', async () => {
    await scenario.advanceBy(60_000);
    server.requests.length = 0;
    await poll(phone);

    expect(server.requests).toHaveLength(2);
  });

  it('deletes on "delete"', async () => {
    await phone.session.syncEngine.answerMassDeletion('delete');

    expect(await listTitles(phone)).toEqual(['T3', 'T4']);
  });

  it('uploads again on "keep"', async () => {
    await phone.session.syncEngine.answerMassDeletion('keep');
    await phone.session.waitForIdle();

    expect(
      web
        .listTasks()
        .map(({title}) => title)
        .sort(),
    ).toEqual(['T0', 'T1', 'T2', 'T3', 'T4']);
  });
});

describe('projects', () => {
  let projectId;
  let phone;

  beforeEach(async () => {
    projectId = web.createProject({title: 'Garden'}).id;
    createTasks(1, {project_id: projectId});
    await scenario.advanceBy(60_000);
    phone = await scenario.addDevice();
  });

  it('gives the detail the project’s title', async () => {
    const {id} = await getOnlyReminder(phone);

    expect((await readReminderSyncDetails(phone.database, id)).projectTitle).toBe('Garden');
  });

  it.each([
    [{is_archived: true}, {is_archived: false}],
    [{permission: 'none'}, {permission: 'write'}],
  ])('hides a reminder after %j, and returns it with its attachment', async (loss, recovery) => {
    const {id} = await getOnlyReminder(phone);
    await attachFile(phone, id);
    web.updateProject(projectId, loss);
    await poll(phone);
    expect(await listTitles(phone)).toEqual([]);

    web.updateProject(projectId, recovery);
    await poll(phone);

    expect((await getOnlyReminder(phone)).id).toBe(id);
    expect(await listAttachments(phone.database, id)).toHaveLength(1);
  });

  it('sends a pending edit when access returns', async () => {
    web.updateProject(projectId, {permission: 'none'});
    await editOnlyReminder(phone, {title: 'Renamed'});
    web.updateProject(projectId, {permission: 'write'});
    await poll(phone);

    expect(web.listTasks()[0].title).toBe('Renamed');
  });

  it('marks the tasks of a read-only project at the daily listing', async () => {
    web.updateProject(projectId, {permission: 'read'});
    scenario.setTime('2027-01-12T10:00:00Z');
    await poll(phone);

    expect((await getOnlyReminder(phone)).isReadOnly).toBe(true);
  });

  it('polls with two requests although an archived favorite is listed', async () => {
    web.updateTask(1, {is_favorite: true});
    web.updateProject(projectId, {is_archived: true});
    await phone.session.syncEngine.syncNow();
    server.requests.length = 0;
    await poll(phone);

    expect(server.requests).toHaveLength(2);
  });
});
