import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {Timing} from '../../../entities/reminder';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import {
  addDays,
  findWeekdayOnOrAfter,
  HOUR_MS,
  toLocalDateTime,
  type LocalDate,
} from '../../../shared/time';
import {ChipGroup, OptionRow, SectionHeading} from '../../../shared/ui';
import {changeDate, changeTime} from '../model/timingChanges';

interface DueFieldsProps {
  timing: Timing;
  onChange: (timing: Timing) => void;
}

type Shortcut = 'today' | 'tomorrow' | 'weekend' | 'none';

const SATURDAY = 6;
const SHORTCUTS: {value: Shortcut; label: string}[] = [
  {value: 'today', label: strings.dates.today},
  {value: 'tomorrow', label: strings.dates.tomorrow},
  {value: 'weekend', label: strings.editor.weekend},
  {value: 'none', label: strings.editor.noDate},
];

export function DueFields({timing, onChange}: DueFieldsProps) {
  const text = strings.editor;
  const services = useServices();
  const {DatePicker} = services.platform;
  const {now, today, timeZone, formatter} = useDisplayTime();
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const [chosenShortcut, setChosenShortcut] = useState<Shortcut>('none');

  const dateByShortcut: Record<Shortcut, LocalDate | null> = {
    today,
    tomorrow: addDays(today, 1),
    weekend: findWeekdayOnOrAfter(addDays(today, 1), SATURDAY),
    none: null,
  };
  // On a Friday two shortcuts give the same date, and the one that the user chose stays selected.
  const selectedShortcut = [chosenShortcut, ...SHORTCUTS.map(({value}) => value)].find(
    shortcut => dateByShortcut[shortcut] === timing.date,
  );
  const nextWholeHour = `${toLocalDateTime(now + HOUR_MS, timeZone).time.slice(0, 2)}:00`;

  function chooseShortcut(shortcut: Shortcut) {
    setChosenShortcut(shortcut);
    onChange(changeDate(timing, dateByShortcut[shortcut], today));
  }

  function openPicker(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function confirmPicker(value: string) {
    setPickerMode(null);
    if (pickerMode === 'date') onChange(changeDate(timing, value, today));
    else onChange(changeTime(timing, value, services.getTimeContext()));
  }

  return (
    <>
      <SectionHeading title={text.when} />
      <ChipGroup
        label={text.when}
        options={SHORTCUTS}
        value={selectedShortcut}
        onChange={chooseShortcut}
      />
      <OptionRow
        hasChevron
        icon="calendar"
        title={text.date}
        value={timing.date === null ? text.none : formatter.formatDate(timing.date)}
        onPress={() => openPicker('date')}
      />
      <OptionRow
        hasChevron
        icon="clock"
        title={text.time}
        value={timing.time === null ? text.none : formatter.formatLocalTime(timing.time)}
        onPress={() => openPicker('time')}
        onClear={timing.time === null ? undefined : () => onChange({...timing, time: null})}
      />
      {pickerMode && (
        <DatePicker
          mode={pickerMode}
          value={pickerMode === 'date' ? (timing.date ?? today) : (timing.time ?? nextWholeHour)}
          onConfirm={confirmPicker}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
