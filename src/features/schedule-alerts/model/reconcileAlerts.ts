import {readSettings} from '../../../entities/settings';
import {logError} from '../../../shared/lib';
import type {AppPlatform, DisplayedNotification} from '../../../shared/platform';
import {readDisplayTime, type AppServices, type DisplayTime} from '../../../shared/services';
import {findSourcesById} from '../api/alertSources';
import {listDeliveredTriggers, readTriggerLog, updateTriggerLog} from '../api/triggerLog';
import {buildRequest} from '../lib/buildRequest';
import {createAlertContext, type AlertContext, type PlanEntry, type ReminderAlert} from './alert';
import {
  diffTriggers,
  listObsoleteIds,
  MIN_TRIGGER_DELAY_MS,
  removeRedundantAlerts,
} from './diffNotifications';
import {listPlanSources} from './listPlanSources';
import {MAX_TRIGGER_COUNT, planAlerts} from './planAlerts';
import {findOpenAlert} from './reminderAlerts';
import {takeSkippedAlerts} from './takeSkippedAlerts';

interface ReconcileOptions {
  isForeground: boolean;
  /** Writes unchanged triggers too, because a listed trigger can have lost its alarm. */
  overwritesAll: boolean;
}

interface ReconcileResult {
  plannedCount: number;
  /** The number of triggers that the system refused. */
  failedCount: number;
}

async function listOpenAlerts(
  {database}: AppServices,
  notifications: readonly DisplayedNotification[],
  context: AlertContext,
): Promise<ReminderAlert[]> {
  const reminderIds = notifications.flatMap(({target}) => target?.reminderId ?? []);
  const sourceById = await findSourcesById(database, reminderIds);
  return notifications.flatMap(notification => {
    const source = notification.target && sourceById.get(notification.target.reminderId);
    return (source && findOpenAlert(source, notification, context)) ?? [];
  });
}

/** One refused trigger does not stop the others. Returns the number of refusals. */
async function writeTriggers(
  {clock, notificationScheduler}: AppPlatform,
  entries: readonly PlanEntry[],
  displayTime: DisplayTime,
): Promise<number> {
  const errors: unknown[] = [];
  for (const entry of entries) {
    const fireAt = Math.max(entry.fireAt, clock.getTimestamp() + MIN_TRIGGER_DELAY_MS);
    const request = buildRequest({...entry, fireAt}, displayTime);
    await notificationScheduler.schedule(request).catch(error => errors.push(error));
  }
  if (errors.length > 0) logError(`Scheduling ${errors.length} triggers`, errors[0]);
  return errors.length;
}

/** Makes the system's triggers and displayed notifications match the database. */
export async function reconcileAlerts(
  services: AppServices,
  options: ReconcileOptions,
): Promise<ReconcileResult> {
  const {platform, database} = services;
  const scheduler = platform.notificationScheduler;
  const {defaultAlertTime} = await readSettings(platform.keyValueStore);
  const triggerLog = await readTriggerLog(database);
  const scheduled = await scheduler.listScheduled();
  // Read after the list, so that a trigger that is missing from it has a past time.
  const displayTime = readDisplayTime(platform);
  const {now, timeZone} = displayTime;
  const delivered = listDeliveredTriggers(triggerLog, scheduled, now);
  const deliveredIds = new Set(delivered.map(trigger => trigger.id));
  const context = createAlertContext({now, timeZone, defaultAlertTime, deliveredIds});

  const sources = await database.runTransaction(transaction =>
    listPlanSources(transaction, context),
  );
  let plan = planAlerts(sources, context);
  const plannedIds = new Set(plan.map(entry => entry.id));
  const unplanned = scheduled.filter(trigger => !plannedIds.has(trigger.id));
  const unplannedAlerts = await listOpenAlerts(services, unplanned, context);
  const skippedAlerts = await takeSkippedAlerts(database, triggerLog, context).catch(error => {
    logError('takeSkippedAlerts', error);
    return [];
  });
  const lateAlerts = removeRedundantAlerts([
    ...unplannedAlerts.filter(alert => alert.fireAt <= now),
    ...skippedAlerts,
  ]);
  if (plan.length + lateAlerts.length > MAX_TRIGGER_COUNT) {
    plan = planAlerts(sources, context, MAX_TRIGGER_COUNT - lateAlerts.length);
  }

  const diff = diffTriggers({plan, lateAlerts, scheduled, now, ...options});
  if (diff.idsToCancel.length > 0) await scheduler.cancelScheduled(diff.idsToCancel);
  const failedCount = await writeTriggers(platform, diff.entriesToWrite, displayTime);

  const displayed = await scheduler.listDisplayed();
  const displayedAlerts = await listOpenAlerts(services, displayed, context);
  const obsoleteIds = listObsoleteIds(displayed, displayedAlerts, options.isForeground);
  if (obsoleteIds.length > 0) await scheduler.cancelDisplayed(obsoleteIds);

  await updateTriggerLog(database, triggerLog, [...delivered, ...lateAlerts, ...plan]).catch(
    error => logError('updateTriggerLog', error),
  );
  return {plannedCount: plan.length, failedCount};
}
