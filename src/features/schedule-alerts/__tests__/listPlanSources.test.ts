import fc from 'fast-check';
import {createTestDevice} from '../../../../test/createTestDevice';
import {buildReminder, buildSchedule, insertReminders} from '../../../entities/reminder';
import {addDays, DAY_MS, getToday, MINUTE_MS, toLocalDateTime} from '../../../shared/time';
import {listAllSources} from '../api/alertSources';
import {createAlertContext} from '../model/alert';
import {listPlanSources} from '../model/listPlanSources';
import {planAlerts} from '../model/planAlerts';

const rarely = values => fc.oneof({weight: 9, arbitrary: fc.constant(null)}, values);
const times = fc.oneof(
  fc.constantFrom('00:00', '01:30', '07:00', '09:00', '12:15', '18:00', '23:59'),
  fc.nat(DAY_MS - 1).map(timestamp => toLocalDateTime(timestamp, 'UTC').time),
);

const reminderFields = fc.record({
  // The narrow range fills the plan within hours, so that the time of day selects the rows.
  dayOffset: fc.oneof(fc.integer({min: -30, max: 30}), fc.integer({min: -2, max: 2})),
  time: fc.option(times, {freq: 3}),
  repeatRule: fc.constantFrom(
    null,
    null,
    {kind: 'daily'},
    {kind: 'weekly', weekdays: [2]},
    {kind: 'monthly', dayOfMonth: 31},
    {kind: 'interval', intervalDays: 9},
  ),
  earlyAlertMinutes: rarely(fc.constantFrom(10, 60, 1440)),
  alertRepeatMinutes: rarely(fc.constantFrom(5, 15, 60)),
  snoozeMinutes: rarely(fc.integer({min: -60, max: 3000})),
});

const scenarios = fc.record({
  offsetChange: fc.constantFrom(
    {timeZone: 'Europe/London', changeAt: Date.parse('2027-03-28T01:00Z')},
    {timeZone: 'Europe/London', changeAt: Date.parse('2027-10-31T01:00Z')},
    {timeZone: 'America/Santiago', changeAt: Date.parse('2027-04-04T03:00Z')},
    {timeZone: 'Australia/Lord_Howe', changeAt: Date.parse('2027-10-02T15:30Z')},
  ),
  secondsFromChange: fc.oneof(
    fc.integer({min: -3 * 3600, max: 3600}),
    fc.integer({min: -9 * 86_400, max: 9 * 86_400}),
  ),
  defaultAlertTime: times,
  reminders: fc.array(reminderFields, {maxLength: 900, size: 'max'}),
});

it('gives the plan that reading every reminder gives', async () => {
  const property = fc.asyncProperty(scenarios, async scenario => {
    const {offsetChange, secondsFromChange, defaultAlertTime, reminders} = scenario;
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
        ...buildSchedule({date: addDays(today, dayOffset), time, repeatRule}, timeZone),
        snoozedUntil: snoozeMinutes && now + snoozeMinutes * MINUTE_MS,
      }),
    );
    await insertReminders(database, rows);
    const context = createAlertContext({...settings, deliveredIds: new Set()});
    const listPlannedIds = sources => planAlerts(sources, context).map(entry => entry.id);

    expect(listPlannedIds(await listPlanSources(database, context))).toEqual(
      listPlannedIds(await listAllSources(database)),
    );
  });

  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 20270111),
    numRuns: 60,
    endOnFailure: true,
  });
});
