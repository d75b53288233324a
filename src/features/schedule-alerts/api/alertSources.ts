import {
  ACTIVE_REMINDER_CONDITION,
  buildReminderColumns,
  decodeReminderRow,
} from '../../../entities/reminder';
import {buildPlaceholders, MAX_SQL_PARAMETERS, type SqlExecutor} from '../../../shared/db';
import {splitIntoChunks} from '../../../shared/lib';
import type {SqlValue} from '../../../shared/platform';
import {DAY_MS, MINUTE_MS, type LocalTime} from '../../../shared/time';
import {ALERT_SOURCE_FIELDS, FOLLOW_UPS_PER_OCCURRENCE, type AlertSource} from '../model/alert';

const ALERTING_CONDITION = `${ACTIVE_REMINDER_CONDITION} AND alert_enabled = 1`;
/** Exceeds the distance between `dueAt` and any early or repeated alert of its occurrence. */
const EXTRA_ALERT_MARGIN_MS = 2 * DAY_MS + DAY_MS / 12;

/** A reminder's current due alert is ahead when its `due_at` is past the threshold for its kind. */
export interface DueThresholds {
  timed: number;
  dateOnly: number;
}

/** The time from now to the plan's last possible alert. */
export interface PlanWindow {
  now: number;
  /** The time of day of `now`. */
  localTime: LocalTime;
  durationMs: number;
  defaultAlertTime: LocalTime;
}

/**
 * Holds when the time of day of an alert can be in `planWindow`, which is always for a window of a
 * day or more. The two offsets are SQL, in minutes from the due alert to its first and last alert.
 */
function buildTimeOfDayCondition(planWindow: PlanWindow, firstOffset: string, lastOffset: string) {
  const {now, localTime, durationMs, defaultAlertTime} = planWindow;
  const dueDelayMs = `CASE WHEN due_local_date IS NULL THEN due_at - ?
    ELSE (strftime('%s', COALESCE(due_local_time, ?)) - strftime('%s', ?)) * 1000 - ? END`;
  const lastDelayMs = `${dueDelayMs} + (${lastOffset}) * ${MINUTE_MS}`;
  return {
    sql: `((${lastDelayMs}) % ${DAY_MS} + ${DAY_MS}) % ${DAY_MS}
          <= ? + ((${lastOffset}) - (${firstOffset})) * ${MINUTE_MS}`,
    parameters: [now, defaultAlertTime, localTime, now % MINUTE_MS, durationMs],
  };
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

/** Returns a page of the repeats whose current alert has passed, by time of day from now. */
export function listOverdueRepeats(
  executor: SqlExecutor,
  thresholds: DueThresholds,
  planWindow: PlanWindow,
  {offset, limit}: {offset: number; limit: number},
): Promise<AlertSource[]> {
  const {localTime, defaultAlertTime} = planWindow;
  const inWindow = buildTimeOfDayCondition(planWindow, '0', '0');
  const query = buildRowIdQuery(
    `repeat_rule > '' AND due_at <= CAST(CASE has_time WHEN 1 THEN ? ELSE ? END AS INTEGER)
     AND ${inWindow.sql}
     ORDER BY COALESCE(due_local_time, ?) <= ?, COALESCE(due_local_time, ?), id
     LIMIT ${limit} OFFSET ${offset}`,
  );
  const times = [defaultAlertTime, localTime, defaultAlertTime];
  return selectSources(
    executor,
    [query],
    [thresholds.timed, thresholds.dateOnly, ...inWindow.parameters, ...times],
  );
}

/** Returns the snoozed reminders, and those that can have an early or repeated alert in the window. */
export function listSourcesWithExtraAlerts(
  executor: SqlExecutor,
  planWindow: PlanWindow,
): Promise<AlertSource[]> {
  const {now, durationMs} = planWindow;
  const isInRange = 'due_at <= ? AND (due_at >= ? OR repeat_rule IS NOT NULL)';
  const range = [now + durationMs + EXTRA_ALERT_MARGIN_MS, now - EXTRA_ALERT_MARGIN_MS];
  const early = buildTimeOfDayCondition(planWindow, '-early_alert_minutes', '-early_alert_minutes');
  const followUp = buildTimeOfDayCondition(
    planWindow,
    '0',
    `alert_repeat_minutes * ${FOLLOW_UPS_PER_OCCURRENCE}`,
  );
  const queries = [
    buildRowIdQuery('snoozed_until > ?'),
    buildRowIdQuery(`early_alert_minutes > 0 AND ${isInRange} AND ${early.sql}`),
    buildRowIdQuery(`alert_repeat_minutes > 0 AND ${isInRange} AND ${followUp.sql}`),
  ];
  return selectSources(executor, queries, [
    now,
    ...range,
    ...early.parameters,
    ...range,
    ...followUp.parameters,
  ]);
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
