import fc from 'fast-check';
import {
  buildReminder,
  buildSchedule,
  EMPTY_TIMING,
  type Reminder,
  type Timing,
} from '../../../entities/reminder';
import {addDays, toTimestamp} from '../../../shared/time';
import {createWallClockConverter} from '../lib/wallClockConverter';
import {createAlertContext, type AlertSettings, type PlanEntry} from '../model/alert';
import {planAlerts} from '../model/planAlerts';
import {DAILY, formatUtc, parseUtc} from '../../../../test/alertFixtures';

const NOW = parseUtc('2027-01-11 09:00');
const TIME_ZONE = 'Europe/London';

function buildSource(timing: Partial<Timing>, fields: Partial<Reminder> = {}) {
  const schedule = buildSchedule({...EMPTY_TIMING, ...timing}, TIME_ZONE);
  return buildReminder({title: 'Water plants', createdAt: NOW, ...schedule, ...fields});
}

function buildSources(count: number, getTiming: (index: number) => Partial<Timing>, fields = {}) {
  return Array.from({length: count}, (_, index) => buildSource(getTiming(index), fields));
}

function buildPlan(reminders: Reminder[], settings: Partial<AlertSettings> = {}) {
  const defaults = {
    now: NOW,
    timeZone: TIME_ZONE,
    defaultAlertTime: '09:30',
    deliveredIds: new Set<string>(),
  };
  return planAlerts(reminders, createAlertContext({...defaults, ...settings}));
}

const formatPlan = (plan: PlanEntry[]) =>
  plan.map(({kind, fireAt}) => `${formatUtc(fireAt)} ${kind}`);
const countKind = (plan: PlanEntry[], kind: string) =>
  plan.filter(entry => entry.kind === kind).length;

describe('due alerts', () => {
  it('alerts at the due time', () => {
    const plan = buildPlan([buildSource({date: '2027-01-11', time: '18:00'})]);
    expect(formatPlan(plan)).toEqual(['2027-01-11 18:00 due']);
  });

  it('alerts for a date-only reminder at the default alert time', () => {
    const plan = buildPlan([buildSource({date: '2027-01-12'})]);
    expect(formatPlan(plan)).toEqual(['2027-01-12 09:30 due']);
  });

  it.each([
    ['a past time', {date: '2027-01-11', time: '08:59'}],
    ['no date', {}],
  ])('plans nothing for %s', (_, timing) => {
    expect(buildPlan([buildSource(timing)])).toEqual([]);
  });

  it('plans the later occurrences of an overdue repeat', () => {
    const repeatRule = {kind: 'interval', intervalDays: 3} as const;
    const plan = buildPlan([buildSource({date: '2026-12-01', time: '08:00', repeatRule})]);
    expect(formatPlan(plan).slice(0, 2)).toEqual(['2027-01-12 08:00 due', '2027-01-15 08:00 due']);
  });

  it('keeps the wall-clock time of a repeat across daylight saving', () => {
    const plan = buildPlan([buildSource({date: '2027-03-27', time: '08:00', repeatRule: DAILY})]);
    expect(formatPlan(plan).slice(0, 2)).toEqual(['2027-03-27 08:00 due', '2027-03-28 07:00 due']);
  });

  it('gives an occurrence the same id in every zone', () => {
    const reminders = [buildSource({date: '2027-01-20', time: '08:00', repeatRule: DAILY})];
    expect(buildPlan(reminders, {timeZone: 'Asia/Tokyo'})[0].id).toBe(buildPlan(reminders)[0].id);
  });
});

describe('early alerts', () => {
  it('alerts before the due alert', () => {
    const plan = buildPlan([buildSource({date: '2027-01-13'}, {earlyAlertMinutes: 1440})]);
    expect(formatPlan(plan)).toEqual(['2027-01-12 09:30 early', '2027-01-13 09:30 due']);
  });

  it('omits an early alert whose time has passed', () => {
    const plan = buildPlan([
      buildSource({date: '2027-01-11', time: '09:30'}, {earlyAlertMinutes: 60}),
    ]);
    expect(formatPlan(plan)).toEqual(['2027-01-11 09:30 due']);
  });

  it('never displaces a first alert of the next day', () => {
    const reminders = buildSources(40, index => ({date: '2027-01-12', time: `08:${10 + index}`}), {
      earlyAlertMinutes: 60,
    });
    expect(countKind(buildPlan(reminders), 'due')).toBe(40);
  });
});

describe('keep alerting', () => {
  it('follows up 12 times at the interval', () => {
    const plan = buildPlan([
      buildSource({date: '2027-01-11', time: '10:00'}, {alertRepeatMinutes: 60}),
    ]);
    const expectedTimes = Array.from(
      {length: 12},
      (_, index) => `2027-01-11 ${11 + index}:00 followUp`,
    );
    expect(formatPlan(plan)).toEqual(['2027-01-11 10:00 due', ...expectedTimes]);
  });

  it("continues yesterday's follow-ups after midnight", () => {
    const reminder = buildSource(
      {date: '2027-01-01', time: '22:00', repeatRule: DAILY},
      {alertRepeatMinutes: 60},
    );
    expect(formatPlan(buildPlan([reminder]))[0]).toBe('2027-01-11 10:00 followUp');
  });

  it("never displaces another reminder's first alert", () => {
    const insistent = buildSources(20, () => ({date: '2027-01-11', time: '10:00'}), {
      alertRepeatMinutes: 5,
    });
    const distant = buildSources(30, index => ({date: addDays('2027-06-01', index)}));
    expect(countKind(buildPlan([...insistent, ...distant]), 'due')).toBe(50);
  });

  it('keeps all follow-ups of the next occurrence in a full plan', () => {
    const insistent = buildSource({date: '2027-01-11', time: '10:00'}, {alertRepeatMinutes: 5});
    const distant = buildSources(80, index => ({date: addDays('2027-06-01', index)}));
    expect(countKind(buildPlan([insistent, ...distant]), 'followUp')).toBe(12);
  });
});

describe('snooze', () => {
  it('alerts at its end', () => {
    const reminder = buildSource(
      {date: '2027-01-10'},
      {snoozedUntil: parseUtc('2027-01-11 09:10')},
    );
    expect(formatPlan(buildPlan([reminder]))).toEqual(['2027-01-11 09:10 snooze']);
  });

  it('silences the follow-ups up to its end', () => {
    const fields = {alertRepeatMinutes: 5, snoozedUntil: parseUtc('2027-01-11 09:10')};
    const plan = buildPlan([buildSource({date: '2027-01-11', time: '09:00'}, fields)]);
    expect(formatPlan(plan).slice(0, 2)).toEqual([
      '2027-01-11 09:10 snooze',
      '2027-01-11 09:15 followUp',
    ]);
  });

  it('leaves a due alert before its end in the plan', () => {
    const reminder = buildSource(
      {date: '2027-01-11', time: '09:05'},
      {snoozedUntil: parseUtc('2027-01-11 10:00')},
    );
    expect(formatPlan(buildPlan([reminder]))).toEqual([
      '2027-01-11 09:05 due',
      '2027-01-11 10:00 snooze',
    ]);
  });

  it('adds no second alert at the time of a due alert', () => {
    const reminder = buildSource(
      {date: '2027-01-10', time: '08:00', repeatRule: DAILY},
      {snoozedUntil: parseUtc('2027-01-12 08:00')},
    );
    expect(countKind(buildPlan([reminder]), 'snooze')).toBe(0);
  });

  it('is for the latest occurrence of an ignored repeat', () => {
    const reminder = buildSource(
      {date: '2027-01-05', time: '08:00', repeatRule: DAILY},
      {snoozedUntil: parseUtc('2027-01-11 09:10')},
    );
    expect(buildPlan([reminder])[0]).toMatchObject({
      kind: 'snooze',
      target: {occurrenceKey: '2027-01-11'},
    });
  });
});

describe('capacity', () => {
  it('holds 50 alerts without a notice', () => {
    const plan = buildPlan(buildSources(50, index => ({date: addDays('2027-01-12', index)})));
    expect(countKind(plan, 'due')).toBe(50);
  });

  it('ends with a notice, a minute after the last alert, when more are due than fit', () => {
    const plan = buildPlan(buildSources(51, index => ({date: addDays('2027-01-12', index)})));
    expect(formatPlan(plan).slice(48)).toEqual(['2027-03-01 09:30 due', '2027-03-01 09:31 refill']);
  });

  it('puts the notice no later than the first omitted alert', () => {
    const plan = buildPlan(buildSources(60, () => ({date: '2027-01-12'})));
    expect(formatPlan(plan).at(-1)).toBe('2027-01-12 09:30 refill');
  });
});

it('converts wall-clock times as toTimestamp does', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Africa/Casablanca',
  );
  const times = fc.constantFrom('00:00', '00:30', '01:30', '02:15', '12:00', '23:30');
  const property = fc.property(zones, fc.nat(730), times, (timeZone, dayOffset, time) => {
    const value = {date: addDays('2027-01-01', dayOffset), time};
    expect(createWallClockConverter(timeZone)(value)).toBe(toTimestamp(value, timeZone));
  });
  fc.assert(property, {seed: 1, numRuns: 3000});
});
