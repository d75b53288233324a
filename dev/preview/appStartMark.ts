/** Marks the end of the preview's own setup. The benchmark times the app's start from it. */
export const APP_START_MARK = 'app-start';
