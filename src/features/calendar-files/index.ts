export type {CalendarIssue} from './model/calendarIssue';
export * from './model/exportCalendar';
export * from './model/importCalendar';
