export * from './model/deleteReminder';
export * from './model/finishDeletions';
export * from './ui/useDeleteAction';
