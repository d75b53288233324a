import {useState} from 'react';
import {strings} from '../../../shared/locale';
import {useDisplayTime, useServices} from '../../../shared/services';
import type {LocalTime} from '../../../shared/time';
import {OptionRow} from '../../../shared/ui';

interface DefaultAlertTimeRowProps {
  time: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function DefaultAlertTimeRow({time, onChange}: DefaultAlertTimeRowProps) {
  const {DatePicker} = useServices().platform;
  const {formatter} = useDisplayTime();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <OptionRow
        icon="clock"
        {...strings.settings.defaultAlertTime}
        value={formatter.formatLocalTime(time)}
        hasChevron
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && (
        <DatePicker
          mode="time"
          value={time}
          onConfirm={pickedTime => {
            setIsPickerVisible(false);
            onChange(pickedTime);
          }}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}
