import type {SqlExecutor} from '../../../shared/db';
import {listAlertCandidates, type AlertCandidate} from '../api/alertCandidates';
import {estimateHorizon} from '../api/estimateHorizon';
import {listRepeatRules} from '../api/occurrenceQuery';
import {getZoneOffsets} from '../lib/zoneOffsets';
import {
  compareAlerts,
  MAX_HORIZON,
  type AlertContext,
  type AlertSource,
  type ReminderAlert,
} from './alert';
import {countEarlyAlerts, countFollowUps, PLAN_CAPACITY, takeNearestAlerts} from './planAlerts';
import type {AlertSeries} from './reminderAlerts';

/** The plan's entries, and the first alert that it omits. */
const FIRST_ALERT_COUNT = PLAN_CAPACITY + 1;
/** Extra rows of a page, for candidates whose first alert is later than their `minFireAt`. */
const SPARE_ROW_COUNT = 10;
/** The days for which the first page, and any later one, is ordered by exact zone offsets. */
const EXACT_DAY_COUNT = {firstPage: 4, laterPage: 400};

/** Holds when no reminder that sorts after `lastCandidate` can have an alert before `alert`. */
function isBeforeUnreadAlerts(alert: ReminderAlert, lastCandidate: AlertCandidate): boolean {
  const bound = {id: lastCandidate.source.id, fireAt: lastCandidate.minFireAt};
  return compareAlerts({id: alert.reminder.id, fireAt: alert.fireAt}, bound) <= 0;
}

/**
 * Returns the reminders that own the alerts of the plan. SQL orders the reminders by a lower bound
 * of their next alert and returns a page. The page is enlarged if an alert could lie beyond it.
 */
export async function listPlanSources(
  transaction: SqlExecutor,
  context: AlertContext,
): Promise<AlertSource[]> {
  const repeatRules = await listRepeatRules(transaction, context.today);
  const nearOffsets = getZoneOffsets(context, EXACT_DAY_COUNT.firstPage);

  async function readNearestAlerts(series: AlertSeries, count: number, horizon: number) {
    if (count === 0) return [];
    let page = {zoneOffsets: nearOffsets, limit: count + SPARE_ROW_COUNT};
    for (;;) {
      const query = {series, horizon, repeatRules, ...page};
      const candidates = await listAlertCandidates(transaction, query, context);
      const sources = candidates.map(candidate => candidate.source);
      const alerts = takeNearestAlerts(sources, series, count, context);
      const lastCandidate = candidates[page.limit - 1];
      const lastAlert = alerts[count - 1];
      if (!lastCandidate || (lastAlert && isBeforeUnreadAlerts(lastAlert, lastCandidate))) {
        return alerts.filter(alert => alert.fireAt <= horizon);
      }
      const zoneOffsets = getZoneOffsets(context, EXACT_DAY_COUNT.laterPage);
      page = {zoneOffsets, limit: page.limit * 2};
    }
  }

  const estimatedHorizon = await estimateHorizon(transaction, FIRST_ALERT_COUNT, context);
  let firstAlerts = await readNearestAlerts('first', FIRST_ALERT_COUNT, estimatedHorizon);
  if (firstAlerts.length < FIRST_ALERT_COUNT && estimatedHorizon < MAX_HORIZON) {
    firstAlerts = await readNearestAlerts('first', FIRST_ALERT_COUNT, MAX_HORIZON);
  }
  // A full plan ends before its first omitted alert.
  const horizon = firstAlerts[PLAN_CAPACITY]?.fireAt ?? MAX_HORIZON;
  const alerts = [
    ...firstAlerts,
    ...(await readNearestAlerts('early', countEarlyAlerts(firstAlerts, context), horizon)),
    ...(await readNearestAlerts('followUp', countFollowUps(firstAlerts.length), horizon)),
  ];
  return [...new Map(alerts.map(({reminder}) => [reminder.id, reminder])).values()];
}
