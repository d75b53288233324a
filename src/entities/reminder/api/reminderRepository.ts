import {insertRows, type SqlExecutor} from '../../../shared/db';
import type {SqlValue} from '../../../shared/platform';
import type {Reminder} from '../model/reminder';
import {
  buildReminderColumns,
  decodeReminderRow,
  encodeReminderRow,
  REMINDER_FIELDS,
} from './reminderRow';

/** Matches the reminders of the Active list. It is the prefix of the `reminders_by_due` index. */
export const ACTIVE_REMINDER_CONDITION = "reminders.state = 'todo' AND reminders.is_accessible = 1";

/** Returns a condition that holds when each term of `parseSearchTerms` is in the title or notes. */
export function buildSearchCondition(terms: readonly string[]): {
  sql: string;
  parameters: string[];
} {
  const termCondition =
    '(instr(reminders.search_title, ?) > 0 OR instr(reminders.search_notes, ?) > 0)';
  return {
    sql: terms.map(() => termCondition).join(' AND ') || '1',
    parameters: terms.flatMap(term => [term, term]),
  };
}

/** `clauses` is the SQL after `FROM reminders`. */
export async function selectReminders(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Reminder[]> {
  const rows = await executor.query(
    `SELECT ${buildReminderColumns(REMINDER_FIELDS)} FROM reminders ${clauses}`,
    parameters,
  );
  return rows.map(row => decodeReminderRow(row, REMINDER_FIELDS));
}

export async function findReminder(executor: SqlExecutor, id: string): Promise<Reminder | null> {
  const [reminder] = await selectReminders(executor, 'WHERE id = ?', [id]);
  return reminder ?? null;
}

export function insertReminders(executor: SqlExecutor, reminders: readonly Reminder[]) {
  return insertRows(executor, 'reminders', reminders.map(encodeReminderRow));
}

export async function updateReminderFields(
  executor: SqlExecutor,
  id: string,
  fields: Partial<Reminder>,
): Promise<void> {
  const row = encodeReminderRow(fields);
  const assignments = Object.keys(row).map(column => `${column} = ?`);
  if (assignments.length === 0) return;
  await executor.execute(`UPDATE reminders SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(row),
    id,
  ]);
}

/** Removes the row and its attachment rows. Its completions stay. */
export function purgeReminder(executor: SqlExecutor, id: string): Promise<void> {
  return executor.execute('DELETE FROM reminders WHERE id = ?', [id]);
}
