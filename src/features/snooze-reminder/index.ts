export * from './model/snoozeReminder';
export * from './ui/SnoozeRow';
