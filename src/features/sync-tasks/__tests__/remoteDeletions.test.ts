import {attachFile} from '../../../../test/attachmentFactory';
import {restartTestDevice} from '../../../../test/createTestDevice';
import {saveEdit} from '../../../../test/reminderFactory';
import {
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  isTaskPage,
  listReminders,
  listTitles,
  poll,
  setOnline,
} from '../../../../test/syncScenario';

describe('deletion on the server', () => {
  it('removes the reminder and its files at the next poll', async () => {
    const {web, addDevice, createTasks} = createSyncScenario();
    const [task] = createTasks(1);
    const phone = await addDevice();
    await attachFile(phone, (await getOnlyReminder(phone)).id);
    web.deleteTask(task.id);
    await poll(phone);

    expect(await listTitles(phone)).toEqual([]);
    expect(phone.platform.fileStore.listPaths()).toEqual([]);
  });

  it('wins over a pending edit', async () => {
    const {web, addDevice, createTasks} = createSyncScenario();
    const [task] = createTasks(1);
    const phone = await addDevice();
    web.deleteTask(task.id);
    await editOnlyReminder(phone, {title: 'Renamed'});

    expect(await listTitles(phone)).toEqual([]);
  });

  it('is not inferred from an empty list', async () => {
    const {server, addDevice, createTasks} = createSyncScenario();
    createTasks(2);
    const phone = await addDevice();
    const emptyPage = {status: 200, headers: {'x-pagination-total-pages': '0'}, body: '[]'};
    server.failNextRequest(emptyPage, isTaskPage);
    await phone.session.syncEngine.syncNow();

    expect(await listTitles(phone)).toEqual(['T0', 'T1']);
  });

  it('is not inferred from a proxy’s 404', async () => {
    const {server, web, addDevice, createTasks} = createSyncScenario();
    const [task] = createTasks(1);
    const phone = await addDevice();
    web.deleteTask(task.id);
    server.failNextRequest('proxyNotFound', ({path}) => path === '/tasks/1');
    await poll(phone);

    expect(await listTitles(phone)).toEqual(['T0']);
  });
});

describe('mass deletion', () => {
  /** Three of five tasks are gone, and one of their reminders has an unsent edit. */
  async function createMassDeletion() {
    const scenario = createSyncScenario();
    const tasks = scenario.createTasks(5);
    const phone = await scenario.addDevice();
    await setOnline(phone, false);
    await saveEdit(phone, (await listReminders(phone))[0].id, {notes: 'Pending'});
    tasks.slice(0, 3).forEach(({id}) => scenario.web.deleteTask(id));
    await setOnline(phone, true);
    return {...scenario, phone};
  }

  it('asks first, also after a restart', async () => {
    const {phone} = await createMassDeletion();

    const restartedPhone = await restartTestDevice(phone);

    expect(getSyncStatus(restartedPhone).missingCount).toBe(3);
    expect(await listReminders(restartedPhone)).toHaveLength(5);
  });

  it('keeps asking after new tasks have lowered the ratio', async () => {
    const {createTasks, phone} = await createMassDeletion();
    createTasks(10);
    await phone.session.syncEngine.syncNow();

    expect(getSyncStatus(phone).missingCount).toBe(3);
  });

  it('polls with two requests while it waits', async () => {
    const {server, advanceBy, phone} = await createMassDeletion();
    await advanceBy(60_000);
    server.requests.length = 0;
    await poll(phone);

    expect(server.requests).toHaveLength(2);
  });

  it('deletes on "delete"', async () => {
    const {phone} = await createMassDeletion();
    await phone.session.syncEngine.answerMassDeletion('delete');

    expect(await listTitles(phone)).toEqual(['T3', 'T4']);
  });

  it('uploads again on "keep"', async () => {
    const {web, phone} = await createMassDeletion();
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
