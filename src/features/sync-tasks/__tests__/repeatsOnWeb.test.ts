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

describe('completed on the web', () => {
  it('moves Mon/Wed/Fri from Monday to Wednesday', async () => {
    const {london, tokyo, createRepeat, getTask, updateOnWeb} = await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    updateOnWeb({done: true});
    await poll(tokyo, london);

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
    expect(await getDueDate(london)).toBe('2027-01-13');
  });

  it('writes one Completion on each phone', async () => {
    const {london, tokyo, createRepeat, updateOnWeb} = await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    updateOnWeb({done: true});
    await poll(tokyo, london, tokyo, london);

    expect(await listCompletions(london)).toHaveLength(1);
    expect(await listCompletions(tokyo)).toHaveLength(1);
  });

  it.each([
    ['daylight saving', DAILY, '2027-03-27', '2027-03-28T19:00:00Z'],
    [
      'a first date off the rule',
      {kind: 'monthly', dayOfMonth: 15},
      '2027-01-13',
      '2027-01-15T20:00:00Z',
    ],
    ['a short month', {kind: 'monthly', dayOfMonth: 31}, '2027-01-31', '2027-02-28T20:00:00Z'],
    [
      'a leap year',
      {kind: 'yearly', month: 6, dayOfMonth: 1},
      '2027-06-01',
      '2028-06-01T19:00:00Z',
    ],
    [
      '29 February',
      {kind: 'yearly', month: 2, dayOfMonth: 29},
      '2027-02-28',
      '2028-02-29T20:00:00Z',
    ],
  ])('keeps the rule across %s', async (_, repeatRule, date, expectedDueDate) => {
    const {tokyo, createRepeat, getTask, updateOnWeb} = await createRepeatScenario();
    await createRepeat(repeatRule, date);
    updateOnWeb({done: true});
    await poll(tokyo);

    expect(getTask().due_date).toBe(expectedDueDate);
  });

  it('keeps a time that the web had changed', async () => {
    const {london, createRepeat, getTask, updateOnWeb} = await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    updateOnWeb({due_date: '2027-01-11T21:00:00Z'});
    updateOnWeb({done: true});
    await poll(london);

    expect(getTask().due_date).toBe('2027-01-13T21:00:00Z');
  });

  it('keeps a date that was moved after the completion', async () => {
    const {advanceBy, london, createRepeat, updateOnWeb} = await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    updateOnWeb({done: true});
    await advanceBy(5000);
    updateOnWeb({due_date: '2027-01-14T20:00:00Z'});
    await poll(london);

    expect(await getDueDate(london)).toBe('2027-01-14');
  });

  it('writes no Completion when the web undid it', async () => {
    const {advanceBy, london, createRepeat, updateOnWeb} = await createRepeatScenario();
    await createRepeat(DAILY);
    updateOnWeb({done: true});
    await advanceBy(5000);
    updateOnWeb({due_date: '2027-01-11T20:00:00Z'});
    await poll(london);

    expect(await listCompletions(london)).toEqual([]);
  });

  it('keeps both the completion and a time that was changed offline', async () => {
    const {advanceBy, london, createRepeat, getTask, updateOnWeb} = await createRepeatScenario();
    await createRepeat(DAILY);
    await setOnline(london, false);
    await editOnlyReminder(london, {
      timing: {date: '2027-01-11', time: '21:30', repeatRule: DAILY},
    });
    await advanceBy(10_000);
    updateOnWeb({done: true});
    await setOnline(london, true);

    expect(getTask().due_date).toBe('2027-01-12T21:30:00Z');
  });
});

describe('made or changed on the web', () => {
  it('follows the web when it changes the repeat under a link', async () => {
    const {london, createRepeat, updateOnWeb} = await createRepeatScenario();
    await createRepeat(MON_WED_FRI);
    updateOnWeb({repeat_after: 3 * 86_400});
    await poll(london);

    expect((await getOnlyReminder(london)).repeatRule).toEqual({kind: 'interval', intervalDays: 3});
  });

  it.each([undefined, 'dropResponse'])(
    'lets the server advance an hourly repeat once (fault: %s)',
    async fault => {
      const {server, advanceBy, london, pullTask} = await createRepeatScenario();
      await pullTask({repeat_after: 3600});
      if (fault) server.failNextRequest(fault, isTaskWrite);
      await completeOnlyReminder(london);
      await advanceBy(10_000);

      const dueAt = Date.parse('2027-01-11T19:00:00Z');
      expect(await getOnlyReminder(london)).toMatchObject({state: 'todo', dueAt});
      expect(await listCompletions(london)).toMatchObject([{reopenedAt: null}]);
    },
  );

  it('keeps a repeat that the app cannot express when the date is moved', async () => {
    const {london, pullTask, getTask} = await createRepeatScenario();
    await pullTask({repeat_after: 86_400, repeat_mode: 2});
    await editOnlyReminder(london, {timing: {date: '2027-01-14', time: '18:00', repeatRule: null}});

    expect(getTask()).toMatchObject({repeat_after: 86_400, repeat_mode: 2});
  });

  it('keeps the wall-clock time, and the server’s instant, after travel', async () => {
    const {london, pullTask, getTask} = await createRepeatScenario();
    await pullTask({repeat_after: 86_400});
    london.platform.regionalSettingsProvider.updateRegionalSettings({timeZone: 'America/Denver'});
    await completeOnlyReminder(london);

    expect((await getOnlyReminder(london)).dueLocalTime).toBe('18:00');
    expect(getTask().due_date).toBe('2027-01-12T18:00:00Z');
  });
});
