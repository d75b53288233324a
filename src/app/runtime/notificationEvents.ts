import type {StoreApi} from 'zustand/vanilla';
import {ReadOnlyReminderError} from '../../entities/reminder';
import {readSettings} from '../../entities/settings';
import {completeReminder} from '../../features/complete-reminder';
import {reportFailedAction} from '../../features/schedule-alerts';
import {snoozeOccurrence} from '../../features/snooze-reminder';
import {logError} from '../../shared/lib';
import {strings} from '../../shared/locale';
import type {
  DisplayedNotification,
  NotificationEvent,
  NotificationTarget,
} from '../../shared/platform';
import type {AppServices} from '../../shared/services';
import {MINUTE_MS} from '../../shared/time';
import type {AppRuntime} from './appRuntime';

export type NavigationRequestStore = StoreApi<{reminderId: string | null}>;

export function openNotification(
  store: NavigationRequestStore,
  notification: DisplayedNotification | null,
): void {
  if (notification?.target) store.setState({reminderId: notification.target.reminderId});
}

async function applyAction(
  services: AppServices,
  action: 'done' | 'snooze',
  target: NotificationTarget,
): Promise<void> {
  if (action === 'done') {
    await completeReminder(services, {...target, isUndoable: false});
    return;
  }
  const {snoozeMinutes} = await readSettings(services.platform.keyValueStore);
  const snoozedUntil = services.getTimeContext().now + snoozeMinutes * MINUTE_MS;
  await snoozeOccurrence(services, {...target, snoozedUntil});
}

/** Runs without React. It resolves after the refill, because the system may then end the process. */
export async function handleNotificationEvent(
  runtime: AppRuntime,
  {type, notification}: NotificationEvent,
): Promise<void> {
  if (type === 'press') openNotification(runtime.navigationRequestStore, notification);

  if ((type === 'done' || type === 'snooze') && notification.target) {
    try {
      await applyAction((await runtime.getSession()).services, type, notification.target);
    } catch (error) {
      logError(`Notification action ${type}`, error);
      const {readOnly, changeFailed} = strings.reminder;
      const reason = error instanceof ReadOnlyReminderError ? readOnly : changeFailed;
      await reportFailedAction(runtime.platform, type, reason);
    }
  }

  const session = await runtime.getSession();
  session.refillAlerts();
  await session.waitForIdle();
}
