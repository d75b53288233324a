import {strings} from '../../../shared/locale';
import type {DisplayTime} from '../../../shared/services';
import {toTimestamp, type LocalTime} from '../../../shared/time';
import type {Timing} from '../model/schedule';

/** Returns a warning when the alert time of `timing` has passed, and otherwise null. */
export function describePassedAlert(
  {date, time}: Timing,
  defaultAlertTime: LocalTime,
  {now, timeZone, formatter}: DisplayTime,
): string | null {
  const alertTime = time ?? defaultAlertTime;
  if (date === null || toTimestamp({date, time: alertTime}, timeZone) > now) return null;
  return strings.editor.alertHasPassed(formatter.formatLocalTime(alertTime));
}
