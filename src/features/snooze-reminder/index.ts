export * from './model/snoozeOccurrence';
export * from './ui/SnoozeRow';
