import {buildCalendar, importIntoNewDevice, importTodo} from './calendarBuilders';

/** A Wednesday. */
const DUE = 'DUE:20270113T180000';

it.each([
  ['FREQ=DAILY', {kind: 'daily'}],
  ['FREQ=DAILY;INTERVAL=3', {kind: 'interval', intervalDays: 3}],
  ['FREQ=DAILY;BYDAY=MO,TU,WE,TH,FR', {kind: 'weekly', weekdays: [1, 2, 3, 4, 5]}],
  ['FREQ=WEEKLY', {kind: 'weekly', weekdays: [3]}],
  ['FREQ=WEEKLY;WKST=SU;BYDAY=SU,WE;', {kind: 'weekly', weekdays: [0, 3]}],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=WE', {kind: 'interval', intervalDays: 14}],
  ['FREQ=MONTHLY', {kind: 'monthly', dayOfMonth: 13}],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', {kind: 'monthly', dayOfMonth: 31}],
  ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', {kind: 'monthly', dayOfMonth: 30}],
  ['FREQ=YEARLY', {kind: 'yearly', month: 1, dayOfMonth: 13}],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1', {kind: 'yearly', month: 2, dayOfMonth: 29}],
])('carries over %s', async (ruleText, repeatRule) => {
  const {reminder, issues} = await importTodo(DUE, `RRULE:${ruleText}`);

  expect(reminder).toMatchObject({notes: '', timing: {date: '2027-01-13', repeatRule}});
  expect(issues).toEqual([]);
});

it.each([
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=366',
  'FREQ=DAILY;BYHOUR=9,18',
  'FREQ=DAILY;INTERVAL=7;BYDAY=TU',
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE',
  'FREQ=MONTHLY;INTERVAL=3',
  'FREQ=MONTHLY;BYDAY=2WE',
  'FREQ=MONTHLY;BYMONTHDAY=1,15',
  'FREQ=MONTHLY;BYMONTHDAY=-2',
  'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1',
  'FREQ=MONTHLY;BYDAY=MO;BYMONTHDAY=0',
  'FREQ=YEARLY;BYMONTH=1,7',
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=YEARLY;BYMONTH=1,7;BYDAY=-1SU;BYSETPOS=40;COUNT=3',
  'FREQ=SOMETIMES',
  'FREQ=DAILY;COUNT=1',
])('reports %s and keeps it in the notes of a one-off', async ruleText => {
  const {reminder, issueKinds} = await importTodo(DUE, `RRULE:${ruleText}`);

  expect(reminder.timing).toEqual({date: '2027-01-13', time: '18:00', repeatRule: null});
  expect(reminder.notes).toBe(`RRULE:${ruleText}`);
  expect(issueKinds).toEqual(['unsupportedRepeat']);
});

it.each([
  ['FREQ=DAILY;COUNT=10', 'repeatEnd'],
  ['FREQ=WEEKLY;UNTIL=20270601T000000Z', 'repeatEnd'],
  ['FREQ=MONTHLY;BYMONTHDAY=31', 'repeatShortMonths'],
])('keeps %s repeating, and reports the difference', async (ruleText, issueKind) => {
  const {reminder, issueKinds} = await importTodo(DUE, `RRULE:${ruleText}`);

  expect(reminder).toMatchObject({repeatRule: expect.anything(), notes: `RRULE:${ruleText}`});
  expect(issueKinds).toEqual([issueKind]);
});

it('does not restart a repeat that has ended', async () => {
  const {reminder} = await importTodo('DUE:20200113T180000', 'RRULE:FREQ=DAILY;UNTIL=20200201');

  expect(reminder.repeatRule).toBeNull();
});

it('reports a rule without a date', async () => {
  const {reminder, issueKinds} = await importTodo('RRULE:FREQ=DAILY');

  expect(reminder.notes).toBe('RRULE:FREQ=DAILY');
  expect(issueKinds).toEqual(['unsupportedRepeat']);
});

it('moves the weekdays when the zone puts the due time on another day', async () => {
  const due = 'DUE;TZID=America/Los_Angeles:20270111T200000';
  const {reminder, issueKinds} = await importTodo(due, 'RRULE:FREQ=WEEKLY;BYDAY=MO,SA');

  expect(reminder.timing).toEqual({
    date: '2027-01-12',
    time: '04:00',
    repeatRule: {kind: 'weekly', weekdays: [0, 2]},
  });
  expect(issueKinds).toEqual(['repeatTimeZone']);
});

it('moves the weekdays of a rule that names the start days', async () => {
  const start = 'DTSTART:20270111T090000';
  const {reminder} = await importTodo(start, DUE, 'RRULE:FREQ=WEEKLY;BYDAY=MO');

  expect(reminder.repeatRule).toEqual({kind: 'weekly', weekdays: [3]});
});

it('keeps the weekdays of a rule that names the due days', async () => {
  const start = 'DTSTART:20270112T090000';
  const {reminder} = await importTodo(start, DUE, 'RRULE:FREQ=WEEKLY;BYDAY=WE');

  expect(reminder.repeatRule).toEqual({kind: 'weekly', weekdays: [3]});
});

it('starts after an excluded first date', async () => {
  const {reminder} = await importTodo(DUE, 'RRULE:FREQ=DAILY', 'EXDATE:20270113T180000');

  expect(reminder.timing.date).toBe('2027-01-14');
});

it('reports a later excluded date', async () => {
  const {reminder, issueKinds} = await importTodo(
    DUE,
    'RRULE:FREQ=DAILY',
    'EXDATE:20270120T180000',
  );

  expect(reminder.notes).toBe('EXDATE:2027-01-20');
  expect(issueKinds).toEqual(['repeatExceptions']);
});

describe('occurrence overrides', () => {
  const importSeries = (ruleText: string, ...overrideLines: string[]) =>
    importIntoNewDevice(
      buildCalendar(
        ['UID:1', 'SUMMARY:Pay rent', 'RECURRENCE-ID:20270113T180000', ...overrideLines],
        ['UID:1', 'SUMMARY:Pay rent', DUE, `RRULE:${ruleText}`],
      ),
    );

  it('advances a rule that the app lacks past its completed occurrences', async () => {
    const {reminders} = await importSeries('FREQ=MONTHLY;INTERVAL=3', DUE, 'STATUS:COMPLETED');

    expect(reminders).toMatchObject([{state: 'todo', timing: {date: '2027-04-13'}}]);
  });

  it('marks a series done when every occurrence is completed', async () => {
    const {reminders} = await importSeries('FREQ=DAILY;COUNT=1', DUE, 'STATUS:COMPLETED');

    expect(reminders).toMatchObject([{state: 'done'}]);
  });

  it('makes a moved occurrence a reminder of its own', async () => {
    const {reminders} = await importSeries('FREQ=WEEKLY', 'DUE:20270115T080000');

    expect(reminders.map(({timing}) => timing.date)).toEqual(['2027-01-20', '2027-01-15']);
  });

  it('ignores an override that changes nothing', async () => {
    const {reminders} = await importSeries('FREQ=WEEKLY', DUE, 'STATUS:NEEDS-ACTION');

    expect(reminders.map(({timing}) => timing.date)).toEqual(['2027-01-13']);
  });
});
