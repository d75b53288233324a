export * from './model/applyTimeZone';
export * from './model/rescheduleReminder';
