import {HOUR_MS, MINUTE_MS} from '../../../shared/time';
import {
  compareAlerts,
  type AlertContext,
  type AlertSource,
  type PlanEntry,
  type RefillNotice,
  type ReminderAlert,
} from './alert';
import {iterateFutureAlerts, type AlertSeries} from './reminderAlerts';

/** The entries for first alerts, early alerts and the refill notice. */
export const PLAN_CAPACITY = 50;
/** Follow-ups use the rest. iOS keeps 64 triggers, and the status notification needs one. */
export const MAX_TRIGGER_COUNT = 63;
/** A first alert within this time takes precedence over any early alert. */
const PRIORITY_WINDOW_MS = 36 * HOUR_MS;
const REFILL_ID_PREFIX = 'refill/';

export function isRefillNoticeId(id: string): boolean {
  return id.startsWith(REFILL_ID_PREFIX);
}

/** Merges the series of all reminders, and computes no more occurrences than it returns. */
export function takeNearestAlerts(
  reminders: readonly AlertSource[],
  series: AlertSeries,
  count: number,
  context: AlertContext,
): ReminderAlert[] {
  const cursors: {alert: ReminderAlert; iterator: Iterator<ReminderAlert, void>}[] = [];
  function addCursor(iterator: Iterator<ReminderAlert, void>) {
    const {value: alert} = iterator.next();
    if (alert) cursors.push({alert, iterator});
  }

  reminders.forEach(reminder => addCursor(iterateFutureAlerts(reminder, series, context)));
  const alerts: ReminderAlert[] = [];
  while (alerts.length < count) {
    const nearest = cursors.sort((a, b) => compareAlerts(a.alert, b.alert)).shift();
    if (!nearest) break;
    alerts.push(nearest.alert);
    addCursor(nearest.iterator);
  }
  return alerts;
}

function hasPriority(firstAlert: ReminderAlert, {now}: AlertContext): boolean {
  return firstAlert.fireAt <= now + PRIORITY_WINDOW_MS;
}

/** Returns how many early alerts can rank among the plan's entries and the first omitted alert. */
export function countEarlyAlerts(firstAlerts: ReminderAlert[], context: AlertContext): number {
  return PLAN_CAPACITY + 1 - firstAlerts.filter(alert => hasPriority(alert, context)).length;
}

/** Returns the number of triggers that `rankedCount` first and early alerts leave free. */
export function countFollowUps(rankedCount: number, triggerCount = MAX_TRIGGER_COUNT): number {
  return Math.max(0, triggerCount - Math.min(rankedCount, PLAN_CAPACITY));
}

/** Fires just after the last planned alert, which leaves time to open the app before the next. */
function buildRefillNotice(planned: ReminderAlert[], omitted: ReminderAlert[]): RefillNotice {
  const lastPlannedAt = Math.max(...planned.map(alert => alert.fireAt));
  const laterTimes = omitted.map(alert => alert.fireAt).filter(time => time >= lastPlannedAt);
  const fireAt = Math.min(lastPlannedAt + MINUTE_MS, ...laterTimes);
  return {id: `${REFILL_ID_PREFIX}${fireAt}`, kind: 'refill', fireAt};
}

/**
 * Returns the triggers that the system should hold, soonest first. Follow-ups have entries of their
 * own, so they never displace a first alert. `triggerCount` is the number of free triggers.
 */
export function planAlerts(
  reminders: readonly AlertSource[],
  context: AlertContext,
  triggerCount = MAX_TRIGGER_COUNT,
): PlanEntry[] {
  // The smallest useful plan is one alert and the refill notice.
  const capacity = Math.max(2, Math.min(PLAN_CAPACITY, triggerCount));
  const firstAlerts = takeNearestAlerts(reminders, 'first', capacity + 1, context);
  const earlyCount = countEarlyAlerts(firstAlerts, context);
  const earlyAlerts = takeNearestAlerts(reminders, 'early', earlyCount, context);
  const priorityAlerts = firstAlerts.filter(alert => hasPriority(alert, context));
  const otherAlerts = [...firstAlerts.slice(priorityAlerts.length), ...earlyAlerts];
  const rankedAlerts = [...priorityAlerts, ...otherAlerts.sort(compareAlerts)];

  const isFull = rankedAlerts.length > capacity;
  const planned = isFull ? rankedAlerts.slice(0, capacity - 1) : rankedAlerts;
  const notice = isFull ? buildRefillNotice(planned, rankedAlerts.slice(capacity - 1)) : null;
  const followUpCount = countFollowUps(rankedAlerts.length, triggerCount);
  const followUps = takeNearestAlerts(reminders, 'followUp', followUpCount, context);

  if (notice === null) return [...planned, ...followUps].sort(compareAlerts);
  const earlierFollowUps = followUps.filter(alert => alert.fireAt <= notice.fireAt);
  return [...[...planned, ...earlierFollowUps].sort(compareAlerts), notice];
}
