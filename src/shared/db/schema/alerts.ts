const MARK_STALE = `
  DELETE FROM alert_times WHERE reminder_id = NEW.id;
  INSERT INTO alert_times (reminder_id, first_alert_at)
  SELECT NEW.id, 0
  WHERE NEW.state = 'todo' AND NEW.is_accessible = 1 AND NEW.alert_enabled = 1
    AND NEW.due_at IS NOT NULL;`;

export const ALERT_SCHEMA = [
  // The next alert of each series, for each reminder that can alert. No index on reminders gives
  // that order, because an overdue repeat alerts for occurrences later than its due_at.
  // A row with a past time is stale, and the next reconciliation recomputes it.
  `CREATE TABLE alert_times (
    reminder_id TEXT PRIMARY KEY NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    first_alert_at INTEGER,
    early_alert_at INTEGER,
    follow_up_alert_at INTEGER
  ) WITHOUT ROWID`,
  'CREATE INDEX alert_times_by_first ON alert_times (first_alert_at)',
  'CREATE INDEX alert_times_by_early ON alert_times (early_alert_at)',
  'CREATE INDEX alert_times_by_follow_up ON alert_times (follow_up_alert_at)',
  `CREATE TRIGGER alert_times_after_insert AFTER INSERT ON reminders BEGIN ${MARK_STALE} END`,
  `CREATE TRIGGER alert_times_after_update
   AFTER UPDATE OF state, is_accessible, due_at, has_time, due_local_date, due_local_time,
     repeat_rule, alert_enabled, alert_repeat_minutes, early_alert_minutes, snoozed_until
   ON reminders BEGIN ${MARK_STALE} END`,
];
