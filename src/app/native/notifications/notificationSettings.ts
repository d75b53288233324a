import notifee, {AndroidNotificationSetting, AuthorizationStatus} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {
  KeyValueStore,
  NotificationPermission,
  NotificationScheduler,
  SystemControlState,
} from '../../../shared/platform';
import {ALERT_CHANNEL} from './notificationContent';

const PERMISSION_REQUESTED_KEY = 'notifications.isPermissionRequested';

const API_LEVELS = {channels: 26, exactAlarmPermission: 31, notificationPermission: 33};

function hasAndroidFeature(feature: keyof typeof API_LEVELS): boolean {
  return Platform.OS === 'android' && Platform.Version >= API_LEVELS[feature];
}

function getControlState(isSupported: boolean, isRestricted: boolean): SystemControlState {
  if (!isSupported) return 'unsupported';
  return isRestricted ? 'restricted' : 'allowed';
}

export function createNotificationSettings(
  keyValueStore: KeyValueStore,
): Pick<NotificationScheduler, 'getSystemStatus' | 'requestPermission' | 'openSystemSettings'> {
  async function getPermission(status: AuthorizationStatus): Promise<NotificationPermission> {
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (status !== AuthorizationStatus.DENIED) return 'granted';
    // Android 13 and later report DENIED before the first prompt too.
    const isPromptPending =
      hasAndroidFeature('notificationPermission') &&
      (await keyValueStore.getItem(PERMISSION_REQUESTED_KEY)) === null;
    return isPromptPending ? 'undetermined' : 'denied';
  }

  return {
    async getSystemStatus() {
      const [settings, isChannelBlocked, isBatteryOptimized] = await Promise.all([
        notifee.getNotificationSettings(),
        notifee.isChannelBlocked(ALERT_CHANNEL.id),
        notifee.isBatteryOptimizationEnabled(),
      ]);
      return {
        permission: await getPermission(settings.authorizationStatus),
        channel: getControlState(hasAndroidFeature('channels'), isChannelBlocked),
        exactAlarms: getControlState(
          hasAndroidFeature('exactAlarmPermission'),
          settings.android.alarm === AndroidNotificationSetting.DISABLED,
        ),
        battery: getControlState(Platform.OS === 'android', isBatteryOptimized),
      };
    },

    async requestPermission() {
      const {authorizationStatus} = await notifee.requestPermission({badge: false, carPlay: false});
      await keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission(authorizationStatus);
    },

    openSystemSettings(screen) {
      if (Platform.OS === 'ios') return Linking.openSettings();
      switch (screen) {
        case 'permission':
          return notifee.openNotificationSettings();
        case 'channel':
          return notifee.openNotificationSettings(ALERT_CHANNEL.id);
        case 'exactAlarms':
          return notifee.openAlarmPermissionSettings();
        case 'battery':
          return notifee.openBatteryOptimizationSettings();
      }
    },
  };
}
