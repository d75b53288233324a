import {
  buildReminderColumns,
  buildSearchCondition,
  decodeReminderRow,
} from '../../../entities/reminder';
import type {SqlExecutor} from '../../../shared/db';
import {buildNotesExcerpt, findMatchedSubstrings} from '../../../shared/lib';
import type {SqlRow, SqlValue} from '../../../shared/platform';
import {getStartOfDay, toLocalDateTime} from '../../../shared/time';
import type {
  HistoryBatch,
  HistoryCriteria,
  HistoryEntry,
  HistoryFilter,
} from '../model/historyEntry';

export const HISTORY_BATCH_SIZE = 30;

/** The last entry of the previous batch. */
export type HistoryCursor = Pick<HistoryEntry, 'completedAt' | 'id'>;

const FILTER_CONDITIONS: Record<HistoryFilter, string> = {
  all: '1',
  onTime: 'on_time = 1',
  late: 'on_time = 0',
};

/** Returns the FROM and WHERE clauses of the entries after `cursor`. */
function buildSource({terms, filter}: HistoryCriteria, cursor: HistoryCursor | null) {
  const conditions = [
    "reopened_at IS NULL AND reminders.state != 'deleted' AND reminders.is_accessible = 1",
    FILTER_CONDITIONS[filter],
  ];
  const parameters: SqlValue[] = [];
  if (terms.length > 0) {
    // The subquery searches each reminder once, not once per completion. The unary plus keeps the
    // scan on the time index, so that it needs no sort and stops at the limit.
    const search = buildSearchCondition(terms);
    conditions.push(`+reminder_id IN (SELECT id FROM reminders WHERE ${search.sql})`);
    parameters.push(...search.parameters);
  }
  if (cursor) {
    conditions.push(
      'completions.completed_at <= ? AND (completions.completed_at < ? OR completions.id < ?)',
    );
    parameters.push(cursor.completedAt, cursor.completedAt, cursor.id);
  }
  // CROSS JOIN makes completions the outer loop.
  const sql = `FROM completions CROSS JOIN reminders ON reminders.id = reminder_id
               WHERE ${conditions.join(' AND ')}`;
  return {sql, parameters};
}

function decodeEntry(row: SqlRow, terms: readonly string[], timeZone: string): HistoryEntry {
  const {title, repeatRule} = decodeReminderRow(row, ['title', 'repeatRule']);
  const completedAt = Number(row.completedAt);
  const notesExcerpt = buildNotesExcerpt({title, notes: String(row.notes ?? '')}, terms);
  return {
    id: String(row.id),
    reminderId: String(row.reminderId),
    completedAt,
    ...toLocalDateTime(completedAt, timeZone),
    onTime: row.onTime === 1,
    title,
    repeatRule,
    notesExcerpt,
    highlights: findMatchedSubstrings(`${title} ${notesExcerpt ?? ''}`, terms),
  };
}

async function countRemainingDayEntries(
  executor: SqlExecutor,
  criteria: HistoryCriteria,
  lastEntry: HistoryEntry,
  timeZone: string,
): Promise<number> {
  const source = buildSource(criteria, lastEntry);
  const [row] = await executor.query<{entryCount: number}>(
    `SELECT COUNT(*) AS entryCount ${source.sql} AND completions.completed_at >= ?`,
    [...source.parameters, getStartOfDay(lastEntry.date, timeZone)],
  );
  return row?.entryCount ?? 0;
}

/** Returns the entries after `cursor`, newest first. */
export async function readHistoryBatch(
  executor: SqlExecutor,
  criteria: HistoryCriteria,
  cursor: HistoryCursor | null,
  timeZone: string,
): Promise<HistoryBatch> {
  const source = buildSource(criteria, cursor);
  const isSearch = criteria.terms.length > 0;
  const rows = await executor.query(
    `SELECT completions.id AS id, reminder_id AS reminderId, on_time AS onTime,
            completions.completed_at AS completedAt,
            ${buildReminderColumns(isSearch ? ['title', 'repeatRule', 'notes'] : ['title', 'repeatRule'])}
     ${source.sql}
     ORDER BY completions.completed_at DESC, completions.id DESC LIMIT ${HISTORY_BATCH_SIZE}`,
    source.parameters,
  );
  const entries = rows.map(row => decodeEntry(row, criteria.terms, timeZone));
  const lastEntry = entries[HISTORY_BATCH_SIZE - 1];
  if (!lastEntry) return {criteria, entries, continuation: null};

  const remainingDayCount = await countRemainingDayEntries(executor, criteria, lastEntry, timeZone);
  return {criteria, entries, continuation: {lastEntry, remainingDayCount}};
}
