const ALERTING_COLUMNS = 'state, is_accessible, alert_enabled';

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

const OCCURRENCE_COLUMNS = 'due_at, due_local_time, early_alert_minutes, alert_repeat_minutes, id';

/** Covering indexes by local date, which hold in every zone. The alert plan searches them. */
export const WALL_CLOCK_ALERT_SCHEMA = [
  ...['alert', 'repeat', 'early_alert_minutes', 'alert_repeat_minutes'].map(
    suffix => `DROP INDEX reminders_by_${suffix}`,
  ),
  `CREATE INDEX reminders_by_alert_date
   ON reminders (${ALERTING_COLUMNS}, due_local_date, ${OCCURRENCE_COLUMNS})`,
  `CREATE INDEX reminders_by_repeat_rule
   ON reminders (${ALERTING_COLUMNS}, repeat_rule, due_local_date, ${OCCURRENCE_COLUMNS})
   WHERE repeat_rule IS NOT NULL`,
];
