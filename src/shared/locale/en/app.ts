export const app = {
  tabs: {active: 'Active', history: 'History', statistics: 'Statistics', settings: 'Settings'},
  startFailed: {
    title: "Couldn't open your reminders",
    message: 'Nothing has been deleted. Check that your phone has free storage, then try again.',
  },
  newerData: {
    title: 'Update Bitbell',
    message: 'Your reminders were saved by a newer version. Update the app to open them.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'Your saved reminders are safe. Try again to get back to them.',
  },
};
