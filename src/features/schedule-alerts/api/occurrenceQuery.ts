import {getNextRuleDate, type RepeatRule} from '../../../entities/reminder';
import type {SqlExecutor} from '../../../shared/db';
import {addDays, DAY_MS, getUtcMidnight, toUtcDateTime, type LocalDate} from '../../../shared/time';
import type {ZoneOffsets} from '../lib/zoneOffsets';
import type {AlertContext} from '../model/alert';
import {ALERTING_CONDITION} from './alertSources';

/** The last day that a `LocalDate` can express. */
const MAX_WALL_CLOCK = Date.UTC(9999, 11, 31);

export interface OccurrenceQuery {
  /** The range of due alert times. The result can also hold occurrences outside it. */
  startAt: number;
  endAt: number;
  /** The result of `listRepeatRules`. */
  repeatRules: readonly RepeatRule[];
  zoneOffsets: ZoneOffsets;
  /** SQL on a reminder's columns. It is returned as `step`, and a null omits the reminder. */
  stepSql: string;
  /** Adds a parameter to the statement, and returns its placeholder. */
  bindText: (value: string) => string;
}

/** An occurrence after the returned date has had no alert yet, not even an early one. */
function getLastAlertedDate(today: LocalDate): LocalDate {
  return addDays(today, 2);
}

/** Returns the distinct rules of the repeats whose next alert can be for a later occurrence. */
export async function listRepeatRules(
  executor: SqlExecutor,
  today: LocalDate,
): Promise<RepeatRule[]> {
  // 896 rules are possible, whatever the number of reminders.
  const [row] = await executor.query(
    `SELECT group_concat(DISTINCT repeat_rule) AS rules FROM reminders
     WHERE ${ALERTING_CONDITION} AND repeat_rule > '' AND due_local_date <= ?`,
    [getLastAlertedDate(today)],
  );
  return JSON.parse(`[${row?.rules ?? ''}]`) as RepeatRule[];
}

/** Returns the dates of `rule` from `firstDate` on, and ends with the first after `endDate`. */
function listRuleDates(rule: RepeatRule, firstDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  let date = addDays(firstDate, -1);
  while (date <= endDate) {
    date = getNextRuleDate(rule, firstDate, date);
    dates.push(date);
  }
  return dates;
}

/** After the last period, the offset's upper bound gives a lower bound of the time. */
function buildOffsetSql({periods, maxOffsetMs}: ZoneOffsets): string {
  const branches = periods.map(
    ({wallClockEnd, offsetMs}) => `WHEN wall_clock < ${wallClockEnd} THEN ${offsetMs}`,
  );
  return `CASE ${branches.join(' ')} ELSE ${maxOffsetMs} END`;
}

/**
 * Returns a SELECT of `id`, `step` and `due_alert_at` for each reminder's current occurrence, and
 * for a repeat's later ones up to the first that has had no alert. The calendar and the zone come
 * from TypeScript, as a table of rule dates and a list of offsets.
 */
export function buildOccurrenceSql(query: OccurrenceQuery, context: AlertContext): string {
  const {startAt, endAt, repeatRules, zoneOffsets, stepSql, bindText} = query;
  const {today, defaultAlertTime} = context;
  const firstDate = toUtcDateTime(startAt + zoneOffsets.minOffsetMs).date;
  const lastDate = toUtcDateTime(Math.min(endAt + zoneOffsets.maxOffsetMs, MAX_WALL_CLOCK)).date;
  const lastAlertedDate = getLastAlertedDate(today);

  const ruleDateRows = repeatRules.flatMap(rule => {
    const dates = listRuleDates(rule, firstDate, lastAlertedDate).filter(date => date <= lastDate);
    if (dates.length === 0) return [];
    const ruleText = bindText(JSON.stringify(rule));
    // An interval counts from each reminder's own due date, so `ruleWallClock` shifts its dates.
    const periodMs = (rule.kind === 'interval' ? rule.intervalDays : 1) * DAY_MS;
    return dates.map(date => `(${ruleText}, ${getUtcMidnight(date)}, ${periodMs})`);
  });

  const isSource = `${ALERTING_CONDITION} AND ${stepSql} IS NOT NULL`;
  // Wall-clock values are read as UTC timestamps.
  const dueWallClock = `strftime('%s',
    due_local_date || ' ' || COALESCE(due_local_time, ${bindText(defaultAlertTime)})) * 1000`;
  // The first time from `day` on that is a whole number of periods from the due time.
  const ruleWallClock = `day + ((${dueWallClock} - day) % period + period) % period`;

  // VALUES needs at least one row. LIMIT -1 makes SQLite evaluate each wall_clock once.
  return `
    WITH rule_dates (rule, day, period) AS (VALUES ${['(NULL, 0, 1)', ...ruleDateRows].join(', ')}),
    wall_clock_occurrences (id, step, wall_clock) AS (
      SELECT id, ${stepSql}, ${dueWallClock} FROM reminders
      WHERE ${isSource} AND due_local_date BETWEEN ${bindText(firstDate)} AND ${bindText(lastDate)}
      UNION ALL
      SELECT id, ${stepSql}, MAX(${dueWallClock}, ${ruleWallClock})
      FROM rule_dates CROSS JOIN reminders
      WHERE ${isSource} AND repeat_rule = rule AND due_local_date <= ${bindText(lastAlertedDate)}
      LIMIT -1)
    SELECT id, step, wall_clock - ${buildOffsetSql(zoneOffsets)} AS due_alert_at
    FROM wall_clock_occurrences
    UNION ALL
    SELECT id, ${stepSql}, due_at FROM reminders
    WHERE ${isSource} AND due_local_date IS NULL AND due_at BETWEEN ${startAt} AND ${endAt}`;
}
