import type {LocalDate} from '../../../shared/time';

export const STATISTICS_PERIODS = ['sevenDays', 'thirtyDays', 'allTime'] as const;
export type StatisticsPeriod = (typeof STATISTICS_PERIODS)[number];

export interface RangeCounts {
  completedCount: number;
  onTimeCount: number;
  /** Reminders that are still to do, and whose due time is in the range and has passed. */
  stillOverdueCount: number;
}

export interface DatedCounts extends RangeCounts {
  startDate: LocalDate;
}

export interface Statistics {
  period: RangeCounts;
  /** Oldest first. The last entry is today. */
  days: DatedCounts[];
  /** Oldest first. The last entry is the current week. */
  weeks: DatedCounts[];
}

/** Returns `part / total * scale`, rounded. It is 0 only for no part, and `scale` only for all. */
export function scaleShare(part: number, total: number, scale: number): number {
  if (part === 0) return 0;
  if (part === total) return scale;
  return Math.min(Math.max(Math.round((part * scale) / total), 1), scale - 1);
}

/** Returns null when the divisor is 0. */
export function getCompletionPercent({completedCount, stillOverdueCount}: RangeCounts) {
  const totalCount = completedCount + stillOverdueCount;
  return totalCount === 0 ? null : scaleShare(completedCount, totalCount, 100);
}

/** Returns null when nothing was completed. */
export function getOnTimePercent({completedCount, onTimeCount}: RangeCounts) {
  return completedCount === 0 ? null : scaleShare(onTimeCount, completedCount, 100);
}
