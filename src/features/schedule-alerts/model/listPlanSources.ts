import {readDueTimeZone} from '../../../entities/reminder';
import type {SqlExecutor} from '../../../shared/db';
import {
  addDays,
  DAY_MS,
  toLocalDateTime,
  type LocalDate,
  type LocalTime,
} from '../../../shared/time';
import {
  listAllSources,
  listOverdueRepeats,
  listSourcesWithExtraAlerts,
  listUpcomingSources,
} from '../api/alertSources';
import {compareAlerts, type AlertContext, type AlertSource} from './alert';
import {listNearestFirstAlerts, PLAN_CAPACITY} from './planAlerts';

/** The window of a plan that has room for every alert. It reaches past the year 9999. */
const UNBOUNDED_DURATION_MS = 10_000 * 366 * DAY_MS;

function getNextDateOfAlert(time: LocalTime, context: AlertContext): LocalDate {
  const {today, now, convertWallClock} = context;
  return convertWallClock({date: today, time}) > now ? today : addDays(today, 1);
}

/** Around a daylight saving change, the order of times of day differs from that of instants. */
function isNearOffsetChange({today, convertWallClock}: AlertContext): boolean {
  const start = convertWallClock({date: addDays(today, -1), time: '12:00'});
  const end = convertWallClock({date: addDays(today, 3), time: '00:00'});
  return end - start !== 3.5 * DAY_MS;
}

/** A repeat cannot alert before the next instance of its time of day. */
function getEarliestAlert({id, dueLocalTime}: AlertSource, context: AlertContext) {
  const time = dueLocalTime ?? context.defaultAlertTime;
  return {id, fireAt: context.convertWallClock({date: getNextDateOfAlert(time, context), time})};
}

/**
 * Returns a set of reminders that includes the owner of each alert that fits the plan. Overdue
 * repeats still alert, so they are read in pages until no later one can enter the plan.
 */
export async function listPlanSources(
  transaction: SqlExecutor,
  context: AlertContext,
): Promise<AlertSource[]> {
  const {now, timeZone, defaultAlertTime, deliveredIds, convertWallClock} = context;
  const isDueAtCurrent = (await readDueTimeZone(transaction)) === timeZone;
  if (!isDueAtCurrent || isNearOffsetChange(context)) return listAllSources(transaction);

  const nextDateOnlyAlert = getNextDateOfAlert(defaultAlertTime, context);
  const thresholds = {
    timed: now,
    dateOnly: convertWallClock({date: nextDateOnlyAlert, time: '00:00'}),
  };
  const localTime = toLocalDateTime(now, timeZone).time;
  const planWindow = {now, localTime, defaultAlertTime, durationMs: UNBOUNDED_DURATION_MS};
  // After travel, a delivered alert can be ahead again. Its row takes no entry of the plan.
  const upcomingLimit = PLAN_CAPACITY + 1 + deliveredIds.size;
  let sources = await listUpcomingSources(transaction, thresholds, upcomingLimit);

  let page = {offset: 0, limit: PLAN_CAPACITY};
  for (;;) {
    const repeats = await listOverdueRepeats(transaction, thresholds, planWindow, page);
    const nearestAlerts = listNearestFirstAlerts([...sources, ...repeats], context);
    sources = [...new Set(nearestAlerts.map(alert => alert.reminder))];
    const omittedAlert = nearestAlerts[PLAN_CAPACITY];
    if (omittedAlert) planWindow.durationMs = omittedAlert.fireAt - now;
    const isAfterPlan = (repeat: AlertSource) =>
      omittedAlert !== undefined &&
      compareAlerts(getEarliestAlert(repeat, context), omittedAlert) > 0;
    if (repeats.length < page.limit || repeats.some(isAfterPlan)) {
      const extraSources = await listSourcesWithExtraAlerts(transaction, planWindow);
      return [...new Map([...sources, ...extraSources].map(row => [row.id, row])).values()];
    }
    page = {offset: page.offset + page.limit, limit: page.limit * 2};
  }
}
