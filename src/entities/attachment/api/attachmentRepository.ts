import {insertRows, type SqlExecutor} from '../../../shared/db';
import type {SqlValue, StoragePath} from '../../../shared/platform';
import type {Attachment} from '../model/attachment';

/** `clauses` is the SQL after `FROM attachments`. */
export function selectAttachments(
  executor: SqlExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Attachment[]> {
  return executor.query<Attachment>(
    `SELECT id, reminder_id AS reminderId, kind, local_uri AS localUri, file_name AS fileName,
            mime_type AS mimeType, size_bytes AS sizeBytes, created_at AS createdAt
     FROM attachments ${clauses}`,
    parameters,
  );
}

export function listAttachments(executor: SqlExecutor, reminderId: string): Promise<Attachment[]> {
  return selectAttachments(executor, 'WHERE reminder_id = ? ORDER BY rowid', [reminderId]);
}

export async function listAttachmentPaths(executor: SqlExecutor): Promise<StoragePath[]> {
  const rows = await executor.query<{path: StoragePath}>(
    'SELECT local_uri AS path FROM attachments',
  );
  return rows.map(row => row.path);
}

export async function readAttachmentTotals(executor: SqlExecutor) {
  const [totals] = await executor.query<{fileCount: number; sizeBytes: number}>(
    'SELECT COUNT(*) AS fileCount, TOTAL(size_bytes) AS sizeBytes FROM attachments',
  );
  return totals;
}

export function insertAttachments(executor: SqlExecutor, attachments: readonly Attachment[]) {
  const rows = attachments.map(attachment => ({
    id: attachment.id,
    reminder_id: attachment.reminderId,
    kind: attachment.kind,
    local_uri: attachment.localUri,
    file_name: attachment.fileName,
    mime_type: attachment.mimeType,
    size_bytes: attachment.sizeBytes,
    created_at: attachment.createdAt,
  }));
  return insertRows(executor, 'attachments', rows);
}

export async function deleteAttachmentRows(
  executor: SqlExecutor,
  attachments: readonly Pick<Attachment, 'id'>[],
): Promise<void> {
  for (const {id} of attachments) {
    await executor.execute('DELETE FROM attachments WHERE id = ?', [id]);
  }
}
