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
import {findFirstOmittedAlert, MAX_TRIGGER_COUNT} from './planAlerts';

/** Exceeds the distance between `dueAt` and any early or repeated alert of its occurrence. */
const EXTRA_ALERT_MARGIN_MS = 2 * DAY_MS + DAY_MS / 12;

function getNextDateOfAlert(time: LocalTime, context: AlertContext): LocalDate {
  const {today, now, convertWallClock} = context;
  return convertWallClock({date: today, time}) > now ? today : addDays(today, 1);
}

/** Around a daylight saving change, the order of times of day differs from that of instants. */
function isNearOffsetChange({today, convertWallClock}: AlertContext): boolean {
  const getNoon = (dayOffset: number) =>
    convertWallClock({date: addDays(today, dayOffset), time: '12:00'});
  return getNoon(2) - getNoon(-1) !== 3 * DAY_MS;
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
  const order = {fromTime: toLocalDateTime(now, timeZone).time, defaultAlertTime};
  // After travel, a delivered alert can be ahead again. Its row takes no entry of the plan.
  const upcomingLimit = MAX_TRIGGER_COUNT + deliveredIds.size;
  const sources = await listUpcomingSources(transaction, thresholds, upcomingLimit);

  let page = {offset: 0, limit: MAX_TRIGGER_COUNT};
  for (;;) {
    const repeats = await listOverdueRepeats(transaction, thresholds, order, page);
    sources.push(...repeats);
    const omittedAlert = findFirstOmittedAlert(sources, context);
    const isAfterPlan = (repeat: AlertSource) =>
      omittedAlert !== undefined &&
      compareAlerts(getEarliestAlert(repeat, context), omittedAlert) > 0;
    if (repeats.length < page.limit || repeats.some(isAfterPlan)) {
      const dueRange = {
        start: now - EXTRA_ALERT_MARGIN_MS,
        end: omittedAlert ? omittedAlert.fireAt + EXTRA_ALERT_MARGIN_MS : Number.MAX_SAFE_INTEGER,
      };
      const extraSources = await listSourcesWithExtraAlerts(transaction, now, dueRange);
      return [...new Map([...sources, ...extraSources].map(row => [row.id, row])).values()];
    }
    page = {offset: page.offset + page.limit, limit: page.limit * 2};
  }
}
