const ALERTING_COLUMNS = 'state, is_accessible, alert_enabled';

/** The indexes through which the alert plan finds the nearest alerts. */
export const ALERT_SCHEMA = [
  `CREATE INDEX reminders_by_alert ON reminders (${ALERTING_COLUMNS}, has_time, due_at, id)`,
  `CREATE INDEX reminders_by_repeat
   ON reminders (${ALERTING_COLUMNS}, repeat_rule, due_at, has_time, due_local_time, id)
   WHERE repeat_rule IS NOT NULL`,
  ...['snoozed_until', 'early_alert_minutes', 'alert_repeat_minutes'].map(
    column => `CREATE INDEX reminders_by_${column} ON reminders (${ALERTING_COLUMNS}, ${column})
               WHERE ${column} IS NOT NULL`,
  ),
];
