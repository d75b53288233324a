function formatOrdinal(value: number): string {
  const isTeen = value >= 11 && value <= 13;
  const suffix = isTeen ? undefined : ['th', 'st', 'nd', 'rd'][value % 10];
  return `${value}${suffix ?? 'th'}`;
}

export const reminder = {
  repeat: {
    daily: 'Daily',
    weekdays: 'Weekdays',
    weekly: 'Weekly',
    monthly: 'Monthly',
    yearly: 'Yearly',
    everyDays: (dayCount: number) => (dayCount === 1 ? 'Every day' : `Every ${dayCount} days`),
    weeklyOn: (weekdays: string) => `Every ${weekdays}`,
    monthlyOn: (dayOfMonth: number) => `Monthly on the ${formatOrdinal(dayOfMonth)}`,
    yearlyOn: (date: string) => `Yearly on ${date}`,
  },
  alertInterval: (duration: string) => `Every ${duration.replace(/^1 /, '')}`,
  earlyAlertLead: (duration: string) => `${duration} before`,
  missing: {
    title: 'This reminder is gone',
    message: 'It was deleted, here or on your server.',
    action: 'Go back',
  },
  loadFailed: {title: "Couldn't load this reminder", message: 'Nothing is lost. Try again.'},
  errors: {
    titleRequired: 'Title required',
    titleTooLong: (length: number, limit: number) =>
      `The title has ${length} characters. Shorten it to ${limit}.`,
    notesTooLong: (length: number, limit: number) =>
      `The notes have ${length} characters. Shorten them to ${limit}.`,
    repeatNeedsDate: 'A repeat needs a date. Pick one above.',
    weekdayRequired: 'Pick at least one weekday.',
    dayOfMonthRange: 'Enter a day from 1 to 31.',
    intervalRange: 'Enter a number of days from 1 to 365.',
  },
  completed: (title: string) => `Done: “${title}”`,
  completedWithNext: (title: string, nextDue: string) => `Done: “${title}”. Next: ${nextDue}`,
  deleted: (title: string) => `Deleted “${title}”`,
  moved: (due: string) => `Moved to ${due}`,
  skipped: (nextDue: string) => `Skipped. Next: ${nextDue}`,
  reopened: (title: string) => `Reopened “${title}”`,
  changeFailed: "Couldn't save that change. Check your free storage and try again.",
  undoExpired: "It's too late to undo that.",
  readOnly: 'This project is shared with you as read-only.',
};
