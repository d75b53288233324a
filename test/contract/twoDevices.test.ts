/** @jest-environment node */
import {setTimeout as delay} from 'node:timers/promises';
import {reopenReminder} from '../../src/features/complete-reminder';
import {deleteReminder, finishDeletions} from '../../src/features/delete-reminder';
import {createReminder} from '../../src/features/save-reminder';
import {readReminderSyncDetails} from '../../src/features/sync-tasks';
import {TaskServerError} from '../../src/shared/api';
import {startTestDevice} from '../createTestDevice';
import {createTestPlatform} from '../createTestPlatform';
import {
  completeOnlyReminder,
  editOnlyReminder,
  getOnlyReminder,
  listCompletions,
  listTitles,
  poll,
  setOnline,
} from '../syncScenario';
import {describeContract, transport} from './contractServer';

const MONDAY = '2035-01-08';
const MON_WED_FRI = {kind: 'weekly', weekdays: [1, 3, 5]};

/** The server's times are whole seconds. */
const waitForLaterTimestamp = () => delay(2100);

describeContract('two devices', registerUser => {
  let user;
  let london;
  let tokyo;
  let droppedMethod;

  /** Loses the response of the next task request whose method is `droppedMethod`. */
  async function sendRequest(request) {
    const response = await transport(request);
    if (request.method !== droppedMethod || !request.url.includes('/tasks')) return response;
    droppedMethod = null;
    throw new TaskServerError('timeout');
  }

  async function connectDevice(timeZone) {
    const platform = await createTestPlatform({timeZone});
    // Real time, with timers that never fire: each test decides when a device syncs.
    const clock = {...platform.clock, getTimestamp: Date.now};
    const device = await startTestDevice({...platform, clock}, sendRequest);
    const {syncEngine, serverConnection} = device.session;
    const account = await user.signIn(user.login);
    await syncEngine.runWhilePaused(() => serverConnection.connect(account, user.projectId));
    await device.session.waitForIdle();
    return device;
  }

  async function createOnBoth(fields) {
    await createReminder(london, {title: 'Run', ...fields});
    await poll(london, tokyo);
    return (await getOnlyReminder(london)).remoteId;
  }

  const createRepeat = (repeatRule, date = MONDAY) =>
    createOnBoth({timing: {date, time: '18:00', repeatRule}});
  const readTask = taskId => user.callApi('GET', `/tasks/${taskId}`);
  const updateOnWeb = async (taskId, changes) =>
    user.callApi('POST', `/tasks/${taskId}`, {...(await readTask(taskId)), ...changes});

  beforeEach(async () => {
    droppedMethod = null;
    user = await registerUser();
    london = await connectDevice('Europe/London');
    tokyo = await connectDevice('Asia/Tokyo');
  });

  it('shows the same notes and date on the other phone', async () => {
    const timing = {date: MONDAY, time: null, repeatRule: null};
    await createOnBoth({notes: 'a < b\nc & d', timing});

    expect(await getOnlyReminder(tokyo)).toMatchObject({
      notes: 'a < b\nc & d',
      dueLocalDate: MONDAY,
      hasTime: false,
    });
  });

  it('merges offline edits, and keeps the title that lost', async () => {
    await createOnBoth({});
    await setOnline(london, false);
    await editOnlyReminder(london, {title: 'Older', notes: 'From London'});
    await waitForLaterTimestamp();
    await editOnlyReminder(tokyo, {title: 'Newer'});
    await setOnline(london, true);
    await poll(tokyo);

    const {id} = await getOnlyReminder(london);
    const {conflictTexts} = await readReminderSyncDetails(london.database, id);
    expect(await getOnlyReminder(tokyo)).toMatchObject({title: 'Newer', notes: 'From London'});
    expect(conflictTexts).toMatchObject([{text: 'Older'}]);
  });

  it('passes Done and Reopen to the other phone', async () => {
    await createOnBoth({});
    await completeOnlyReminder(london);
    await poll(tokyo);
    await reopenReminder(tokyo, (await getOnlyReminder(tokyo)).id);
    await poll(tokyo, london);

    expect((await getOnlyReminder(london)).state).toBe('todo');
    expect(await listCompletions(london)).toMatchObject([{reopenedAt: expect.any(Number)}]);
  });

  it('uploads a reminder that is already done', async () => {
    await setOnline(london, false);
    await createReminder(london, {title: 'Run'});
    await completeOnlyReminder(london);
    await setOnline(london, true);
    await poll(tokyo);

    expect((await getOnlyReminder(tokyo)).state).toBe('done');
  });

  it('passes a deletion to the other phone', async () => {
    await createOnBoth({});
    await deleteReminder(london, (await getOnlyReminder(london)).id);
    await finishDeletions(london, Number.MAX_SAFE_INTEGER);
    await poll(london, tokyo);

    expect(await listTitles(tokyo)).toEqual([]);
  });

  it('changes only the title of a web task that is renamed', async () => {
    const {id: userId} = await user.callApi('GET', '/user');
    const {id} = await user.callApi('PUT', `/projects/${user.projectId}/tasks`, {
      title: 'Web',
      description: '<ul data-type="taskList"><li data-checked="true"><p>Milk</p></li></ul>',
      priority: 4,
      assignees: [{id: userId}],
      due_date: '2035-01-08T10:00:37Z',
      reminders: [{relative_to: 'due_date', relative_period: -900}],
    });
    const task = await readTask(id);
    await poll(london);

    await editOnlyReminder(london, {title: 'Renamed'});

    expect(await readTask(id)).toEqual({...task, title: 'Renamed', updated: expect.any(String)});
  });

  it('moves Mon/Wed/Fri to Wednesday when the web completes Monday', async () => {
    const taskId = await createRepeat(MON_WED_FRI);
    await updateOnWeb(taskId, {done: true});
    await poll(tokyo, london);

    expect(Date.parse((await readTask(taskId)).due_date)).toBe(Date.parse('2035-01-10T18:00:00Z'));
    expect(await getOnlyReminder(london)).toMatchObject({
      repeatRule: MON_WED_FRI,
      dueLocalDate: '2035-01-10',
    });
  });

  it('advances a daily reminder once when both complete it offline', async () => {
    await createRepeat({kind: 'daily'});
    for (const phone of [london, tokyo]) await setOnline(phone, false);
    for (const phone of [london, tokyo]) await completeOnlyReminder(phone);
    for (const phone of [london, tokyo]) await setOnline(phone, true);
    await poll(london);

    expect((await getOnlyReminder(london)).dueLocalDate).toBe('2035-01-09');
    expect(await listCompletions(tokyo)).toHaveLength(1);
  });

  it.each([
    [{kind: 'monthly', dayOfMonth: 31}, '2035-01-31', '2035-02-28'],
    [{kind: 'yearly', month: 6, dayOfMonth: 1}, '2035-06-01', '2036-06-01'],
  ])('keeps %j through a completion whose response is lost', async (repeatRule, date, nextDate) => {
    await createRepeat(repeatRule, date);
    droppedMethod = 'POST';
    await completeOnlyReminder(london);
    await london.session.syncEngine.syncNow();
    await poll(tokyo);

    expect(await getOnlyReminder(tokyo)).toMatchObject({repeatRule, dueLocalDate: nextDate});
  });

  it('makes one task when the response to a create is lost', async () => {
    droppedMethod = 'PUT';
    await createOnBoth({});
    await london.session.syncEngine.syncNow();
    await poll(tokyo);

    expect(await listTitles(tokyo)).toEqual(['Run']);
  });

  it('recognizes the server after a reconnect', async () => {
    await createOnBoth({});
    const {syncEngine, serverConnection} = london.session;
    await syncEngine.runWhilePaused(() => serverConnection.disconnect());
    await editOnlyReminder(london, {title: 'Renamed'});
    await syncEngine.runWhilePaused(() => serverConnection.connect(user.account, user.projectId));
    await poll(london, tokyo);

    expect(await listTitles(tokyo)).toEqual(['Renamed']);
  });
});
