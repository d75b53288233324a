import {
  completeOnlyReminder,
  editOnlyReminder,
  getOnlyReminder,
  isTaskWrite,
  listCompletions,
  poll,
  setOnline,
} from '../../../../test/syncScenario';
import {createRepeatScenario, DAILY, getDueDate, MON_WED_FRI} from './repeatScenario';

it.each([
  [DAILY, '08:00'],
  [MON_WED_FRI, '18:00'],
  [{kind: 'weekly', weekdays: [4]}, null],
  [{kind: 'monthly', dayOfMonth: 31}, '00:30'],
  [{kind: 'yearly', month: 2, dayOfMonth: 29}, null],
  [{kind: 'interval', intervalDays: 7}, '23:59'],
])('shows %j at %s the same on a phone in another zone', async (repeatRule, time) => {
  const {tokyo, createRepeat} = await createRepeatScenario();
  await createRepeat(repeatRule, '2027-01-11', time);

  expect(await getOnlyReminder(tokyo)).toMatchObject({
    repeatRule,
    dueLocalDate: '2027-01-11',
    dueLocalTime: time,
    notes: '',
  });
});

describe('completed on a phone', () => {
  it('advances a daily reminder once when two offline phones complete it', async () => {
    const {london, tokyo, createRepeat, getTask} = await createRepeatScenario();
    await createRepeat(DAILY);
    for (const phone of [london, tokyo]) await setOnline(phone, false);
    for (const phone of [london, tokyo]) await completeOnlyReminder(phone);
    for (const phone of [london, tokyo]) await setOnline(phone, true);
    await poll(london);

    expect(getTask().due_date).toBe('2027-01-12T20:00:00Z');
    expect(await listCompletions(london)).toHaveLength(1);
    expect(await listCompletions(tokyo)).toHaveLength(1);
  });

  it.each(['dropResponse', 'timeout'])('advances once after %s', async fault => {
    const {server, advanceBy, london, createRepeat, getTask} = await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    server.failNextRequest(fault, isTaskWrite);
    await completeOnlyReminder(london);
    await advanceBy(10_000);

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
    expect(await listCompletions(london)).toHaveLength(1);
  });

  it('writes the next date after a lost response and an unrelated web edit', async () => {
    const {server, advanceBy, listWrites, london, createRepeat, getTask, updateOnWeb} =
      await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    server.setRequestInterceptor(request => {
      if (isTaskWrite(request)) return 'dropResponse';
      return listWrites().some(({body}) => body.done) ? 'unreachable' : undefined;
    });
    await completeOnlyReminder(london);
    await advanceBy(10_000);
    updateOnWeb({priority: 5});
    server.setRequestInterceptor(null);
    await london.session.syncEngine.syncNow();

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
  });

  it('writes the next date when the web edits the task between the two requests', async () => {
    const {server, advanceBy, london, createRepeat, getTask, updateOnWeb} =
      await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    server.failNextRequest('serverError', ({body}) => body.done === false);
    await completeOnlyReminder(london);
    await advanceBy(3000);
    updateOnWeb({priority: 5});
    await advanceBy(5000);

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
  });

  it('sends several offline completions as one advance', async () => {
    const {london, createRepeat, getTask} = await createRepeatScenario();
    await createRepeat(DAILY);
    await setOnline(london, false);
    for (let count = 0; count < 3; count++) await completeOnlyReminder(london);
    await setOnline(london, true);

    expect(getTask().due_date).toBe('2027-01-14T20:00:00Z');
  });

  it('skips no occurrence when the completion is sent days later', async () => {
    const {setTime, london, tokyo, createRepeat} = await createRepeatScenario();
    await createRepeat(DAILY);
    await setOnline(london, false);
    await completeOnlyReminder(london);
    setTime('2027-01-15T09:00:00Z');
    await setOnline(london, true);
    await poll(tokyo);

    expect(await getDueDate(tokyo)).toBe('2027-01-12');
  });

  it('keeps an off-rule date that was chosen right after the completion', async () => {
    const {london, tokyo, createRepeat} = await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    await setOnline(london, false);
    await completeOnlyReminder(london);
    const timing = {date: '2027-01-12', time: '20:00', repeatRule: MON_WED_FRI};
    await editOnlyReminder(london, {timing});
    await setOnline(london, true);
    await poll(tokyo);

    expect(await getDueDate(tokyo)).toBe('2027-01-12');
  });

  it('writes the next date in the link’s zone', async () => {
    const {tokyo, createRepeat, getTask} = await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    await completeOnlyReminder(tokyo);

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
  });

  it('keeps a yearly rule', async () => {
    const {london, tokyo, createRepeat} = await createRepeatScenario();
    const repeatRule = {kind: 'yearly', month: 2, dayOfMonth: 29};
    await createRepeat(repeatRule, '2027-02-28', null);
    await completeOnlyReminder(tokyo);
    await poll(london);

    expect(await getOnlyReminder(london)).toMatchObject({repeatRule, dueLocalDate: '2028-02-29'});
  });

  it('takes the server’s date when the web has moved the occurrence', async () => {
    const {london, createRepeat, updateOnWeb} = await createRepeatScenario();
    await createRepeat(DAILY);
    await setOnline(london, false);
    await completeOnlyReminder(london);
    updateOnWeb({due_date: '2027-01-20T20:00:00Z'});
    await setOnline(london, true);

    expect(await getDueDate(london)).toBe('2027-01-20');
  });

  it('finishes a reminder whose repeat was removed first', async () => {
    const {london, createRepeat, getTask} = await createRepeatScenario();
    await createRepeat(DAILY);
    await setOnline(london, false);
    await editOnlyReminder(london, {timing: {date: '2027-01-11', time: '20:00', repeatRule: null}});
    await completeOnlyReminder(london);
    await setOnline(london, true);

    expect(getTask()).toMatchObject({done: true, repeat_after: 0, description: ''});
  });
});
