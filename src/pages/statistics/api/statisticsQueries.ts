import {ACTIVE_REMINDER_CONDITION} from '../../../entities/reminder';
import type {SqlExecutor} from '../../../shared/db';
import {
  addDays,
  getStartOfDay,
  getStartOfWeek,
  getToday,
  type LocalDate,
  type TimeContext,
} from '../../../shared/time';
import type {DatedCounts, RangeCounts, Statistics, StatisticsPeriod} from '../model/statistics';

const CHART_DAY_COUNT = 7;
const TREND_WEEK_COUNT = 8;
const PERIOD_DAY_COUNTS = {sevenDays: 7, thirtyDays: 30};

/** `start` is inclusive and `end` is exclusive. */
interface TimeRange {
  start: number;
  end: number;
}

const ALL_TIME: TimeRange = {start: Number.MIN_SAFE_INTEGER, end: Number.MAX_SAFE_INTEGER};

/** Counts each range on the indexes, in one statement that returns one row per range. */
function countRanges(executor: SqlExecutor, ranges: readonly TimeRange[], now: number) {
  const selects = ranges.map(
    (_, rangeIndex) =>
      `SELECT ${rangeIndex} AS rangeIndex,
              COUNT(*) AS completedCount,
              COALESCE(SUM(on_time), 0) AS onTimeCount,
              (SELECT COUNT(*) FROM reminders WHERE ${ACTIVE_REMINDER_CONDITION}
                 AND reminders.due_at >= ? AND reminders.due_at < ?) AS stillOverdueCount
       FROM completions WHERE completed_at >= ? AND completed_at < ?`,
  );
  return executor.query<RangeCounts>(
    `${selects.join(' UNION ALL ')} ORDER BY rangeIndex`,
    ranges.flatMap(({start, end}) => [start, Math.min(end, now), start, end]),
  );
}

/** Counts `length` consecutive ranges of `dayCount` days, of which the last starts on `lastDate`. */
async function countSeries(
  executor: SqlExecutor,
  {lastDate, dayCount, length}: {lastDate: LocalDate; dayCount: number; length: number},
  {now, timeZone}: TimeContext,
): Promise<DatedCounts[]> {
  const getStartDate = (index: number) => addDays(lastDate, (index - length + 1) * dayCount);
  // On a phone each boundary takes several native calls, so adjacent ranges share theirs.
  const ranges: TimeRange[] = [];
  for (let index = 0; index < length; index += 1) {
    const start = ranges.at(-1)?.end ?? getStartOfDay(getStartDate(0), timeZone);
    ranges.push({start, end: getStartOfDay(getStartDate(index + 1), timeZone)});
  }
  const rows = await countRanges(executor, ranges, now);
  return rows.map((counts, index) => ({...counts, startDate: getStartDate(index)}));
}

function getPeriodRange(period: StatisticsPeriod, today: LocalDate, timeZone: string): TimeRange {
  if (period === 'allTime') return ALL_TIME;
  const dayCount = PERIOD_DAY_COUNTS[period];
  return {
    start: getStartOfDay(addDays(today, 1 - dayCount), timeZone),
    end: getStartOfDay(addDays(today, 1), timeZone),
  };
}

/** Returns null when nothing has ever been completed. */
export async function readStatistics(
  executor: SqlExecutor,
  period: StatisticsPeriod,
  context: TimeContext & {firstWeekday: number},
): Promise<Statistics | null> {
  const anyCompletions = await executor.query('SELECT 1 FROM completions LIMIT 1');
  if (anyCompletions.length === 0) return null;

  const today = getToday(context);
  const thisWeek = getStartOfWeek(today, context.firstWeekday);
  const [[periodCounts], days, weeks] = await Promise.all([
    countRanges(executor, [getPeriodRange(period, today, context.timeZone)], context.now),
    countSeries(executor, {lastDate: today, dayCount: 1, length: CHART_DAY_COUNT}, context),
    countSeries(executor, {lastDate: thisWeek, dayCount: 7, length: TREND_WEEK_COUNT}, context),
  ]);
  if (!periodCounts) throw new Error(`The count query returned no row: period=${period}`);
  return {period: periodCounts, days, weeks};
}
