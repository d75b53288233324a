export * from './model/completeReminder';
export * from './model/reopenReminder';
export * from './ui/useCompletionActions';
