export * from './model/saveReminder';
