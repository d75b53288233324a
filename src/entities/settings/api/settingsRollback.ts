import {readMetadata, writeMetadata, type SqlExecutor} from '../../../shared/db';
import {logError} from '../../../shared/lib';
import type {AppServices} from '../../../shared/services';
import {settingsSchema, type Settings} from '../model/settings';
import {readSettings, saveSettings} from './settingsStorage';

const ROLLBACK_KEY = 'settingsRollback';

function deleteRollbackRecord(executor: SqlExecutor): Promise<void> {
  return executor.execute('DELETE FROM metadata WHERE key = ?', [ROLLBACK_KEY]);
}

/** Restores the settings from before a `commitWithSettings` that failed or was killed. */
export async function rollBackSettings(services: AppServices): Promise<void> {
  try {
    const previousJson = await readMetadata(services.database, ROLLBACK_KEY);
    if (previousJson === null) return;
    await saveSettings(services, settingsSchema.parse(JSON.parse(previousJson)));
    await deleteRollbackRecord(services.database);
  } catch (error) {
    // The record stays for the next start.
    logError('rollBackSettings', error);
  }
}

/**
 * Commits `work` and `settings` together, although they are in two stores: the previous settings
 * are recorded in the database first, and only the commit deletes that record.
 */
export async function commitWithSettings<Result>(
  services: AppServices,
  settings: Settings,
  work: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const previousSettings = await readSettings(services.platform.keyValueStore);
  await writeMetadata(services.database, ROLLBACK_KEY, JSON.stringify(previousSettings));
  try {
    return await services.commitChange(async transaction => {
      const result = await work(transaction);
      await deleteRollbackRecord(transaction);
      await saveSettings(services, settings);
      return result;
    });
  } catch (error) {
    await rollBackSettings(services);
    throw error;
  }
}
