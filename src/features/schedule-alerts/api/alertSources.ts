import {
  ACTIVE_REMINDER_CONDITION,
  buildReminderColumns,
  decodeReminderRow,
} from '../../../entities/reminder';
import {buildPlaceholders, MAX_SQL_PARAMETERS, type SqlExecutor} from '../../../shared/db';
import {splitIntoChunks} from '../../../shared/lib';
import {ALERT_SOURCE_FIELDS, type AlertSource} from '../model/alert';

export const ALERTING_CONDITION = `${ACTIVE_REMINDER_CONDITION} AND alert_enabled = 1`;

/** Omits the reminders that are done, deleted, hidden or have their alert off. */
export async function findSourcesById(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<Map<string, AlertSource>> {
  const sources: AlertSource[] = [];
  for (const chunk of splitIntoChunks([...new Set(ids)], MAX_SQL_PARAMETERS)) {
    // Wrapping the condition keeps SQLite from choosing a state index over the primary key.
    const rows = await executor.query(
      `SELECT ${buildReminderColumns(ALERT_SOURCE_FIELDS)} FROM reminders
       WHERE id IN (${buildPlaceholders(chunk.length)}) AND (${ALERTING_CONDITION}) = 1`,
      chunk,
    );
    sources.push(...rows.map(row => decodeReminderRow(row, ALERT_SOURCE_FIELDS)));
  }
  return new Map(sources.map(source => [source.id, source]));
}
