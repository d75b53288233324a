import {
  ALERT_REPEAT_CHOICES_MINUTES,
  buildReminderColumns,
  decodeReminderRow,
  EARLY_ALERT_CHOICES_MINUTES,
} from '../../../entities/reminder';
import type {SqlExecutor} from '../../../shared/db';
import {MINUTE_MS} from '../../../shared/time';
import {
  ALERT_SOURCE_FIELDS,
  FOLLOW_UPS_PER_OCCURRENCE,
  type AlertContext,
  type AlertSource,
} from '../model/alert';
import type {AlertSeries} from '../model/reminderAlerts';
import {ALERTING_CONDITION} from './alertSources';
import {buildOccurrenceSql, type OccurrenceQuery} from './occurrenceQuery';

interface CandidateQuery extends Pick<OccurrenceQuery, 'repeatRules' | 'zoneOffsets'> {
  series: AlertSeries;
  /** Omits the reminders that have no alert by this time. */
  horizon: number;
  limit: number;
}

export interface AlertCandidate {
  source: AlertSource;
  /** No future alert of the source's series fires before this time. */
  minFireAt: number;
}

interface SeriesSql {
  /** The minutes of a reminder's option for the series. */
  stepSql: string;
  /** The time of an occurrence's next alert, or of its last when all have passed. */
  buildFireAtSql: (now: number) => string;
  /** The longest time from an alert to its due alert, and from the due alert to an alert. */
  maxLeadMs: number;
  maxDelayMs: number;
}

const STEP_MS = `(step * ${MINUTE_MS})`;

const SQL_BY_SERIES: Record<AlertSeries, SeriesSql> = {
  first: {stepSql: '0', buildFireAtSql: () => 'due_alert_at', maxLeadMs: 0, maxDelayMs: 0},
  early: {
    stepSql: 'early_alert_minutes',
    buildFireAtSql: () => `due_alert_at - ${STEP_MS}`,
    maxLeadMs: Math.max(...EARLY_ALERT_CHOICES_MINUTES) * MINUTE_MS,
    maxDelayMs: 0,
  },
  followUp: {
    stepSql: 'alert_repeat_minutes',
    buildFireAtSql: now => `due_alert_at + ${STEP_MS} *
      MAX(1, MIN(${FOLLOW_UPS_PER_OCCURRENCE}, (${now} - due_alert_at) / ${STEP_MS} + 1))`,
    maxLeadMs: 0,
    maxDelayMs: Math.max(...ALERT_REPEAT_CHOICES_MINUTES) * FOLLOW_UPS_PER_OCCURRENCE * MINUTE_MS,
  },
};

/** Returns the reminders with the nearest alerts of one series, soonest first. */
export async function listAlertCandidates(
  executor: SqlExecutor,
  {series, horizon, limit, ...calendar}: CandidateQuery,
  context: AlertContext,
): Promise<AlertCandidate[]> {
  const {now} = context;
  const {stepSql, buildFireAtSql, maxLeadMs, maxDelayMs} = SQL_BY_SERIES[series];
  const parameters: string[] = [];
  const bindText = (value: string) => `?${parameters.push(value)}`;
  const range = {startAt: now - maxDelayMs, endAt: horizon + maxLeadMs};
  const occurrenceSql = buildOccurrenceSql({...calendar, ...range, stepSql, bindText}, context);
  const alertQueries = [`SELECT id, ${buildFireAtSql(now)} AS fire_at FROM (${occurrenceSql})`];
  if (series === 'first') {
    alertQueries.push(
      `SELECT id, snoozed_until FROM reminders WHERE ${ALERTING_CONDITION} AND snoozed_until > ${now}`,
    );
  }

  const rows = await executor.query(
    `SELECT ${buildReminderColumns(ALERT_SOURCE_FIELDS)}, minFireAt FROM (
       SELECT id AS source_id, MIN(fire_at) AS minFireAt FROM (${alertQueries.join(' UNION ALL ')})
       WHERE fire_at > ${now} AND fire_at <= ${horizon}
       GROUP BY id ORDER BY minFireAt, id LIMIT ${limit}
     ) CROSS JOIN reminders WHERE id = source_id ORDER BY minFireAt, id`,
    parameters,
  );
  return rows.map(row => ({
    source: decodeReminderRow(row, ALERT_SOURCE_FIELDS),
    minFireAt: Number(row.minFireAt),
  }));
}
