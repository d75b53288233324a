import {formatFileSize} from '../formatFileSize';

export const attachments = {
  heading: 'Attachments',
  count: (count: number, maxCount: number) => `${count} of ${maxCount}`,
  add: 'Add photo, audio or video',
  adding: 'Adding the file…',
  limitReached: (maxCount: number) =>
    `A reminder holds up to ${maxCount} files. Remove one to add another.`,
  loadFailed: "Couldn't load the attachments.",
  fileSize: formatFileSize,
  defaultNames: {image: 'Photo', audio: 'Audio', video: 'Video'},
  menu: {
    title: 'Add attachment',
    sizeLimit: (maxBytes: number) => `Up to ${formatFileSize(maxBytes)}`,
    library: 'Photo library',
    camera: 'Take a photo',
    image: 'Image file',
    audio: 'Audio file',
    video: 'Video file',
  },
  errors: {
    tooLarge: (fileName: string, sizeBytes: number, maxBytes: number) =>
      `“${fileName}” is ${formatFileSize(sizeBytes)}. ` +
      `Choose a file of ${formatFileSize(maxBytes)} or less.`,
    unsupportedType: (fileName: string) =>
      `“${fileName}” isn't an image, audio or video file. Choose another file.`,
    emptyFile: (fileName: string) => `“${fileName}” is empty. Choose another file.`,
    diskFull: (fileName: string) =>
      `There isn't enough space for “${fileName}”. Free up some space, then add it again.`,
    copyFailed: (fileName: string) =>
      `Couldn't copy “${fileName}”. Check that it is on this phone, then add it again.`,
    cameraDenied: "Bitbell isn't allowed to use the camera. Allow it in your phone's settings.",
    cameraUnavailable: "The camera isn't available. Choose a photo from your library instead.",
    pickerFailed: "Couldn't open the file. Try again.",
    openSettings: 'Open settings',
  },
  removal: {
    title: 'Remove this file?',
    message: (fileName: string) => `Bitbell's copy of “${fileName}” will be deleted.`,
    confirm: 'Remove',
    failed: "Couldn't remove the file. Try again.",
  },
  problems: {
    missing: 'File is missing. Remove it, or add it again.',
    image: "Can't be shown. It may be damaged, or in a format this phone doesn't open.",
    media: "Can't be played. It may be damaged, or in a format this phone doesn't play.",
  },
  viewer: {
    view: (fileName: string) => `View ${fileName}`,
    previous: 'Previous file',
    next: 'Next file',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  player: {
    play: (fileName: string) => `Play ${fileName}`,
    pause: (fileName: string) => `Pause ${fileName}`,
    position: (fileName: string) => `Position in ${fileName}`,
    spokenPosition: (position: string, duration: string) => `${position} of ${duration}`,
  },
};
