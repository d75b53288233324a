/** Text that sync writes into a server task, or reads out of one. */
export const taskText = {
  weekdays: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
  months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  daily: 'daily',
  everyDays: (dayCount: number) => (dayCount === 1 ? 'every day' : `every ${dayCount} days`),
  monthly: (dayOfMonth: number) => `monthly on day ${dayOfMonth}`,
  yearly: (dayOfMonth: number, month: string) => `yearly on ${dayOfMonth} ${month}`,
  repeats: (rule: string, time: string | null) => `Repeats ${rule}${time ? ` at ${time}` : ''}`,
  image: '[Image]',
};
