import fc from 'fast-check';
import {isCompletedOnTime} from '../src/entities/completion';
import {
  ALERT_REPEAT_CHOICES_MINUTES,
  buildReminder,
  buildSchedule,
  EARLY_ALERT_CHOICES_MINUTES,
  normalizeNotes,
  normalizeTitle,
} from '../src/entities/reminder';
import {addDays, getDateParts} from '../src/shared/time';

const SPECIAL_TEXTS = ['\\', '\\n', ';', ',', ':', '"', '\n', ' ', '\nEND:VTODO\n', '🥛', 'שלום'];

const textArbitrary = fc.string({
  unit: fc.oneof(fc.string({unit: 'grapheme', maxLength: 4}), fc.constantFrom(...SPECIAL_TEXTS)),
  maxLength: 15,
  size: 'max',
});

const dateArbitrary = fc.nat(1500).map(dayCount => addDays('2026-01-01', dayCount));
const timeArbitrary = fc
  .nat(1439)
  .map(minutes => new Date(minutes * 60_000).toISOString().slice(11, 16));

/** Whole seconds before the test device's clock. */
const pastTimestampArbitrary = fc
  .nat(30_000_000)
  .map(seconds => Date.UTC(2026, 0) + seconds * 1000);

export const repeatRuleArbitrary = fc.oneof(
  fc.constant({kind: 'daily'}),
  fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}).map(weekdays => ({kind: 'weekly', weekdays})),
  fc.integer({min: 1, max: 31}).map(dayOfMonth => ({kind: 'monthly', dayOfMonth})),
  fc.integer({min: 2, max: 365}).map(intervalDays => ({kind: 'interval', intervalDays})),
  fc.oneof(dateArbitrary, fc.constant('2028-02-29')).map(date => {
    const {month, day} = getDateParts(date);
    return {kind: 'yearly', month, dayOfMonth: day};
  }),
);

const reminderArbitrary = fc
  .record({
    id: fc.uuid({version: 4}),
    title: textArbitrary.map(normalizeTitle).filter(Boolean),
    notes: textArbitrary.map(normalizeNotes),
    date: fc.option(dateArbitrary),
    time: fc.option(timeArbitrary, {freq: 2}),
    repeatRule: fc.option(repeatRuleArbitrary, {freq: 2}),
    doneAt: fc.option(pastTimestampArbitrary, {freq: 2}),
    createdAt: pastTimestampArbitrary,
    updatedAt: pastTimestampArbitrary,
    alertEnabled: fc.boolean(),
    alertOptions: fc.record({
      alertRepeatMinutes: fc.constantFrom(null, ...ALERT_REPEAT_CHOICES_MINUTES),
      earlyAlertMinutes: fc.constantFrom(null, ...EARLY_ALERT_CHOICES_MINUTES),
    }),
  })
  .map(({date, time, repeatRule, doneAt, alertOptions, ...fields}) => {
    const schedule = buildSchedule({date, time, repeatRule}, 'Europe/London');
    const isDone = doneAt !== null && schedule.repeatRule === null;
    return buildReminder({
      ...fields,
      ...schedule,
      ...(fields.alertEnabled && date !== null && alertOptions),
      ...(isDone && {
        state: 'done',
        completedAt: doneAt,
        completedOnTime: isCompletedOnTime({dueAt: schedule.dueAt, completedAt: doneAt}, 0),
      }),
    });
  });

/** Unlinked reminders, as a phone in London stores them. */
export const reminderListArbitrary = fc.uniqueArray(reminderArbitrary, {
  minLength: 1,
  selector: ({id}) => id,
});
