import type {DisplayedNotification, NotificationRequest} from '../../../shared/platform';
import {HOUR_MS} from '../../../shared/time';
import {getEntryTitle} from '../lib/buildRequest';
import {compareAlerts, type PlanEntry, type ReminderAlert} from './alert';
import {isRefillNoticeId} from './planAlerts';
import {STATUS_NOTIFICATION_ID} from './statusNotification';

/** The system rejects a past time, so a trigger is set at least this far ahead. */
export const MIN_TRIGGER_DELAY_MS = 2000;
/** An inexact alarm can be this late. A later trigger has lost its alarm. */
const DELIVERY_TIMEOUT_MS = HOUR_MS;
/** Applies instead after a start or a permission change, which can both follow a loss of alarms. */
const DELIVERY_TIMEOUT_AFTER_LOSS_MS = 5000;
/** Android discards new notifications of an app that already shows 50. */
const MAX_DISPLAYED_COUNT = 40;

interface TriggerDiffInput {
  plan: readonly PlanEntry[];
  /** Open alerts whose time has come, and that the system has not delivered. */
  lateAlerts: readonly ReminderAlert[];
  scheduled: readonly NotificationRequest[];
  now: number;
  isForeground: boolean;
  /** Writes unchanged triggers too. */
  overwritesAll: boolean;
}

function getOccurrenceId({target}: ReminderAlert): string {
  return `${target.reminderId}/${target.occurrenceKey}`;
}

/**
 * Late alerts all fire at once. Keeps each due and snoozed alert, and for an occurrence that has
 * neither, only the newest of its early and repeated alerts.
 */
export function removeRedundantAlerts(lateAlerts: readonly ReminderAlert[]): ReminderAlert[] {
  const isFirstAlert = ({kind}: ReminderAlert) => kind === 'due' || kind === 'snooze';
  const firstAlerts = lateAlerts.filter(isFirstAlert);
  const extraAlerts = lateAlerts.filter(alert => !isFirstAlert(alert)).sort(compareAlerts);
  const extraByOccurrence = new Map(extraAlerts.map(alert => [getOccurrenceId(alert), alert]));
  firstAlerts.forEach(alert => extraByOccurrence.delete(getOccurrenceId(alert)));
  return [...firstAlerts, ...extraByOccurrence.values()];
}

/** No id is both cancelled and written: Android would apply the two in any order. */
export function diffTriggers(input: TriggerDiffInput): {
  idsToCancel: string[];
  entriesToWrite: PlanEntry[];
} {
  const {plan, lateAlerts, scheduled, now, isForeground, overwritesAll} = input;
  const triggerById = new Map(scheduled.map(trigger => [trigger.id, trigger]));
  const keptIds = new Set([
    STATUS_NOTIFICATION_ID,
    ...[...plan, ...lateAlerts].map(entry => entry.id),
  ]);

  const isUndeliveredNotice = ({id, fireAt}: NotificationRequest) =>
    isRefillNoticeId(id) && fireAt <= now && !isForeground;

  const timeoutMs = overwritesAll ? DELIVERY_TIMEOUT_AFTER_LOSS_MS : DELIVERY_TIMEOUT_MS;
  // Overwriting a trigger while the system delivers it would alert twice.
  const isBeingDelivered = (trigger: NotificationRequest | undefined) =>
    trigger !== undefined &&
    trigger.fireAt > now - timeoutMs &&
    trigger.fireAt <= now + MIN_TRIGGER_DELAY_MS;

  function needsWrite(entry: PlanEntry): boolean {
    const trigger = triggerById.get(entry.id);
    if (trigger?.fireAt !== entry.fireAt || trigger.title !== getEntryTitle(entry)) return true;
    return overwritesAll && !isBeingDelivered(trigger);
  }

  return {
    idsToCancel: scheduled
      .filter(trigger => !keptIds.has(trigger.id) && !isUndeliveredNotice(trigger))
      .map(trigger => trigger.id),
    entriesToWrite: [
      ...lateAlerts.filter(alert => !isBeingDelivered(triggerById.get(alert.id))),
      ...plan.filter(needsWrite),
    ],
  };
}

/**
 * Returns the displayed notifications to withdraw. Each open occurrence keeps its newest one.
 * `openAlerts` are the alerts of those in `displayed` whose occurrence is still open.
 */
export function listObsoleteIds(
  displayed: readonly DisplayedNotification[],
  openAlerts: readonly ReminderAlert[],
  isForeground: boolean,
): string[] {
  const newestAlertByOccurrence = new Map(
    [...openAlerts].sort(compareAlerts).map(alert => [getOccurrenceId(alert), alert]),
  );
  const keptIds = [...newestAlertByOccurrence.values()]
    .sort(compareAlerts)
    .slice(-MAX_DISPLAYED_COUNT)
    .map(alert => alert.id);
  return displayed
    .filter(({id, target}) =>
      target ? !keptIds.includes(id) : isForeground && isRefillNoticeId(id),
    )
    .map(notification => notification.id);
}
