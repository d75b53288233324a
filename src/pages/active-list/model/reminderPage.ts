import type {AppServices} from '../../../shared/services';
import {
  countActiveReminders,
  listActiveReminders,
  type ActiveReminder,
  type PageCursor,
} from '../api/activeListQueries';
import {getGroupBoundaries, type DueGroup, type GroupBoundaries} from './dueGroups';

export interface ReminderPage {
  reminders: ActiveReminder[];
  /** On the first page only. Rows are grouped by the boundaries that the counts were taken at. */
  summary?: {
    terms: readonly string[];
    boundaries: GroupBoundaries;
    counts: Record<DueGroup, number>;
  };
}

export async function loadReminderPage(
  services: AppServices,
  terms: readonly string[],
  cursor: PageCursor | null,
): Promise<ReminderPage> {
  const reminders = await listActiveReminders(services.database, terms, cursor);
  if (cursor !== null) return {reminders};
  const boundaries = getGroupBoundaries(services.getTimeContext());
  const counts = await countActiveReminders(services.database, terms, boundaries);
  return {reminders, summary: {terms, boundaries, counts}};
}
