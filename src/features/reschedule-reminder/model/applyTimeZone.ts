import {createDueAtCalculator, readDueTimeZone, writeDueTimeZone} from '../../../entities/reminder';
import {executeForIds, type SqlExecutor} from '../../../shared/db';
import {groupBy} from '../../../shared/lib';
import type {AppServices} from '../../../shared/services';

interface WallClockRow {
  id: string;
  dueAt: number;
  date: string;
  time: string | null;
}

async function recomputeDueTimes(transaction: SqlExecutor, timeZone: string): Promise<void> {
  const rows = await transaction.query<WallClockRow>(
    `SELECT id, due_at AS dueAt, due_local_date AS date, due_local_time AS time
     FROM reminders WHERE due_local_date IS NOT NULL`,
  );
  const calculateDueAt = createDueAtCalculator(timeZone);
  // A zone change shifts `due_at` by very few distinct amounts.
  const rowsByShiftMs = groupBy(rows, ({dueAt, date, time}) => calculateDueAt(date, time) - dueAt);
  rowsByShiftMs.delete(0);
  for (const [shiftMs, shiftedRows] of rowsByShiftMs) {
    const ids = shiftedRows.map(({id}) => id);
    await executeForIds(
      transaction,
      `UPDATE reminders SET due_at = due_at + ${shiftMs} WHERE id`,
      ids,
    );
  }
}

/**
 * Recomputes `dueAt` of date-only and repeating reminders when the phone's zone has changed. That
 * is no edit: `updatedAt` stays, and no sync operation is written.
 */
export async function applyTimeZone(services: AppServices): Promise<void> {
  const {timeZone} = services.getTimeContext();
  if ((await readDueTimeZone(services.database)) === timeZone) return;
  await services.commitChange(async transaction => {
    await recomputeDueTimes(transaction, timeZone);
    await writeDueTimeZone(transaction, timeZone);
  }, 'system');
}
