import type {ServerConnection} from '../../../entities/server-config';
import type {Database} from '../../../shared/db';
import type {FileStore, NotificationScheduler} from '../../../shared/platform';
import type {AppServices} from '../../../shared/services';

/** The part of the sync engine that this feature needs. */
export interface SyncControl {
  connection: ServerConnection;
  runWhilePaused(work: () => Promise<void>): Promise<void>;
}

async function deleteAllFiles(fileStore: FileStore): Promise<void> {
  for (const {name} of await fileStore.listDirectory('')) await fileStore.deletePath(name);
}

async function deleteAllRows(database: Database): Promise<void> {
  await database.runTransaction(async transaction => {
    const tables = await transaction.query<{name: string}>(
      `SELECT name FROM sqlite_master
       WHERE type = 'table' AND name NOT LIKE 'sqlite_%' AND name != 'android_metadata'`,
    );
    for (const {name} of tables) await transaction.execute(`DELETE FROM ${name}`);
  });
  // Deleted text stays in the file's free pages until the file is rebuilt.
  await database.execute('VACUUM');
}

async function cancelAllNotifications(scheduler: NotificationScheduler): Promise<void> {
  await scheduler.cancelScheduled((await scheduler.listScheduled()).map(({id}) => id));
  await scheduler.cancelDisplayed((await scheduler.listDisplayed()).map(({id}) => id));
}

/**
 * Returns the app to a fresh install, and sends nothing to the server. After a failure, another
 * call finishes the work.
 */
export function deleteAllData(services: AppServices, syncControl: SyncControl): Promise<void> {
  const {fileStore, keyValueStore, notificationScheduler} = services.platform;
  return syncControl.runWhilePaused(async () => {
    try {
      await syncControl.connection.disconnect();
      // Files go before rows: on a full disk, the transaction needs their space for its journal.
      await deleteAllFiles(fileStore);
      await deleteAllRows(services.database);
      await keyValueStore.clear();
      await cancelAllNotifications(notificationScheduler);
    } finally {
      services.publishChange('system');
    }
  });
}
