import {
  findOpenOccurrence,
  getNextRuleDate,
  getOccurrenceKey,
  isRepeating,
  type Schedule,
} from '../../../entities/reminder';
import type {DisplayedNotification} from '../../../shared/platform';
import {addDays, MINUTE_MS} from '../../../shared/time';
import {
  FOLLOW_UPS_PER_OCCURRENCE,
  type AlertContext,
  type AlertKind,
  type AlertSource,
  type ReminderAlert,
} from './alert';

/** `first`: the due alert of each occurrence, and the snoozed alert. */
export type AlertSeries = 'first' | 'early' | 'followUp';

/** A repeat ends here, because a `LocalDate` cannot express a date after the year 9999. */
const REPEAT_END_DATE = '9998-01-01';

interface Occurrence {
  key: string;
  /** The time of its due alert. */
  alertAt: number;
}

function getOccurrence(schedule: Schedule, context: AlertContext): Occurrence | null {
  const {dueAt, dueLocalDate: date, dueLocalTime} = schedule;
  if (dueAt === null) return null;
  const time = dueLocalTime ?? context.defaultAlertTime;
  const alertAt = date === null ? dueAt : context.convertWallClock({date, time});
  return {key: getOccurrenceKey(schedule), alertAt};
}

/** Yields the open occurrences from yesterday on, since yesterday's can have follow-ups today. */
function* iterateOccurrences(reminder: AlertSource, context: AlertContext): Generator<Occurrence> {
  const yesterday = addDays(context.today, -1);
  const isRecent = reminder.dueLocalDate === null || reminder.dueLocalDate >= yesterday;
  const current = isRecent && getOccurrence(reminder, context);
  if (current) yield current;
  if (!isRepeating(reminder)) return;

  const time = reminder.dueLocalTime ?? context.defaultAlertTime;
  let date = isRecent ? reminder.dueLocalDate : addDays(yesterday, -1);
  while (date < REPEAT_END_DATE) {
    date = getNextRuleDate(reminder.repeatRule, reminder.dueLocalDate, date);
    yield {key: date, alertAt: context.convertWallClock({date, time})};
  }
}

function buildAlert(
  reminder: AlertSource,
  occurrence: Occurrence,
  kind: AlertKind,
  offsetMs: number,
): ReminderAlert {
  const fireAt = occurrence.alertAt + offsetMs;
  // A snooze keeps its instant in a new zone. The other kinds keep their offset.
  const position = kind === 'snooze' ? fireAt : offsetMs / MINUTE_MS;
  return {
    id: [reminder.id, occurrence.key, reminder.dueLocalTime ?? '', kind, position].join('/'),
    kind,
    fireAt,
    reminder,
    target: {reminderId: reminder.id, occurrenceKey: occurrence.key},
  };
}

function listOffsetsMs(reminder: AlertSource, series: AlertSeries): number[] {
  const {earlyAlertMinutes, alertRepeatMinutes} = reminder;
  if (series === 'first') return [0];
  if (series === 'early') return earlyAlertMinutes ? [-earlyAlertMinutes * MINUTE_MS] : [];
  if (!alertRepeatMinutes) return [];
  return Array.from(
    {length: FOLLOW_UPS_PER_OCCURRENCE},
    (_, index) => (index + 1) * alertRepeatMinutes * MINUTE_MS,
  );
}

/** A snooze silences the follow-ups up to its end. It never silences a due alert. */
function buildOccurrenceAlerts(
  reminder: AlertSource,
  occurrence: Occurrence,
  series: AlertSeries,
): ReminderAlert[] {
  const kind = series === 'first' ? 'due' : series;
  const silencedUntil = kind === 'followUp' ? (reminder.snoozedUntil ?? -Infinity) : -Infinity;
  return listOffsetsMs(reminder, series)
    .map(offsetMs => buildAlert(reminder, occurrence, kind, offsetMs))
    .filter(alert => alert.fireAt >= silencedUntil + MINUTE_MS);
}

function buildSnoozeAlert(reminder: AlertSource, occurrence: Occurrence, snoozedUntil: number) {
  return buildAlert(reminder, occurrence, 'snooze', snoozedUntil - occurrence.alertAt);
}

/** A snooze is for the latest recent occurrence that is due by its end, else the current one. */
function findSnoozeAlert(reminder: AlertSource, context: AlertContext): ReminderAlert | null {
  const {snoozedUntil} = reminder;
  if (snoozedUntil === null || snoozedUntil <= context.now) return null;
  let snoozedOccurrence = getOccurrence(reminder, context);
  for (const occurrence of iterateOccurrences(reminder, context)) {
    // The due alert at that same time takes the snooze's place.
    if (occurrence.alertAt === snoozedUntil) return null;
    if (occurrence.alertAt > snoozedUntil) break;
    snoozedOccurrence = occurrence;
  }
  return snoozedOccurrence && buildSnoozeAlert(reminder, snoozedOccurrence, snoozedUntil);
}

/** Yields the future alerts of one series, soonest first. A repeat's series has no end. */
export function* iterateFutureAlerts(
  reminder: AlertSource,
  series: AlertSeries,
  context: AlertContext,
): Generator<ReminderAlert, void> {
  if (listOffsetsMs(reminder, series).length === 0) return;
  let snoozeAlert = series === 'first' ? findSnoozeAlert(reminder, context) : null;
  for (const occurrence of iterateOccurrences(reminder, context)) {
    for (const alert of buildOccurrenceAlerts(reminder, occurrence, series)) {
      if (alert.fireAt <= context.now || context.deliveredIds.has(alert.id)) continue;
      if (snoozeAlert && snoozeAlert.fireAt < alert.fireAt) {
        yield snoozeAlert;
        snoozeAlert = null;
      }
      yield alert;
    }
  }
  if (snoozeAlert) yield snoozeAlert;
}

/** Returns the alert of a notification, or null once its occurrence is closed or has moved. */
export function findOpenAlert(
  reminder: AlertSource,
  {id, target}: DisplayedNotification,
  context: AlertContext,
): ReminderAlert | null {
  const schedule = target && findOpenOccurrence(reminder, target.occurrenceKey, context.timeZone);
  const occurrence = schedule && getOccurrence(schedule, context);
  if (!occurrence) return null;
  const alerts = (['first', 'early', 'followUp'] as const).flatMap(series =>
    buildOccurrenceAlerts(reminder, occurrence, series),
  );
  if (reminder.snoozedUntil !== null) {
    alerts.push(buildSnoozeAlert(reminder, occurrence, reminder.snoozedUntil));
  }
  return alerts.find(alert => alert.id === id) ?? null;
}
