import {
  completeOnlyReminder,
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  listCompletions,
  poll,
  setOnline,
} from '../../../../test/syncScenario';
import {buildDraft} from '../../../entities/reminder';
import {HOUR_MS} from '../../../shared/time';
import {editReminder} from '../../save-reminder';
import {dismissConflictText, readReminderSyncDetails} from '..';

/** Returns an offline phone that has one task, which the web user can edit. */
async function createOfflinePhone(deviceOptions = {}) {
  const scenario = createSyncScenario();
  const {id} = scenario.web.createTask({title: 'Base'});
  const phone = await scenario.addDevice(deviceOptions);
  await setOnline(phone, false);
  return {
    phone,
    getTask: () => scenario.web.getTask(id),
    async editOnPhone(changes) {
      await scenario.advanceBy(10_000);
      await editOnlyReminder(phone, changes);
    },
    async editOnWeb(changes) {
      await scenario.advanceBy(10_000);
      scenario.web.updateTask(id, changes);
    },
  };
}

async function listConflictTexts(phone) {
  const {id} = await getOnlyReminder(phone);
  return (await readReminderSyncDetails(phone.database, id)).conflictTexts;
}

it('keeps edits to different fields', async () => {
  const {phone, editOnPhone, editOnWeb, getTask} = await createOfflinePhone();
  await editOnPhone({title: 'Phone'});
  await editOnWeb({description: '<p>Web</p>'});
  await setOnline(phone, true);

  expect(getTask()).toMatchObject({title: 'Phone', description: '<p>Web</p>'});
  expect(await getOnlyReminder(phone)).toMatchObject({title: 'Phone', notes: 'Web'});
});

it('does not undo Done from elsewhere with a later rename', async () => {
  const {phone, editOnPhone, editOnWeb, getTask} = await createOfflinePhone();
  await editOnWeb({done: true});
  await editOnPhone({title: 'Phone'});
  await setOnline(phone, true);

  expect(getTask()).toMatchObject({title: 'Phone', done: true});
});

describe.each([0, 3 * HOUR_MS, -3 * HOUR_MS])('with the phone’s clock off by %i ms', skewMs => {
  it('lets a newer web title win, and keeps the phone’s recoverable', async () => {
    const {phone, editOnPhone, editOnWeb} = await createOfflinePhone({skewMs});
    await editOnPhone({title: 'Phone'});
    await editOnWeb({title: 'Web'});
    await setOnline(phone, true);

    expect((await getOnlyReminder(phone)).title).toBe('Web');
    expect(await listConflictTexts(phone)).toMatchObject([{field: 'title', text: 'Phone'}]);
  });

  it('lets newer phone notes win, and keeps the web’s recoverable', async () => {
    const {phone, editOnPhone, editOnWeb, getTask} = await createOfflinePhone({skewMs});
    await editOnWeb({description: '<p>Web</p>'});
    await editOnPhone({notes: 'Phone'});
    await setOnline(phone, true);

    expect(getTask().description).toBe('<p>Phone</p>');
    expect(await listConflictTexts(phone)).toMatchObject([{field: 'notes', text: 'Web'}]);
  });
});

it('removes a conflict text that is dismissed', async () => {
  const {phone, editOnPhone, editOnWeb} = await createOfflinePhone();
  await editOnPhone({title: 'Phone'});
  await editOnWeb({title: 'Web'});
  await setOnline(phone, true);

  await dismissConflictText(phone, (await listConflictTexts(phone))[0].id);

  expect(await listConflictTexts(phone)).toEqual([]);
});

it('merges the due date and the repeat as one field', async () => {
  const {phone, editOnPhone, editOnWeb} = await createOfflinePhone();
  await editOnPhone({timing: {date: '2027-01-12', time: '08:00', repeatRule: {kind: 'daily'}}});
  await editOnWeb({due_date: '2027-01-20T10:00:00Z'});
  await setOnline(phone, true);

  expect(await getOnlyReminder(phone)).toMatchObject({
    dueAt: Date.parse('2027-01-20T10:00:00Z'),
    repeatRule: null,
  });
});

it('lets a newer due date win although the task was then completed', async () => {
  const {phone, editOnPhone, editOnWeb, getTask} = await createOfflinePhone();
  await editOnWeb({due_date: '2027-01-12T10:00:00Z'});
  await setOnline(phone, true);
  await setOnline(phone, false);
  await editOnPhone({timing: {date: '2027-01-13', time: '10:00', repeatRule: null}});
  await editOnWeb({due_date: '2027-01-20T10:00:00Z'});
  await editOnWeb({done: true});
  await setOnline(phone, true);

  expect(getTask().due_date).toBe('2027-01-20T10:00:00Z');
});

it('records one Completion when both sides complete a one-off', async () => {
  const {phone, editOnWeb} = await createOfflinePhone();
  await completeOnlyReminder(phone);
  await editOnWeb({done: true});
  await setOnline(phone, true);

  expect(await listCompletions(phone)).toHaveLength(1);
});

it('keeps a pulled change when an editor that was already open is saved', async () => {
  const {phone, editOnWeb, getTask} = await createOfflinePhone();
  const reminder = await getOnlyReminder(phone);
  const initialDraft = buildDraft(reminder, 'Europe/London');
  await editOnWeb({description: '<p>Web</p>'});
  await setOnline(phone, true);

  const draft = {...initialDraft, title: 'Phone'};
  await editReminder(phone, {reminderId: reminder.id, initialDraft, draft});
  await poll(phone);

  expect(getTask()).toMatchObject({title: 'Phone', description: '<p>Web</p>'});
});
