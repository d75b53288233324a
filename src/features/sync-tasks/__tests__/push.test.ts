import {restartTestDevice} from '../../../../test/createTestDevice';
import {
  completeOnlyReminder,
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  isTaskWrite,
  listCompletions,
  listReminders,
  listTitles,
  poll,
  saveEdit,
  setOnline,
} from '../../../../test/syncScenario';
import {reopenReminder, undoCompletion} from '../../complete-reminder';
import {deleteReminder, undoDeletion} from '../../delete-reminder';
import {createReminder} from '../../save-reminder';
import {readReminderSyncDetails} from '..';

const CHECKLIST =
  '<ul data-type="taskList"><li data-checked="true" data-type="taskItem"><label>' +
  '<input type="checkbox" checked="checked"><span></span></label><div><p>Milk</p></div></li></ul>';

let scenario;
let web;
let phone;

beforeEach(async () => {
  scenario = createSyncScenario();
  web = scenario.web;
  phone = await scenario.addDevice();
});

afterEach(() => jest.restoreAllMocks());

async function pullTask(fields = {}) {
  const task = web.createTask({title: 'Water plants', ...fields});
  await poll(phone);
  await scenario.advanceBy(10_000);
  return task;
}

function getStoredId() {
  return phone.platform.sqlDriver.query('SELECT id FROM reminders')[0].id;
}

describe('create', () => {
  it('sends reminders made offline when the network returns', async () => {
    await setOnline(phone, false);
    await createReminder(phone, {title: 'One'});
    await createReminder(phone, {title: 'Two'});
    expect(await listReminders(phone)).toMatchObject(Array(2).fill({syncState: 'pending'}));

    await setOnline(phone, true);

    expect(await listReminders(phone)).toMatchObject(Array(2).fill({syncState: 'synced'}));
    expect(web.listTasks()).toMatchObject([{title: 'One'}, {title: 'Two'}]);
  });

  it('delivers notes with markup characters and a line break to the web and a second phone', async () => {
    const secondPhone = await scenario.addDevice();
    await createReminder(phone, {title: 'Compare', notes: 'a < b\nc & d'});
    await poll(phone, secondPhone);

    expect(web.listTasks()[0].description).toBe('<p>a &lt; b</p><p>c &amp; d</p>');
    expect((await getOnlyReminder(secondPhone)).notes).toBe('a < b\nc & d');
  });

  it.each(['dropResponse', 'truncatedBody', 'timeout'])('makes one task after %s', async fault => {
    scenario.server.failNextRequest(fault, isTaskWrite);
    const {id} = await createReminder(phone, {title: 'Water plants'});
    await scenario.advanceBy(10_000);

    expect(web.listTasks()).toHaveLength(1);
    expect(await getOnlyReminder(phone)).toMatchObject({id, syncState: 'synced'});
  });

  it('makes one task when the app is killed before it stores the response', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone.platform.sqlDriver.killOnNextWrite({pattern: /UPDATE reminders SET remote_id/});
    await createReminder(phone, {title: 'Water plants'});
    await phone.session.waitForIdle();

    phone = await restartTestDevice(phone);

    expect(web.listTasks()).toHaveLength(1);
    expect(await listTitles(phone)).toEqual(['Water plants']);
  });

  it('sends a rename that was made while the create was unanswered', async () => {
    scenario.server.setRequestInterceptor(async request => {
      if (request.method !== 'PUT') return undefined;
      await saveEdit(phone, getStoredId(), {title: 'Final'});
      return 'dropResponse';
    });
    await createReminder(phone, {title: 'Draft'});
    await phone.session.waitForIdle();
    await scenario.advanceBy(10_000);

    expect(web.listTasks()).toMatchObject([{title: 'Final'}]);
  });

  it('does not adopt a task of the same title that someone else made', async () => {
    scenario.server.failNextRequest('timeout', isTaskWrite);
    await createReminder(phone, {title: 'Call', notes: 'the bank'});
    await phone.session.waitForIdle();
    web.createTask({title: 'Call', description: '<p>the dentist</p>'});
    await scenario.advanceBy(10_000);

    const notes = (await listReminders(phone)).map(reminder => reminder.notes);
    expect(notes.sort()).toEqual(['the bank', 'the dentist']);
  });

  it('sends nothing for a reminder that was deleted before any send', async () => {
    await setOnline(phone, false);
    const {id} = await createReminder(phone, {title: 'Mistake'});
    await deleteReminder(phone, id);
    await scenario.advanceBy(5000);
    await setOnline(phone, true);

    expect(scenario.listWrites()).toEqual([]);
  });

  it('deletes the task of a reminder that was deleted while its create was in flight', async () => {
    scenario.server.setRequestInterceptor(async request => {
      if (request.method !== 'PUT') return undefined;
      await deleteReminder(phone, getStoredId());
      return 'dropResponse';
    });
    await createReminder(phone, {title: 'Mistake'});
    await phone.session.waitForIdle();
    await scenario.advanceBy(10_000);

    expect(web.listTasks()).toEqual([]);
    expect(await listTitles(phone)).toEqual([]);
  });
});

describe('update', () => {
  it('changes only the title of a web task that is renamed', async () => {
    const task = await pullTask({
      description: `<p><strong>Shop</strong></p>${CHECKLIST}`,
      priority: 4,
      assignees: [{id: 1}],
      reminders: [{relative_to: 'due_date', relative_period: -900}],
      due_date: '2027-01-12T10:00:37Z',
      repeat_after: 5400,
      repeat_mode: 2,
    });

    await editOnlyReminder(phone, {title: 'Renamed'});

    expect(web.getTask(task.id)).toEqual({...task, title: 'Renamed', updated: expect.any(String)});
  });

  it('keeps a checklist when another line of the notes is edited', async () => {
    const task = await pullTask({description: `<p>Shop</p>${CHECKLIST}`});

    await editOnlyReminder(phone, {notes: 'Shop today\n[x] Milk'});

    expect(web.getTask(task.id).description).toBe(`<p>Shop today</p>${CHECKLIST}`);
  });

  it('coalesces consecutive edits into one write', async () => {
    await pullTask();
    await setOnline(phone, false);
    await editOnlyReminder(phone, {title: 'First'});
    await editOnlyReminder(phone, {title: 'Second', notes: 'Balcony'});
    await setOnline(phone, true);

    expect(scenario.listWrites()).toHaveLength(1);
  });

  it('sends an edit that was made during the request', async () => {
    const task = await pullTask();
    const {id} = await getOnlyReminder(phone);
    scenario.server.setRequestInterceptor(async request => {
      if (request.body.title === 'First') await saveEdit(phone, id, {title: 'Second'});
    });

    await editOnlyReminder(phone, {title: 'First'});

    expect(web.getTask(task.id).title).toBe('Second');
  });

  it('does not conflict with its own write after a lost response', async () => {
    const task = await pullTask();
    const {id} = await getOnlyReminder(phone);
    scenario.server.setRequestInterceptor(async request => {
      if (request.body.title !== 'First') return undefined;
      await saveEdit(phone, id, {title: 'Water plants'});
      return 'dropResponse';
    });

    await editOnlyReminder(phone, {title: 'First'});
    await scenario.advanceBy(10_000);

    expect(web.getTask(task.id).title).toBe('Water plants');
    expect((await readReminderSyncDetails(phone.database, id)).conflictTexts).toEqual([]);
  });

  it('holds Done until its undo window ends', async () => {
    const task = await pullTask();
    await completeOnlyReminder(phone, {isUndoable: true});
    await poll(phone);
    expect(web.getTask(task.id).done).toBe(false);

    await scenario.advanceBy(5000);

    expect(web.getTask(task.id).done).toBe(true);
  });

  it('sends nothing for a Done that is undone', async () => {
    await pullTask();
    await undoCompletion(phone, await completeOnlyReminder(phone, {isUndoable: true}));
    await scenario.advanceBy(10_000);

    expect(scenario.listWrites()).toEqual([]);
    expect((await getOnlyReminder(phone)).syncState).toBe('synced');
  });

  it('records one Completion for its own Done', async () => {
    await pullTask();
    await completeOnlyReminder(phone);
    await poll(phone);

    expect(await listCompletions(phone)).toHaveLength(1);
  });

  it('sends Reopen', async () => {
    const task = await pullTask({done: true});
    await reopenReminder(phone, (await getOnlyReminder(phone)).id);
    await phone.session.waitForIdle();

    expect(web.getTask(task.id).done).toBe(false);
  });
});

describe('delete', () => {
  it('is sent when its undo window ends, and purges the row', async () => {
    await pullTask();
    await deleteReminder(phone, (await getOnlyReminder(phone)).id);
    await poll(phone);
    expect(web.listTasks()).toHaveLength(1);

    await scenario.advanceBy(5000);

    expect(web.listTasks()).toEqual([]);
    expect(await phone.database.query('SELECT id FROM reminders')).toEqual([]);
  });

  it('shows a web edit that arrived before the deletion was undone', async () => {
    const task = await pullTask();
    const deleted = await deleteReminder(phone, (await getOnlyReminder(phone)).id);
    web.updateTask(task.id, {title: 'Renamed'});
    await poll(phone);

    await undoDeletion(phone, deleted);

    expect(await listTitles(phone)).toEqual(['Renamed']);
  });

  it('brings back a task that was edited elsewhere after the deletion', async () => {
    const task = await pullTask({description: '<p>Balcony</p>'});
    const {id} = await getOnlyReminder(phone);
    await setOnline(phone, false);
    await deleteReminder(phone, id);
    await scenario.advanceBy(10_000);
    web.updateTask(task.id, {priority: 5});
    await setOnline(phone, true);

    expect(await getOnlyReminder(phone)).toMatchObject({id, notes: 'Balcony', syncState: 'synced'});
  });

  it('keeps one Completion for a done repeat that comes back', async () => {
    const task = await pullTask();
    await completeOnlyReminder(phone);
    await scenario.advanceBy(5000);
    await editOnlyReminder(phone, {
      timing: {date: '2027-01-12', time: null, repeatRule: {kind: 'daily'}},
    });
    await setOnline(phone, false);
    await deleteReminder(phone, (await getOnlyReminder(phone)).id);
    await scenario.advanceBy(10_000);
    web.updateTask(task.id, {priority: 5});
    await setOnline(phone, true);

    expect(await listCompletions(phone)).toHaveLength(1);
  });

  it('deletes a task that was edited elsewhere before the deletion', async () => {
    const task = await pullTask();
    await setOnline(phone, false);
    web.updateTask(task.id, {title: 'Renamed'});
    await scenario.advanceBy(10_000);
    await deleteReminder(phone, (await getOnlyReminder(phone)).id);
    await scenario.advanceBy(5000);
    await setOnline(phone, true);

    expect(web.listTasks()).toEqual([]);
  });

  it('finishes after a lost response', async () => {
    await pullTask();
    scenario.server.failNextRequest('dropResponse', isTaskWrite);
    await deleteReminder(phone, (await getOnlyReminder(phone)).id);
    await scenario.advanceBy(15_000);

    expect(await phone.database.query('SELECT id FROM reminders')).toEqual([]);
  });
});
