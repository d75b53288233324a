import {computeDueAt, readDueTimeZone, writeDueTimeZone} from '../../../entities/reminder';
import {buildPlaceholders, MAX_SQL_PARAMETERS, type SqlExecutor} from '../../../shared/db';
import {splitIntoChunks} from '../../../shared/lib';
import type {AppServices} from '../../../shared/services';

interface WallClockRow {
  id: string;
  dueAt: number;
  date: string;
  time: string | null;
}

/** Groups the ids by the change of their `due_at`. A zone change gives very few distinct values. */
function groupIdsByShift(rows: WallClockRow[], timeZone: string): Map<number, string[]> {
  const dueAtByWallClock = new Map<string, number>();
  const idsByShiftMs = new Map<number, string[]>();
  for (const {id, dueAt, date, time} of rows) {
    const wallClock = `${date} ${time}`;
    const newDueAt = dueAtByWallClock.get(wallClock) ?? computeDueAt(date, time, timeZone);
    dueAtByWallClock.set(wallClock, newDueAt);
    if (newDueAt === dueAt) continue;
    const ids = idsByShiftMs.get(newDueAt - dueAt) ?? [];
    ids.push(id);
    idsByShiftMs.set(newDueAt - dueAt, ids);
  }
  return idsByShiftMs;
}

async function recomputeDueTimes(transaction: SqlExecutor, timeZone: string): Promise<void> {
  const rows = await transaction.query<WallClockRow>(
    `SELECT id, due_at AS dueAt, due_local_date AS date, due_local_time AS time
     FROM reminders WHERE due_local_date IS NOT NULL`,
  );
  for (const [shiftMs, ids] of groupIdsByShift(rows, timeZone)) {
    for (const chunk of splitIntoChunks(ids, MAX_SQL_PARAMETERS - 1)) {
      await transaction.execute(
        `UPDATE reminders SET due_at = due_at + ? WHERE id IN (${buildPlaceholders(chunk.length)})`,
        [shiftMs, ...chunk],
      );
    }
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
