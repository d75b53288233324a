import {formatCount} from '../formatCount';

export const activeList = {
  title: 'Active',
  groups: {overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming', undated: 'No date'},
  allDay: 'All day',
  add: 'Add reminder',
  searchLabel: 'Search reminders',
  closeSearch: 'Close search',
  markDone: (title: string) => `Mark done: ${title}`,
  attachmentCount: (count: number) => formatCount(count, 'attachment'),
  snoozedUntil: (time: string) => `Snoozed to ${time}`,
  syncPending: 'Waiting to sync',
  syncFailed: 'Not synced',
  readOnly: 'Read-only',
  empty: {
    title: 'No reminders yet',
    message: 'Add one and get it off your mind.',
    action: 'Create a reminder',
  },
  noResults: {
    title: 'No matches',
    message: 'No active reminder has those words. Completed ones are in History.',
    action: 'Clear search',
  },
  loadFailed: {title: "Couldn't load your reminders", message: 'Nothing is lost. Try again.'},
  menu: {
    title: 'Reschedule',
    accessibilityAction: 'Move to another day',
    nextWeek: 'Next week',
    pickDate: 'Pick a date',
    skip: 'Skip this one',
  },
};
