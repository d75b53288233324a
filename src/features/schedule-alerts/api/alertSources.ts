import {
  ACTIVE_REMINDER_CONDITION,
  buildReminderColumns,
  decodeReminderRow,
} from '../../../entities/reminder';
import {
  buildPlaceholders,
  insertRows,
  MAX_SQL_PARAMETERS,
  readMetadata,
  writeMetadata,
  type Database,
  type SqlExecutor,
} from '../../../shared/db';
import {logError, splitIntoChunks} from '../../../shared/lib';
import type {SqlValue} from '../../../shared/platform';
import {ALERT_SOURCE_FIELDS, type AlertContext, type AlertSource} from '../model/alert';
import {MAX_TRIGGER_COUNT} from '../model/planAlerts';
import {iterateFutureAlerts, type AlertSeries} from '../model/reminderAlerts';

const BASIS_KEY = 'alertTimesBasis';
/** One transaction's share of a large refresh. Screens can read between two of them. */
const REFRESH_PAGE_SIZE = 200;
const TIME_COLUMNS = ['first_alert_at', 'early_alert_at', 'follow_up_alert_at'];

/** What the rows of `alert_times` were computed from, apart from the reminders. */
type Basis = Pick<AlertContext, 'now' | 'timeZone' | 'defaultAlertTime'>;

async function selectSources(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<AlertSource[]> {
  const rows = await executor.query(
    `SELECT ${buildReminderColumns(ALERT_SOURCE_FIELDS)} FROM reminders ${clauses}`,
    parameters,
  );
  return rows.map(row => decodeReminderRow(row, ALERT_SOURCE_FIELDS));
}

/** `comparison` compares each time column with `now`. Each column reads at most `limit` rows. */
function selectByAlertTime(
  executor: SqlExecutor,
  comparison: '<=' | '>',
  now: number,
  limit: number,
): Promise<AlertSource[]> {
  const idQueries = TIME_COLUMNS.map(
    column => `SELECT reminder_id FROM (
      SELECT reminder_id FROM alert_times WHERE ${column} ${comparison} ?
      ORDER BY ${column}, reminder_id LIMIT ${limit})`,
  );
  const parameters = TIME_COLUMNS.map(() => now);
  return selectSources(executor, `WHERE id IN (${idQueries.join(' UNION ALL ')})`, parameters);
}

async function isBasisCurrent(executor: SqlExecutor, context: AlertContext): Promise<boolean> {
  const json = await readMetadata(executor, BASIS_KEY);
  if (json === null) return true;
  const {now, timeZone, defaultAlertTime} = JSON.parse(json) as Basis;
  return (
    now <= context.now &&
    timeZone === context.timeZone &&
    defaultAlertTime === context.defaultAlertTime
  );
}

function buildAlertTimesRow(reminder: AlertSource, context: AlertContext) {
  const getNextTime = (series: AlertSeries) =>
    iterateFutureAlerts(reminder, series, context).next().value?.fireAt ?? null;
  return {
    reminder_id: reminder.id,
    first_alert_at: getNextTime('first'),
    early_alert_at: getNextTime('early'),
    follow_up_alert_at: getNextTime('followUp'),
  };
}

/** Recomputes one page of stale rows, and returns true when more may remain. */
async function refreshStalePage(transaction: SqlExecutor, context: AlertContext) {
  const {now, timeZone, defaultAlertTime} = context;
  if (!(await isBasisCurrent(transaction, context))) {
    await transaction.execute('UPDATE alert_times SET first_alert_at = 0');
  }
  const reminders = await selectByAlertTime(transaction, '<=', now, REFRESH_PAGE_SIZE);
  if (reminders.length === 0) return false;

  await transaction.execute(
    `DELETE FROM alert_times WHERE reminder_id IN (${buildPlaceholders(reminders.length)})`,
    reminders.map(reminder => reminder.id),
  );
  const rows = reminders.map(reminder => buildAlertTimesRow(reminder, context));
  await insertRows(transaction, 'alert_times', rows);
  const basis: Basis = {now, timeZone, defaultAlertTime};
  await writeMetadata(transaction, BASIS_KEY, JSON.stringify(basis));
  return reminders.length >= REFRESH_PAGE_SIZE;
}

/** Returns a bounded set of reminders that includes the owner of each alert that fits the plan. */
export async function listPlanSources(
  database: Database,
  context: AlertContext,
): Promise<AlertSource[]> {
  try {
    for (;;) {
      const sources = await database.runTransaction(async transaction =>
        (await refreshStalePage(transaction, context))
          ? null
          : selectByAlertTime(transaction, '>', context.now, MAX_TRIGGER_COUNT),
      );
      if (sources) return sources;
    }
  } catch (error) {
    // A full disk must not stop alerts, and reading every reminder needs no write.
    logError('Refreshing alert_times', error);
    return selectSources(database, `WHERE ${ACTIVE_REMINDER_CONDITION} AND alert_enabled = 1`);
  }
}

/** Omits the reminders that are done, deleted, hidden or have their alert off. */
export async function findSourcesById(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Map<string, AlertSource>> {
  const sourceById = new Map<string, AlertSource>();
  for (const chunk of splitIntoChunks([...new Set(ids)], MAX_SQL_PARAMETERS)) {
    const sources = await selectSources(
      executor,
      `WHERE id IN (
         SELECT reminder_id FROM alert_times WHERE reminder_id IN (${buildPlaceholders(chunk.length)}))`,
      chunk,
    );
    sources.forEach(source => sourceById.set(source.id, source));
  }
  return sourceById;
}
