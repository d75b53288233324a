import {
  describePassedAlert,
  formatDue,
  getOccurrenceKey,
  getTiming,
  useChangeFailureMessage,
  type Schedule,
} from '../../../entities/reminder';
import {useSettings} from '../../../entities/settings';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import type {LocalDate} from '../../../shared/time';
import {useMessages} from '../../../shared/ui';
import {
  moveReminder,
  skipOccurrence,
  undoReschedule,
  type RescheduleResult,
} from '../model/rescheduleReminder';

/** Each action reports its own outcome in the message bar. */
export function useRescheduleActions() {
  const services = useServices();
  const displayTime = useDisplayTime();
  const {defaultAlertTime} = useSettings();
  const messages = useMessages();
  const showFailure = useChangeFailureMessage();

  function showUndoBar(result: RescheduleResult | null, formatText: (due: string) => string) {
    if (result === null) return;
    const outcome = formatText(formatDue(result.schedule, displayTime));
    const timing = getTiming(result.schedule, displayTime.timeZone);
    const warning =
      result.previousReminder.alertEnabled &&
      describePassedAlert(timing, defaultAlertTime, displayTime);
    messages.showUndo({
      text: warning ? `${outcome}. ${warning}` : outcome,
      onUndo: () => void undoReschedule(services, result).catch(showFailure),
    });
  }

  return {
    moveToDate: (reminderId: string, date: LocalDate) => {
      moveReminder(services, reminderId, date)
        .then(result => showUndoBar(result, strings.reminder.moved))
        .catch(showFailure);
    },
    skipCurrentOccurrence: (reminder: Schedule & {id: string}) => {
      skipOccurrence(services, reminder.id, getOccurrenceKey(reminder))
        .then(result => showUndoBar(result, strings.reminder.skipped))
        .catch(showFailure);
    },
  };
}
