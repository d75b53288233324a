export const history = {
  title: 'History',
  searchLabel: 'Search history',
  filterLabel: 'Show',
  filters: {all: 'All', onTime: 'On time', late: 'Late'},
  empty: {
    title: 'Nothing completed yet',
    message: 'Reminders that you mark done are kept here.',
    action: 'See active reminders',
  },
  noResults: {
    title: 'No matches',
    message: 'No completed reminder has these words in its title or notes.',
    filteredMessage: (filter: string) => `Nothing under “${filter}” has these words.`,
    clearSearch: 'Clear the search',
    showAll: 'Show all',
  },
  emptyFilter: {
    onTime: {title: 'Nothing on time yet', message: 'Reminders done by their due time show here.'},
    late: {title: 'Nothing late', message: 'Reminders done after their due time show here.'},
  },
  loadFailed: {title: "History didn't load", message: 'Nothing was lost. Try again.'},
};
