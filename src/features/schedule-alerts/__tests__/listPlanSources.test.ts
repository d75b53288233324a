import fc from 'fast-check';
import {createTestDevice} from '../../../../test/createTestDevice';
import {buildReminder, buildSchedule, insertReminders} from '../../../entities/reminder';
import {addDays, DAY_MS, getToday, MINUTE_MS, toLocalDateTime} from '../../../shared/time';
import {createAlertContext} from '../model/alert';
import {listPlanSources} from '../model/listPlanSources';
import {planAlerts} from '../model/planAlerts';

const buildMostlyNull = values => fc.oneof({weight: 9, arbitrary: fc.constant(null)}, values);
const times = fc.oneof(
  fc.constantFrom('00:00', '01:30', '07:00', '09:00', '12:15', '18:00', '23:59'),
  fc.nat(DAY_MS - 1).map(timestamp => toLocalDateTime(timestamp, 'UTC').time),
);

const repeatRules = fc.oneof(
  fc.constant({kind: 'daily'}),
  fc.record({
    kind: fc.constant('weekly'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
  }),
  fc.record({kind: fc.constant('monthly'), dayOfMonth: fc.integer({min: 1, max: 31})}),
  fc.record({kind: fc.constant('interval'), intervalDays: fc.integer({min: 1, max: 9})}),
);
const infrequentRepeatRules = fc.oneof(
  fc.record({
    kind: fc.constant('yearly'),
    month: fc.integer({min: 1, max: 12}),
    dayOfMonth: fc.integer({min: 1, max: 31}),
  }),
  fc.record({kind: fc.constant('interval'), intervalDays: fc.integer({min: 100, max: 365})}),
);

function buildReminderLists(dayOffset, repeatRule) {
  const reminderFields = fc.record({
    dayOffset,
    time: fc.option(times, {freq: 3}),
    repeatRule,
    earlyAlertMinutes: buildMostlyNull(fc.constantFrom(10, 60, 1440)),
    alertRepeatMinutes: buildMostlyNull(fc.constantFrom(5, 15, 60)),
    snoozeMinutes: buildMostlyNull(fc.integer({min: -60, max: 3000})),
  });
  return fc.array(reminderFields, {maxLength: 900, size: 'max'});
}

const denseReminders = buildReminderLists(
  fc.oneof(fc.integer({min: -30, max: 30}), fc.integer({min: -2, max: 3})),
  fc.oneof(fc.constant(null), repeatRules, infrequentRepeatRules),
);
/** Their plan reaches months or years ahead, across changes of offset. */
const sparseReminders = buildReminderLists(
  fc.integer({min: -3000, max: 900}),
  fc.option(infrequentRepeatRules, {freq: 2}),
);

const scenarios = fc.record({
  offsetChange: fc.constantFrom(
    {timeZone: 'Europe/London', changeAt: Date.parse('2027-03-28T01:00Z')},
    {timeZone: 'Europe/London', changeAt: Date.parse('2027-10-31T01:00Z')},
    {timeZone: 'America/Santiago', changeAt: Date.parse('2027-04-04T03:00Z')},
    {timeZone: 'Australia/Lord_Howe', changeAt: Date.parse('2027-10-02T15:30Z')},
    {timeZone: 'America/Nuuk', changeAt: Date.parse('2027-03-28T01:00Z')},
  ),
  secondsFromChange: fc.oneof(
    fc.integer({min: -3 * 3600, max: 3600}),
    fc.integer({min: -9 * 86_400, max: 9 * 86_400}),
  ),
  defaultAlertTime: times,
  reminders: fc.oneof({weight: 2, arbitrary: denseReminders}, sparseReminders),
  // Before the app has applied a new zone, `dueAt` is still that of the previous one.
  previousZone: buildMostlyNull(fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago')),
  deliveredCount: fc.constantFrom(0, 0, 5, 45),
});

it('gives the plan that reading every reminder gives', async () => {
  const property = fc.asyncProperty(scenarios, async scenario => {
    const {offsetChange, secondsFromChange, defaultAlertTime, reminders, previousZone} = scenario;
    const {timeZone} = offsetChange;
    const now = offsetChange.changeAt + secondsFromChange * 1000;
    const settings = {now, timeZone, defaultAlertTime};
    const {database} = await createTestDevice({timestamp: now, timeZone});
    const today = getToday(settings);
    const rows = reminders.map(({dayOffset, time, repeatRule, snoozeMinutes, ...options}) =>
      buildReminder({
        title: 'Reminder',
        createdAt: 0,
        ...options,
        ...buildSchedule(
          {date: addDays(today, dayOffset), time, repeatRule},
          previousZone ?? timeZone,
        ),
        snoozedUntil: snoozeMinutes && now + snoozeMinutes * MINUTE_MS,
      }),
    );
    await insertReminders(database, rows);
    const firstPlan = planAlerts(rows, createAlertContext({...settings, deliveredIds: new Set()}));
    const deliveredIds = new Set(firstPlan.slice(0, scenario.deliveredCount).map(({id}) => id));
    const context = createAlertContext({...settings, deliveredIds});
    const listPlannedIds = sources => planAlerts(sources, context).map(entry => entry.id);

    expect(listPlannedIds(await listPlanSources(database, context))).toEqual(listPlannedIds(rows));
  });

  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 20270111),
    numRuns: Number(process.env.RUN_COUNT ?? 60),
    endOnFailure: true,
  });
});
