import {createFakeKeyValueStore} from '../../../../dev/fakes/fakeStorage';
import {loadOnPlatform} from './loadOnPlatform';

const EVENT_NAME = 'app.notifee.notification-event';
const EXACT_ALARM_TYPES = [2, 3, 4];

/** A stateful fake of notifee's native module, as its Java and Objective-C sources behave. */
function createNativeModule(system, apiLevel) {
  const buildNotificationSettings = async () => ({
    authorizationStatus: system.authorizationStatus,
    android: {alarm: system.canScheduleExactAlarms ? 1 : 0},
  });
  const deleteEntries = (entries, ids) => ids.forEach(id => entries.delete(id));
  return {
    ANDROID_API_LEVEL: apiLevel,
    addListener() {},
    removeListeners() {},
    getNotificationSettings: buildNotificationSettings,
    async requestPermission() {
      system.authorizationStatus = system.promptResult;
      return buildNotificationSettings();
    },
    createChannel: async channel => system.channels.push(channel),
    setNotificationCategories: async categories => (system.categories = categories),
    isChannelBlocked: async () => system.isChannelBlocked,
    isBatteryOptimizationEnabled: async () => system.isBatteryOptimized,
    async createTriggerNotification(notification, trigger) {
      const isExact = EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
      const hasAlarm = !isExact || system.canScheduleExactAlarms;
      system.triggers.set(notification.id, {notification, trigger, hasAlarm});
    },
    getTriggerNotifications: async () => [...system.triggers.values()],
    getDisplayedNotifications: async () => [...system.displayed.values()],
    cancelAllNotificationsWithIds: async (ids, type) =>
      deleteEntries(type === 1 ? system.displayed : system.triggers, ids),
    getInitialNotification: async () => system.initialNotification,
    openNotificationSettings: async id => (system.openScreen = id ? `channel:${id}` : 'app'),
    openAlarmPermissionSettings: async () => (system.openScreen = 'alarms'),
    openBatteryOptimizationSettings: async () => (system.openScreen = 'battery'),
  };
}

/** Runs the adapter on notifee's real JavaScript, validation included. */
export function createNotifeeDevice(os: 'android' | 'ios', apiLevel = 35) {
  const system = {
    authorizationStatus: 1,
    promptResult: 1,
    canScheduleExactAlarms: true,
    isChannelBlocked: false,
    isBatteryOptimized: false,
    channels: [],
    categories: [],
    triggers: new Map(),
    displayed: new Map(),
    initialNotification: null,
    openScreen: null,
  };
  const {AppRegistry, DeviceEventEmitter, Linking, NativeModules} = loadOnPlatform(os, apiLevel);
  const headlessTasks = new Map();
  NativeModules.NotifeeApiModule = createNativeModule(system, apiLevel);
  AppRegistry.registerHeadlessTask = (name, getTask) => headlessTasks.set(name, getTask);
  Linking.openSettings = async () => (system.openScreen = 'ios-settings');

  const {createNotificationScheduler} = jest.requireActual(
    '../notifications/notificationScheduler',
  );
  return {
    system,
    scheduler: createNotificationScheduler(createFakeKeyValueStore()),
    /** Moves a trigger to the displayed notifications, and returns its notification. */
    deliverTrigger(id) {
      const {notification} = system.triggers.get(id);
      system.triggers.delete(id);
      system.displayed.set(id, {id, notification});
      return notification;
    },
    emitForegroundEvent: event => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitIosBackgroundEvent: event => DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event),
    runHeadlessTask: event => headlessTasks.get(EVENT_NAME)()(event),
  };
}
