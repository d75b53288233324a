import {readMetadata, writeMetadata, type SqlExecutor} from '../../../shared/db';
import type {NotificationRequest} from '../../../shared/platform';
import {HOUR_MS} from '../../../shared/time';

const TRIGGER_LOG_KEY = 'triggerLog';
/** The largest difference between two zones. */
const RETENTION_MS = 26 * HOUR_MS;

/** The triggers that the app has set. iOS reports no delivery to a closed app, so this tells. */
export type TriggerLog = Pick<NotificationRequest, 'id' | 'fireAt'>[];

export async function readTriggerLog(executor: SqlExecutor): Promise<TriggerLog> {
  const json = await readMetadata(executor, TRIGGER_LOG_KEY);
  return json === null ? [] : (JSON.parse(json) as TriggerLog);
}

/** Writes `log` only when it differs from `storedLog`. */
export async function updateTriggerLog(
  executor: SqlExecutor,
  storedLog: TriggerLog,
  log: TriggerLog,
): Promise<void> {
  const json = JSON.stringify(log.map(({id, fireAt}) => ({id, fireAt})));
  if (json !== JSON.stringify(storedLog)) await writeMetadata(executor, TRIGGER_LOG_KEY, json);
}

/** Returns the recent triggers whose time has come and that the system no longer holds. */
export function listDeliveredTriggers(
  log: TriggerLog,
  scheduled: readonly NotificationRequest[],
  now: number,
): TriggerLog {
  const scheduledIds = new Set(scheduled.map(request => request.id));
  return log.filter(
    ({id, fireAt}) => fireAt <= now && fireAt > now - RETENTION_MS && !scheduledIds.has(id),
  );
}
