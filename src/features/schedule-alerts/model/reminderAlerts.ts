import {findOpenOccurrence, getNextRuleDate, getOccurrenceKey} from '../../../entities/reminder';
import type {DisplayedNotification} from '../../../shared/platform';
import {addDays, MINUTE_MS, type LocalDate} from '../../../shared/time';
import type {AlertContext, AlertKind, AlertSource, ReminderAlert} from './alert';

export const FOLLOW_UPS_PER_OCCURRENCE = 12;

/** `first`: the due alert of each occurrence, and the snoozed alert. */
export type AlertSeries = 'first' | 'early' | 'followUp';

interface Occurrence {
  key: string;
  /** The time of its due alert. */
  alertAt: number;
}

function getOccurrence(reminder: AlertSource, date: LocalDate, context: AlertContext): Occurrence {
  const time = reminder.dueLocalTime ?? context.defaultAlertTime;
  return {key: date, alertAt: context.convertWallClock({date, time})};
}

/** Yields the current occurrence, then a repeat's occurrences after `afterDate`, without end. */
function* iterateOccurrences(
  reminder: AlertSource,
  afterDate: LocalDate,
  context: AlertContext,
): Generator<Occurrence> {
  const {dueAt, dueLocalDate, repeatRule} = reminder;
  if (dueLocalDate === null) {
    if (dueAt !== null) yield {key: getOccurrenceKey(reminder), alertAt: dueAt};
    return;
  }
  yield getOccurrence(reminder, dueLocalDate, context);
  let date = afterDate > dueLocalDate ? afterDate : dueLocalDate;
  while (repeatRule !== null) {
    date = getNextRuleDate(repeatRule, dueLocalDate, date);
    yield getOccurrence(reminder, date, context);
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

/** A snooze is for the latest occurrence that is due by its end, or else for the current one. */
function findSnoozeAlert(reminder: AlertSource, context: AlertContext): ReminderAlert | null {
  const {snoozedUntil} = reminder;
  if (snoozedUntil === null || snoozedUntil <= context.now) return null;
  let snoozedOccurrence: Occurrence | null = null;
  for (const occurrence of iterateOccurrences(reminder, addDays(context.today, -366), context)) {
    if (occurrence.alertAt === snoozedUntil) return null;
    if (snoozedOccurrence && occurrence.alertAt > snoozedUntil) break;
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
  // Yesterday's occurrence can still have follow-ups today.
  for (const occurrence of iterateOccurrences(reminder, addDays(context.today, -2), context)) {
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
  if (!schedule || schedule.dueAt === null) return null;
  const occurrence =
    schedule.dueLocalDate === null
      ? {key: getOccurrenceKey(schedule), alertAt: schedule.dueAt}
      : getOccurrence(reminder, schedule.dueLocalDate, context);
  const alerts = (['first', 'early', 'followUp'] as const).flatMap(series =>
    buildOccurrenceAlerts(reminder, occurrence, series),
  );
  if (reminder.snoozedUntil !== null) {
    alerts.push(buildSnoozeAlert(reminder, occurrence, reminder.snoozedUntil));
  }
  return alerts.find(alert => alert.id === id) ?? null;
}
