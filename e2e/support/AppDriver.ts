import {expect, type CDPSession, type Locator, type Page} from '@playwright/test';
import {DateTime} from 'luxon';
import type {StatementFilter} from '../../dev/fakes/fakeSqlDriver';
import type {ReminderSeed} from '../../dev/sampleData/seedReminders';
import type {NotificationPermission, NotificationSystemStatus} from '../../src/shared/platform';
import {expectNoAccessibilityViolations} from './accessibility';

export interface OpenOptions {
  /** An ISO date and time. Without an offset it is in the browser's time zone. */
  time?: string;
  permission?: NotificationPermission;
  reminders?: ReminderSeed[];
  sampleData?: boolean;
}

/** A Monday. */
const DEFAULT_TIME = '2027-01-11T09:00';
const GESTURE_STEP_COUNT = 12;

/** Operates one phone: the preview in one page, and the stand-ins behind it. */
export class AppDriver {
  /** The newest delivered notification, with Done, Snooze, Open and Dismiss buttons. */
  readonly notification: Locator;
  private cdpSession?: Promise<CDPSession>;

  constructor(readonly page: Page) {
    this.notification = page.getByRole('region', {name: 'Notification'});
  }

  /** Starts a fresh install. The clock runs on from `time`. */
  async open({time = DEFAULT_TIME, permission, reminders, sampleData}: OpenOptions = {}) {
    await this.page.addInitScript(state => (window.initialDeviceState = state), {
      timestamp: await this.parseTime(time),
      permission,
    });
    await this.setSafeAreaInsets({top: 47, bottom: 34});
    await this.page.goto('/');
    await this.waitForStart();
    if (sampleData) await this.page.evaluate(() => window.preview.loadSampleData());
    if (reminders) await this.seedReminders(reminders);
  }

  async seedReminders(reminders: ReminderSeed[]) {
    await this.page.evaluate(seeds => window.preview.seedReminders(seeds), reminders);
  }

  /** Kills the app and starts it again. */
  async reload() {
    await this.page.reload();
    await this.waitForStart();
  }

  async openTab(name: 'Active' | 'History' | 'Statistics' | 'Settings') {
    await this.page.getByRole('tab', {name}).click();
  }

  async setTime(time: string) {
    await this.page.evaluate(
      timestamp => window.preview.platform.clock.setTimestamp(timestamp),
      await this.parseTime(time),
    );
  }

  async advanceClock(durationMs: number) {
    await this.page.evaluate(duration => {
      const {clock} = window.preview.platform;
      clock.setTimestamp(clock.getTimestamp() + duration);
    }, durationMs);
  }

  /** Stops the app's timers, such as the undo timeout, until `advanceClock` or a reload. */
  async pauseClock() {
    await this.page.evaluate(() => window.preview.platform.clock.pause());
  }

  /** Lasts until the next reload. */
  async changeTimeZone(timeZone: string) {
    await this.page.evaluate(zone => {
      window.preview.platform.regionalSettingsProvider.updateRegionalSettings({timeZone: zone});
      window.preview.returnToForeground();
    }, timeZone);
  }

  /** Changes the system's notification settings, and returns to the app. */
  async changeNotificationSettings(changes: Partial<NotificationSystemStatus>) {
    await this.page.evaluate(value => window.preview.changeNotificationSettings(value), changes);
  }

  async setAirplaneMode(isEnabled: boolean) {
    await this.page.evaluate(value => window.preview.airplaneMode.setEnabled(value), isEnabled);
  }

  async setFontScale(scale: number) {
    await this.page.evaluate(value => window.preview.setFontScale(value), scale);
  }

  /** From now on, a stand-in covers the bottom of the window while a text field has focus. */
  async enableKeyboard() {
    await this.page.evaluate(() => window.preview.keyboard.setEnabled(true));
  }

  async setSafeAreaInsets(insets: {top: number; bottom: number}) {
    const session = await this.getCdpSession();
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  }

  async returnToForeground() {
    await this.page.evaluate(() => window.preview.returnToForeground());
  }

  /** Sends the top dialog or sheet the close request that Android Back sends. */
  async pressBack() {
    await this.page.keyboard.press('Escape');
  }

  async failNextWrite(filter: StatementFilter = {}) {
    await this.page.evaluate(
      value => window.preview.platform.sqlDriver.failNextWrite(value),
      filter,
    );
  }

  /** Makes the date picker throw when it renders. */
  async breakDatePicker() {
    await this.page.evaluate(() => {
      window.preview.platform.DatePicker = () => {
        throw new Error('DatePicker failed to render');
      };
    });
  }

  async breakKeyValueReads() {
    await this.page.evaluate(() => {
      window.preview.platform.keyValueStore.getItem = () =>
        Promise.reject(new Error('getItem failed'));
    });
  }

  async breakNotificationStatus() {
    await this.page.evaluate(() => {
      window.preview.platform.notificationScheduler.getSystemStatus = () =>
        Promise.reject(new Error('getSystemStatus failed'));
    });
  }

  async fillDisk() {
    await this.page.evaluate(() => window.preview.platform.fileStore.setFreeBytes(0));
  }

  listStoredFiles() {
    return this.page.evaluate(() => window.preview.platform.fileStore.listPaths());
  }

  queryDatabase(sql: string) {
    return this.page.evaluate(value => window.preview.platform.sqlDriver.query(value), sql);
  }

  /** Returns the nearest alert first. `time` is `YYYY-MM-DDTHH:mm` in the phone's time zone. */
  async listScheduledAlerts() {
    const {requests, timeZone} = await this.page.evaluate(() => {
      const {notificationScheduler, regionalSettingsProvider} = window.preview.platform;
      return {
        requests: notificationScheduler.getState().scheduled,
        timeZone: regionalSettingsProvider.getRegionalSettings().timeZone,
      };
    });
    return requests.map(({title, fireAt}) => ({
      title,
      time: DateTime.fromMillis(fireAt, {zone: timeZone}).toFormat("yyyy-MM-dd'T'HH:mm"),
    }));
  }

  /** Confirms the open date picker with `YYYY-MM-DD`. */
  async pickDate(value: string) {
    await this.confirmPicker('Select date', value);
  }

  /** Confirms the open time picker with `HH:mm`. */
  async pickTime(value: string) {
    await this.confirmPicker('Select time', value);
  }

  /** Presses `button`, and answers the file picker that it opens. */
  async pickFile(button: Locator, file: Parameters<Locator['setInputFiles']>[0]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.setFiles(file);
  }

  async cancelFilePicker(button: Locator) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), button.click()]);
    await chooser.element().dispatchEvent('cancel');
  }

  /** Drags a finger leftward at the height of `row`. Without `release`, the finger stays down. */
  async swipeLeft(row: Locator, {widthFraction = 0.75, release = true} = {}) {
    await row.hover();
    const box = await row.boundingBox();
    const {width} = this.page.viewportSize();
    const session = await this.getCdpSession();
    for (let step = 0; step <= GESTURE_STEP_COUNT; step += 1) {
      const x = width * (0.85 - (widthFraction * step) / GESTURE_STEP_COUNT);
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{x, y: box.y + box.height / 2}],
      });
    }
    if (release)
      await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  }

  /** Spreads two fingers from the center of `target`. */
  async pinchOut(target: Locator) {
    const {x, y, width, height} = await target.boundingBox();
    const session = await this.getCdpSession();
    for (let step = 0; step <= GESTURE_STEP_COUNT; step += 1) {
      const distance = 30 + step * 10;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-distance, distance].map((offset, id) => ({
          id,
          x: x + width / 2 + offset,
          y: y + height / 2,
        })),
      });
    }
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  }

  async expectAccessible(screenName = 'the screen') {
    await expectNoAccessibilityViolations(this.page, screenName);
  }

  private async waitForStart() {
    await this.page.waitForFunction(() => window.preview, undefined, {timeout: 60_000});
    await expect(this.page.locator('#root')).not.toBeEmpty();
  }

  private async parseTime(time: string) {
    const zone = await this.page.evaluate(
      () =>
        window.preview?.platform.regionalSettingsProvider.getRegionalSettings().timeZone ??
        new Intl.DateTimeFormat().resolvedOptions().timeZone,
    );
    const dateTime = DateTime.fromISO(time, {zone});
    if (!dateTime.isValid) throw new Error(`time=${time} is not an ISO date and time`);
    return dateTime.toMillis();
  }

  private async confirmPicker(name: string, value: string) {
    const dialog = this.page.getByRole('dialog', {name});
    await dialog.getByLabel(name).fill(value);
    await dialog.getByRole('button', {name: 'OK'}).click();
  }

  private getCdpSession() {
    this.cdpSession ??= this.page.context().newCDPSession(this.page);
    return this.cdpSession;
  }
}
