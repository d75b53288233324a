import {deleteTransferDirectory} from '../../entities/data-transfer';
import {createServerConnection, type ServerConnection} from '../../entities/server-config';
import {rollBackSettings} from '../../entities/settings';
import {deleteOrphanFiles} from '../../features/attach-file';
import {finishDeletions} from '../../features/delete-reminder';
import {createSyncEngine, type SyncEngine} from '../../features/sync-tasks';
import type {HttpTransport} from '../../shared/api';
import {openDatabase} from '../../shared/db';
import {logError} from '../../shared/lib';
import type {AppPlatform} from '../../shared/platform';
import {createAppServices, type AppServices} from '../../shared/services';
import {createAlertRefill} from './alertRefill';
import {openNotification, type NavigationRequestStore} from './notificationEvents';

/** The open database with everything that reacts to its changes. It needs no React. */
export interface AppSession {
  services: AppServices;
  serverConnection: ServerConnection;
  syncEngine: SyncEngine;
  /** Call it when the screens appear, and each time the app returns to the foreground. */
  enterForeground(): void;
  enterBackground(): void;
  /** Call it once the screens show the latest change. Alert planning waits for that. */
  reportScreensUpdated(): void;
  /** Applies the current zone and reconciles alerts. Every background run calls it. */
  refillAlerts(): void;
  /** Resolves when the work that follows the changes made so far has finished. */
  waitForIdle(): Promise<void>;
}

export async function startAppSession(
  platform: AppPlatform,
  transport: HttpTransport,
  navigationRequestStore: NavigationRequestStore,
): Promise<AppSession> {
  const services = createAppServices(platform, await openDatabase(platform.sqlDriver));

  // No undo bar survives a restart. A failure here, such as a full disk, must not block reading.
  await finishDeletions(services, Number.MAX_SAFE_INTEGER).catch(error =>
    logError('finishDeletions', error),
  );
  await rollBackSettings(services);
  await deleteTransferDirectory(platform.fileStore);
  // Not awaited: listing the files takes time in proportion to their number.
  const orphanCleanup = deleteOrphanFiles(services).catch(error =>
    logError('deleteOrphanFiles', error),
  );

  const alertRefill = createAlertRefill(services);
  const serverConnection = createServerConnection({...platform, transport});
  const syncEngine = createSyncEngine(services, serverConnection);

  return {
    services,
    serverConnection,
    syncEngine,
    refillAlerts: alertRefill.runNow,
    reportScreensUpdated: alertRefill.endDelay,
    enterForeground() {
      alertRefill.setForeground(true);
      syncEngine.setForeground(true);
      platform.notificationScheduler
        .takeLaunchNotification()
        .then(notification => openNotification(navigationRequestStore, notification))
        .catch(error => logError('takeLaunchNotification', error));
    },
    enterBackground() {
      alertRefill.setForeground(false);
      syncEngine.setForeground(false);
    },
    async waitForIdle() {
      await orphanCleanup;
      await syncEngine.waitForIdle();
      await alertRefill.flush();
    },
  };
}
