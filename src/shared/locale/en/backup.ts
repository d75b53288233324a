import {formatCount} from '../formatCount';
import {formatFileSize} from '../formatFileSize';

const NOTHING_CHANGED = 'Nothing on this phone was changed.';

function formatContents(reminderCount: number, completionCount: number, attachmentCount: number) {
  return [
    `${formatCount(reminderCount, 'reminder')},`,
    formatCount(completionCount, 'history entry', 'history entries'),
    `and ${formatCount(attachmentCount, 'attachment')}`,
  ].join(' ');
}

export const backup = {
  title: 'Back up',
  intro:
    'One ZIP file with your reminders, history, attachments and settings. Keep it somewhere other than this phone.',
  privacy: "The file isn't encrypted. It never holds your server password or token.",
  lastBackup: 'Last backup',
  lastBackupAt: (date: string) => `Last backup: ${date}`,
  never: 'Never',
  contentsHeading: 'In the backup',
  start: 'Back up now',
  saved: 'Backup saved',
  savedSummary: (fileName: string, sizeBytes: number) =>
    `${fileName}\n${formatFileSize(sizeBytes)}`,
  missingFiles: (count: number, names: string) =>
    `${formatCount(count, 'attachment')} had no file on this phone and ${count === 1 ? 'was' : 'were'} left out: ${names}`,
  empty: {
    title: 'Nothing to back up yet',
    message: 'Add a reminder, or restore an earlier backup.',
  },
  loadFailed: {title: "Couldn't load your data", message: 'Nothing is lost. Try again.'},
  summary: {
    active: 'Active reminders',
    done: 'Done reminders',
    completions: 'History entries',
    attachments: 'Attachments',
    attachmentTotal: (count: number, sizeBytes: number) =>
      count === 0 ? '0' : `${count} · ${formatFileSize(sizeBytes)}`,
  },
  done: 'Done',

  restore: {
    title: 'Restore',
    intro: "Choose a file. You'll see what it holds before anything changes.",
    kindsHeading: 'Supported files',
    backupKind: {title: 'Bitbell backup (.zip)', subtitle: 'Everything, with attachments'},
    calendarKind: {
      title: 'Calendar file (.ics)',
      subtitle: 'To-dos from Tasks.org, Nextcloud, Thunderbird or Apple Reminders',
    },
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    previewHeading: 'Bitbell backup',
    madeAt: (date: string) => `Made: ${date}`,
    contentsHeading: 'In this file',
    choiceHeading: 'How to restore',
    merge: 'Merge',
    mergeHint:
      "Adds what's missing from this phone, and keeps your settings. If a reminder is in both, the newer one stays.",
    replace: 'Replace',
    replaceHint: 'Erases everything on this phone, then restores the backup with its settings.',
    restore: 'Restore',
    confirmTitle: 'Replace everything?',
    confirmMessage: (reminderCount: number, completionCount: number, attachmentCount: number) =>
      `This erases the ${formatContents(reminderCount, completionCount, attachmentCount)} on this phone. It can't be undone.`,
    confirmServerMessage: 'Your server keeps its tasks, and they come back with the next sync.',
    finished: 'Backup restored',
    finishedSummary: (reminderCount: number, completionCount: number, attachmentCount: number) =>
      `Restored ${formatContents(reminderCount, completionCount, attachmentCount)}.`,
    nothingNew: 'This phone already had everything in the backup.',
    showReminders: 'Show reminders',
  },

  stages: {
    readingFile: 'Reading the file',
    checkingFile: 'Checking the file',
    writingReminders: 'Writing reminders',
    copyingAttachments: 'Copying attachments',
    compressing: 'Packing the file',
    saving: 'Saving the file',
    restoring: 'Restoring',
    importing: 'Importing',
  },
  keepOpen: 'Keep Bitbell open until this finishes.',
  cancelled: `Cancelled. ${NOTHING_CHANGED}`,

  failures: {
    saveFailed: {
      title: "Couldn't save the file",
      message: 'Check that this phone, and the place you chose, have free space. Then try again.',
    },
    restoreFailed: {
      title: "Couldn't use this file",
      message: `${NOTHING_CHANGED} Check that the file is downloaded and that you have free storage, then try again.`,
    },
    unsupportedFile: {
      title: "Bitbell can't read this kind of file",
      message: 'Choose a Bitbell backup (.zip) or a calendar file (.ics).',
    },
    emptyFile: {
      title: 'This file is empty',
      message: 'It may not have finished saving or downloading. Get the file again.',
    },
    damagedBackup: {
      title: 'This backup is damaged',
      message: `${NOTHING_CHANGED} Copy or download the file again, or choose an earlier backup.`,
    },
    foreignArchive: {
      title: "This isn't a Bitbell backup",
      message:
        'Backups have names that start with “bitbell-backup”. If this ZIP holds a calendar file, unzip it first.',
    },
    newerBackup: {
      title: 'This backup needs a newer Bitbell',
      message: 'Update the app, then restore it again.',
    },
    unsafePath: {
      title: "This file isn't safe to open",
      message: `It points to files outside itself, which a Bitbell backup never does. ${NOTHING_CHANGED}`,
    },
    backupTooLarge: {
      title: 'Too much for one backup',
      message:
        'A backup holds up to 150,000 reminders, 750,000 history entries and 250 MB of text.',
    },
    damagedCalendar: {
      title: 'This calendar file is incomplete',
      message: 'A part of it is missing. Export it again from the other app.',
    },
    calendarEncoding: {
      title: "This calendar file isn't in UTF-8",
      message: 'Its letters would come out wrong. Save it as UTF-8, or export it again.',
    },
    calendarTooLarge: {
      title: 'This calendar file is too large',
      message: 'The limit is 50 MB and 150,000 to-dos. Export one list at a time.',
    },
    noTodos: (eventCount: number) => ({
      title: 'No to-dos in this file',
      message: `${eventCount > 0 ? `It holds only ${formatCount(eventCount, 'calendar event')}.` : 'It is empty.'} Export a task list from the other app.`,
    }),
    insufficientSpace: (missingBytes: number) => ({
      title: 'Not enough free space',
      message: `Free up at least ${formatFileSize(missingBytes)} on this phone, then try again.`,
    }),
  },
};
