import {finishDeletions} from '../../features/delete-reminder';
import {applyTimeZone} from '../../features/reschedule-reminder';
import {openDatabase} from '../../shared/db';
import {createCoalescedTask, logError} from '../../shared/lib';
import type {AppPlatform} from '../../shared/platform';
import {createAppServices, type AppServices} from '../../shared/services';

/** The open database with everything that reacts to its changes. It needs no React. */
export interface AppSession {
  services: AppServices;
  /** Call it when the screens appear, and each time the app returns to the foreground. */
  enterForeground(): void;
  enterBackground(): void;
  /** Resolves when the work that follows the changes made so far has finished. */
  waitForIdle(): Promise<void>;
}

export async function startAppSession(platform: AppPlatform): Promise<AppSession> {
  const services = createAppServices(platform, await openDatabase(platform.sqlDriver));

  // No undo bar survives a restart. A failure here, such as a full disk, must not block reading.
  await finishDeletions(services, Number.MAX_SAFE_INTEGER).catch(error =>
    logError('finishDeletions', error),
  );

  const reconciliation = createCoalescedTask('Reconciliation', async () => {
    await applyTimeZone(services);
  });
  services.subscribeToChanges(() => reconciliation.request());
  reconciliation.request();

  return {
    services,
    enterForeground() {
      reconciliation.request();
    },
    enterBackground() {},
    waitForIdle: () => reconciliation.waitForIdle(),
  };
}
