import {
  buildCalendar,
  importIntoNewDevice,
  importTodo,
  readCalendarFixture,
} from './calendarBuilders';

describe('due dates', () => {
  it.each([
    ['a date', 'DUE;VALUE=DATE:20270715', null],
    ['a date without VALUE=DATE', 'DUE:20270715', null],
    ['a floating time', 'DUE:20270715T090000', '09:00'],
    ['a UTC time', 'DUE:20270715T090000Z', '10:00'],
    ['an IANA zone without VTIMEZONE', 'DUE;TZID=America/New_York:20270715T090000', '14:00'],
    ['a quoted zone', 'DUE;TZID="Asia/Tokyo":20270715T090000', '01:00'],
    ['a vendor prefix', 'DUE;TZID=/mozilla.org/20070129_1/Europe/Berlin:20270715T090000', '08:00'],
  ])('reads %s', async (_name, line, time) => {
    const {reminder, issues} = await importTodo(line);

    expect(reminder.timing).toEqual({date: '2027-07-15', time, repeatRule: null});
    expect(issues).toEqual([]);
  });

  it('reports an unknown zone and reads its time as local', async () => {
    const {reminder, issueKinds} = await importTodo('DUE;TZID=Mars Time:20270715T090000');

    expect(reminder).toMatchObject({
      timing: {time: '09:00'},
      notes: expect.stringContaining('Mars'),
    });
    expect(issueKinds).toEqual(['unknownTimeZone']);
  });

  it('reports an impossible date and leaves the reminder undated', async () => {
    const {reminder, issueKinds} = await importTodo('DUE;VALUE=DATE:20270230');

    expect(reminder).toMatchObject({dueAt: null, notes: 'DUE;VALUE=DATE:20270230'});
    expect(issueKinds).toEqual(['unreadableDate']);
  });

  it('reports 31 December 9999 and leaves the reminder undated', async () => {
    const {reminder, issueKinds} = await importTodo('DUE;VALUE=DATE:99991231');

    expect(reminder).toMatchObject({dueAt: null, notes: 'DUE;VALUE=DATE:99991231'});
    expect(issueKinds).toEqual(['unreadableDate']);
  });

  it('takes the start as the due date when there is no other', async () => {
    const {reminder, issueKinds} = await importTodo('DTSTART:20270120T080000');

    expect(reminder.timing).toMatchObject({date: '2027-01-20', time: '08:00'});
    expect(issueKinds).toEqual(['startAsDue']);
  });

  it('adds a duration to the start', async () => {
    const {reminder} = await importTodo('DTSTART:20270120T230000', 'DURATION:PT2H');

    expect(reminder.timing).toMatchObject({date: '2027-01-21', time: '01:00'});
  });

  it('takes the time of the only alarm as the due date', async () => {
    const trigger = 'TRIGGER;VALUE=DATE-TIME:20270120T080000Z';
    const {reminder} = await importTodo('BEGIN:VALARM', trigger, 'END:VALARM');

    expect(reminder.timing).toMatchObject({date: '2027-01-20', time: '08:00'});
  });
});

describe('status', () => {
  it.each([['STATUS:COMPLETED'], ['COMPLETED:20270105T100000Z'], ['PERCENT-COMPLETE:100']])(
    'reads %s as done, with one completion',
    async line => {
      const {reminder, completions} = await importTodo(line);

      expect(reminder.state).toBe('done');
      expect(completions).toHaveLength(1);
    },
  );

  it('keeps a reopened to-do active although it is still at 100%', async () => {
    const {reminder} = await importTodo('STATUS:NEEDS-ACTION', 'PERCENT-COMPLETE:100');

    expect(reminder.state).toBe('todo');
  });

  it('marks a completion after the due time as late', async () => {
    const {completions} = await importTodo('DUE:20270105T090000Z', 'COMPLETED:20270105T100000Z');

    expect(completions).toMatchObject([
      {completedAt: Date.parse('2027-01-05T10:00Z'), onTime: false},
    ]);
  });
});

describe('alarms', () => {
  const buildAlarm = (...lines: string[]) => ['BEGIN:VALARM', ...lines, 'END:VALARM'];

  it('turns an alarm one day before into an early alert', async () => {
    const alarm = buildAlarm('TRIGGER;RELATED=END:-P1D');
    const {reminder} = await importTodo('DUE:20270120T080000Z', ...alarm);

    expect(reminder.earlyAlertMinutes).toBe(1440);
  });

  it('reports an alarm at an offset that the app lacks', async () => {
    const alarm = buildAlarm('TRIGGER;RELATED=END:-PT25M');
    const {issueKinds} = await importTodo('DUE:20270120T080000Z', ...alarm);

    expect(issueKinds).toEqual(['alarm']);
  });

  it('alerts for a to-do without alarms', async () => {
    expect((await importTodo('DUE:20270120T080000Z')).reminder.alertEnabled).toBe(true);
  });
});

describe('text', () => {
  it('keeps all of an overlong title in the notes', async () => {
    const title = '🙂'.repeat(251);
    const {reminders, issueKinds} = await importIntoNewDevice(buildCalendar([`SUMMARY:${title}`]));

    expect(reminders).toMatchObject([{title: `${'🙂'.repeat(249)}…`, notes: title}]);
    expect(issueKinds).toEqual(['longTitle']);
  });

  it('keeps notes whole beyond the limit of the editor', async () => {
    const {reminder} = await importTodo(`DESCRIPTION:${'a'.repeat(20_000)}`);

    expect(reminder.notes).toHaveLength(20_000);
  });

  it('reports notes that it cuts off', async () => {
    const {reminder, issueKinds} = await importTodo(`DESCRIPTION:${'a'.repeat(100_001)}`);

    expect(reminder.notes).toHaveLength(100_000);
    expect(issueKinds).toEqual(['longNotes']);
  });

  it('names a to-do without a summary by its description', async () => {
    const {reminders} = await importIntoNewDevice(buildCalendar(['DESCRIPTION:First\\nSecond']));

    expect(reminders[0].title).toBe('First');
  });

  it('lists a malformed to-do and imports the others', async () => {
    const calendar = buildCalendar(['SUMMARY:Broken', 'no separator'], ['SUMMARY:Whole']);
    const {reminders, issues} = await importIntoNewDevice(calendar);

    expect(reminders.map(({title}) => title)).toEqual(['Whole']);
    expect(issues).toEqual([{kind: 'unreadable', titles: ['Broken']}]);
  });
});

describe('files in the form that other apps write', () => {
  it('reads Tasks.org', async () => {
    const {reminders, issueKinds} = await importIntoNewDevice(readCalendarFixture('tasks-org'));

    expect(reminders).toMatchObject([
      {
        title: 'Water plants',
        timing: {date: '2027-01-13', time: '18:00', repeatRule: {weekdays: [1, 3, 5]}},
      },
      {title: 'Купить молоко 🥛', notes: 'Две бутылки, без лактозы\nИ хлеб\n\nTags: errands, home'},
      {title: 'Café renewal', state: 'done', completedOnTime: false},
    ]);
    expect(issueKinds).toEqual(['details', 'subtask', 'priority']);
  });

  it('reads Nextcloud', async () => {
    const {reminders, issues} = await importIntoNewDevice(readCalendarFixture('nextcloud'));

    expect(reminders).toMatchObject([{timing: {time: '12:00'}, notes: 'Location: Cellar'}]);
    expect(issues).toEqual([
      {kind: 'cancelled', titles: ['Paint the fence']},
      {kind: 'event', titles: ['Team lunch']},
      {kind: 'details', titles: ['Send the meter reading']},
    ]);
  });

  it('reads Thunderbird', async () => {
    const {reminders, completions} = await importIntoNewDevice(readCalendarFixture('thunderbird'));

    expect(reminders).toMatchObject([
      {state: 'todo', timing: {date: '2027-01-12', time: '19:00', repeatRule: {weekdays: [2]}}},
      {dueAt: Date.parse('2027-07-01T08:00Z'), earlyAlertMinutes: 60},
      {repeatRule: null, notes: 'RRULE:FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1'},
    ]);
    expect(completions.map(({onTime}) => onTime)).toEqual([true, false]);
  });

  it('reads Apple Reminders', async () => {
    const {reminders, issues} = await importIntoNewDevice(readCalendarFixture('apple-reminders'));

    expect(reminders).toMatchObject([{dueAt: Date.parse('2027-01-20T14:00Z')}, {dueAt: null}]);
    expect(issues).toEqual([{kind: 'alarm', titles: ['Pick up the parcel']}]);
  });
});
