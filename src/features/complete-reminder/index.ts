export * from './model/completeReminder';
export * from './model/reopenReminder';
