import {insertAttachments} from '../../../entities/attachment';
import {insertCompletions} from '../../../entities/completion';
import {insertInPages, reportProgress, type TransferOptions} from '../../../entities/data-transfer';
import {
  encodeReminderRow,
  insertReminders,
  type AlertOptions,
  type Reminder,
} from '../../../entities/reminder';
import {enqueueRestoredReminders} from '../../../entities/sync-operation';
import {executeForIds, type SqlExecutor} from '../../../shared/db';
import {groupBy} from '../../../shared/lib';
import type {RestorePlan} from '../lib/planRestore';

/** The values are validated integers or null, so they need no parameters. */
function buildAssignments(options: AlertOptions): string {
  return Object.entries(encodeReminderRow(options))
    .map(([column, value]) => `${column} = ${value}`)
    .join(', ');
}

/** Runs one statement for each distinct combination of options, of which there are few. */
async function writeAlertUpdates(transaction: SqlExecutor, updates: RestorePlan['alertUpdates']) {
  for (const [assignments, group] of groupBy(updates, ({options}) => buildAssignments(options))) {
    const ids = group.map(({reminderId}) => reminderId);
    await executeForIds(transaction, `UPDATE reminders SET ${assignments} WHERE id`, ids);
  }
}

/** The deletions are plain row deletions: they drop queued operations, and send nothing. */
export async function writeRestorePlan(
  transaction: SqlExecutor,
  plan: RestorePlan,
  now: number,
  options: TransferOptions,
): Promise<void> {
  async function insertReminderPage(reminders: Reminder[]) {
    await insertReminders(transaction, reminders);
    await enqueueRestoredReminders(transaction, reminders, now);
  }

  await executeForIds(transaction, 'DELETE FROM reminders WHERE id', plan.deletedReminderIds);
  await insertInPages(plan.reminders, insertReminderPage, fraction =>
    reportProgress(options, 'restoring', fraction / 2),
  );
  await insertInPages(
    plan.completions,
    completions => insertCompletions(transaction, completions),
    fraction => reportProgress(options, 'restoring', (1 + fraction) / 2),
  );
  await insertAttachments(transaction, [...plan.keptAttachments, ...plan.newAttachments]);
  await writeAlertUpdates(transaction, plan.alertUpdates);
  for (const {reminderId, completedAt, reopenedAt} of plan.reopenings) {
    await transaction.execute(
      `UPDATE completions SET reopened_at = ?
       WHERE reminder_id = ? AND completed_at = ? AND reopened_at IS NULL`,
      [reopenedAt, reminderId, completedAt],
    );
  }
}
