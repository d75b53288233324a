import {
  createSyncScenario,
  editOnlyReminder,
  getSyncStatus,
  isTaskPage,
  listCompletions,
  listReminders,
  listTitles,
  poll,
} from '../../../../test/syncScenario';

it('fills History from done tasks', async () => {
  const {web, addDevice} = createSyncScenario();
  web.createTask({title: 'Old', done: true, done_at: '2027-01-05T10:00:00Z'});
  const phone = await addDevice();

  expect(await listCompletions(phone)).toMatchObject([
    {completedAt: Date.parse('2027-01-05T10:00:00Z')},
  ]);
});

it('takes a task out of History when the web reopens it', async () => {
  const {web, addDevice, createTasks} = createSyncScenario();
  const [task] = createTasks(1, {done: true});
  const phone = await addDevice();
  web.updateTask(task.id, {done: false});
  await poll(phone);

  expect(await listCompletions(phone)).toMatchObject([{reopenedAt: expect.any(Number)}]);
});

it('keeps a title past the app’s limit whole through an edit of the notes', async () => {
  const {web, addDevice, createTasks} = createSyncScenario();
  const [task] = createTasks(1, {title: 'x'.repeat(600)});
  const phone = await addDevice();
  await editOnlyReminder(phone, {notes: 'Short'});

  expect(web.getTask(task.id).title).toHaveLength(600);
});

it('deletes nothing when page 2 of 120 tasks in 60 projects fails, and gets all on retry', async () => {
  const {server, web, addDevice, createTasks} = createSyncScenario();
  for (let index = 0; index < 60; index++) {
    createTasks(2, {project_id: web.createProject({title: `P${index}`}).id});
  }
  const phone = await addDevice();
  web.listTasks().forEach(({id}) => web.updateTask(id, {title: 'Renamed'}));
  server.failNextRequest('serverError', ({query}) => query.filter?.startsWith('id > 50'));

  await phone.session.syncEngine.syncNow();
  expect(getSyncStatus(phone).phase).toBe('failed');
  expect(await listReminders(phone)).toHaveLength(120);

  await poll(phone);
  expect(await listTitles(phone)).toEqual(Array(120).fill('Renamed'));
});

it('completes a first sync whose second page of projects failed', async () => {
  const {server, web, addDevice, createTasks} = createSyncScenario();
  for (let index = 0; index < 60; index++) {
    createTasks(2, {project_id: web.createProject({title: `P${index}`}).id});
  }
  const phone = await addDevice({isConnected: false});
  await server.connectDevice(phone.session.serverConnection);
  server.failNextRequest('serverError', ({query}) => query.page === '2');

  await poll(phone, phone);

  expect(await listReminders(phone)).toHaveLength(120);
});

it('does not skip a task that changes while the pull is paging', async () => {
  const {server, web, addDevice, createTasks} = createSyncScenario();
  const [task] = createTasks(120);
  server.setRequestInterceptor(({query}) => {
    if (query.filter?.startsWith('id > 50')) web.updateTask(task.id, {title: 'A change'});
  });
  const phone = await addDevice();
  await poll(phone);

  expect((await listTitles(phone))[0]).toBe('A change');
});

it('commits each page of a first sync, and reports progress', async () => {
  const {server, addDevice, createTasks} = createSyncScenario();
  createTasks(100);
  const phone = await addDevice({isConnected: false});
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
  const {server, web, addDevice, createTasks} = createSyncScenario();
  createTasks(3000).forEach(({id}) => id > 5 && id <= 2000 && web.deleteTask(id));
  let activeCount = 0;
  let peakCount = 0;
  server.setRequestInterceptor(async request => {
    if (!isTaskPage(request)) return;
    peakCount = Math.max(peakCount, ++activeCount);
    await new Promise(setImmediate);
    activeCount -= 1;
  });
  const phone = await addDevice();

  expect(peakCount).toBe(4);
  expect(await listReminders(phone)).toHaveLength(1005);
});

it('polls an idle server with two requests and no reminder write', async () => {
  const {server, addDevice, createTasks} = createSyncScenario();
  createTasks(30);
  const phone = await addDevice();
  const statements = [];
  phone.platform.sqlDriver.subscribe(({sql}) => statements.push(sql));
  server.requests.length = 0;

  await poll(phone);

  expect(server.requests).toHaveLength(2);
  expect(statements.filter(sql => /^(INSERT|UPDATE|DELETE).* reminders/.test(sql))).toEqual([]);
});

it.each(['htmlPage', 'truncatedBody', 'proxyNotFound'])('changes nothing after %s', async fault => {
  const {server, addDevice, createTasks} = createSyncScenario();
  createTasks(4);
  const phone = await addDevice();
  const reminders = await listReminders(phone);
  server.failNextRequest(fault, isTaskPage);

  await phone.session.syncEngine.syncNow();

  expect(getSyncStatus(phone).failureKind).toBe('invalidResponse');
  expect(await listReminders(phone)).toEqual(reminders);
});

it('sends a field that it does not know back unchanged', async () => {
  const {server, addDevice, createTasks, listWrites} = createSyncScenario();
  const [task] = createTasks(1);
  const phone = await addDevice();
  const body = JSON.stringify({...task, future_field: {level: 2}});
  server.failNextRequest({status: 200, headers: {}, body}, ({path}) => path === '/tasks/1');

  await editOnlyReminder(phone, {title: 'Renamed'});

  expect(listWrites()[0].body).toMatchObject({future_field: {level: 2}});
  expect(await listTitles(phone)).toEqual(['Renamed']);
});
