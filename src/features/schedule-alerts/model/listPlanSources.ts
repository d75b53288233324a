import {readDueTimeZone} from '../../../entities/reminder';
import type {SqlExecutor} from '../../../shared/db';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toLocalDateTime,
  type LocalDate,
  type LocalTime,
} from '../../../shared/time';
import {
  listAllSources,
  listOverdueRepeats,
  listSourcesWithExtraAlerts,
  listUpcomingSources,
  type PlanWindow,
} from '../api/alertSources';
import {compareAlerts, type AlertContext, type AlertSource} from './alert';
import {listNearestFirstAlerts, PLAN_CAPACITY} from './planAlerts';

/** The window of a plan that has room for every alert. It reaches past the year 9999. */
const UNBOUNDED_DURATION_MS = 10_000 * 366 * DAY_MS;
/** The largest daylight saving change of any zone. */
const MAX_OFFSET_CHANGE_MS = 2 * HOUR_MS;

function getNextDateOfAlert(time: LocalTime, context: AlertContext): LocalDate {
  const {today, now, convertWallClock} = context;
  return convertWallClock({date: today, time}) > now ? today : addDays(today, 1);
}

function isNearOffsetChange({today, convertWallClock}: AlertContext): boolean {
  const start = convertWallClock({date: addDays(today, -1), time: '12:00'});
  const end = convertWallClock({date: addDays(today, 3), time: '00:00'});
  return end - start !== 3.5 * DAY_MS;
}

/** Returns the next instance of a repeat's time of day, as if the zone's offset stayed the same. */
function getNextTimeOfDay({dueLocalTime}: AlertSource, planWindow: PlanWindow): number {
  const {now, localTime, defaultAlertTime} = planWindow;
  const parseTime = (time: LocalTime) => Date.parse(`1970-01-01T${time}:00Z`);
  const delayMs = parseTime(dueLocalTime ?? defaultAlertTime) - parseTime(localTime);
  return now - (now % MINUTE_MS) + (delayMs > 0 ? delayMs : delayMs + DAY_MS);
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
  if ((await readDueTimeZone(transaction)) !== timeZone) return listAllSources(transaction);

  const nextDateOnlyAlert = getNextDateOfAlert(defaultAlertTime, context);
  const thresholds = {
    timed: now,
    dateOnly: convertWallClock({date: nextDateOnlyAlert, time: '00:00'}),
  };
  // Near a daylight saving change a time of day is off by the change, so the window is wider.
  const toleranceMs = isNearOffsetChange(context) ? MAX_OFFSET_CHANGE_MS : 0;
  const planWindow = {
    now: now - toleranceMs,
    localTime: toLocalDateTime(now - toleranceMs, timeZone).time,
    defaultAlertTime,
    durationMs: UNBOUNDED_DURATION_MS,
  };
  // After travel, a delivered alert can be ahead again. Its row takes no entry of the plan.
  const upcomingLimit = PLAN_CAPACITY + 1 + deliveredIds.size;
  let sources = await listUpcomingSources(transaction, thresholds, upcomingLimit);

  let page = {offset: 0, limit: PLAN_CAPACITY};
  for (;;) {
    const repeats = await listOverdueRepeats(transaction, thresholds, planWindow, page);
    const nearestAlerts = listNearestFirstAlerts([...sources, ...repeats], context);
    sources = [...new Set(nearestAlerts.map(alert => alert.reminder))];
    const omittedAlert = nearestAlerts[PLAN_CAPACITY];
    if (omittedAlert) planWindow.durationMs = omittedAlert.fireAt + toleranceMs - planWindow.now;
    const isAfterPlan = (repeat: AlertSource) => {
      const fireAt = getNextTimeOfDay(repeat, planWindow) - toleranceMs;
      return omittedAlert !== undefined && compareAlerts({id: repeat.id, fireAt}, omittedAlert) > 0;
    };
    if (repeats.length < page.limit || repeats.some(isAfterPlan)) {
      const extraSources = await listSourcesWithExtraAlerts(transaction, planWindow);
      return [...new Map([...sources, ...extraSources].map(row => [row.id, row])).values()];
    }
    page = {offset: page.offset + page.limit, limit: page.limit * 2};
  }
}
