import {formatCount} from '../formatCount';

export const server = {
  title: 'Server',
  intro:
    'Keep your reminders the same on all your devices with your own Vikunja server. Attachments stay on this phone.',
  signInAgainIntro: 'Sign in again to keep syncing. Your changes are safe on this phone.',

  address: 'Server address',
  addressPlaceholder: 'tasks.example.org',
  signInWith: 'Sign in with',
  username: 'Username',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  loadFailed: {title: "Couldn't load your server settings", message: 'Nothing is lost. Try again.'},
  twoFactorCode: 'Two-factor code',
  token: 'API token',
  showToken: 'Show token',
  hideToken: 'Hide token',
  tokenHint:
    'Create one in Vikunja under Settings > API Tokens, with these permissions.\nProjects: read all, read one.\nTasks: read all, read one, create, update, delete.',
  connect: 'Connect',
  signIn: 'Sign in',

  httpWarning: {
    title: 'Connect without encryption?',
    message: (host: string) =>
      `${host} uses http. Others on the same network could read your sign-in and your reminders.`,
    confirm: 'Continue',
  },

  discardSignIn: {
    title: 'Leave without connecting?',
    message: "What you typed won't be kept.",
    cancel: 'Stay',
    confirm: 'Leave',
  },

  errors: {
    addressRequired: "Enter your server's address.",
    addressMalformed: 'Enter an address such as tasks.example.org.',
    addressInsecure: 'Use https. Plain http works only for a server on your local network.',
    usernameRequired: 'Enter your username or email address.',
    passwordRequired: 'Enter your password.',
    tokenRequired: 'Paste your API token.',
    offline: "You're offline. Connect to a network and try again.",
    unreachable: "Can't reach this server. Check the address and your network.",
    unreachableLocal:
      "Can't reach this server. Check the address and your network. If it has no https, start the address with http://",
    untrustedCertificate:
      "This phone doesn't trust the server's certificate. Renew it, or install its authority on this phone.",
    serverError: 'The server had a problem. Try again in a moment.',
    notTaskServer: 'No Vikunja server answers at this address.',
    unsupportedVersion: 'This server is too old. Update Vikunja to 0.24 or later.',
    insecureRedirect:
      "This address redirects to one that isn't encrypted. Check the server's setup.",
    wrongCredentials: 'Wrong username or password.',
    twoFactorCodeRequired: 'Enter the 6-digit code from your authenticator app.',
    wrongTwoFactorCode: "That code didn't work. Wait for a new one and try again.",
    tooManyAttempts: 'Too many attempts. Wait a minute and try again.',
    accountLocked: 'Too many attempts locked this account. Reset your password on the server.',
    accountDisabled: "This account is disabled, or its email address isn't confirmed yet.",
    singleSignOnOnly: 'This account uses single sign-on. Sign in with an API token instead.',
    invalidToken: "The server didn't accept this token. Check that it's whole and hasn't expired.",
    missingPermissions: (permissions: string[]) =>
      `This token needs more permissions (${permissions.join('; ')}). Create a new one.`,
    noWritableProject:
      'This account has no project to add tasks to. Create one on the server first.',
    unexpected: "Couldn't connect. Try again.",
    saveFailed: "Couldn't save that on this phone. Try again.",
  },

  formatPermission: (group: string, actions: string[]) =>
    `${group}: ${actions.join(', ').replace(/_/g, ' ')}`,

  projectIntro: (host: string) =>
    `Signed in to ${host}. Choose where new reminders go. Tasks from all your projects will show on this phone.`,
  defaultProject: 'Default project',
  defaultProjectHint: 'New reminders go here. Tasks from all your projects show on this phone.',
  uploadNotice: (reminderCount: number, projectTitle: string) =>
    `${formatCount(reminderCount, 'reminder')} on this phone will be uploaded to ${projectTitle}.`,
  startSync: 'Start syncing',

  connection: 'Connection',
  serverDetails: (version: string, isEncrypted: boolean) =>
    `Vikunja ${version}${isEncrypted ? '' : ' · not encrypted'}`,
  signedInWith: {password: 'Signed in with a password', token: 'Signed in with a token'},
  chooseProject: 'Choose one',
  disconnect: 'Disconnect',
  disconnectDialog: {
    title: 'Disconnect from the server?',
    message: 'Your reminders stay on this phone and on the server.',
    unsentMessage: (changeCount: number) =>
      `Your reminders stay on this phone. ${formatCount(changeCount, 'change')} won't reach the server until you connect again.`,
  },
};
