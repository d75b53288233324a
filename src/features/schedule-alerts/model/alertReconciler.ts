import {createCoalescedTask, logError, type CoalescedTask} from '../../../shared/lib';
import type {AppServices} from '../../../shared/services';
import {reconcileAlerts} from './reconcileAlerts';

interface AlertReconciler extends CoalescedTask {
  /** The permission prompt appears only in the foreground. */
  setForeground(isForeground: boolean): void;
}

/** Runs one reconciliation at a time, and asks for permission when the first alert is planned. */
export function createAlertReconciler(services: AppServices): AlertReconciler {
  const {notificationScheduler, regionalSettingsProvider} = services.platform;
  let isForeground = false;
  let hasRequestedPermission = false;
  /** The system state that every trigger was last written under. Null after a start. */
  let appliedSystemState: string | null = null;

  /** Not awaited: the prompt stays open for as long as the user leaves it. */
  function requestPermission(): void {
    hasRequestedPermission = true;
    notificationScheduler
      .requestPermission()
      .then(() => services.publishChange('system'))
      .catch(error => logError('requestPermission', error));
  }

  const task = createCoalescedTask('reconcileAlerts', async () => {
    const {permission, exactAlarms} = await notificationScheduler.getSystemStatus();
    const regionalSettings = regionalSettingsProvider.getRegionalSettings();
    const systemState = JSON.stringify({permission, exactAlarms, regionalSettings});
    const overwritesAll = systemState !== appliedSystemState;

    const result = await reconcileAlerts(services, {isForeground, overwritesAll});
    appliedSystemState = result.failedCount === 0 ? systemState : null;

    const needsPermission = permission === 'undetermined' && result.plannedCount > 0;
    if (needsPermission && isForeground && !hasRequestedPermission) requestPermission();
  });

  return {
    ...task,
    setForeground(value) {
      isForeground = value;
    },
  };
}
