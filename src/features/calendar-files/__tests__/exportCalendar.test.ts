import fc from 'fast-check';
import ICAL from 'ical.js';
import {createTestDevice} from '../../../../test/createTestDevice';
import {reminderListArbitrary, repeatRuleArbitrary} from '../../../../test/reminderArbitraries';
import {createTimedReminder} from '../../../../test/reminderFactory';
import {importFile, listReminders, saveCalendar} from '../../../../test/transferHelpers';
import {getNextRuleDate, insertReminders, type Reminder} from '../../../entities/reminder';
import {deleteReminder} from '../../delete-reminder';
import {exportCalendar} from '..';
import {encodeRepeatRule} from '../lib/repeatRuleMapping';

const PROPERTY_OPTIONS = {seed: 20270111, numRuns: 40};

it.each([
  ['a date', {}, 'DUE;VALUE=DATE:20270715'],
  ['a one-off time in UTC', {time: '09:00'}, 'DUE:20270715T080000Z'],
  ['a repeat as floating', {time: '09:00', repeatRule: {kind: 'daily'}}, 'DUE:20270715T090000'],
])('writes %s', async (_name, timing, expectedLine) => {
  const device = await createTestDevice();
  await createTimedReminder(device, {date: '2027-07-15', ...timing});

  expect((await saveCalendar(device)).split('\r\n')).toContain(expectedLine);
});

it('leaves out a deleted reminder', async () => {
  const device = await createTestDevice();
  await deleteReminder(device, (await createTimedReminder(device)).id);

  expect(await saveCalendar(device)).not.toContain('VTODO');
});

it('leaves no file behind when the dialog is cancelled', async () => {
  const device = await createTestDevice();
  await createTimedReminder(device);
  device.platform.saveDialog.cancelNextSave();

  expect(await exportCalendar(device)).toBeNull();
  expect(device.platform.fileStore.listPaths()).toEqual([]);
});

it('adds nothing when its own export is imported', async () => {
  const device = await createTestDevice();
  await createTimedReminder(device);

  await importFile(device, await saveCalendar(device));

  expect(await listReminders(device)).toHaveLength(1);
});

it('writes rules whose dates, by ical.js, are the dates of the app', () => {
  const property = fc.property(repeatRuleArbitrary, rule => {
    // ical.js ignores BYSETPOS beside BYMONTHDAY. The next test covers those rules.
    fc.pre(!encodeRepeatRule(rule).includes('BYSETPOS'));
    const startDate = getNextRuleDate(rule, '2027-01-01', '2027-01-01');
    const recurrence = ICAL.Recur.fromString(encodeRepeatRule(rule));
    const iterator = recurrence.iterator(ICAL.Time.fromDateString(startDate));
    for (let date = startDate, index = 0; index < 15; index += 1) {
      expect(iterator.next().toString()).toBe(date);
      date = getNextRuleDate(rule, startDate, date);
    }
  });
  fc.assert(property, {...PROPERTY_OPTIONS, numRuns: 300});
});

it('writes the 30th as the last of the days 28 to 30, so that February is not skipped', () => {
  expect(encodeRepeatRule({kind: 'monthly', dayOfMonth: 30})).toBe(
    'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
  );
});

it('round-trips reminders through a calendar file', async () => {
  const property = fc.asyncProperty(reminderListArbitrary, async (reminders: Reminder[]) => {
    const [source, target] = [await createTestDevice(), await createTestDevice()];
    await insertReminders(source.database, reminders);

    const {issues} = await importFile(target, await saveCalendar(source));

    expect(issues).toEqual([]);
    expect(await listReminders(target)).toEqual(reminders);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
