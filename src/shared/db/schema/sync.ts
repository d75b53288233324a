export const SYNC_SCHEMA = [
  // A reminder has at most one operation, so the queue is never longer than the reminder table.
  `CREATE TABLE sync_operations (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    reminder_id TEXT NOT NULL UNIQUE REFERENCES reminders (id) ON DELETE CASCADE,
    op TEXT NOT NULL CHECK (op IN ('create', 'update', 'delete')),
    payload TEXT NOT NULL,
    sent_write TEXT,
    attempts INTEGER NOT NULL,
    last_error TEXT,
    last_error_message TEXT,
    hold_until INTEGER NOT NULL,
    retry_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  'CREATE INDEX sync_operations_by_sent_write ON sync_operations (op) WHERE sent_write IS NOT NULL',
  `CREATE TABLE sync_projects (
    id INTEGER PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    is_archived INTEGER NOT NULL,
    is_read_only INTEGER NOT NULL
  )`,
  `CREATE TABLE sync_conflict_texts (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    reminder_id TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    field TEXT NOT NULL CHECK (field IN ('title', 'notes')),
    text TEXT NOT NULL,
    created_at INTEGER NOT NULL
  )`,
  'CREATE INDEX sync_conflict_texts_by_reminder ON sync_conflict_texts (reminder_id)',
  // Reminders whose task is deleted on the server, and that stay until the user decides.
  `CREATE TABLE sync_missing_reminders (
    reminder_id TEXT PRIMARY KEY NOT NULL REFERENCES reminders (id) ON DELETE CASCADE
  )`,
  // At most one row. It is absent until a first sync with the connected server has completed.
  `CREATE TABLE sync_checkpoint (
    base_url TEXT NOT NULL,
    cursor INTEGER NOT NULL,
    full_pull_at INTEGER NOT NULL,
    count_offset INTEGER NOT NULL
  )`,
  'CREATE UNIQUE INDEX reminders_by_remote_identity ON reminders (remote_id, remote_created_at)',
  'CREATE INDEX reminders_by_access ON reminders (is_accessible, remote_id) WHERE remote_id > 0',
];
