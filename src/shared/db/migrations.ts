import {ALERT_SCHEMA, WALL_CLOCK_ALERT_SCHEMA} from './schema/alerts';
import {COMPLETION_SCHEMA} from './schema/completions';
import {REMINDER_SCHEMA} from './schema/reminders';
import {SYNC_SCHEMA} from './schema/sync';

export interface Migration {
  version: number;
  statements: readonly string[];
}

/** Append-only: a released migration never changes. Each one runs in its own transaction. */
export const MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [...REMINDER_SCHEMA, ...COMPLETION_SCHEMA, ...SYNC_SCHEMA, ...ALERT_SCHEMA],
  },
  {version: 2, statements: WALL_CLOCK_ALERT_SCHEMA},
];
