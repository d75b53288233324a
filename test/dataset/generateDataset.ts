import {ATTACHMENT_DIRECTORY, type Attachment} from '../../src/entities/attachment';
import {isCompletedOnTime, type Completion} from '../../src/entities/completion';
import {
  ALERT_REPEAT_CHOICES_MINUTES,
  buildReminder,
  buildSchedule,
  EARLY_ALERT_CHOICES_MINUTES,
  EMPTY_TIMING,
  type Reminder,
  type RepeatRule,
  type Timing,
} from '../../src/entities/reminder';
import {
  addDays,
  DAY_MS,
  getDateParts,
  getToday,
  getWeekday,
  HOUR_MS,
  type LocalDate,
  type TimeContext,
} from '../../src/shared/time';
import {generateNotes, generateTitle} from './generateText';
import {createRandom, type Random} from '../random';

export interface DatasetSize {
  reminderCount: number;
  completionCount: number;
}

export interface Dataset {
  reminders: Reminder[];
  completions: Completion[];
  attachments: Attachment[];
}

/** Each ten reminders have these kinds, so that every dataset size has the same proportions. */
const KINDS = [
  ...['overdue', 'repeating', 'repeating', 'upcoming', 'upcoming', 'upcoming', 'undated'],
  ...['done', 'done', 'done'],
];
const HISTORY_DURATION_MS = 3 * 365 * DAY_MS;

function generateRepeatRule(random: Random, date: LocalDate): RepeatRule {
  const {month, day: dayOfMonth} = getDateParts(date);
  return random.pickItem<RepeatRule>([
    {kind: 'daily'},
    {kind: 'weekly', weekdays: [getWeekday(date)]},
    {kind: 'weekly', weekdays: [0, 2, 4].map(offset => getWeekday(addDays(date, offset)))},
    {kind: 'monthly', dayOfMonth},
    {kind: 'yearly', month, dayOfMonth},
    {kind: 'interval', intervalDays: random.getInteger(2, 90)},
  ]);
}

function generateTiming(random: Random, kind: string, today: LocalDate): Timing {
  if (kind === 'undated') return EMPTY_TIMING;
  const dayOffsetByKind: Record<string, number> = {
    oldest: -61,
    overdue: -random.getInteger(1, 60),
    repeating: random.getInteger(-3, 14),
    upcoming: random.getInteger(0, 180),
    done: -random.getInteger(2, 1000),
  };
  const date = addDays(today, dayOffsetByKind[kind]);
  const hour = String(random.getInteger(6, 22)).padStart(2, '0');
  return {
    date,
    time: random.hasChance(70) ? `${hour}:${random.pickItem(['00', '15', '30', '45'])}` : null,
    repeatRule: kind === 'repeating' ? generateRepeatRule(random, date) : null,
  };
}

function generateReminder(random: Random, kind: string, context: TimeContext): Reminder {
  return buildReminder({
    id: random.createUuid(),
    title: generateTitle(random),
    notes: generateNotes(random),
    createdAt: context.now - HISTORY_DURATION_MS,
    state: kind === 'done' ? 'done' : 'todo',
    ...buildSchedule(generateTiming(random, kind, getToday(context)), context.timeZone),
    alertEnabled: random.hasChance(90),
    earlyAlertMinutes: random.hasChance(20) ? random.pickItem(EARLY_ALERT_CHOICES_MINUTES) : null,
    alertRepeatMinutes: random.hasChance(5) ? random.pickItem(ALERT_REPEAT_CHOICES_MINUTES) : null,
  });
}

function generateCompletion(random: Random, reminderId: string, dueAt: number): Completion {
  const times = {dueAt, completedAt: dueAt + random.getInteger(-6 * HOUR_MS, 2 * HOUR_MS)};
  const onTime = isCompletedOnTime(times, 0);
  return {id: random.createUuid(), reminderId, ...times, onTime, reopenedAt: null};
}

function generateAttachment(random: Random, {id: reminderId, createdAt}: Reminder): Attachment {
  const id = random.createUuid();
  const localUri = `${ATTACHMENT_DIRECTORY}/${id}.jpg`;
  const file = {localUri, fileName: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 1};
  return {id, reminderId, kind: 'image', createdAt, ...file};
}

/**
 * For one `seed`, the Active list starts with the same reminder at every size. Each done reminder
 * has one completion, and the repeats share the rest, over three years.
 */
export function generateDataset(size: DatasetSize, seed: number, context: TimeContext): Dataset {
  const random = createRandom(seed);
  const reminders = Array.from({length: size.reminderCount}, (_, index) =>
    generateReminder(random, index === 0 ? 'oldest' : KINDS[index % KINDS.length], context),
  );

  const completions = [];
  for (const reminder of reminders.filter(({state}) => state === 'done')) {
    const completion = generateCompletion(random, reminder.id, reminder.dueAt);
    reminder.completedAt = completion.completedAt;
    reminder.completedOnTime = completion.onTime;
    completions.push(completion);
  }
  const repeats = reminders.filter(reminder => reminder.repeatRule !== null);
  while (completions.length < size.completionCount) {
    const dueAt = context.now - random.getInteger(2 * HOUR_MS, HISTORY_DURATION_MS);
    completions.push(generateCompletion(random, random.pickItem(repeats).id, dueAt));
  }
  completions.sort((first, second) => first.completedAt - second.completedAt);

  const attachments = reminders
    .filter((_, index) => index % 19 === 5)
    .map(reminder => generateAttachment(random, reminder));
  return {reminders, completions, attachments};
}
