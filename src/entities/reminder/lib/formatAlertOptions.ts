import {strings} from '../../../shared/locale';
import {formatDuration, MINUTE_MS} from '../../../shared/time';

/** Returns "Every 15 min". */
export function formatAlertInterval(minutes: number): string {
  return strings.reminder.alertInterval(formatDuration(minutes * MINUTE_MS));
}

/** Returns "1 day before". */
export function formatEarlyAlert(minutes: number): string {
  return strings.reminder.earlyAlertLead(formatDuration(minutes * MINUTE_MS));
}
