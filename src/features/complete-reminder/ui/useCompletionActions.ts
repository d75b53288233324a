import {useMemo} from 'react';
import {
  formatDue,
  getOccurrenceKey,
  useChangeFailureMessage,
  type Reminder,
  type Schedule,
} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {readDisplayTime, useServices} from '../../../shared/services';
import {useMessages} from '../../../shared/ui';
import {completeReminder, undoCompletion} from '../model/completeReminder';
import {reopenReminder} from '../model/reopenReminder';

type ReminderLabel = Pick<Reminder, 'id' | 'title'>;

/** Each action reports its own outcome in the message bar, and never rejects. */
export function useCompletionActions() {
  const services = useServices();
  const messages = useMessages();
  const showFailure = useChangeFailureMessage();

  return useMemo(() => {
    async function completeWithUndo(reminder: ReminderLabel & Schedule) {
      const {id: reminderId, title} = reminder;
      const occurrenceKey = getOccurrenceKey(reminder);
      const result = await completeReminder(services, {reminderId, occurrenceKey});
      if (result === null) return;
      const nextDue =
        result.nextSchedule && formatDue(result.nextSchedule, readDisplayTime(services.platform));
      messages.showUndo({
        text: nextDue
          ? strings.reminder.completedWithNext(title, nextDue)
          : strings.reminder.completed(title),
        onUndo: () => void undoCompletion(services, result).catch(showFailure),
      });
    }

    async function reopenWithMessage({id, title}: ReminderLabel) {
      await reopenReminder(services, id);
      messages.showInfo(strings.reminder.reopened(title));
    }

    return {
      markDone: (reminder: ReminderLabel & Schedule) =>
        completeWithUndo(reminder).catch(showFailure),
      reopen: (reminder: ReminderLabel) => reopenWithMessage(reminder).catch(showFailure),
    };
  }, [services, messages, showFailure]);
}
