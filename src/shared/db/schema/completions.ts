export const COMPLETION_SCHEMA = [
  // reminder_id is no foreign key: a completion stays in the statistics after its reminder is purged.
  `CREATE TABLE completions (
    id TEXT PRIMARY KEY NOT NULL,
    reminder_id TEXT NOT NULL,
    due_at INTEGER,
    completed_at INTEGER NOT NULL,
    on_time INTEGER NOT NULL,
    reopened_at INTEGER
  )`,
  'CREATE INDEX completions_by_time ON completions (completed_at, id, on_time)',
  'CREATE INDEX completions_by_reminder ON completions (reminder_id, completed_at)',
];
