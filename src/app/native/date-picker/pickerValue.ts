import type {DatePickerProps} from '../../../shared/platform';
import {toLocalDateTime, toTimestamp} from '../../../shared/time';
import {regionalSettingsProvider} from '../regionalSettingsProvider';

type PickerMode = DatePickerProps['mode'];

/**
 * The picker exchanges instants. Both conversions name their zone, because the local fields of a
 * Hermes Date keep the zone in which the app started.
 *
 * A date uses the phone's zone, so that the calendar marks the correct day as today. A time uses
 * UTC, where daylight saving skips none.
 */
export function getPickerTimeZone(mode: PickerMode): string {
  return mode === 'date' ? regionalSettingsProvider.getRegionalSettings().timeZone : 'UTC';
}

export function parsePickerValue(mode: PickerMode, value: string): Date {
  const dateTime =
    mode === 'date' ? {date: value, time: '12:00'} : {date: '2000-01-01', time: value};
  return new Date(toTimestamp(dateTime, getPickerTimeZone(mode)));
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return toLocalDateTime(date.getTime(), getPickerTimeZone(mode))[mode];
}
