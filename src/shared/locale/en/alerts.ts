export const alerts = {
  body: {
    due: (due: string) => `Due ${due}`,
    early: (due: string) => `Coming up: ${due}`,
    followUp: (due: string) => `Still to do. Due ${due}`,
    snooze: (due: string) => `Snoozed earlier. Due ${due}`,
  },
  refillTitle: 'Open Bitbell to keep alerts coming',
  refillBody: 'More reminders are waiting than your phone can schedule at once.',
  actionFailed: {done: "The reminder wasn't marked done", snooze: "The reminder wasn't snoozed"},
  testTitle: 'Alerts are working',
  testBody: 'This is how a reminder will reach you.',
};
