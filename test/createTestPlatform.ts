import initSqlJs, {type Database} from 'sql.js';
import {createFakeArchiver} from '../dev/fakes/fakeArchiver';
import {createFakeClock} from '../dev/fakes/fakeClock';
import {createFakePicker, createFakeSaveDialog} from '../dev/fakes/fakeFileDialogs';
import {createFakeFileStore} from '../dev/fakes/fakeFileStore';
import {FakeNativeView} from '../dev/fakes/FakeNativeView';
import {createFakeNotificationScheduler} from '../dev/fakes/fakeNotificationScheduler';
import {createFakeSqlDriver} from '../dev/fakes/fakeSqlDriver';
import {createFakeCredentialStore, createFakeKeyValueStore} from '../dev/fakes/fakeStorage';
import {
  createFakeBackgroundTasks,
  createFakeHaptics,
  createFakeKeyboardMonitor,
  createFakeNetworkMonitor,
  createFakeRegionalSettingsProvider,
  createFakeSystemAppearance,
} from '../dev/fakes/fakeSystem';
import type {AppPlatform, RegionalSettings} from '../src/shared/platform';
import {START_TIMESTAMP} from './startTimestamp';

export interface TestPlatformOptions extends Partial<RegionalSettings> {
  timestamp?: number;
  /** Defaults to a new, empty database. */
  database?: Database;
}

export type TestPlatform = Awaited<ReturnType<typeof createTestPlatform>>;

/** Returns a freshly installed device's platform, with each fake's controls. */
export async function createTestPlatform({
  timestamp = START_TIMESTAMP,
  timeZone = 'Europe/London',
  languageTag = 'en-GB',
  uses24HourClock = true,
  firstWeekday = 1,
  database,
}: TestPlatformOptions = {}) {
  const sqlJs = await initSqlJs();
  const clock = createFakeClock(timestamp);
  const fileStore = createFakeFileStore();
  const platform = {
    archiver: createFakeArchiver(fileStore),
    backgroundTasks: createFakeBackgroundTasks(),
    clock,
    credentialStore: createFakeCredentialStore(),
    filePicker: createFakePicker(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    keyboardMonitor: createFakeKeyboardMonitor(),
    keyValueStore: createFakeKeyValueStore(),
    networkMonitor: createFakeNetworkMonitor(),
    notificationScheduler: createFakeNotificationScheduler(clock.operatingSystemClock),
    photoPicker: createFakePicker(fileStore),
    regionalSettingsProvider: createFakeRegionalSettingsProvider({
      timeZone,
      languageTag,
      uses24HourClock,
      firstWeekday,
    }),
    saveDialog: createFakeSaveDialog(fileStore),
    sqlDriver: createFakeSqlDriver(database ?? new sqlJs.Database()),
    systemAppearance: createFakeSystemAppearance(),
    DatePicker: FakeNativeView,
    MediaPlayer: FakeNativeView,
    VideoThumbnail: FakeNativeView,
  } satisfies AppPlatform;

  /** Ends the app's process. Committed rows, files, settings and scheduled notifications remain. */
  function killProcess() {
    platform.sqlDriver.kill();
    platform.clock.cancelAppTimers();
    platform.networkMonitor.removeListeners();
    platform.notificationScheduler.removeEventHandler();
  }

  return {...platform, killProcess};
}
