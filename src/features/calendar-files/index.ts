export type {CalendarIssue, CalendarIssueKind} from './model/calendarIssue';
export * from './model/exportCalendar';
export * from './model/importCalendar';
