import {useState} from 'react';
import {getTiming} from '../../../entities/reminder';
import {useRescheduleActions} from '../../../features/reschedule-reminder';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import {addDays, findWeekdayOnOrAfter, type LocalDate} from '../../../shared/time';
import {ActionSheet, type IconName, type SheetAction} from '../../../shared/ui';
import type {ActiveReminder} from '../api/activeListQueries';

interface RescheduleMenuProps {
  /** The long-pressed reminder, or null while the menu is closed. */
  reminder: ActiveReminder | null;
  onClose: () => void;
}

const MONDAY = 1;

export function RescheduleMenu({reminder, onClose}: RescheduleMenuProps) {
  const text = strings.activeList.menu;
  const {DatePicker} = useServices().platform;
  const {today, timeZone, formatter} = useDisplayTime();
  const {moveToDate, skipCurrentOccurrence} = useRescheduleActions();
  const [pickerReminder, setPickerReminder] = useState<ActiveReminder | null>(null);

  function listActions(target: ActiveReminder): SheetAction[] {
    const buildMoveAction = (label: string, icon: IconName, date: LocalDate) => ({
      label,
      icon,
      value: formatter.formatDate(date),
      onPress: () => moveToDate(target.id, date),
    });
    const tomorrow = addDays(today, 1);
    const actions: SheetAction[] = [
      buildMoveAction(strings.dates.today, 'clock', today),
      buildMoveAction(strings.dates.tomorrow, 'sun', tomorrow),
      buildMoveAction(text.nextWeek, 'briefcase', findWeekdayOnOrAfter(addDays(today, 2), MONDAY)),
      {label: text.pickDate, icon: 'calendar', onPress: () => setPickerReminder(target)},
    ];
    if (target.repeatRule === null) return actions;
    const onPress = () => skipCurrentOccurrence(target);
    return [...actions, {label: text.skip, icon: 'forward', onPress}];
  }

  return (
    <>
      <ActionSheet
        isVisible={reminder !== null}
        title={text.title}
        message={reminder?.title}
        actions={reminder ? listActions(reminder) : []}
        onClose={onClose}
      />
      {pickerReminder && (
        <DatePicker
          mode="date"
          value={getTiming(pickerReminder, timeZone).date ?? today}
          onConfirm={date => {
            setPickerReminder(null);
            moveToDate(pickerReminder.id, date);
          }}
          onDismiss={() => setPickerReminder(null)}
        />
      )}
    </>
  );
}
