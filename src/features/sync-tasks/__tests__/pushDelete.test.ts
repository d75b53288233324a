import {
  completeOnlyReminder,
  editOnlyReminder,
  getOnlyReminder,
  isTaskWrite,
  listCompletions,
  listTitles,
  poll,
  setOnline,
} from '../../../../test/syncScenario';
import {deleteReminder, undoDeletion} from '../../delete-reminder';
import {createPushScenario} from './pushScenario';

it('is sent when its undo window ends, and purges the row', async () => {
  const {web, advanceBy, phone, pullTask} = await createPushScenario();
  await pullTask();
  await deleteReminder(phone, (await getOnlyReminder(phone)).id);
  await poll(phone);
  expect(web.listTasks()).toHaveLength(1);

  await advanceBy(5000);

  expect(web.listTasks()).toEqual([]);
  expect(await phone.database.query('SELECT id FROM reminders')).toEqual([]);
});

it('shows a web edit that arrived before the deletion was undone', async () => {
  const {web, phone, pullTask} = await createPushScenario();
  const task = await pullTask();
  const deleted = await deleteReminder(phone, (await getOnlyReminder(phone)).id);
  web.updateTask(task.id, {title: 'Renamed'});
  await poll(phone);

  await undoDeletion(phone, deleted);

  expect(await listTitles(phone)).toEqual(['Renamed']);
});

it('brings back a task that was edited elsewhere after the deletion', async () => {
  const {web, advanceBy, phone, pullTask} = await createPushScenario();
  const task = await pullTask({description: '<p>Balcony</p>'});
  const {id} = await getOnlyReminder(phone);
  await setOnline(phone, false);
  await deleteReminder(phone, id);
  await advanceBy(10_000);
  web.updateTask(task.id, {priority: 5});
  await setOnline(phone, true);

  expect(await getOnlyReminder(phone)).toMatchObject({id, notes: 'Balcony', syncState: 'synced'});
});

it('keeps one Completion for a done repeat that comes back', async () => {
  const {web, advanceBy, phone, pullTask} = await createPushScenario();
  const task = await pullTask();
  await completeOnlyReminder(phone);
  await advanceBy(5000);
  await editOnlyReminder(phone, {
    timing: {date: '2027-01-12', time: null, repeatRule: {kind: 'daily'}},
  });
  await setOnline(phone, false);
  await deleteReminder(phone, (await getOnlyReminder(phone)).id);
  await advanceBy(10_000);
  web.updateTask(task.id, {priority: 5});
  await setOnline(phone, true);

  expect(await listCompletions(phone)).toHaveLength(1);
});

it('deletes a task that was edited elsewhere before the deletion', async () => {
  const {web, advanceBy, phone, pullTask} = await createPushScenario();
  const task = await pullTask();
  await setOnline(phone, false);
  web.updateTask(task.id, {title: 'Renamed'});
  await advanceBy(10_000);
  await deleteReminder(phone, (await getOnlyReminder(phone)).id);
  await advanceBy(5000);
  await setOnline(phone, true);

  expect(web.listTasks()).toEqual([]);
});

it('finishes after a lost response', async () => {
  const {server, advanceBy, phone, pullTask} = await createPushScenario();
  await pullTask();
  server.failNextRequest('dropResponse', isTaskWrite);
  await deleteReminder(phone, (await getOnlyReminder(phone)).id);
  await advanceBy(15_000);

  expect(await phone.database.query('SELECT id FROM reminders')).toEqual([]);
});
