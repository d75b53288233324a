export * from './model/applyTimeZone';
export * from './model/rescheduleReminder';
export * from './ui/useRescheduleActions';
