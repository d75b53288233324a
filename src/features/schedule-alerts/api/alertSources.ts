import {
  ACTIVE_REMINDER_CONDITION,
  buildReminderColumns,
  decodeReminderRow,
} from '../../../entities/reminder';
import {buildPlaceholders, MAX_SQL_PARAMETERS, type SqlExecutor} from '../../../shared/db';
import {splitIntoChunks} from '../../../shared/lib';
import type {SqlValue} from '../../../shared/platform';
import type {LocalTime} from '../../../shared/time';
import {ALERT_SOURCE_FIELDS, type AlertSource} from '../model/alert';

const ALERTING_CONDITION = `${ACTIVE_REMINDER_CONDITION} AND alert_enabled = 1`;

/** A reminder's current due alert is ahead when its `due_at` is past the threshold for its kind. */
export interface DueThresholds {
  timed: number;
  dateOnly: number;
}

/** Selects the reminders whose rowid one of `rowIdQueries` returns. */
async function selectSources(
  executor: SqlExecutor,
  rowIdQueries: readonly string[],
  parameters: readonly SqlValue[] = [],
): Promise<AlertSource[]> {
  const rows = await executor.query(
    `SELECT ${buildReminderColumns(ALERT_SOURCE_FIELDS)} FROM reminders WHERE rowid IN (
       ${rowIdQueries.map(query => `SELECT * FROM (${query})`).join(' UNION ALL ')})`,
    parameters,
  );
  return rows.map(row => decodeReminderRow(row, ALERT_SOURCE_FIELDS));
}

function buildRowIdQuery(clauses: string): string {
  return `SELECT rowid AS row_id FROM reminders WHERE ${ALERTING_CONDITION} AND ${clauses}`;
}

export function listAllSources(executor: SqlExecutor): Promise<AlertSource[]> {
  return selectSources(executor, [buildRowIdQuery('due_at IS NOT NULL')]);
}

/** Returns the next `limit` timed and the next `limit` date-only reminders. */
export function listUpcomingSources(
  executor: SqlExecutor,
  thresholds: DueThresholds,
  limit: number,
): Promise<AlertSource[]> {
  const queries = [1, 0].map(hasTime =>
    buildRowIdQuery(`has_time = ${hasTime} AND due_at > ? ORDER BY due_at, id LIMIT ${limit}`),
  );
  return selectSources(executor, queries, [thresholds.timed, thresholds.dateOnly]);
}

/** Returns a page of the repeats whose current alert has passed, by time of day from `fromTime`. */
export function listOverdueRepeats(
  executor: SqlExecutor,
  thresholds: DueThresholds,
  {fromTime, defaultAlertTime}: {fromTime: LocalTime; defaultAlertTime: LocalTime},
  {offset, limit}: {offset: number; limit: number},
): Promise<AlertSource[]> {
  const query = buildRowIdQuery(
    `repeat_rule > '' AND due_at <= CAST(CASE has_time WHEN 1 THEN ? ELSE ? END AS INTEGER)
     ORDER BY COALESCE(due_local_time, ?) <= ?, COALESCE(due_local_time, ?), id
     LIMIT ${limit} OFFSET ${offset}`,
  );
  const times = [defaultAlertTime, fromTime, defaultAlertTime];
  return selectSources(executor, [query], [thresholds.timed, thresholds.dateOnly, ...times]);
}

/** Returns the snoozed reminders, and those with early or repeated alerts around `dueRange`. */
export function listSourcesWithExtraAlerts(
  executor: SqlExecutor,
  now: number,
  dueRange: {start: number; end: number},
): Promise<AlertSource[]> {
  const isInRange = 'due_at <= ? AND (due_at >= ? OR repeat_rule IS NOT NULL)';
  const queries = [
    buildRowIdQuery('snoozed_until > ?'),
    buildRowIdQuery(`early_alert_minutes > 0 AND ${isInRange}`),
    buildRowIdQuery(`alert_repeat_minutes > 0 AND ${isInRange}`),
  ];
  const {start, end} = dueRange;
  return selectSources(executor, queries, [now, end, start, end, start]);
}

/** Omits the reminders that are done, deleted, hidden or have their alert off. */
export async function findSourcesById(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Map<string, AlertSource>> {
  const sourceById = new Map<string, AlertSource>();
  for (const chunk of splitIntoChunks([...new Set(ids)], MAX_SQL_PARAMETERS)) {
    // Wrapping the condition keeps SQLite from choosing a state index over the primary key.
    const query = `SELECT rowid AS row_id FROM reminders
      WHERE id IN (${buildPlaceholders(chunk.length)}) AND (${ALERTING_CONDITION}) = 1`;
    const sources = await selectSources(executor, [query], chunk);
    sources.forEach(source => sourceById.set(source.id, source));
  }
  return sourceById;
}
