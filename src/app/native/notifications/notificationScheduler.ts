import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {logError} from '../../../shared/lib';
import type {
  DisplayedNotification,
  KeyValueStore,
  NotificationEvent,
  NotificationScheduler,
} from '../../../shared/platform';
import {
  ALERT_CHANNEL,
  buildNotification,
  parseRequest,
  REMINDER_CATEGORY,
} from './notificationContent';
import {createNotificationSettings} from './notificationSettings';

function parseDisplayed(notification: Notification | undefined): DisplayedNotification | null {
  const request = parseRequest(notification);
  return request && {id: request.id, target: request.target};
}

/** Returns null for other events. Handling TRIGGER_NOTIFICATION_CREATED would cause a loop. */
function getEventType({type, detail}: Event): NotificationEvent['type'] | null {
  if (type === EventType.PRESS) return 'press';
  if (type === EventType.DELIVERED) return 'delivered';
  const actionId = type === EventType.ACTION_PRESS ? detail.pressAction?.id : undefined;
  return actionId === 'done' || actionId === 'snooze' ? actionId : null;
}

/** Without the exact alarm permission, notifee accepts an exact trigger and sets no alarm. */
async function selectAlarmType(): Promise<AlarmType> {
  const {android} = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

export function createNotificationScheduler(keyValueStore: KeyValueStore): NotificationScheduler {
  let isChannelRegistered = false;
  let isLaunchNotificationTaken = false;

  /** Each of the two calls has no effect on the other platform. */
  async function registerChannelAndCategory(): Promise<void> {
    if (isChannelRegistered) return;
    await notifee.createChannel(ALERT_CHANNEL);
    await notifee.setNotificationCategories([REMINDER_CATEGORY]);
    isChannelRegistered = true;
  }

  return {
    ...createNotificationSettings(keyValueStore),

    async schedule(request) {
      await registerChannelAndCategory();
      await notifee.createTriggerNotification(buildNotification(request), {
        type: TriggerType.TIMESTAMP,
        timestamp: request.fireAt,
        alarmManager: {type: await selectAlarmType()},
      });
    },

    async listScheduled() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.flatMap(({notification}) => parseRequest(notification) ?? []);
    },

    cancelScheduled: ids => notifee.cancelTriggerNotifications([...ids]),

    async listDisplayed() {
      const displayed = await notifee.getDisplayedNotifications();
      return displayed.flatMap(({notification}) => parseDisplayed(notification) ?? []);
    },

    cancelDisplayed: ids => notifee.cancelDisplayedNotifications([...ids]),

    setEventHandler(handler) {
      async function dispatchEvent(event: Event): Promise<void> {
        const type = getEventType(event);
        const notification = parseDisplayed(event.detail.notification);
        if (type === null || notification === null) return;
        try {
          await handler({type, notification});
        } catch (error) {
          // React Native keeps a rejected headless task running until its timeout.
          logError(`Notification event ${type}`, error);
        }
      }
      notifee.onBackgroundEvent(dispatchEvent);
      notifee.onForegroundEvent(event => void dispatchEvent(event));
    },

    async takeLaunchNotification() {
      // iOS reports the launch tap as a PRESS event.
      if (Platform.OS === 'ios' || isLaunchNotificationTaken) return null;
      isLaunchNotificationTaken = true;
      const initial = await notifee.getInitialNotification();
      // notifee also returns an earlier Done or Snooze. A result read from the activity's intent
      // is a tap, and has no pressAction despite its type.
      const actionId = initial?.pressAction?.id ?? 'default';
      return actionId === 'default' ? parseDisplayed(initial?.notification) : null;
    },
  };
}
