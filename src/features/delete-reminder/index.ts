export * from './model/deleteReminder';
export * from './model/finishDeletions';
