import {
  completeOnlyReminder,
  createSyncScenario,
  editOnlyReminder,
  getOnlyReminder,
  isTaskWrite,
  listCompletions,
  poll,
  setOnline,
} from '../../../../test/syncScenario';
import {createReminder} from '../../save-reminder';

const DAILY = {kind: 'daily'};
const MON_WED_FRI = {kind: 'weekly', weekdays: [1, 3, 5]};

let scenario;
let web;
let london;
let tokyo;

beforeEach(async () => {
  scenario = createSyncScenario();
  web = scenario.web;
  london = await scenario.addDevice();
  tokyo = await scenario.addDevice({timeZone: 'Asia/Tokyo'});
});

/** Creates the reminder in London, and lets both phones sync. */
async function createRepeat(repeatRule, date = '2027-01-11', time = '20:00') {
  await createReminder(london, {title: 'Run', timing: {date, time, repeatRule}});
  await poll(london, tokyo);
  await scenario.advanceBy(10_000);
}

async function pullTask(fields) {
  web.createTask({title: 'Run', due_date: '2027-01-11T18:00:00Z', ...fields});
  await poll(london, tokyo);
  await scenario.advanceBy(10_000);
}

const getTask = () => web.listTasks()[0];
const updateOnWeb = changes => web.updateTask(getTask().id, changes);
const getDueDate = async device => (await getOnlyReminder(device)).dueLocalDate;

it.each([
  [DAILY, '08:00'],
  [MON_WED_FRI, '18:00'],
  [{kind: 'weekly', weekdays: [4]}, null],
  [{kind: 'monthly', dayOfMonth: 31}, '00:30'],
  [{kind: 'yearly', month: 2, dayOfMonth: 29}, null],
  [{kind: 'interval', intervalDays: 7}, '23:59'],
])('shows %j at %s the same on a phone in another zone', async (repeatRule, time) => {
  await createRepeat(repeatRule, '2027-01-11', time);

  expect(await getOnlyReminder(tokyo)).toMatchObject({
    repeatRule,
    dueLocalDate: '2027-01-11',
    dueLocalTime: time,
    notes: '',
  });
});

describe('completed on the web', () => {
  it('moves Mon/Wed/Fri from Monday to Wednesday', async () => {
    await createRepeat(MON_WED_FRI);
    updateOnWeb({done: true});
    await poll(tokyo, london);

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
    expect(await getDueDate(london)).toBe('2027-01-13');
  });

  it('writes one Completion on each phone', async () => {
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
    await createRepeat(repeatRule, date);
    updateOnWeb({done: true});
    await poll(tokyo);

    expect(getTask().due_date).toBe(expectedDueDate);
  });

  it('keeps a time that the web had changed', async () => {
    await createRepeat(MON_WED_FRI);
    updateOnWeb({due_date: '2027-01-11T21:00:00Z'});
    updateOnWeb({done: true});
    await poll(london);

    expect(getTask().due_date).toBe('2027-01-13T21:00:00Z');
  });

  it('keeps a date that was moved after the completion', async () => {
    await createRepeat(MON_WED_FRI);
    updateOnWeb({done: true});
    await scenario.advanceBy(5000);
    updateOnWeb({due_date: '2027-01-14T20:00:00Z'});
    await poll(london);

    expect(await getDueDate(london)).toBe('2027-01-14');
  });

  it('writes no Completion when the web undid it', async () => {
    await createRepeat(DAILY);
    updateOnWeb({done: true});
    await scenario.advanceBy(5000);
    updateOnWeb({due_date: '2027-01-11T20:00:00Z'});
    await poll(london);

    expect(await listCompletions(london)).toEqual([]);
  });

  it('keeps both the completion and a time that was changed offline', async () => {
    await createRepeat(DAILY);
    await setOnline(london, false);
    await editOnlyReminder(london, {
      timing: {date: '2027-01-11', time: '21:30', repeatRule: DAILY},
    });
    await scenario.advanceBy(10_000);
    updateOnWeb({done: true});
    await setOnline(london, true);

    expect(getTask().due_date).toBe('2027-01-12T21:30:00Z');
  });
});

describe('completed on a phone', () => {
  it('advances a daily reminder once when two offline phones complete it', async () => {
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
    await createRepeat(MON_WED_FRI);
    scenario.server.failNextRequest(fault, isTaskWrite);
    await completeOnlyReminder(london);
    await scenario.advanceBy(10_000);

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
    expect(await listCompletions(london)).toHaveLength(1);
  });

  it('writes the next date after a lost response and an unrelated web edit', async () => {
    await createRepeat(MON_WED_FRI);
    scenario.server.setRequestInterceptor(request => {
      if (isTaskWrite(request)) return 'dropResponse';
      return scenario.listWrites().some(({body}) => body.done) ? 'unreachable' : undefined;
    });
    await completeOnlyReminder(london);
    await scenario.advanceBy(10_000);
    updateOnWeb({priority: 5});
    scenario.server.setRequestInterceptor(null);
    await london.session.syncEngine.syncNow();

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
  });

  it('writes the next date when the web edits the task between the two requests', async () => {
    await createRepeat(MON_WED_FRI);
    scenario.server.failNextRequest('serverError', ({body}) => body.done === false);
    await completeOnlyReminder(london);
    await scenario.advanceBy(3000);
    updateOnWeb({priority: 5});
    await scenario.advanceBy(5000);

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
  });

  it('sends several offline completions as one advance', async () => {
    await createRepeat(DAILY);
    await setOnline(london, false);
    for (let count = 0; count < 3; count++) await completeOnlyReminder(london);
    await setOnline(london, true);

    expect(getTask().due_date).toBe('2027-01-14T20:00:00Z');
  });

  it('skips no occurrence when the completion is sent days later', async () => {
    await createRepeat(DAILY);
    await setOnline(london, false);
    await completeOnlyReminder(london);
    scenario.setTime('2027-01-15T09:00:00Z');
    await setOnline(london, true);
    await poll(tokyo);

    expect(await getDueDate(tokyo)).toBe('2027-01-12');
  });

  it('keeps an off-rule date that was chosen right after the completion', async () => {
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
    await createRepeat(MON_WED_FRI);
    await completeOnlyReminder(tokyo);

    expect(getTask().due_date).toBe('2027-01-13T20:00:00Z');
  });

  it('keeps a yearly rule', async () => {
    const repeatRule = {kind: 'yearly', month: 2, dayOfMonth: 29};
    await createRepeat(repeatRule, '2027-02-28', null);
    await completeOnlyReminder(tokyo);
    await poll(london);

    expect(await getOnlyReminder(london)).toMatchObject({repeatRule, dueLocalDate: '2028-02-29'});
  });

  it('takes the server’s date when the web has moved the occurrence', async () => {
    await createRepeat(DAILY);
    await setOnline(london, false);
    await completeOnlyReminder(london);
    updateOnWeb({due_date: '2027-01-20T20:00:00Z'});
    await setOnline(london, true);

    expect(await getDueDate(london)).toBe('2027-01-20');
  });

  it('finishes a reminder whose repeat was removed first', async () => {
    await createRepeat(DAILY);
    await setOnline(london, false);
    await editOnlyReminder(london, {timing: {date: '2027-01-11', time: '20:00', repeatRule: null}});
    await completeOnlyReminder(london);
    await setOnline(london, true);

    expect(getTask()).toMatchObject({done: true, repeat_after: 0, description: ''});
  });
});

describe('made or changed on the web', () => {
  it('follows the web when it changes the repeat under a link', async () => {
    await createRepeat(MON_WED_FRI);
    updateOnWeb({repeat_after: 3 * 86_400});
    await poll(london);

    expect((await getOnlyReminder(london)).repeatRule).toEqual({kind: 'interval', intervalDays: 3});
  });

  it.each([undefined, 'dropResponse'])(
    'lets the server advance an hourly repeat once (fault: %s)',
    async fault => {
      await pullTask({repeat_after: 3600});
      if (fault) scenario.server.failNextRequest(fault, isTaskWrite);
      await completeOnlyReminder(london);
      await scenario.advanceBy(10_000);

      const dueAt = Date.parse('2027-01-11T19:00:00Z');
      expect(await getOnlyReminder(london)).toMatchObject({state: 'todo', dueAt});
      expect(await listCompletions(london)).toMatchObject([{reopenedAt: null}]);
    },
  );

  it('keeps a repeat that the app cannot express when the date is moved', async () => {
    await pullTask({repeat_after: 86_400, repeat_mode: 2});
    await editOnlyReminder(london, {timing: {date: '2027-01-14', time: '18:00', repeatRule: null}});

    expect(getTask()).toMatchObject({repeat_after: 86_400, repeat_mode: 2});
  });

  it('keeps the wall-clock time, and the server’s instant, after travel', async () => {
    await pullTask({repeat_after: 86_400});
    london.platform.regionalSettingsProvider.updateRegionalSettings({timeZone: 'America/Denver'});
    await completeOnlyReminder(london);

    expect((await getOnlyReminder(london)).dueLocalTime).toBe('18:00');
    expect(getTask().due_date).toBe('2027-01-12T18:00:00Z');
  });
});
