/** What a calendar file can hold and a reminder cannot, in the order in which it is shown. */
export const CALENDAR_ISSUE_KINDS = [
  'unreadable',
  'cancelled',
  'event',
  'unsupportedRepeat',
  'repeatEnd',
  'repeatShortMonths',
  'repeatExceptions',
  'repeatTimeZone',
  'changedOccurrence',
  'unreadableDate',
  'unknownTimeZone',
  'startAsDue',
  'startDate',
  'alarm',
  'longTitle',
  'longNotes',
  'details',
  'attachment',
  'subtask',
  'priority',
] as const;

export type CalendarIssueKind = (typeof CALENDAR_ISSUE_KINDS)[number];

export interface CalendarIssue {
  kind: CalendarIssueKind;
  /** One title for each affected item. */
  titles: string[];
}

/** Records that a part of a to-do is not carried over. `note` is appended to the notes. */
export type ReportIssue = (kind: CalendarIssueKind, note?: string) => void;
