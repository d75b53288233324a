import {useQuery} from '@tanstack/react-query';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import type {NotificationSystemStatus, SystemSettingsScreen} from '../../../shared/platform';
import {useServices} from '../../../shared/services';
import {useMessages} from '../../../shared/ui';

/** Returns the setting that hides every alert, or null when none does. */
export function findBlockingSetting(status: NotificationSystemStatus): SystemSettingsScreen | null {
  if (status.permission === 'denied') return 'permission';
  return status.channel === 'restricted' ? 'channel' : null;
}

/** Like every query, it is read again when the app returns to the foreground. */
export function useNotificationStatus() {
  const {notificationScheduler} = useServices().platform;
  return useQuery({
    queryKey: ['notificationStatus'],
    queryFn: () => notificationScheduler.getSystemStatus(),
  });
}

export function useOpenSystemSettings(): (screen: SystemSettingsScreen) => void {
  const {notificationScheduler} = useServices().platform;
  const {showError} = useMessages();
  return screen => {
    notificationScheduler.openSystemSettings(screen).catch(error => {
      logError(`openSystemSettings(${screen})`, error);
      showError(strings.alerts.settingsFailed);
    });
  };
}
