import {readMetadata, writeMetadata, type SqlExecutor} from '../../../shared/db';

const LAST_BACKUP_KEY = 'lastBackupAt';

export async function readLastBackupTime(executor: SqlExecutor): Promise<number | null> {
  const value = await readMetadata(executor, LAST_BACKUP_KEY);
  return value === null ? null : Number(value);
}

export function writeLastBackupTime(executor: SqlExecutor, timestamp: number): Promise<void> {
  return writeMetadata(executor, LAST_BACKUP_KEY, String(timestamp));
}
