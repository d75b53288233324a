import type {AppRuntime} from '../../src/app/runtime';
import {CameraAccessError, type NotificationSystemStatus} from '../../src/shared/platform';
import {createSampleReminders} from '../sampleData/sampleReminders';
import {seedReminders, type ReminderSeed} from '../sampleData/seedReminders';
import {installAirplaneMode} from './device/airplaneMode';
import {returnToForeground} from './device/appState';
import {installFontScale, setFontScale} from './device/fontScale';
import {installStandInKeyboard} from './device/standInKeyboard';
import type {BrowserPlatform, InitialDeviceState} from './platform/createBrowserPlatform';

export type PreviewControls = ReturnType<typeof installPreviewControls>;

declare global {
  interface Window {
    /** Set by end-to-end tests before the page loads. */
    initialDeviceState?: InitialDeviceState;
    /** Defined once the app has started. End-to-end tests and the benchmark use it. */
    preview?: PreviewControls;
  }
}

/** Returns what a person does to the phone outside the app. The panel and the tests share it. */
export function installPreviewControls(platform: BrowserPlatform, runtime: AppRuntime) {
  installFontScale();

  return {
    platform,
    runtime,
    airplaneMode: installAirplaneMode(platform.networkMonitor),
    keyboard: installStandInKeyboard(platform.keyboardMonitor),
    returnToForeground,
    setFontScale,
    changeNotificationSettings(changes: Partial<NotificationSystemStatus>) {
      platform.notificationScheduler.setSystemStatus(changes);
      returnToForeground();
    },
    denyCameraAccess() {
      platform.photoPicker.capturePhoto = () => Promise.reject(new CameraAccessError('denied'));
    },
    async seedReminders(seeds: ReminderSeed[]) {
      const {services} = await runtime.getSession();
      await seedReminders(services, platform.fileStore, seeds);
    },
    /** Adds the sample reminders whose titles do not exist yet. */
    async loadSampleData() {
      const {services} = await runtime.getSession();
      const rows = platform.sqlDriver.query('SELECT title FROM reminders');
      const existingTitles = new Set(rows.map(row => row.title));
      const seeds = createSampleReminders(services.getTimeContext());
      const newSeeds = seeds.filter(seed => !existingTitles.has(seed.title));
      await seedReminders(services, platform.fileStore, newSeeds);
    },
  };
}
