export * from './api/reminderRepository';
export * from './api/reminderRow';
export * from './lib/formatSchedule';
export * from './model/reminder';
export * from './model/reminderDraft';
export * from './model/repeatRule';
export * from './model/schedule';
