import {
  scheduleTestAlert,
  STATUS_DELAY_SECONDS,
  useOpenSystemSettings,
} from '../../../features/schedule-alerts';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import type {NotificationSystemStatus, SystemSettingsScreen} from '../../../shared/platform';
import {useServices} from '../../../shared/services';
import {useMessages} from '../../../shared/ui';
import {getAlertReadiness} from './alertReadiness';

export function useAlertCheckActions(status: NotificationSystemStatus | undefined) {
  const text = strings.alerts.check;
  const services = useServices();
  const {notificationScheduler} = services.platform;
  const {showError, showInfo} = useMessages();
  const openSystemSettings = useOpenSystemSettings();
  // The system shows its prompt once. After that, only its settings can grant the permission.
  const canPrompt = status?.permission === 'undetermined';

  async function requestPermission() {
    await notificationScheduler.requestPermission();
    services.publishChange('system');
  }

  async function sendTestAlert() {
    if (canPrompt) await requestPermission();
    if (getAlertReadiness(await notificationScheduler.getSystemStatus()) === 'blocked') {
      showError(text.testBlocked);
      return;
    }
    await scheduleTestAlert(services.platform);
    showInfo(text.testSent(STATUS_DELAY_SECONDS));
  }

  const createFailureHandler = (message: string) => (error: unknown) => {
    logError('Alert check', error);
    showError(message);
  };

  return {
    fixSetting: (setting: SystemSettingsScreen) => {
      if (setting !== 'permission' || !canPrompt) openSystemSettings(setting);
      else requestPermission().catch(createFailureHandler(strings.alerts.settingsFailed));
    },
    sendTestAlert: () => void sendTestAlert().catch(createFailureHandler(text.testFailed)),
  };
}
