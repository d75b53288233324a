import {DateTime} from 'luxon';
import {INEXACT_ALARM_DELAY_MS} from '../../dev/fakes/fakeTriggerStore';
import type {Reminder} from '../../src/entities/reminder';
import type {NotificationRequest} from '../../src/shared/platform';

const DEFAULT_ALERT_TIME = '09:00';
/** A start sets a late inexact alarm again, a few seconds ahead. */
const MAX_INEXACT_DELAY_MS = INEXACT_ALARM_DELAY_MS + 5000;

interface Occurrence {
  reminder: Reminder;
  key: string;
  closedAt: number;
}

interface Period {
  start: number;
  end: number;
}

function matchesRule({repeatRule: rule}: Reminder, date: DateTime, elapsedDays: number): boolean {
  if (elapsedDays === 0) return true;
  if (rule?.kind === 'weekly') return rule.weekdays.includes(date.weekday % 7);
  if (rule?.kind === 'monthly') return date.day === Math.min(rule.dayOfMonth, date.daysInMonth);
  if (rule?.kind === 'interval') return elapsedDays % rule.intervalDays === 0;
  return rule?.kind === 'daily';
}

function listOccurrenceKeys(reminder: Reminder, endAt: number): string[] {
  if (reminder.dueLocalDate === null) return [String(reminder.dueAt)];
  const keys = [];
  let date = DateTime.fromISO(reminder.dueLocalDate, {zone: 'UTC'});
  for (let elapsedDays = 0; date.toMillis() < endAt; elapsedDays += 1) {
    if (matchesRule(reminder, date, elapsedDays)) keys.push(date.toISODate());
    date = date.plus({days: 1});
  }
  return keys;
}

/** Computes the expected alerts without the app's planner, and compares deliveries with them. */
export function createAlertOracle(initialZone: string, endAt: number) {
  const occurrences: Occurrence[] = [];
  const zoneChanges = [{changedAt: -Infinity, timeZone: initialZone}];
  /** The system had lost or misplaced alarms. Alerts of these periods may be off their time. */
  const outages: Period[] = [];
  const inexactPeriods: Period[] = [];

  const findPeriod = (periods: Period[], time: number) =>
    periods.findLast(({start, end}) => start <= time && time <= end);

  function getAlertTime({reminder, key}: Occurrence): number {
    if (reminder.dueLocalDate === null) return reminder.dueAt;
    const wallClock = `${key}T${reminder.dueLocalTime ?? DEFAULT_ALERT_TIME}`;
    const convert = (zone: string) => DateTime.fromISO(wallClock, {zone}).toMillis();
    const change = zoneChanges.findLast(({changedAt, timeZone}) => convert(timeZone) >= changedAt);
    return convert(change.timeZone);
  }

  function findViolation(occurrence: Occurrence, deliveries): string | null {
    const alertAt = getAlertTime(occurrence);
    const outage = findPeriod(outages, alertAt);
    const delayMs = findPeriod(inexactPeriods, alertAt) ? MAX_INEXACT_DELAY_MS : 0;
    const deadline = (outage?.end ?? alertAt) + delayMs;
    const dueTimes = deliveries
      .filter(({request}) => request.body.startsWith('Due'))
      .map(({deliveredAt}) => deliveredAt);

    if (deliveries.some(({deliveredAt}) => deliveredAt > occurrence.closedAt)) return 'closed';
    // After travel east, iOS fires a one-off early. The app then also alerts at the true instant.
    const isOneOff = occurrence.reminder.dueLocalDate === null;
    if (dueTimes.filter(time => !(outage && isOneOff && time < alertAt)).length > 1)
      return 'doubled';
    if (dueTimes.length === 0)
      return deadline < Math.min(occurrence.closedAt, endAt) ? 'missed' : null;
    if (dueTimes[0] > deadline) return 'late';
    return !outage && dueTimes[0] < alertAt ? 'early' : null;
  }

  return {
    outages,
    inexactPeriods,
    addReminder(reminder: Reminder) {
      for (const key of listOccurrenceKeys(reminder, endAt)) {
        occurrences.push({reminder, key, closedAt: Infinity});
      }
    },
    /** Closes the reminder's occurrences before `nextKey`, or all of them without one. */
    closeOccurrences(reminderId: string, closedAt: number, nextKey?: string) {
      for (const occurrence of occurrences) {
        if (occurrence.reminder.id !== reminderId || occurrence.key >= nextKey) continue;
        occurrence.closedAt = Math.min(occurrence.closedAt, closedAt);
      }
    },
    changeZone(changedAt: number, timeZone: string) {
      zoneChanges.push({changedAt, timeZone});
    },
    listViolations(deliveries: {request: NotificationRequest; deliveredAt: number}[]): string[] {
      const deliveriesByOccurrence = new Map();
      for (const delivery of deliveries.filter(({request}) => request.target)) {
        const {reminderId, occurrenceKey} = delivery.request.target;
        const name = `${reminderId} ${occurrenceKey}`;
        deliveriesByOccurrence.set(name, [...(deliveriesByOccurrence.get(name) ?? []), delivery]);
      }
      return occurrences.flatMap(occurrence => {
        const {reminder, key} = occurrence;
        const violation = findViolation(
          occurrence,
          deliveriesByOccurrence.get(`${reminder.id} ${key}`) ?? [],
        );
        const alertTime = violation && new Date(getAlertTime(occurrence)).toISOString();
        return violation
          ? [`${violation}: ${reminder.title}, key=${key}, alertAt=${alertTime}`]
          : [];
      });
    },
  };
}
