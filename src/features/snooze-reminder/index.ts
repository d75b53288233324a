export * from './model/snoozeReminder';
