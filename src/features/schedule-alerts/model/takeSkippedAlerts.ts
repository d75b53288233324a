import {readMetadata, writeMetadata, type Database} from '../../../shared/db';
import type {TriggerLog} from '../api/triggerLog';
import {createAlertContext, type AlertContext, type ReminderAlert} from './alert';
import {listPlanSources} from './listPlanSources';
import {planAlerts} from './planAlerts';
import {findOpenAlert} from './reminderAlerts';

const PLAN_TIME_ZONE_KEY = 'planTimeZone';

/**
 * After travel east, returns the due alerts that never had a trigger, are still ahead in the previous
 * zone and have passed in the new one. It records the new zone, so it returns each alert once.
 */
export async function takeSkippedAlerts(
  database: Database,
  triggerLog: TriggerLog,
  context: AlertContext,
): Promise<ReminderAlert[]> {
  const previousZone = await readMetadata(database, PLAN_TIME_ZONE_KEY);
  if (previousZone === context.timeZone) return [];
  await writeMetadata(database, PLAN_TIME_ZONE_KEY, context.timeZone);
  if (previousZone === null) return [];

  const deliveredIds = new Set(triggerLog.map(trigger => trigger.id));
  const previousContext = createAlertContext({...context, timeZone: previousZone, deliveredIds});
  const sources = await database.runTransaction(transaction =>
    listPlanSources(transaction, previousContext),
  );
  return planAlerts(sources, previousContext)
    .flatMap(entry => (entry.kind === 'due' && findOpenAlert(entry.reminder, entry, context)) || [])
    .filter(alert => alert.fireAt <= context.now);
}
