import fc from 'fast-check';
import {createTestDevice} from '../../../../test/createTestDevice';
import {insertCompletions} from '../../../entities/completion';
import {buildReminder, insertReminders} from '../../../entities/reminder';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../shared/time';
import {readStatistics} from '../api/statisticsQueries';
import {STATISTICS_PERIODS} from '../model/statistics';

const SEED = Number(process.env.SEED ?? 20270111);
const NOW = Date.parse('2027-01-11T09:00:00Z');
const LONDON = {now: NOW, timeZone: 'Europe/London', firstWeekday: 1};

// Santiago and Havana change offset at midnight, and Lord Howe by half an hour.
const TIME_ZONES = [
  'UTC',
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

async function replaceRows({database}, {completions = [], reminders = []}) {
  await database.execute('DELETE FROM completions');
  await database.execute('DELETE FROM reminders');
  await insertCompletions(
    database,
    completions.map((fields, index) => ({
      id: `completion-${index}`,
      reminderId: 'purged',
      dueAt: null,
      onTime: true,
      reopenedAt: null,
      ...fields,
    })),
  );
  await insertReminders(
    database,
    reminders.map(fields => buildReminder({title: 'Untitled', createdAt: 0, ...fields})),
  );
}

/** The formulas over local day numbers from Intl, without SQL or the app's time functions. */
function calculateInMemory({completions, reminders}, period, {now, timeZone, firstWeekday}) {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', {timeZone});
  const getDayNumber = timestamp => Date.parse(dateFormat.format(timestamp)) / DAY_MS;
  const today = getDayNumber(now);
  const completedDays = completions.map(({completedAt, onTime}) => ({
    day: getDayNumber(completedAt),
    onTime,
  }));
  const overdueDays = reminders
    .filter(
      ({state, isAccessible, dueAt}) =>
        state === 'todo' && isAccessible && dueAt !== null && dueAt < now,
    )
    .map(({dueAt}) => getDayNumber(dueAt));

  function countDays(firstDay, lastDay) {
    const isInRange = day => day >= firstDay && day <= lastDay;
    const completed = completedDays.filter(({day}) => isInRange(day));
    return {
      completedCount: completed.length,
      onTimeCount: completed.filter(({onTime}) => onTime).length,
      stillOverdueCount: overdueDays.filter(isInRange).length,
    };
  }

  const weekStart = today - ((new Date(today * DAY_MS).getUTCDay() - firstWeekday + 7) % 7);
  const periodBounds = {
    sevenDays: [today - 6, today],
    thirtyDays: [today - 29, today],
    allTime: [-Infinity, Infinity],
  };
  return {
    period: countDays(...periodBounds[period]),
    days: [6, 5, 4, 3, 2, 1, 0].map(age => countDays(today - age, today - age)),
    weeks: [7, 6, 5, 4, 3, 2, 1, 0].map(age =>
      countDays(weekStart - age * 7, weekStart - age * 7 + 6),
    ),
  };
}

const scenarioArbitrary = fc.integer({min: 0, max: 365 * 24}).chain(hourOffset => {
  const now = NOW + hourOffset * HOUR_MS;
  // Quarter hours and their neighbors hit local midnight in every zone.
  const timestamp = fc
    .tuple(
      fc.oneof(fc.integer({min: -96, max: 96 * 8}), fc.noBias(fc.nat(96 * 70))),
      fc.constantFrom(-1, 0, 1),
    )
    .map(([quarterCount, offsetMs]) => now - quarterCount * 15 * MINUTE_MS + offsetMs);
  return fc.record({
    context: fc.record({
      now: fc.constant(now),
      timeZone: fc.constantFrom(...TIME_ZONES),
      firstWeekday: fc.constantFrom(0, 1, 6),
    }),
    period: fc.constantFrom(...STATISTICS_PERIODS),
    completions: fc.array(
      fc.record({
        completedAt: timestamp,
        onTime: fc.boolean(),
        reopenedAt: fc.option(fc.constant(now)),
      }),
      {minLength: 1, maxLength: 200, size: 'max'},
    ),
    reminders: fc.array(
      fc.record({
        dueAt: fc.option(timestamp),
        state: fc.constantFrom('todo', 'done', 'deleted'),
        isAccessible: fc.boolean(),
      }),
      {maxLength: 100, size: 'max'},
    ),
  });
});

it('equals an in-memory calculation across zones and daylight saving', async () => {
  const device = await createTestDevice();

  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({context, period, ...rows}) => {
      await replaceRows(device, rows);

      const statistics = await readStatistics(device.database, period, context);

      expect(statistics).toMatchObject(calculateInMemory(rows, period, context));
    }),
    {seed: SEED, numRuns: 200},
  );
});

it('counts the whole of a 25-hour day in that day', async () => {
  const device = await createTestDevice();
  const times = ['2027-10-31T00:00:00+01:00', '2027-10-31T23:59:59+00:00'];
  await replaceRows(device, {completions: times.map(time => ({completedAt: Date.parse(time)}))});

  const context = {...LONDON, now: Date.parse('2027-11-01T12:00:00Z')};
  const {days} = await readStatistics(device.database, 'sevenDays', context);

  expect(days.map(day => day.completedCount)).toEqual([0, 0, 0, 0, 0, 2, 0]);
});

it('returns null while nothing has been completed', async () => {
  const device = await createTestDevice();
  await replaceRows(device, {reminders: [{dueAt: NOW - DAY_MS}]});

  expect(await readStatistics(device.database, 'allTime', LONDON)).toBeNull();
});

it('runs the same statements and returns the same row count for 10 and 5,000 completions', async () => {
  const device = await createTestDevice();
  async function measureCounters(length) {
    const completions = Array.from({length}, (_, index) => ({completedAt: NOW - index * HOUR_MS}));
    await replaceRows(device, {completions});
    device.platform.sqlDriver.resetCounters();
    await readStatistics(device.database, 'allTime', LONDON);
    return {...device.platform.sqlDriver.getCounters()};
  }

  expect(await measureCounters(5000)).toEqual(await measureCounters(10));
});
