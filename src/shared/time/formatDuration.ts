import {strings} from '../locale';
import {DAY_MS, HOUR_MS, MINUTE_MS} from './localDate';

/** Returns the largest whole unit: "5 min", "19 hours" or "3 days". Under a minute gives "1 min". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) return strings.dates.days(Math.floor(durationMs / DAY_MS));
  if (durationMs >= HOUR_MS) return strings.dates.hours(Math.floor(durationMs / HOUR_MS));
  return strings.dates.minutes(Math.max(1, Math.floor(durationMs / MINUTE_MS)));
}
