import fc from 'fast-check';
import {DateTime} from 'luxon';
import {buildSchedule, getNextOccurrence} from '..';
import {addDays, DAY_MS, toLocalDateTime} from '../../../shared/time';

const LONDON = 'Europe/London';

function listNextOccurrences(timing, count, timeZone = LONDON) {
  const occurrences = [];
  let schedule = buildSchedule({time: null, ...timing}, timeZone);
  while (occurrences.length < count) {
    schedule = getNextOccurrence(schedule, 0, timeZone);
    occurrences.push(toLocalDateTime(schedule.dueAt, timeZone));
  }
  return occurrences;
}

const listNextDates = (timing, count) => listNextOccurrences(timing, count).map(({date}) => date);

describe('examples', () => {
  it('returns to day 31 after a shorter month', () => {
    const timing = {date: '2027-01-31', repeatRule: {kind: 'monthly', dayOfMonth: 31}};

    expect(listNextDates(timing, 3)).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('puts 29 February on the 28th outside leap years', () => {
    const timing = {date: '2028-02-29', repeatRule: {kind: 'yearly', month: 2, dayOfMonth: 29}};

    expect(listNextDates(timing, 4)).toEqual([
      '2029-02-28',
      '2030-02-28',
      '2031-02-28',
      '2032-02-29',
    ]);
  });

  it('applies the rule from a first date that is off the rule', () => {
    const timing = {date: '2027-01-12', repeatRule: {kind: 'weekly', weekdays: [1, 5]}};

    expect(listNextDates(timing, 2)).toEqual(['2027-01-15', '2027-01-18']);
  });

  it('moves a skipped wall-clock time for that occurrence only', () => {
    const timing = {date: '2027-03-27', time: '01:30', repeatRule: {kind: 'daily'}};

    expect(listNextOccurrences(timing, 2).map(({time}) => time)).toEqual(['02:30', '01:30']);
  });

  it('counts an interval from the due date when it is completed late', () => {
    const repeatRule = {kind: 'interval', intervalDays: 10};
    const schedule = buildSchedule({date: '2027-01-01', time: '08:00', repeatRule}, LONDON);

    const next = getNextOccurrence(schedule, Date.parse('2027-01-25T12:00:00Z'), LONDON);

    expect(next.dueLocalDate).toBe('2027-01-31');
  });
});

describe('properties', () => {
  const dayOfMonth = fc.oneof(fc.integer({min: 1, max: 31}), fc.integer({min: 28, max: 31}));
  const scenarios = fc.record({
    timeZone: fc.constantFrom(
      LONDON,
      'America/New_York',
      'America/Santiago',
      'America/Nuuk',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    ),
    date: fc.integer({min: 0, max: 800}).map(offset => addDays('2027-01-01', offset)),
    time: fc.constantFrom(null, '00:00', '00:30', '01:30', '02:15', '08:00', '23:30'),
    repeatRule: fc.oneof(
      fc.constant({kind: 'daily'}),
      fc
        .subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1})
        .map(weekdays => ({kind: 'weekly', weekdays})),
      fc.record({kind: fc.constant('monthly'), dayOfMonth}),
      fc.record({kind: fc.constant('yearly'), month: fc.integer({min: 1, max: 12}), dayOfMonth}),
      fc.record({kind: fc.constant('interval'), intervalDays: fc.integer({min: 1, max: 365})}),
    ),
    delayMinutes: fc.integer({min: -5 * 1440, max: 60 * 1440}),
  });
  const options = {seed: Number(process.env.SEED ?? 20270111), numRuns: 400};

  function matchesRule(rule, day, elapsedDayCount) {
    const isRuleDay = day.day === Math.min(rule.dayOfMonth, day.daysInMonth);
    if (rule.kind === 'weekly') return rule.weekdays.includes(day.weekday % 7);
    if (rule.kind === 'monthly') return isRuleDay;
    if (rule.kind === 'yearly') return isRuleDay && day.month === rule.month;
    return elapsedDayCount % (rule.intervalDays ?? 1) === 0;
  }

  /** The reference implementation: tests every calendar day after the due date. */
  function scanForNextOccurrence(timing, after, timeZone) {
    for (let dayCount = 1; ; dayCount += 1) {
      const day = DateTime.fromISO(timing.date, {zone: 'UTC'}).plus({days: dayCount});
      if (!matchesRule(timing.repeatRule, day, dayCount)) continue;
      const schedule = buildSchedule({...timing, date: day.toISODate()}, timeZone);
      if (schedule.dueAt > after) return schedule;
    }
  }

  it('equals the first match of a day-by-day scan', () => {
    const property = fc.property(scenarios, ({timeZone, delayMinutes, ...timing}) => {
      const schedule = buildSchedule(timing, timeZone);
      const now = schedule.dueAt + delayMinutes * 60_000;

      expect(getNextOccurrence(schedule, now, timeZone)).toEqual(
        scanForNextOccurrence(timing, now, timeZone),
      );
    });

    fc.assert(property, options);
  });

  it('keeps the wall-clock time, except inside a daylight saving gap', () => {
    const property = fc.property(scenarios, ({timeZone, date, time, repeatRule}) => {
      const schedule = buildSchedule({date, time, repeatRule}, timeZone);
      const {dueAt} = getNextOccurrence(schedule, 0, timeZone);
      const getOffset = timestamp => DateTime.fromMillis(timestamp, {zone: timeZone}).offset;
      fc.pre(getOffset(dueAt + DAY_MS) <= getOffset(dueAt - DAY_MS));

      expect(toLocalDateTime(dueAt, timeZone).time).toBe(time ?? '23:59');
    });

    fc.assert(property, options);
  });
});
