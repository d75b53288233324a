import {strings} from '../../../shared/locale';
import type {AppPlatform} from '../../../shared/platform';

/** The one trigger outside the plan. It belongs to no reminder. */
export const STATUS_NOTIFICATION_ID = 'status';
export const STATUS_DELAY_SECONDS = 5;

function scheduleStatus(platform: AppPlatform, title: string, body: string): Promise<void> {
  const fireAt = platform.clock.getTimestamp() + STATUS_DELAY_SECONDS * 1000;
  const request = {id: STATUS_NOTIFICATION_ID, fireAt, title, body, target: null};
  return platform.notificationScheduler.schedule(request);
}

/** Sets a real trigger, so that the test takes the same path as a reminder's alert. */
export function scheduleTestAlert(platform: AppPlatform): Promise<void> {
  return scheduleStatus(platform, strings.alerts.testTitle, strings.alerts.testBody);
}

/** The system removes a notification at its action, so a failed action would look successful. */
export function reportFailedAction(
  platform: AppPlatform,
  action: 'done' | 'snooze',
  reason: string,
): Promise<void> {
  return scheduleStatus(platform, strings.alerts.actionFailed[action], reason);
}
