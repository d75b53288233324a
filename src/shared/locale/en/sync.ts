import {formatCount} from '../formatCount';

export const sync = {
  section: 'Sync',
  notConnected: 'Not connected',
  syncNow: 'Sync now',
  signInAgain: 'Sign in again',
  statusLabel: (status: string) => `Sync status: ${status}`,

  /** Short enough for the list header. */
  status: {
    signedOut: 'Signed out',
    needsAnswer: 'Check sync',
    syncing: 'Syncing',
    errors: (count: number) => `${count} not synced`,
    failed: 'Sync failed',
    offline: 'Offline',
    unreachable: 'Unreachable',
    waiting: (count: number) => `${count} waiting`,
    synced: 'Synced',
  },

  justNow: 'just now',
  timeAgo: (duration: string) => `${duration} ago`,
  neverSynced: 'none yet',
  syncedAt: (time: string) => `Synced ${time}`,
  lastSync: (time: string) => `Last sync: ${time}`,

  upToDate: 'Your reminders are up to date.',
  waitingMessage: (count: number) => `${formatCount(count, 'change')} still to send.`,
  errorsMessage: (count: number) =>
    `${formatCount(count, 'change')} couldn't be sent. Open a reminder below to see why.`,
  firstSync: {
    title: 'First sync',
    starting: 'Checking the server.',
    download: (completedCount: number, totalCount: number) =>
      `Downloaded ${completedCount} of ${totalCount}`,
    upload: (completedCount: number, totalCount: number) =>
      `Uploaded ${completedCount} of ${totalCount}`,
    hint: 'You can keep using the app meanwhile.',
  },

  /** Why a whole sync stopped. */
  runFailures: {
    offline: "You're offline. Your changes are kept here and sync when the network is back.",
    unreachable: "Can't reach the server. Your changes are kept here, and Bitbell keeps trying.",
    untrustedCertificate:
      "This phone doesn't trust the server's certificate. Syncing resumes once that's fixed.",
    timeout: 'The server took too long to answer. Bitbell keeps trying.',
    serverError: 'The server had a problem. Bitbell keeps trying.',
    invalidResponse:
      'Something other than your server answered, such as a Wi-Fi sign-in page. If the server has moved, disconnect and enter its new address.',
    unauthorized: 'The server signed you out. Sign in again to keep syncing.',
    rateLimited: 'The server asked for a pause. Syncing resumes shortly.',
    storage: "Couldn't save on this phone. Free up some space and sync again.",
    other: 'The server refused to sync. Check your account on the server.',
  },

  signInPrompt: {
    title: 'Sign in to keep syncing',
    message: (pendingCount: number) =>
      pendingCount === 0
        ? 'The server signed you out. Your reminders are safe on this phone.'
        : `The server signed you out. ${formatCount(pendingCount, 'change')} will be sent once you sign in.`,
  },

  massDeletion: {
    title: (count: number) =>
      `${formatCount(count, 'reminder is', 'reminders are')} gone from the server`,
    message: 'Nothing has been deleted on this phone.',
    keep: 'Keep and upload',
    delete: 'Delete here',
    confirmTitle: (count: number) => `Delete ${formatCount(count, 'reminder')}?`,
    confirmMessage: "Their attachments go too. This can't be undone.",
  },

  tags: {
    synced: 'Synced',
    pending: 'Waiting to sync',
    error: 'Not synced',
    local: 'This phone only',
  },
  project: 'Project',

  changeFailure: {
    titles: {
      create: "Couldn't upload this reminder",
      update: "Couldn't send your change",
      delete: "Couldn't delete it on the server",
    },
    reasons: {
      forbidden: "You don't have permission to change this project.",
      projectArchived: 'Its project is archived. Unarchive it on the server, then retry.',
      projectNotFound:
        'Its project no longer exists. Choose another default project in Settings, then retry.',
      taskNotFound: 'The task no longer exists on the server.',
      timeout: 'The server took too long to answer, several times.',
      serverError: 'The server had a problem, several times.',
      invalidResponse: "The server's answer couldn't be read, several times.",
      other: "The server didn't accept it. Edit the reminder, or retry.",
    },
    serverReason: (serverMessage: string) => `The server didn't accept it: ${serverMessage}`,
    discard: 'Discard change',
    discardTitle: 'Discard this change?',
    discardMessages: {
      create: 'The reminder stays on this phone only, until you edit it again.',
      update: "The reminder goes back to the server's version.",
      delete: 'The reminder stays, here and on the server.',
    },
    discardConfirm: 'Discard',
  },

  conflict: {
    headings: {title: 'Replaced title', notes: 'Replaced notes'},
    message: 'Edited in two places at once. The newer edit won, and this is the other one.',
    restore: 'Use this one',
  },

  detailsFailed: "Couldn't load the sync details.",
};
