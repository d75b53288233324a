import {addDays, getStartOfDay, getToday, type TimeContext} from '../../../shared/time';

export type DueGroup = 'overdue' | 'today' | 'upcoming' | 'undated';

export interface GroupBoundaries {
  now: number;
  startOfTomorrow: number;
}

export function getGroupBoundaries(context: TimeContext): GroupBoundaries {
  const tomorrow = addDays(getToday(context), 1);
  return {now: context.now, startOfTomorrow: getStartOfDay(tomorrow, context.timeZone)};
}

export function getDueGroup(dueAt: number | null, boundaries: GroupBoundaries): DueGroup {
  if (dueAt === null) return 'undated';
  if (dueAt < boundaries.now) return 'overdue';
  return dueAt < boundaries.startOfTomorrow ? 'today' : 'upcoming';
}

/** Returns the first due time after `group`, or null when it has no upper bound. */
export function getGroupEnd(group: DueGroup, boundaries: GroupBoundaries): number | null {
  if (group === 'overdue') return boundaries.now;
  return group === 'today' ? boundaries.startOfTomorrow : null;
}
