import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DatePickerProps} from '../../../shared/platform';
import {formatPickerValue, getPickerTimeZone, parsePickerValue} from './pickerValue';

/** Opens the system dialog once: opening it again on a render would reset the user's selection. */
export function AndroidDatePicker({mode, value, onConfirm, onDismiss}: DatePickerProps) {
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerValue(mode, date)));
  const dismissPicker = useEffectEvent(() => onDismiss());

  useEffect(() => {
    let isMounted = true;
    // Closing the dialog in the cleanup reports a dismissal, which the caller must not receive.
    const handleDismiss = () => isMounted && dismissPicker();
    DateTimePickerAndroid.open({
      mode,
      value: parsePickerValue(mode, value),
      timeZoneName: getPickerTimeZone(mode),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      isMounted = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}
