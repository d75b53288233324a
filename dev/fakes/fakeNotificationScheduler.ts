import type {
  Clock,
  DisplayedNotification,
  NotificationEvent,
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
  NotificationSystemStatus,
} from '../../src/shared/platform';
import {createFakeTriggerStore, type OperatingSystem} from './fakeTriggerStore';

/** What the operating system stores. It is JSON-serializable, and outlives the app's process. */
export interface FakeSchedulerState {
  systemStatus: NotificationSystemStatus;
  scheduled: NotificationRequest[];
  displayed: NotificationRequest[];
}

export interface SchedulerCall {
  method: keyof NotificationScheduler;
  argument?: unknown;
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** Every call that changes something, in order. */
  calls: SchedulerCall[];
  /** Returns the same object until the state changes. `scheduled` is ordered by `fireAt`. */
  getState(): FakeSchedulerState;
  subscribe(listener: () => void): () => void;
  setSystemStatus(changes: Partial<NotificationSystemStatus>): void;
  /** Sets the user's answer to the permission prompt. The default is `granted`. */
  setPromptResponse(permission: NotificationPermission): void;
  setLaunchNotification(notification: DisplayedNotification | null): void;
  /** Acts on a displayed notification, removes it, and awaits the app's handler. */
  emitAction(type: 'press' | 'done' | 'snooze', notificationId: string): Promise<void>;
  /** Sends any event to the app's handler, such as a duplicate. */
  emitEvent(event: NotificationEvent): Promise<void>;
  removeEventHandler(): void;
  /** Every notification that was shown, in order. */
  deliveries: {request: NotificationRequest; deliveredAt: number}[];
  /** The default is Android. */
  setOperatingSystem(operatingSystem: OperatingSystem): void;
  /** iOS reports a delivery only to an app in the foreground. */
  setAppInForeground(isInForeground: boolean): void;
  /** `launch` starts the app's process for an event that arrives while no handler is set. */
  setAppLauncher(launch: () => void): void;
  /** Android: cancels the alarms, leaves their triggers listed, and clears the notifications. */
  forceStop(): void;
  /** Android sets the stored triggers again, and the missed ones fire. */
  reboot(): void;
  /** An iOS trigger keeps its wall-clock time, and an Android trigger keeps its instant. */
  changeTimeZone(previousZone: string, timeZone: string): void;
}

const INITIAL_STATE: FakeSchedulerState = {
  systemStatus: {
    permission: 'undetermined',
    channel: 'allowed',
    exactAlarms: 'allowed',
    battery: 'allowed',
  },
  scheduled: [],
  displayed: [],
};

const ANDROID_DISPLAYED_LIMIT = 50;

const omitIds = (requests: NotificationRequest[], ids: readonly string[]) =>
  requests.filter(request => !ids.includes(request.id));

const toDisplayedNotification = ({id, target}: NotificationRequest) => ({id, target});

export function createFakeNotificationScheduler(
  clock: Clock,
  initialState = INITIAL_STATE,
): FakeNotificationScheduler {
  const calls: SchedulerCall[] = [];
  const listeners = new Set<() => void>();
  let state = initialState;
  let promptResponse: NotificationPermission = 'granted';
  let launchNotification: DisplayedNotification | null = null;
  let eventHandler: ((event: NotificationEvent) => Promise<void>) | undefined;
  let launchApp: (() => void) | undefined;
  let operatingSystem: OperatingSystem = 'android';
  let isAppInForeground = false;
  /** Android applies store writes in any order, until a later read shows them. */
  const unsettledCancellations = new Set<string>();
  const deliveries: FakeNotificationScheduler['deliveries'] = [];
  const triggerStore = createFakeTriggerStore(clock, state.scheduled, deliverRequest);

  const allowsExactAlarms = () => state.systemStatus.exactAlarms !== 'restricted';

  function updateState(changes: Partial<FakeSchedulerState> = {}) {
    state = {...state, ...changes, scheduled: triggerStore.list()};
    listeners.forEach(listener => listener());
  }

  function deliverRequest(request: NotificationRequest) {
    const {permission, channel} = state.systemStatus;
    const otherDisplayed = omitIds(state.displayed, [request.id]);
    const isOverLimit =
      operatingSystem === 'android' && otherDisplayed.length >= ANDROID_DISPLAYED_LIMIT;
    if (permission !== 'granted' || channel === 'restricted' || isOverLimit) return updateState();

    deliveries.push({request, deliveredAt: clock.getTimestamp()});
    updateState({displayed: [...otherDisplayed, request]});
    if (operatingSystem === 'ios' && !isAppInForeground) return;
    void emitEvent({type: 'delivered', notification: toDisplayedNotification(request)});
  }

  async function emitEvent(event: NotificationEvent) {
    if (!eventHandler) launchApp?.();
    await eventHandler?.(event);
  }

  function setSystemStatus(changes: Partial<NotificationSystemStatus>) {
    const allowedExactAlarms = allowsExactAlarms();
    updateState({systemStatus: {...state.systemStatus, ...changes}});
    if (allowedExactAlarms && !allowsExactAlarms()) triggerStore.loseExactAlarms();
    if (!allowedExactAlarms && allowsExactAlarms()) triggerStore.restoreAlarms(true);
  }

  return {
    getSystemStatus: async () => state.systemStatus,
    async requestPermission() {
      calls.push({method: 'requestPermission'});
      if (state.systemStatus.permission === 'undetermined') {
        setSystemStatus({permission: promptResponse});
      }
      return state.systemStatus.permission;
    },
    async openSystemSettings(screen) {
      calls.push({method: 'openSystemSettings', argument: screen});
    },
    async schedule(request) {
      calls.push({method: 'schedule', argument: request});
      if (request.fireAt <= clock.getTimestamp()) {
        throw new Error(`fireAt=${request.fireAt} must be after now=${clock.getTimestamp()}`);
      }
      if (operatingSystem === 'ios' && state.systemStatus.permission !== 'granted') {
        throw new Error(`Notifications are not authorized: id=${request.id}`);
      }
      if (operatingSystem === 'android' && unsettledCancellations.has(request.id)) return;
      triggerStore.add(request, operatingSystem, allowsExactAlarms());
      updateState();
    },
    async listScheduled() {
      unsettledCancellations.clear();
      return [...state.scheduled];
    },
    async cancelScheduled(ids) {
      calls.push({method: 'cancelScheduled', argument: ids});
      ids.forEach(id => unsettledCancellations.add(id));
      triggerStore.remove(ids);
      updateState();
    },
    listDisplayed: async () => state.displayed.map(toDisplayedNotification),
    async cancelDisplayed(ids) {
      calls.push({method: 'cancelDisplayed', argument: ids});
      updateState({displayed: omitIds(state.displayed, ids)});
    },
    setEventHandler(handler) {
      eventHandler = handler;
    },
    async takeLaunchNotification() {
      const notification = launchNotification;
      launchNotification = null;
      return notification;
    },

    calls,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setSystemStatus,
    setPromptResponse(permission) {
      promptResponse = permission;
    },
    setLaunchNotification(notification) {
      launchNotification = notification;
    },
    async emitAction(type, notificationId) {
      const request = state.displayed.find(({id}) => id === notificationId);
      if (!request) throw new Error(`No displayed notification has id=${notificationId}`);
      updateState({displayed: omitIds(state.displayed, [notificationId])});
      await emitEvent({type, notification: toDisplayedNotification(request)});
    },
    emitEvent,
    removeEventHandler() {
      eventHandler = undefined;
      isAppInForeground = false;
    },
    deliveries,
    setOperatingSystem(value) {
      operatingSystem = value;
    },
    setAppInForeground(value) {
      isAppInForeground = value;
    },
    setAppLauncher(launch) {
      launchApp = launch;
    },
    forceStop() {
      if (operatingSystem === 'ios') return;
      triggerStore.loseAllAlarms();
      updateState({displayed: []});
    },
    reboot() {
      if (operatingSystem === 'ios') return;
      triggerStore.restoreAlarms(allowsExactAlarms());
      updateState({displayed: []});
    },
    changeTimeZone(previousZone, timeZone) {
      if (operatingSystem === 'ios') triggerStore.moveToTimeZone(previousZone, timeZone);
    },
  };
}
