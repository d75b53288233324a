import {
  editOnlyReminder,
  getOnlyReminder,
  getSyncStatus,
  listTitles,
  poll,
} from '../../../../test/syncScenario';
import {deleteReminder} from '../../delete-reminder';
import {createReminder} from '../../save-reminder';
import {readReminderSyncDetails} from '..';
import {createFailureScenario} from './failureScenario';

describe('a refusal', () => {
  it('is an error at once, with its reason', async () => {
    const {phone, failWrites} = await createFailureScenario();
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
    const {listWrites, phone, engine, failWrites} = await createFailureScenario();
    failWrites('rejected');
    await editOnlyReminder(phone, {title: 'Renamed'});
    await engine.syncNow();

    expect(listWrites()).toHaveLength(1);
  });

  it('does not stop pulled changes to the same reminder', async () => {
    const {web, phone, failWrites} = await createFailureScenario();
    failWrites('rejected');
    await editOnlyReminder(phone, {title: 'Renamed'});
    web.updateTask(1, {description: '<p>Web</p>'});
    await poll(phone);

    expect(await getOnlyReminder(phone)).toMatchObject({title: 'Renamed', notes: 'Web'});
  });

  it('returns to the server’s version on Discard change', async () => {
    const {phone, engine, failWrites} = await createFailureScenario();
    failWrites('rejected');
    await editOnlyReminder(phone, {title: 'Renamed'});

    await engine.discardChange((await getOnlyReminder(phone)).id);

    expect(await getOnlyReminder(phone)).toMatchObject({title: 'Base', syncState: 'synced'});
  });

  it('keeps a new reminder on the phone on Discard change', async () => {
    const {phone, engine, failWrites} = await createFailureScenario();
    failWrites('rejected');
    const {id} = await createReminder(phone, {title: 'New'});
    await phone.session.waitForIdle();

    await engine.discardChange(id);

    expect(await listTitles(phone)).toEqual(['Base', 'New']);
    expect(getSyncStatus(phone)).toMatchObject({pendingCount: 0, errorCount: 0});
  });

  it('of a create ends with Sync now once another default project is chosen', async () => {
    const {server, web, phone, engine, getSyncState} = await createFailureScenario();
    const {id: defaultProjectId} = web.createProject({title: 'Other'});
    web.updateProject(server.defaultProjectId, {is_archived: true});
    await createReminder(phone, {title: 'New'});
    expect(await getSyncState()).toBe('error');

    await engine.connection.updateConfig({defaultProjectId});
    await engine.syncNow();

    expect(await getSyncState()).toBe('synced');
  });
});

describe('a refused deletion', () => {
  async function createRefusedDeletion() {
    const scenario = await createFailureScenario();
    scenario.failWrites('rejected');
    await deleteReminder(scenario.phone, (await getOnlyReminder(scenario.phone)).id);
    await scenario.advanceBy(5000);
    return scenario;
  }

  it('brings the reminder back with an error badge', async () => {
    const {phone} = await createRefusedDeletion();
    expect(await getOnlyReminder(phone)).toMatchObject({title: 'Base', syncState: 'error'});
  });

  it('is withdrawn when the task is edited elsewhere', async () => {
    const {web, advanceBy, phone, getSyncState} = await createRefusedDeletion();
    await advanceBy(5000);
    web.updateTask(1, {priority: 5});
    await poll(phone);

    expect(await getSyncState()).toBe('synced');
  });

  it('deletes on Retry', async () => {
    const {server, web, phone, engine} = await createRefusedDeletion();
    server.setRequestInterceptor(null);
    await engine.retryChange((await getOnlyReminder(phone)).id);

    expect(await listTitles(phone)).toEqual([]);
    expect(web.listTasks()).toEqual([]);
  });
});
