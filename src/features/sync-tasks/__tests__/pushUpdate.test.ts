import {saveEdit} from '../../../../test/reminderFactory';
import {
  completeOnlyReminder,
  editOnlyReminder,
  getOnlyReminder,
  listCompletions,
  poll,
  setOnline,
} from '../../../../test/syncScenario';
import {reopenReminder, undoCompletion} from '../../complete-reminder';
import {readReminderSyncDetails} from '..';
import {createPushScenario} from './pushScenario';

const CHECKLIST =
  '<ul data-type="taskList"><li data-checked="true" data-type="taskItem"><label>' +
  '<input type="checkbox" checked="checked"><span></span></label><div><p>Milk</p></div></li></ul>';

it('changes only the title of a web task that is renamed', async () => {
  const {web, phone, pullTask} = await createPushScenario();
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
  const {web, phone, pullTask} = await createPushScenario();
  const task = await pullTask({description: `<p>Shop</p>${CHECKLIST}`});

  await editOnlyReminder(phone, {notes: 'Shop today\n[x] Milk'});

  expect(web.getTask(task.id).description).toBe(`<p>Shop today</p>${CHECKLIST}`);
});

it('coalesces consecutive edits into one write', async () => {
  const {listWrites, phone, pullTask} = await createPushScenario();
  await pullTask();
  await setOnline(phone, false);
  await editOnlyReminder(phone, {title: 'First'});
  await editOnlyReminder(phone, {title: 'Second', notes: 'Balcony'});
  await setOnline(phone, true);

  expect(listWrites()).toHaveLength(1);
});

it('sends an edit that was made during the request', async () => {
  const {server, web, phone, pullTask} = await createPushScenario();
  const task = await pullTask();
  const {id} = await getOnlyReminder(phone);
  server.setRequestInterceptor(async request => {
    if (request.body.title === 'First') await saveEdit(phone, id, {title: 'Second'});
  });

  await editOnlyReminder(phone, {title: 'First'});

  expect(web.getTask(task.id).title).toBe('Second');
});

it('does not conflict with its own write after a lost response', async () => {
  const {server, web, advanceBy, phone, pullTask} = await createPushScenario();
  const task = await pullTask();
  const {id} = await getOnlyReminder(phone);
  server.setRequestInterceptor(async request => {
    if (request.body.title !== 'First') return undefined;
    await saveEdit(phone, id, {title: 'Water plants'});
    return 'dropResponse';
  });

  await editOnlyReminder(phone, {title: 'First'});
  await advanceBy(10_000);

  expect(web.getTask(task.id).title).toBe('Water plants');
  expect((await readReminderSyncDetails(phone.database, id)).conflictTexts).toEqual([]);
});

it('holds Done until its undo window ends', async () => {
  const {web, advanceBy, phone, pullTask} = await createPushScenario();
  const task = await pullTask();
  await completeOnlyReminder(phone, {isUndoable: true});
  await poll(phone);
  expect(web.getTask(task.id).done).toBe(false);

  await advanceBy(5000);

  expect(web.getTask(task.id).done).toBe(true);
});

it('sends nothing for a Done that is undone', async () => {
  const {advanceBy, listWrites, phone, pullTask} = await createPushScenario();
  await pullTask();
  await undoCompletion(phone, await completeOnlyReminder(phone, {isUndoable: true}));
  await advanceBy(10_000);

  expect(listWrites()).toEqual([]);
  expect((await getOnlyReminder(phone)).syncState).toBe('synced');
});

it('records one Completion for its own Done', async () => {
  const {phone, pullTask} = await createPushScenario();
  await pullTask();
  await completeOnlyReminder(phone);
  await poll(phone);

  expect(await listCompletions(phone)).toHaveLength(1);
});

it('sends Reopen', async () => {
  const {web, phone, pullTask} = await createPushScenario();
  const task = await pullTask({done: true});
  await reopenReminder(phone, (await getOnlyReminder(phone)).id);
  await phone.session.waitForIdle();

  expect(web.getTask(task.id).done).toBe(false);
});
