import {IANAZone} from 'luxon';
import {
  buildReminder,
  buildSchedule,
  insertReminders,
  type Reminder,
} from '../../../entities/reminder';
import {addDays, getDateParts, MINUTE_MS} from '../../../shared/time';
import {moveReminder} from '../../reschedule-reminder';
import {
  addReminder,
  createPermittedDevice,
  DAILY,
  getScheduled,
  parseUtc,
} from '../../../../test/alertFixtures';

const FIRST_DUE_AT = parseUtc('2027-01-11 10:00');

/** Ten minutes apart. The soonest is inserted last. */
function buildOneOffs(count: number) {
  return Array.from({length: count}, (_, index) =>
    buildReminder({
      title: `Task ${index}`,
      createdAt: 0,
      hasTime: true,
      dueAt: FIRST_DUE_AT + index * 10 * MINUTE_MS,
    }),
  ).reverse();
}

function buildOverdueRepeats(count: number) {
  const schedules = Array.from({length: 100}, (_, index) => {
    const timing = {
      date: addDays('2026-06-01', index),
      time: `${10 + (index % 12)}:15`,
      repeatRule: DAILY,
    };
    return buildSchedule(timing, 'Europe/London');
  });
  return Array.from({length: count}, (_, index) =>
    buildReminder({title: `Repeat ${index}`, createdAt: 0, ...schedules[index % 100]}),
  );
}

/** Spread over the year, and all ignored since 2025. */
function buildOverdueBirthdays(count: number) {
  return Array.from({length: count}, (_, index) => {
    const date = addDays('2025-01-01', index % 365);
    const {month, day: dayOfMonth} = getDateParts(date);
    const timing = {date, time: null, repeatRule: {kind: 'yearly', month, dayOfMonth}};
    return buildReminder({title: 'Birthday', createdAt: 0, ...buildSchedule(timing, 'UTC')});
  });
}

function buildKeepAlertingRepeats(count: number) {
  const options = {alertRepeatMinutes: 60, earlyAlertMinutes: 1440};
  return buildOverdueRepeats(count).map(reminder => ({...reminder, ...options}));
}

async function createSeededDevice(reminders: Reminder[], options = {}) {
  const device = await createPermittedDevice(options);
  await device.commitChange(transaction => insertReminders(transaction, reminders), 'system');
  await device.session.waitForIdle();
  return device;
}

it('plans the soonest of 5,000 dated reminders within the cap', async () => {
  const device = await createSeededDevice(buildOneOffs(5000));
  expect(getScheduled(device).map(request => request.title)).toEqual([
    ...Array.from({length: 49}, (_, index) => `Task ${index}`),
    'Open Bitbell to keep alerts coming',
  ]);
});

it('touches only the changed triggers when one of 5,000 reminders moves', async () => {
  const reminders = buildOneOffs(5000);
  const device = await createSeededDevice(reminders);
  const {calls} = device.platform.notificationScheduler;
  const previousTriggers = getScheduled(device);
  calls.length = 0;

  await moveReminder(device, reminders.at(-1).id, '2027-06-01');
  await device.session.waitForIdle();

  expect(calls).toMatchObject([
    {method: 'cancelScheduled', argument: [previousTriggers[0].id, previousTriggers[49].id]},
    {method: 'schedule', argument: {title: 'Task 49'}},
    {method: 'schedule', argument: {title: 'Open Bitbell to keep alerts coming'}},
  ]);
});

it('plans the other alerts beside a repeat that runs past the year 9999', async () => {
  const timing = {date: '9999-12-30', time: '09:00', repeatRule: DAILY};
  const repeat = buildReminder({title: 'Never', createdAt: 0, ...buildSchedule(timing, 'UTC')});

  const device = await createSeededDevice([repeat, ...buildOneOffs(1)]);

  expect(getScheduled(device).map(request => request.title)).toEqual(['Task 0', 'Never']);
});

async function measureChange(reminders: Reminder[], options = {}) {
  const device = await createSeededDevice(reminders, options);
  device.platform.sqlDriver.resetCounters();
  await addReminder(device, {date: '2029-01-11', time: '09:30'});
  return device.platform.sqlDriver.getCounters();
}

it('reads as many rows for a change among 10,000 reminders as among 400', async () => {
  const buildReminders = count => [...buildOneOffs(count / 2), ...buildOverdueRepeats(count / 2)];
  expect(await measureChange(buildReminders(10_000))).toEqual(
    await measureChange(buildReminders(400)),
  );
});

it.each([
  ['ignored yearly repeats', buildOverdueBirthdays, {}],
  ['repeats with early and repeated alerts', buildKeepAlertingRepeats, {}],
  [
    'repeats on a daylight saving day',
    buildOverdueRepeats,
    {timestamp: parseUtc('2027-03-28 00:30')},
  ],
])('reads no more rows among 4,000 %s than among 400', async (_, buildReminders, options) => {
  const smallerCounts = await measureChange(buildReminders(400), options);
  const largerCounts = await measureChange(buildReminders(4000), options);
  expect(largerCounts.returnedRowCount).toBeLessThanOrEqual(smallerCounts.returnedRowCount);
});

it('scans no table for a change', async () => {
  const device = await createSeededDevice(buildOverdueRepeats(400));
  const {sqlDriver} = device.platform;
  const statements = [];
  sqlDriver.subscribe(statement => statements.push(statement));
  await addReminder(device, {date: '2027-01-11', time: '09:30'});

  const steps = statements
    .filter(({sql}) => sql.includes('alert_enabled = 1'))
    .flatMap(({sql, parameters}) => sqlDriver.query(`EXPLAIN QUERY PLAN ${sql}`, parameters))
    .map(step => step.detail);
  expect(steps.filter(step => /SCAN reminders|reminders_by_due/.test(step))).toEqual([]);
});

it('looks up few zone offsets for a change among overdue repeats', async () => {
  const device = await createSeededDevice(buildOverdueRepeats(2000));
  const lookUpOffset = jest.spyOn(IANAZone.prototype, 'offset');
  await addReminder(device, {date: '2027-01-11', time: '09:30'});
  expect(lookUpOffset.mock.calls.length).toBeLessThan(20);
  lookUpOffset.mockRestore();
});
