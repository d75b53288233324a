export const system = {
  alertChannelName: 'Reminders',
  alertChannelDescription: 'Alerts for reminders that are due',
  doneAction: 'Done',
  snoozeAction: 'Snooze',
  pickerTitle: {date: 'Pick a date', time: 'Pick a time'},
  pickerConfirm: 'Set',
};
