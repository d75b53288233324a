import type {SqlExecutor} from './database';

export async function readMetadata(executor: SqlExecutor, key: string): Promise<string | null> {
  const [row] = await executor.query<{value: string}>('SELECT value FROM metadata WHERE key = ?', [
    key,
  ]);
  return row?.value ?? null;
}

export function writeMetadata(executor: SqlExecutor, key: string, value: string): Promise<void> {
  return executor.execute('INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)', [
    key,
    value,
  ]);
}
