import type {SqlExecutor} from '../../../shared/db';
import {MAX_HORIZON, type AlertContext} from '../model/alert';
import {ALERTING_CONDITION} from './alertSources';

/**
 * Returns a time by which `alertCount` reminders are due, or `MAX_HORIZON` when it finds fewer. It is
 * an estimate, because it counts alerts that were delivered before a change of zone or clock.
 */
export async function estimateHorizon(
  executor: SqlExecutor,
  alertCount: number,
  {now, today, convertWallClock}: AlertContext,
): Promise<number> {
  const selectLast = (column: string, condition: string) =>
    `SELECT ${column} FROM reminders WHERE ${ALERTING_CONDITION} AND ${condition}
     ORDER BY ${column} LIMIT 1 OFFSET ${alertCount - 1}`;
  const [row] = await executor.query(
    `SELECT (${selectLast('due_at', 'due_local_date IS NULL AND due_at > ?')}) AS dueAt,
            (${selectLast('due_local_date', 'due_local_date > ?')}) AS date`,
    [now, today],
  );
  return Math.min(
    row?.dueAt ? Number(row.dueAt) : MAX_HORIZON,
    row?.date ? convertWallClock({date: String(row.date), time: '23:59'}) : MAX_HORIZON,
  );
}
