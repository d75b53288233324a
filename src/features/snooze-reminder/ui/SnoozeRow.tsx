import {useState} from 'react';
import {getOccurrenceKey, useChangeFailureMessage, type Reminder} from '../../../entities/reminder';
import {useSettings} from '../../../entities/settings';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import {addDays, HOUR_MS, MINUTE_MS, toLocalDateTime, toTimestamp} from '../../../shared/time';
import {ActionSheet, OptionRow} from '../../../shared/ui';
import {cancelSnooze, snoozeOccurrence} from '../model/snoozeOccurrence';

/** Renders nothing for a reminder that cannot alert. */
export function SnoozeRow({reminder}: {reminder: Reminder}) {
  const text = strings.alerts.snooze;
  const services = useServices();
  const {now, today, timeZone, formatter} = useDisplayTime();
  const {defaultAlertTime} = useSettings();
  const showFailure = useChangeFailureMessage();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const {id: reminderId, state, alertEnabled, dueAt, snoozedUntil} = reminder;
  if (state !== 'todo' || !alertEnabled || dueAt === null) return null;

  const tomorrowAt = toTimestamp({date: addDays(today, 1), time: defaultAlertTime}, timeZone);
  const choices = [
    {label: text.tenMinutes, icon: 'stopwatch', getEnd: (start: number) => start + 10 * MINUTE_MS},
    {label: text.oneHour, icon: 'clock', getEnd: (start: number) => start + HOUR_MS},
    {label: strings.dates.tomorrow, icon: 'sun', getEnd: () => tomorrowAt},
  ] as const;
  const snoozeActions = choices.map(({label, icon, getEnd}) => ({
    label,
    icon,
    value: formatter.formatLocalTime(toLocalDateTime(getEnd(now), timeZone).time),
    onPress() {
      snoozeOccurrence(services, {
        reminderId,
        occurrenceKey: getOccurrenceKey(reminder),
        snoozedUntil: getEnd(services.getTimeContext().now),
      }).catch(showFailure);
    },
  }));
  const cancelAction = {
    label: text.cancel,
    icon: 'bellOff',
    onPress: () => void cancelSnooze(services, reminderId).catch(showFailure),
  } as const;
  const isSnoozed = snoozedUntil !== null && snoozedUntil > now;

  return (
    <>
      <OptionRow
        icon="snooze"
        title={isSnoozed ? text.snoozed : text.title}
        subtitle={isSnoozed ? text.until(formatter.formatTimestamp(snoozedUntil)) : undefined}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        title={text.title}
        message={text.message}
        actions={isSnoozed ? [...snoozeActions, cancelAction] : snoozeActions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
