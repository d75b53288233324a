export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `unsupported`: the operating system has no such control. */
export type SystemControlState = 'allowed' | 'restricted' | 'unsupported';

export interface NotificationSystemStatus {
  permission: NotificationPermission;
  channel: SystemControlState;
  exactAlarms: SystemControlState;
  battery: SystemControlState;
}

export type SystemSettingsScreen = keyof NotificationSystemStatus;

/** The occurrence of a reminder that a notification is for. */
export interface NotificationTarget {
  reminderId: string;
  occurrenceKey: string;
}

export interface NotificationRequest {
  id: string;
  fireAt: number;
  /** Plain text. The adapter escapes it where the system parses markup. */
  title: string;
  body: string;
  /** A notification with a target has Done and Snooze actions. */
  target: NotificationTarget | null;
}

export type DisplayedNotification = Pick<NotificationRequest, 'id' | 'target'>;

export interface NotificationEvent {
  /** `delivered` is reported always on Android, and only in the foreground on iOS. */
  type: 'press' | 'done' | 'snooze' | 'delivered';
  notification: DisplayedNotification;
}

export interface NotificationScheduler {
  getSystemStatus(): Promise<NotificationSystemStatus>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(screen: SystemSettingsScreen): Promise<void>;
  /**
   * Sets a one-shot trigger, or overwrites the one with the same id. It is exact where the system
   * allows that. Rejects when `fireAt` is in the past.
   */
  schedule(request: NotificationRequest): Promise<void>;
  /** A listed trigger can have lost its alarm (force-stop, revoked exact alarm permission). */
  listScheduled(): Promise<NotificationRequest[]>;
  cancelScheduled(ids: readonly string[]): Promise<void>;
  listDisplayed(): Promise<DisplayedNotification[]>;
  cancelDisplayed(ids: readonly string[]): Promise<void>;
  /**
   * Registers the single handler for foreground and background events. A background process stays
   * alive until the handler's promise settles. An event can be delivered more than once.
   */
  setEventHandler(handler: (event: NotificationEvent) => Promise<void>): void;
  /** Returns the notification whose tap launched the app, at most once. */
  takeLaunchNotification(): Promise<DisplayedNotification | null>;
}
