import {applyTimeZone, moveReminder, skipOccurrence, undoReschedule} from '..';
import {createTestDevice} from '../../../../test/createTestDevice';
import {createTimedReminder} from '../../../../test/reminderFactory';
import {selectCompletions} from '../../../entities/completion';
import {findReminder, updateReminderFields} from '../../../entities/reminder';

const DAILY = {date: '2027-01-12', time: '08:00', repeatRule: {kind: 'daily'}};

async function readDueAt(device, {id}) {
  return new Date((await findReminder(device.database, id)).dueAt).toISOString();
}

async function changeTimeZone(device, timeZone) {
  device.platform.regionalSettingsProvider.updateRegionalSettings({timeZone});
  await applyTimeZone(device);
}

it('keeps the time of day when the date moves', async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device, {date: '2027-01-10', time: '17:00'});

  await moveReminder(device, reminder.id, '2027-01-12');

  expect(await readDueAt(device, reminder)).toBe('2027-01-12T17:00:00.000Z');
});

it('skips an occurrence without a Completion', async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device, DAILY);

  await skipOccurrence(device, reminder.id, '2027-01-12');

  expect(await readDueAt(device, reminder)).toBe('2027-01-13T08:00:00.000Z');
  expect(await selectCompletions(device.database, '')).toEqual([]);
});

it('skips the named occurrence only once', async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device, DAILY);
  await skipOccurrence(device, reminder.id, '2027-01-12');

  expect(await skipOccurrence(device, reminder.id, '2027-01-12')).toBeNull();
});

it('restores the previous due time on undo', async () => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device, DAILY);

  await undoReschedule(device, await moveReminder(device, reminder.id, '2027-02-01'));

  expect(await readDueAt(device, reminder)).toBe('2027-01-12T08:00:00.000Z');
});

it('restores the snooze on undo', async () => {
  const device = await createTestDevice();
  const {id} = await createTimedReminder(device, {date: '2027-01-11', time: '08:00'});
  const snoozedUntil = Date.parse('2027-01-11T10:00:00Z');
  await updateReminderFields(device.database, id, {snoozedUntil});

  await undoReschedule(device, await moveReminder(device, id, '2027-02-01'));

  expect((await findReminder(device.database, id)).snoozedUntil).toBe(snoozedUntil);
});

it.each([
  ['a repeat keeps its wall-clock time', DAILY, '2027-01-12T13:00:00.000Z'],
  ['a date-only reminder keeps its day', {date: '2027-01-12'}, '2027-01-13T04:59:59.000Z'],
  ['a one-off keeps its instant', {date: '2027-01-12', time: '08:00'}, '2027-01-12T08:00:00.000Z'],
])('after travel to New York, %s', async (_description, timing, expectedDueAt) => {
  const device = await createTestDevice();
  const reminder = await createTimedReminder(device, timing);

  await changeTimeZone(device, 'America/New_York');

  expect(await readDueAt(device, reminder)).toBe(expectedDueAt);
});

it('writes no sync operation for a zone change', async () => {
  const device = await createTestDevice();
  await createTimedReminder(device, DAILY);
  await device.database.execute('DELETE FROM sync_operations');

  await changeTimeZone(device, 'Asia/Tokyo');

  expect(await device.database.query('SELECT * FROM sync_operations')).toEqual([]);
});
