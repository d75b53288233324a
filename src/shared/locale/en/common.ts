export const common = {
  back: 'Back',
  cancel: 'Cancel',
  clear: (name: string) => `Clear ${name.toLowerCase()}`,
  close: 'Close',
  delete: 'Delete',
  dismiss: 'Dismiss',
  linkFailed: "Couldn't open that link. Check that this phone has a browser.",
  remove: (name: string) => `Remove ${name}`,
  retry: 'Retry',
  save: 'Save',
  search: 'Search',
  undo: 'Undo',
};
