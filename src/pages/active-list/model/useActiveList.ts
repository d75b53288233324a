import {useIsFocused} from '@react-navigation/native';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {useServices} from '../../../shared/services';
import {PAGE_SIZE, type ActiveReminder, type PageCursor} from '../api/activeListQueries';
import {getDueGroup, type DueGroup} from './dueGroups';
import {loadReminderPage, type ReminderPage} from './reminderPage';

export type ActiveListItem =
  | {type: 'heading'; group: DueGroup; count: number}
  | {type: 'reminder'; group: DueGroup; reminder: ActiveReminder};

function buildList({pages}: {pages: ReminderPage[]}) {
  const summary = pages[0]?.summary;
  if (!summary) return undefined;
  const items: ActiveListItem[] = [];
  for (const reminder of pages.flatMap(page => page.reminders)) {
    const group = getDueGroup(reminder.dueAt, summary.boundaries);
    if (items.at(-1)?.group !== group) {
      items.push({type: 'heading', group, count: summary.counts[group]});
    }
    items.push({type: 'reminder', group, reminder});
  }
  return {items, terms: summary.terms};
}

/** `data` holds the headings and rows of the pages loaded so far, and the terms that they match. */
export function useActiveList(terms: readonly string[]) {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: ['active-list', terms],
    queryFn: ({pageParam}) => loadReminderPage(services, terms, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: ({reminders}) => reminders[PAGE_SIZE - 1],
    select: buildList,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}
