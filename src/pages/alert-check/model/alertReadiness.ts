import type {
  NotificationSystemStatus,
  SystemControlState,
  SystemSettingsScreen,
} from '../../../shared/platform';

type AlertReadiness = 'ready' | 'delayed' | 'blocked';

export interface SystemControl {
  setting: SystemSettingsScreen;
  state: Exclude<SystemControlState, 'unsupported'>;
}

/** Omits the controls that this phone's system lacks. */
export function listSystemControls(status: NotificationSystemStatus): SystemControl[] {
  const controls = (['channel', 'exactAlarms', 'battery'] as const).flatMap(setting => {
    const state = status[setting];
    return state === 'unsupported' ? [] : [{setting, state}];
  });
  const permissionState = status.permission === 'granted' ? 'allowed' : 'restricted';
  return [{setting: 'permission', state: permissionState}, ...controls];
}

export function getAlertReadiness(status: NotificationSystemStatus): AlertReadiness {
  if (status.permission !== 'granted' || status.channel === 'restricted') return 'blocked';
  const isDelayed = status.exactAlarms === 'restricted' || status.battery === 'restricted';
  return isDelayed ? 'delayed' : 'ready';
}
