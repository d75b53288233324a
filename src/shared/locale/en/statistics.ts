export const statistics = {
  title: 'Statistics',
  periodLabel: 'Period',
  periods: {sevenDays: '7 days', thirtyDays: '30 days', allTime: 'All time'},
  percent: (percent: number | null) => (percent === null ? '—' : `${percent}%`),
  spokenPercent: (percent: number | null) => (percent === null ? 'nothing due' : `${percent}%`),
  rate: {
    title: 'Completion rate',
    completed: (count: number) => `${count} completed`,
    stillOverdue: (count: number) => `${count} still overdue`,
  },
  daily: {title: 'Last seven days'},
  split: {
    title: 'On time or overdue',
    onTime: (count: number) => `${count} on time`,
    overdue: (count: number) => `${count} overdue`,
    changeGrace: 'Change what counts as on time',
  },
  trend: {
    title: '8-week trend',
    thisWeek: 'This week',
    weekOf: (date: string) => `Week of ${date}`,
    result: (percent: number, completedCount: number, totalCount: number) =>
      `${percent}% · ${completedCount} of ${totalCount}`,
    onTime: 'On time',
    completed: 'Completed',
    noResult: 'Nothing due',
    noCompletions: 'Nothing done',
    spokenWeek: (week: string, completed: string, onTime: string) =>
      `${week}. Completed: ${completed}. On time: ${onTime}`,
  },
  empty: {
    title: 'Complete a reminder to see statistics',
    message: 'Your rate and trends appear here.',
    action: 'See active reminders',
  },
  loadFailed: {title: "Couldn't load your statistics", message: 'Nothing is lost. Try again.'},
};
