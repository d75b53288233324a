import {readMetadata, writeMetadata, type SqlExecutor} from '../../../shared/db';

const TIME_ZONE_KEY = 'timeZone';

/** Returns the zone that `due_at` of date-only and repeating reminders was computed in. */
export function readDueTimeZone(executor: SqlExecutor): Promise<string | null> {
  return readMetadata(executor, TIME_ZONE_KEY);
}

export function writeDueTimeZone(executor: SqlExecutor, timeZone: string): Promise<void> {
  return writeMetadata(executor, TIME_ZONE_KEY, timeZone);
}
