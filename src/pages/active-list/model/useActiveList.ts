import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useServices, type AppServices} from '../../../shared/services';
import {
  countActiveReminders,
  listActiveReminders,
  PAGE_SIZE,
  type ActiveReminder,
  type PageCursor,
} from '../api/activeListQueries';
import {getDueGroup, getGroupBoundaries, type DueGroup, type GroupBoundaries} from './dueGroups';

export type ActiveListItem =
  | {type: 'heading'; group: DueGroup; count: number}
  | {type: 'reminder'; group: DueGroup; reminder: ActiveReminder};

interface Page {
  reminders: ActiveReminder[];
  /** On the first page only. Rows are grouped by the boundaries that the counts were taken at. */
  summary?: {boundaries: GroupBoundaries; counts: Record<DueGroup, number>};
}

async function loadPage(
  services: AppServices,
  terms: readonly string[],
  cursor: PageCursor | null,
): Promise<Page> {
  const reminders = await listActiveReminders(services.database, terms, cursor);
  if (cursor !== null) return {reminders};
  const boundaries = getGroupBoundaries(services.getTimeContext());
  const counts = await countActiveReminders(services.database, terms, boundaries);
  return {reminders, summary: {boundaries, counts}};
}

function buildListItems({pages}: {pages: Page[]}): ActiveListItem[] {
  const summary = pages[0]?.summary;
  if (!summary) return [];
  const items: ActiveListItem[] = [];
  for (const reminder of pages.flatMap(page => page.reminders)) {
    const group = getDueGroup(reminder.dueAt, summary.boundaries);
    if (items.at(-1)?.group !== group) {
      items.push({type: 'heading', group, count: summary.counts[group]});
    }
    items.push({type: 'reminder', group, reminder});
  }
  return items;
}

/** `data` holds the headings and rows of the pages loaded so far. */
export function useActiveList(terms: readonly string[]) {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['active-list', terms],
    queryFn: ({pageParam}) => loadPage(services, terms, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({reminders}) => reminders[PAGE_SIZE - 1],
    select: buildListItems,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
