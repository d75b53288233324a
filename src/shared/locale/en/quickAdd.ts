export const quickAdd = {
  label: 'Quick add',
  placeholder: 'Call mum fri 6pm',
  severalReminders: (words: string) => `“${words}” needs one reminder for each time.`,
  save: 'Save reminder',
  openEditor: 'Open in editor',
  repeatFrom: (repeat: string, date: string) => `${repeat} · ${date}`,
  unsupportedRepeat: (words: string) => `Bitbell can't repeat “${words}”. It stays in the title.`,
  noRepeatEnd: 'Repeats have no end date. This one alerts until you delete it.',
  added: (title: string, due: string) => `Added for ${due}: “${title}”`,
  addedWithoutDate: (title: string) => `Added with no date: “${title}”`,
  view: 'View',
  saveFailed: "Couldn't save that reminder. Check your free storage and try again.",
};
