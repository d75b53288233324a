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
import type {SqlRow, SqlValue} from '../../../shared/platform';
import type {DueGroup, GroupBoundaries} from '../model/dueGroups';

export const PAGE_SIZE = 30;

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

/** The last row of the previous page. */
export type PageCursor = Pick<ActiveReminder, 'dueAt' | 'rowId'>;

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

async function selectActiveReminders(
  executor: SqlExecutor,
  terms: readonly string[],
  range: {sql: string; parameters: SqlValue[]},
  limit: number,
): Promise<ActiveReminder[]> {
  const search = buildSearchCondition(terms);
  const rows = await executor.query(
    `SELECT ${buildReminderColumns(terms.length > 0 ? [...ROW_FIELDS, 'notes'] : ROW_FIELDS)},
            reminders.rowid AS rowId,
            (SELECT COUNT(*) FROM attachments WHERE reminder_id = reminders.id) AS attachmentCount
     FROM reminders
     WHERE ${ACTIVE_REMINDER_CONDITION} AND ${range.sql} AND ${search.sql}
     ORDER BY due_at, reminders.rowid LIMIT ${limit}`,
    [...range.parameters, ...search.parameters],
  );
  return rows.map(row => decodeActiveReminder(row, terms));
}

function selectDated(executor: SqlExecutor, terms: readonly string[], cursor: PageCursor | null) {
  const range = cursor
    ? {
        sql: 'due_at >= ? AND (due_at > ? OR reminders.rowid > ?)',
        parameters: [cursor.dueAt, cursor.dueAt, cursor.rowId],
      }
    : {sql: 'due_at IS NOT NULL', parameters: []};
  return selectActiveReminders(executor, terms, range, PAGE_SIZE);
}

/** Returns the next page: dated reminders by due time, then undated ones in order of creation. */
export async function listActiveReminders(
  executor: SqlExecutor,
  terms: readonly string[],
  cursor: PageCursor | null,
): Promise<ActiveReminder[]> {
  const isPastDated = cursor?.dueAt === null;
  const dated = isPastDated ? [] : await selectDated(executor, terms, cursor);
  if (dated.length === PAGE_SIZE) return dated;

  const afterRowId = isPastDated ? cursor.rowId : 0;
  const range = {sql: 'due_at IS NULL AND reminders.rowid > ?', parameters: [afterRowId]};
  const undated = await selectActiveReminders(executor, terms, range, PAGE_SIZE - dated.length);
  return [...dated, ...undated];
}

export async function countActiveReminders(
  executor: SqlExecutor,
  terms: readonly string[],
  {now, startOfTomorrow}: GroupBoundaries,
): Promise<Record<DueGroup, number>> {
  const search = buildSearchCondition(terms);
  const buildCount = (range: string) =>
    `(SELECT COUNT(*) FROM reminders WHERE ${ACTIVE_REMINDER_CONDITION} AND ${range} AND ${search.sql})`;
  const [counts] = await executor.query<Record<DueGroup, number>>(
    `SELECT ${buildCount('due_at < ?')} AS overdue,
            ${buildCount('due_at >= ? AND due_at < ?')} AS today,
            ${buildCount('due_at >= ?')} AS upcoming,
            ${buildCount('due_at IS NULL')} AS undated`,
    [[now], [now, startOfTomorrow], [startOfTomorrow], []].flatMap(rangeParameters => [
      ...rangeParameters,
      ...search.parameters,
    ]),
  );
  if (!counts) throw new Error('The group count query returned no row');
  return counts;
}
