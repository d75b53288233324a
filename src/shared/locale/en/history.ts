export const history = {
  title: 'History',
  searchLabel: 'Search history',
  filterLabel: 'Show',
  filters: {all: 'All', onTime: 'On time', late: 'Late'},
  empty: {
    title: 'Nothing completed yet',
    message: 'What you mark done is kept here.',
    action: 'See active reminders',
  },
  noResults: {
    title: 'No matches',
    message: 'Try fewer or different words.',
    filteredMessage: (filter: string) => `Nothing under “${filter}” has those words.`,
    clearSearch: 'Clear search',
    showAll: 'Show all',
  },
  emptyFilter: {
    onTime: {title: 'Nothing on time yet', message: 'Reminders done by their due time show here.'},
    late: {title: 'Nothing late', message: 'Reminders done after their due time show here.'},
  },
  loadFailed: {title: "Couldn't load your history", message: 'Nothing is lost. Try again.'},
};
