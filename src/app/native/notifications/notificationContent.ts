import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {escapeHtml} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import type {NotificationRequest} from '../../../shared/platform';

/** Android fixes a channel's sound and importance at creation: changing either needs a new id. */
export const ALERT_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: strings.system.alertChannelName,
  description: strings.system.alertChannelDescription,
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const ACTIONS = [
  {id: 'done', title: strings.system.doneAction},
  {id: 'snooze', title: strings.system.snoozeAction},
];

export const REMINDER_CATEGORY: IOSNotificationCategory = {id: 'reminder', actions: ACTIONS};

/** Android parses notification text as HTML. */
function convertTextToHtml(text: string): string {
  return escapeHtml(text).replaceAll('\n', '<br>');
}

function buildAndroidContent({title, body, target, fireAt}: NotificationRequest): Notification {
  const text = convertTextToHtml(body);
  return {
    title: convertTextToHtml(title),
    body: text,
    android: {
      channelId: ALERT_CHANNEL.id,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      // Android 7 has no channels, and reads these two from the notification.
      importance: ALERT_CHANNEL.importance,
      sound: ALERT_CHANNEL.sound,
      timestamp: fireAt,
      showTimestamp: true,
      pressAction: {id: 'default'},
      actions: target
        ? ACTIONS.map(({id, title: label}) => ({title: label, pressAction: {id}}))
        : [],
      // notifee rejects a style with empty text.
      ...(text !== '' && {style: {type: AndroidStyle.BIGTEXT, text}}),
    },
  };
}

function buildIosContent({title, body, target}: NotificationRequest): Notification {
  return {
    title,
    body,
    ios: {
      sound: 'default',
      interruptionLevel: 'timeSensitive',
      ...(target && {categoryId: REMINDER_CATEGORY.id}),
    },
  };
}

/** The request is stored in `data`, so that it reads back exactly on both platforms. */
export function buildNotification(request: NotificationRequest): Notification {
  const buildContent = Platform.OS === 'android' ? buildAndroidContent : buildIosContent;
  return {...buildContent(request), id: request.id, data: {request: JSON.stringify(request)}};
}

/** Returns null for a notification that the system made, such as an Android group summary. */
export function parseRequest(notification: Notification | undefined): NotificationRequest | null {
  const json = notification?.data?.request;
  return typeof json === 'string' ? (JSON.parse(json) as NotificationRequest) : null;
}
