import {MINUTE_MS} from '../../../shared/time';

/** One completed occurrence. It holds no text, and outlives its reminder in the statistics. */
export interface Completion {
  id: string;
  reminderId: string;
  dueAt: number | null;
  completedAt: number;
  onTime: boolean;
  /** A reopened completion leaves History, and still counts in the statistics. */
  reopenedAt: number | null;
}

/** Compares whole seconds, so a date-only reminder is on time through the end of 23:59:59. */
export function isCompletedOnTime(
  {dueAt, completedAt}: Pick<Completion, 'dueAt' | 'completedAt'>,
  graceMinutes: number,
): boolean {
  if (dueAt === null) return true;
  return Math.floor(completedAt / 1000) * 1000 <= dueAt + graceMinutes * MINUTE_MS;
}
