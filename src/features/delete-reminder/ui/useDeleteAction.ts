import {useMemo} from 'react';
import {useChangeFailureMessage, type Reminder} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {useServices} from '../../../shared/services';
import {useMessages} from '../../../shared/ui';
import {deleteReminder, undoDeletion} from '../model/deleteReminder';

/** Returns a function that deletes a reminder and shows the undo bar. It never rejects. */
export function useDeleteAction(): (reminderId: string) => Promise<void> {
  const services = useServices();
  const messages = useMessages();
  const showFailure = useChangeFailureMessage();

  return useMemo(() => {
    async function restoreReminder(previousReminder: Reminder) {
      const isRestored = await undoDeletion(services, previousReminder);
      if (!isRestored) messages.showError(strings.reminder.undoExpired);
    }

    async function deleteWithUndo(reminderId: string) {
      const previousReminder = await deleteReminder(services, reminderId);
      if (previousReminder === null) return;
      messages.showUndo({
        text: strings.reminder.deleted(previousReminder.title),
        onUndo: () => void restoreReminder(previousReminder).catch(showFailure),
      });
    }

    return (reminderId: string) => deleteWithUndo(reminderId).catch(showFailure);
  }, [services, messages, showFailure]);
}
