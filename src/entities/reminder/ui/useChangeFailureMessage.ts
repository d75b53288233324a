import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {useMessages} from '../../../shared/ui';
import {ReadOnlyReminderError} from '../model/reminder';

/** Returns a handler that tells the user why a change to a reminder was not saved. */
export function useChangeFailureMessage(message: string = strings.reminder.changeFailed) {
  const {showError} = useMessages();
  return useCallback(
    (error: unknown) => {
      logError('Changing a reminder', error);
      // On a small phone, the keyboard leaves too little height for the message.
      Keyboard.dismiss();
      showError(error instanceof ReadOnlyReminderError ? strings.reminder.readOnly : message);
    },
    [showError, message],
  );
}
