import {getNextRuleDate, type RepeatRule} from '../../src/entities/reminder';
import {
  addDays,
  getWeekday,
  toLocalDateTime,
  type LocalDate,
  type LocalTime,
  type TimeContext,
} from '../../src/shared/time';
import type {ReminderSeed} from './seedReminders';

const HISTORY_DAY_COUNT = 56;
/** Oldest first, so that the on-time trend rises. */
const LATE_DAY_COUNTS_BY_WEEK = [5, 5, 4, 4, 2, 3, 1, 0];
const PLANT_WEEKDAYS = [1, 3, 5];

/** Title, days since it was due, days since it was completed, time of completion, and notes. */
const COMPLETED_TASKS: [string, number, number, LocalTime, string?][] = [
  ['Book plane tickets', 0, 0, '08:12', 'Window seat, one checked bag.'],
  ['Order coffee beans', 0, 0, '07:40'],
  ['Back up the laptop', 2, 1, '20:15'],
  ['Take out the recycling', 2, 2, '08:05'],
  ['Buy a birthday card', 2, 2, '12:30'],
  ['Call the garage', 3, 3, '10:05', 'Ask when the new number plate will be ready.'],
  ['Pay the electricity bill', 5, 3, '19:20'],
  ['Collect the parcel', 3, 3, '17:35'],
  ['Send the invoice', 5, 5, '09:48'],
  ['Plan the weekend walk', 5, 5, '21:02'],
  ['Cancel the free trial', 9, 8, '13:10'],
  ['Descale the kettle', 12, 12, '18:25'],
  ['Book a haircut', 18, 18, '11:45'],
  ['Post the parcel', 24, 22, '16:30'],
  ['Test the smoke alarm', 30, 30, '10:20'],
  ['Renew the parking permit', 37, 37, '14:00'],
  ['Get a flu jab', 45, 45, '15:40'],
  ['Change the bed sheets', 52, 51, '09:15'],
];

/** Returns the dates of the history before `today`, oldest first. */
function listPastDates(today: LocalDate): LocalDate[] {
  return Array.from({length: HISTORY_DAY_COUNT}, (_, index) =>
    addDays(today, index - HISTORY_DAY_COUNT),
  );
}

function isCompletedLate(dayIndex: number): boolean {
  return dayIndex % 7 < LATE_DAY_COUNTS_BY_WEEK[Math.floor(dayIndex / 7)]!;
}

function createRepeatingReminders(today: LocalDate, time: LocalTime): ReminderSeed[] {
  const buildTiming = (repeatRule: RepeatRule, dueTime?: LocalTime) => {
    const afterDate = dueTime && dueTime <= time ? today : addDays(today, -1);
    return {dueDate: getNextRuleDate(repeatRule, today, afterDate), dueTime, repeatRule};
  };
  return [
    {
      title: 'Take vitamin D',
      ...buildTiming({kind: 'daily'}, '13:00'),
      pastCompletions: listPastDates(today).map(
        (date, index) => `${date}T${isCompletedLate(index) ? 14 : 12}:${35 + (index % 20)}`,
      ),
    },
    {
      title: 'Water plants',
      notes: 'The fern needs the most. Leave the cactus alone.',
      ...buildTiming({kind: 'weekly', weekdays: PLANT_WEEKDAYS}, '18:00'),
      pastCompletions: listPastDates(today)
        .filter(date => PLANT_WEEKDAYS.includes(getWeekday(date)))
        .map(
          (date, index) =>
            `${date}T${index % 3 === 0 && index < 15 ? '21:40' : `17:${30 + index}`}`,
        ),
    },
    {title: 'Pay rent', ...buildTiming({kind: 'monthly', dayOfMonth: 31})},
  ];
}

function createOpenReminders(today: LocalDate): ReminderSeed[] {
  return [
    {
      title: 'Renew passport',
      notes:
        'Two photos, the old passport and the signed form. Book at https://example.org/passport',
      dueDate: addDays(today, -1),
      dueTime: '17:00',
      attachments: ['sunset.png', 'route.webm', 'what-to-bring.wav'],
    },
    {title: 'Send the meter reading to the landlord', dueDate: today, attachments: ['meter.png']},
    {title: 'Dentist', notes: 'Second floor.', dueDate: addDays(today, 1), dueTime: '09:30'},
    {title: 'Fix the bike light'},
  ];
}

/** Returns reminders in every group, and eight weeks of history that end at `now`. */
export function createSampleReminders({now, timeZone}: TimeContext): ReminderSeed[] {
  const {date: today, time} = toLocalDateTime(now, timeZone);
  const completedReminders = COMPLETED_TASKS.map(
    ([title, daysSinceDue, daysSinceCompletion, completionTime, notes = '']) => {
      const isInFuture = daysSinceCompletion === 0 && completionTime > time;
      return {
        title,
        notes,
        dueDate: addDays(today, -daysSinceDue),
        completedAt: `${addDays(today, -daysSinceCompletion)}T${isInFuture ? time : completionTime}`,
      };
    },
  );
  return [
    ...createOpenReminders(today),
    ...createRepeatingReminders(today, time),
    ...completedReminders,
  ];
}
