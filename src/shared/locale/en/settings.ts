import {formatCount} from '../formatCount';

function formatMinutes(minutes: number): string {
  return minutes % 60 === 0 ? formatCount(minutes / 60, 'hour') : formatCount(minutes, 'minute');
}

export const settings = {
  title: 'Settings',
  saveFailed: "Couldn't save that setting. Check your free storage and try again.",
  sections: {
    alerts: 'Alerts',
    look: 'Look',
    statistics: 'Statistics',
    data: 'Your data',
    app: 'App',
  },
  defaultAlertTime: {title: 'Default alert time', subtitle: 'For reminders with no time'},
  snooze: {
    title: 'Snooze length',
    message: 'How long Snooze on a notification waits.',
    choice: formatMinutes,
  },
  onTimeGrace: {
    title: 'Counts as on time',
    message: 'Applies to reminders that you complete from now on.',
    choice: (minutes: number) =>
      minutes === 0 ? 'By due time' : `Within ${formatMinutes(minutes)}`,
    shortChoice: (duration: string) => `+${duration}`,
  },
  haptics: 'Haptics',
  alertCheck: 'Alert check',
  backup: 'Back up to a file',
  restore: 'Restore or import',
  theme: {
    title: 'Theme',
    modeLabel: 'Appearance',
    modes: {system: 'System', light: 'Light', dark: 'Dark'},
    lightPalettes: 'Light palette',
    darkPalettes: 'Dark palette',
    inUse: 'In use',
    palettes: {
      paper: 'Paper',
      ice: 'Ice',
      phosphor: 'Phosphor',
      ember: 'Ember',
      chalk: 'Chalk',
      violet: 'Violet',
    },
    preview: {
      overdue: {title: 'Pay rent', due: 'Yesterday'},
      today: {title: 'Water plants', due: 'Today'},
    },
  },
  about: {
    title: 'About',
    appName: 'Bitbell',
    version: (version: string) => `Version ${version}`,
    privacyTitle: 'Privacy',
    privacy: [
      'Your reminders, history and attachments are stored on this phone. Bitbell has no account, ads or tracking.',
      'Bitbell goes online only if you connect your own server, and then talks to that server alone. Attachments are never uploaded.',
    ],
    creditsTitle: 'Credits',
    credits: [
      {
        name: 'Pixel icons',
        detail: 'Streamline · CC BY 4.0',
        url: 'https://github.com/webalys-hq/streamline-vectors',
      },
      {
        name: 'Pixelarticons',
        detail: 'Gerrit Halfmann · MIT',
        url: 'https://github.com/halfmage/pixelarticons',
      },
      {
        name: 'Press Start 2P',
        detail: 'CodeMan38 · OFL 1.1',
        url: 'https://fonts.google.com/specimen/Press+Start+2P',
      },
      {
        name: 'JetBrains Mono',
        detail: 'JetBrains · OFL 1.1',
        url: 'https://github.com/JetBrains/JetBrainsMono',
      },
      {
        name: 'lichka',
        detail: 'Iurii Karpenkov · inspired this look',
        url: 'https://github.com/ukarpenkov/lichka',
      },
    ],
  },
  deleteAll: {
    row: 'Delete all local data',
    title: 'Delete all local data?',
    message:
      "Every reminder, attachment and setting on this phone is erased, with your history. This can't be undone.",
    serverMessage:
      "Sync is turned off, and your server keeps its tasks. Changes that haven't synced are lost.",
    confirmationWord: 'DELETE',
    fieldLabel: (word: string) => `Type “${word}” to confirm`,
    done: 'All local data was deleted.',
    failed: 'Some data is still on this phone. Try again.',
  },
};
