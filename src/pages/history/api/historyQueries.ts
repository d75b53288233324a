import {
  buildReminderColumns,
  buildSearchCondition,
  decodeReminderRow,
} from '../../../entities/reminder';
import type {SqlExecutor} from '../../../shared/db';
import {buildNotesExcerpt, findMatchedSubstrings} from '../../../shared/lib';
import type {RowSource} from '../../../shared/paging';
import type {SqlRow, SqlValue} from '../../../shared/platform';
import {getStartOfDay, toLocalDateTime, type LocalDate} from '../../../shared/time';
import type {HistoryCriteria, HistoryEntry, HistoryFilter} from '../model/historyEntry';

const FILTER_CONDITIONS: Record<HistoryFilter, string> = {
  all: '1',
  onTime: 'on_time = 1',
  late: 'on_time = 0',
};

const OLDER_CONDITION =
  'completions.completed_at <= ? AND (completions.completed_at < ? OR completions.id < ?)';
const NOT_OLDER_CONDITION =
  'completions.completed_at >= ? AND (completions.completed_at > ? OR completions.id >= ?)';

/** Returns the parameters of OLDER_CONDITION and of NOT_OLDER_CONDITION. */
const getCursorParameters = ({completedAt, id}: HistoryEntry) => [completedAt, completedAt, id];

/** Returns the FROM and WHERE clauses. */
function buildFromClause({terms, filter}: HistoryCriteria) {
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

/** Lists completions newest first, in sections by the day in `timeZone`. */
export function createHistorySource(
  executor: SqlExecutor,
  criteria: HistoryCriteria,
  timeZone: string,
): RowSource<HistoryEntry, LocalDate> {
  const fromClause = buildFromClause(criteria);
  const isSearch = criteria.terms.length > 0;

  async function selectEntries(
    condition: string,
    parameters: SqlValue[],
    direction: 'ASC' | 'DESC',
    limit: number,
  ) {
    const rows = await executor.query(
      `SELECT completions.id AS id, reminder_id AS reminderId, on_time AS onTime,
              completions.completed_at AS completedAt,
              ${buildReminderColumns(isSearch ? ['title', 'repeatRule', 'notes'] : ['title', 'repeatRule'])}
       ${fromClause.sql} AND ${condition}
       ORDER BY completions.completed_at ${direction}, completions.id ${direction} LIMIT ${limit}`,
      [...fromClause.parameters, ...parameters],
    );
    return rows.map(row => decodeEntry(row, criteria.terms, timeZone));
  }

  return {
    selectRowsAfter: (cursor, limit) =>
      cursor
        ? selectEntries(OLDER_CONDITION, getCursorParameters(cursor), 'DESC', limit)
        : selectEntries('1', [], 'DESC', limit),
    selectRowsUpTo: (cursor, limit) =>
      selectEntries(NOT_OLDER_CONDITION, getCursorParameters(cursor), 'ASC', limit),
    async countSectionRowsAfter(cursor) {
      const [row] = await executor.query<{rowCount: number}>(
        `SELECT COUNT(*) AS rowCount ${fromClause.sql}
         AND ${OLDER_CONDITION} AND completions.completed_at >= ?`,
        [
          ...fromClause.parameters,
          ...getCursorParameters(cursor),
          getStartOfDay(cursor.date, timeZone),
        ],
      );
      return row?.rowCount ?? 0;
    },
    getSection: entry => entry.date,
    getRowKey: entry => entry.id,
  };
}
