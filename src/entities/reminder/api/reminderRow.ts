import {foldSearchText} from '../../../shared/lib';
import type {SqlRow, SqlValue} from '../../../shared/platform';
import type {Reminder} from '../model/reminder';

type ReminderField = keyof Reminder;

const COLUMN_BY_FIELD: Record<ReminderField, string> = {
  id: 'id',
  title: 'title',
  notes: 'notes',
  dueAt: 'due_at',
  hasTime: 'has_time',
  dueLocalDate: 'due_local_date',
  dueLocalTime: 'due_local_time',
  repeatRule: 'repeat_rule',
  alertEnabled: 'alert_enabled',
  alertRepeatMinutes: 'alert_repeat_minutes',
  earlyAlertMinutes: 'early_alert_minutes',
  snoozedUntil: 'snoozed_until',
  state: 'state',
  completedAt: 'completed_at',
  completedOnTime: 'completed_on_time',
  undoExpiresAt: 'undo_expires_at',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  remoteId: 'remote_id',
  projectId: 'project_id',
  remoteCreatedAt: 'remote_created_at',
  remoteUpdatedAt: 'remote_updated_at',
  baseSnapshot: 'base_snapshot',
  syncState: 'sync_state',
  isReadOnly: 'is_read_only',
  isAccessible: 'is_accessible',
};

const BOOLEAN_FIELDS: ReadonlySet<ReminderField> = new Set([
  'hasTime',
  'alertEnabled',
  'completedOnTime',
  'isReadOnly',
  'isAccessible',
]);

export const REMINDER_FIELDS = Object.keys(COLUMN_BY_FIELD) as ReminderField[];

export const SCHEDULE_FIELDS = [
  'dueAt',
  'hasTime',
  'dueLocalDate',
  'dueLocalTime',
  'repeatRule',
] as const;

/** Returns the column list of a SELECT whose rows `decodeReminderRow` reads. */
export function buildReminderColumns(fields: readonly ReminderField[]): string {
  return fields.map(field => `reminders.${COLUMN_BY_FIELD[field]} AS ${field}`).join(', ');
}

function decodeValue(field: ReminderField, value: SqlValue): unknown {
  if (value === null) return null;
  if (field === 'repeatRule') return JSON.parse(String(value));
  return BOOLEAN_FIELDS.has(field) ? value === 1 : value;
}

export function decodeReminderRow<Field extends ReminderField>(
  row: SqlRow,
  fields: readonly Field[],
): Pick<Reminder, Field> {
  const entries = fields.map(field => [field, decodeValue(field, row[field] ?? null)]);
  return Object.fromEntries(entries) as Pick<Reminder, Field>;
}

function encodeValue(value: Reminder[ReminderField]): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** Returns the columns of the defined fields, with the search columns that derive from them. */
export function encodeReminderRow(fields: Partial<Reminder>): SqlRow {
  const row: SqlRow = {};
  for (const field of REMINDER_FIELDS) {
    const value = fields[field];
    if (value !== undefined) row[COLUMN_BY_FIELD[field]] = encodeValue(value);
  }
  if (fields.title !== undefined) row.search_title = foldSearchText(fields.title);
  if (fields.notes !== undefined) row.search_notes = foldSearchText(fields.notes);
  return row;
}
