import {formatCount} from '../formatCount';

export const calendar = {
  title: 'Import',
  untitled: 'Untitled to-do',
  noteLabels: {location: 'Location', url: 'Link', categories: 'Tags', comment: 'Comment'},

  exportHeading: 'For other apps',
  exportRow: 'Export a calendar file',
  exportHint: 'Your reminders as to-dos (.ics), without attachments or past repeats',
  exportSaved: 'Calendar file saved',
  exportSummary: (fileName: string, count: number) =>
    `${fileName} holds ${formatCount(count, 'to-do')}.`,

  previewHeading: 'Calendar file',
  existingTodos: 'Already here',
  issuesHeading: 'Not carried over',
  noIssues: 'Everything can be carried over.',
  hasIssues: "Some parts can't be carried over.",
  nothingNew: 'Nothing new to import.',
  startImport: (count: number) => `Import ${formatCount(count, 'reminder')}`,
  imported: 'Import finished',
  importedSummary: (count: number) => `Added ${formatCount(count, 'reminder')}.`,
  showMore: (count: number) => `Show ${count} more`,
  issues: {
    unreadable: {title: 'Damaged to-dos', effect: "They can't be read, and are left out."},
    cancelled: {title: 'Cancelled to-dos', effect: 'They are left out.'},
    event: {title: 'Events and journal entries', effect: 'Only to-dos are imported.'},
    unsupportedRepeat: {
      title: 'Other repeat rules',
      effect: "These won't repeat. The rule is kept in the notes.",
    },
    repeatEnd: {
      title: 'The end of a repeat',
      effect: 'These repeat until you stop them. The rule is kept in the notes.',
    },
    repeatShortMonths: {
      title: 'Skipped short months',
      effect: 'These fall on the last day of a shorter month. The rule is kept in the notes.',
    },
    repeatExceptions: {
      title: 'Skipped dates of a repeat',
      effect: 'These repeat on those dates too. The dates are kept in the notes.',
    },
    repeatTimeZone: {
      title: 'The time zone of a repeat',
      effect: 'These follow your own clock, so daylight saving can move them by an hour.',
    },
    changedOccurrence: {
      title: 'Changed dates of a repeat',
      effect: 'Each becomes a reminder of its own.',
    },
    unreadableDate: {title: 'Invalid dates', effect: 'They are kept in the notes.'},
    unknownTimeZone: {
      title: 'Unknown time zones',
      effect: 'The time is read as your own. The zone is kept in the notes.',
    },
    startAsDue: {title: 'Start dates with no due date', effect: 'The start becomes the due date.'},
    startDate: {title: 'Start dates', effect: 'They are kept in the notes.'},
    alarm: {
      title: 'Alarms at other times or places',
      effect: 'They are left out. A reminder with a date alerts when it is due.',
    },
    longTitle: {
      title: 'Titles over 250 characters',
      effect: 'They are shortened. The full title is kept in the notes.',
    },
    longNotes: {title: 'Notes over 100,000 characters', effect: 'The rest is cut off.'},
    details: {title: 'Places, links, tags and comments', effect: 'They are kept in the notes.'},
    attachment: {title: 'Attachments', effect: 'Files are left out. Links are kept in the notes.'},
    subtask: {title: 'Subtasks', effect: 'Each becomes a reminder of its own.'},
    priority: {title: 'Priorities', effect: 'They are left out.'},
  },
};
