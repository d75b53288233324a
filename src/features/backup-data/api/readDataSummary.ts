import type {SqlExecutor} from '../../../shared/db';
import type {DataSummary} from '../model/dataSummary';

/** Counts what a backup of this phone would hold. */
export async function readDataSummary(executor: SqlExecutor): Promise<DataSummary> {
  const [summary] = await executor.query<DataSummary>(
    `SELECT (SELECT COUNT(*) FROM reminders WHERE state = 'todo') AS activeCount,
            (SELECT COUNT(*) FROM reminders WHERE state = 'done') AS doneCount,
            (SELECT COUNT(*) FROM completions) AS completionCount,
            COUNT(*) AS attachmentCount, TOTAL(size_bytes) AS attachmentBytes
     FROM attachments JOIN reminders ON reminders.id = reminder_id WHERE state <> 'deleted'`,
  );
  if (!summary) throw new Error('The data summary query returned no row');
  return summary;
}
