import {findOpenOccurrence, findReminder, updateReminderFields} from '../../../entities/reminder';
import {logError} from '../../../shared/lib';
import type {NotificationScheduler} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';

interface SnoozeRequest {
  reminderId: string;
  /** From `getOccurrenceKey`. A snooze of a completed or moved occurrence has no effect. */
  occurrenceKey: string;
  snoozedUntil: number;
}

async function withdrawNotifications(scheduler: NotificationScheduler, reminderId: string) {
  const displayed = await scheduler.listDisplayed();
  const ids = displayed.filter(({target}) => target?.reminderId === reminderId).map(({id}) => id);
  if (ids.length > 0) await scheduler.cancelDisplayed(ids);
}

/** Adds one alert at `snoozedUntil`. It is no edit: `dueAt` and `updatedAt` stay, and nothing syncs. */
export async function snoozeOccurrence(
  services: AppServices,
  {reminderId, occurrenceKey, snoozedUntil}: SnoozeRequest,
): Promise<void> {
  const isSnoozed = await services.commitChange(async transaction => {
    const reminder = await findReminder(transaction, reminderId);
    if (reminder?.state !== 'todo' || !reminder.alertEnabled) return false;
    if (!findOpenOccurrence(reminder, occurrenceKey, services.getTimeContext().timeZone)) {
      return false;
    }
    await updateReminderFields(transaction, reminderId, {snoozedUntil});
    return true;
  }, 'system');
  if (!isSnoozed) return;
  await withdrawNotifications(services.platform.notificationScheduler, reminderId).catch(error =>
    logError('withdrawNotifications', error),
  );
}

export function cancelSnooze(services: AppServices, reminderId: string): Promise<void> {
  return services.commitChange(
    transaction => updateReminderFields(transaction, reminderId, {snoozedUntil: null}),
    'system',
  );
}
