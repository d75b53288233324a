import type {
  Clock,
  DisplayedNotification,
  NotificationEvent,
  NotificationPermission,
  NotificationRequest,
  NotificationScheduler,
  NotificationSystemStatus,
} from '../../src/shared/platform';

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
  let cancelDeliveryTimer: (() => void) | undefined;

  function updateState(changes: Partial<FakeSchedulerState>) {
    state = {...state, ...changes};
    startDeliveryTimer();
    listeners.forEach(listener => listener());
  }

  function startDeliveryTimer() {
    cancelDeliveryTimer?.();
    const [nextRequest] = state.scheduled;
    cancelDeliveryTimer =
      nextRequest &&
      clock.startTimer(
        () => deliverRequest(nextRequest),
        nextRequest.fireAt - clock.getTimestamp(),
      );
  }

  function deliverRequest(request: NotificationRequest) {
    updateState({scheduled: omitIds(state.scheduled, [request.id])});
    if (state.systemStatus.permission !== 'granted') return;
    updateState({displayed: [...omitIds(state.displayed, [request.id]), request]});
    void emitEvent({type: 'delivered', notification: toDisplayedNotification(request)});
  }

  async function emitEvent(event: NotificationEvent) {
    await eventHandler?.(event);
  }

  function setSystemStatus(changes: Partial<NotificationSystemStatus>) {
    updateState({systemStatus: {...state.systemStatus, ...changes}});
  }

  startDeliveryTimer();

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
      const scheduled = [...omitIds(state.scheduled, [request.id]), request];
      updateState({scheduled: scheduled.sort((a, b) => a.fireAt - b.fireAt)});
    },
    listScheduled: async () => [...state.scheduled],
    async cancelScheduled(ids) {
      calls.push({method: 'cancelScheduled', argument: ids});
      updateState({scheduled: omitIds(state.scheduled, ids)});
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
    },
  };
}
