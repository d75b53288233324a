import type {AppPlatform, NotificationPermission} from '../../../src/shared/platform';
import {createFakeArchiver} from '../../fakes/fakeArchiver';
import {createFakeNotificationScheduler} from '../../fakes/fakeNotificationScheduler';
import {createFakeCredentialStore} from '../../fakes/fakeStorage';
import {
  createFakeBackgroundTasks,
  createFakeHaptics,
  createFakeKeyboardMonitor,
  createFakeNetworkMonitor,
  createFakeRegionalSettingsProvider,
  createFakeSystemAppearance,
} from '../../fakes/fakeSystem';
import {createAdjustableClock} from './adjustableClock';
import {BrowserDatePicker} from './BrowserDatePicker';
import {
  createBrowserPicker,
  createBrowserSaveDialog,
  createPersistentFileStore,
} from './browserFiles';
import {BrowserMediaPlayer} from './BrowserMediaPlayer';
import {BrowserVideoThumbnail} from './BrowserVideoThumbnail';
import {readBrowserRegionalSettings} from './browserRegionalSettings';
import {createBrowserKeyValueStore, readStoredJson, writeStoredJson} from './browserStorage';
import {createPersistentSqlDriver} from './persistentSqlDriver';

/** The state of the device on the first load. Later loads continue from the stored state. */
export interface InitialDeviceState {
  timestamp?: number;
  permission?: NotificationPermission;
}

export type BrowserPlatform = Awaited<ReturnType<typeof createBrowserPlatform>>;

const SCHEDULER_STATE_KEY = 'schedulerState';

export async function createBrowserPlatform({timestamp, permission}: InitialDeviceState = {}) {
  const [sqlDriver, fileStore] = await Promise.all([
    createPersistentSqlDriver(),
    createPersistentFileStore(),
  ]);
  const clock = createAdjustableClock(timestamp);

  const scheduler = createFakeNotificationScheduler(clock, readStoredJson(SCHEDULER_STATE_KEY));
  scheduler.subscribe(() => writeStoredJson(SCHEDULER_STATE_KEY, scheduler.getState()));
  if (permission && !readStoredJson(SCHEDULER_STATE_KEY)) scheduler.setSystemStatus({permission});

  return {
    archiver: createFakeArchiver(fileStore),
    backgroundTasks: createFakeBackgroundTasks(),
    clock,
    credentialStore: createFakeCredentialStore(createBrowserKeyValueStore('keystore:')),
    filePicker: createBrowserPicker(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    keyboardMonitor: createFakeKeyboardMonitor(),
    keyValueStore: createBrowserKeyValueStore('app:'),
    networkMonitor: createFakeNetworkMonitor(),
    notificationScheduler: scheduler,
    photoPicker: createBrowserPicker(fileStore),
    regionalSettingsProvider: createFakeRegionalSettingsProvider(readBrowserRegionalSettings()),
    saveDialog: createBrowserSaveDialog(fileStore),
    sqlDriver,
    systemAppearance: createFakeSystemAppearance(),
    DatePicker: BrowserDatePicker,
    MediaPlayer: BrowserMediaPlayer,
    VideoThumbnail: BrowserVideoThumbnail,
  } satisfies AppPlatform;
}
