import {
  ACTIVE_REMINDER_CONDITION,
  buildReminderColumns,
  buildSearchCondition,
  decodeReminderRow,
  SCHEDULE_FIELDS,
  type Reminder,
} from '../../../entities/reminder';
import type {SqlExecutor} from '../../../shared/db';
import {buildNotesExcerpt} from '../../../shared/lib';
import type {RowSource} from '../../../shared/paging';
import type {SqlRow, SqlValue} from '../../../shared/platform';
import {getDueGroup, getGroupEnd, type DueGroup, type GroupBoundaries} from '../model/dueGroups';

const ROW_FIELDS = [
  'id',
  'title',
  ...SCHEDULE_FIELDS,
  'snoozedUntil',
  'syncState',
  'isReadOnly',
] as const;

export interface ActiveReminder extends Pick<Reminder, (typeof ROW_FIELDS)[number]> {
  rowId: number;
  attachmentCount: number;
  /** Set when a search term matches the notes and not the title. */
  notesExcerpt: string | null;
}

interface SqlRange {
  sql: string;
  parameters: SqlValue[];
}

const DATED_RANGE = {sql: 'due_at IS NOT NULL', parameters: []};
const UNDATED_RANGE = {sql: 'due_at IS NULL', parameters: []};

function decodeActiveReminder(row: SqlRow, terms: readonly string[]): ActiveReminder {
  const fields = decodeReminderRow(row, ROW_FIELDS);
  const notes = row.notes === undefined ? null : String(row.notes);
  return {
    ...fields,
    rowId: Number(row.rowId),
    attachmentCount: Number(row.attachmentCount),
    notesExcerpt: notes === null ? null : buildNotesExcerpt({title: fields.title, notes}, terms),
  };
}

/** Returns the rows after `cursor` that are dated, or undated, as it is. */
function buildRangeAfter({dueAt, rowId}: ActiveReminder): SqlRange {
  if (dueAt === null) return {sql: 'due_at IS NULL AND reminders.rowid > ?', parameters: [rowId]};
  const sql = 'due_at >= ? AND (due_at > ? OR reminders.rowid > ?)';
  return {sql, parameters: [dueAt, dueAt, rowId]};
}

/** Returns the rows up to and including `cursor` that are dated, or undated, as it is. */
function buildRangeUpTo({dueAt, rowId}: ActiveReminder): SqlRange {
  if (dueAt === null) return {sql: 'due_at IS NULL AND reminders.rowid <= ?', parameters: [rowId]};
  const sql = 'due_at <= ? AND (due_at < ? OR reminders.rowid <= ?)';
  return {sql, parameters: [dueAt, dueAt, rowId]};
}

/** Lists dated reminders by due time, then undated ones in order of creation. */
export function createActiveSource(
  executor: SqlExecutor,
  terms: readonly string[],
  boundaries: GroupBoundaries,
): RowSource<ActiveReminder, DueGroup> {
  const search = buildSearchCondition(terms);
  const fromClause = `FROM reminders WHERE ${ACTIVE_REMINDER_CONDITION} AND ${search.sql}`;

  /** Reads `ranges` in turn until `limit`. The index orders each range, but puts undated rows first. */
  async function selectRanges(ranges: SqlRange[], direction: 'ASC' | 'DESC', limit: number) {
    const reminders: ActiveReminder[] = [];
    for (const range of ranges) {
      if (reminders.length === limit) break;
      const rows = await executor.query(
        `SELECT ${buildReminderColumns(terms.length > 0 ? [...ROW_FIELDS, 'notes'] : ROW_FIELDS)},
                reminders.rowid AS rowId,
                (SELECT COUNT(*) FROM attachments WHERE reminder_id = reminders.id) AS attachmentCount
         ${fromClause} AND ${range.sql}
         ORDER BY due_at ${direction}, reminders.rowid ${direction} LIMIT ${limit - reminders.length}`,
        [...search.parameters, ...range.parameters],
      );
      reminders.push(...rows.map(row => decodeActiveReminder(row, terms)));
    }
    return reminders;
  }

  return {
    selectRowsAfter(cursor, limit) {
      const ranges = [cursor ? buildRangeAfter(cursor) : DATED_RANGE];
      if (cursor?.dueAt !== null) ranges.push(UNDATED_RANGE);
      return selectRanges(ranges, 'ASC', limit);
    },
    selectRowsUpTo(cursor, limit) {
      const ranges = [buildRangeUpTo(cursor)];
      if (cursor.dueAt === null) ranges.push(DATED_RANGE);
      return selectRanges(ranges, 'DESC', limit);
    },
    async countSectionRowsAfter(cursor) {
      const range = buildRangeAfter(cursor);
      const groupEnd = getGroupEnd(getDueGroup(cursor.dueAt, boundaries), boundaries);
      const [row] = await executor.query<{rowCount: number}>(
        `SELECT COUNT(*) AS rowCount ${fromClause} AND ${range.sql}
         ${groupEnd === null ? '' : 'AND due_at < ?'}`,
        [...search.parameters, ...range.parameters, ...(groupEnd === null ? [] : [groupEnd])],
      );
      return row?.rowCount ?? 0;
    },
    getSection: ({dueAt}) => getDueGroup(dueAt, boundaries),
    getRowKey: ({id, dueAt}) => `${id}:${dueAt}`,
  };
}
