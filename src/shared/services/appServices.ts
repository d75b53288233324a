import type {Database, SqlExecutor} from '../db';
import type {AppPlatform} from '../platform';
import type {TimeContext} from '../time';

/** `user`: an edit, which sync must send. `system`: a pull, a setting or maintenance. */
export type ChangeOrigin = 'user' | 'system';

/** The first parameter of every use case. It holds no React state, so background runs use it too. */
export interface AppServices {
  platform: AppPlatform;
  database: Database;
  getTimeContext(): TimeContext;
  /** Runs `work` in one transaction, and publishes the change after the commit. */
  commitChange<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
    origin?: ChangeOrigin,
  ): Promise<Result>;
  /** Announces a change. The runtime then refreshes queries, reconciles alerts and starts a sync. */
  publishChange(origin: ChangeOrigin): void;
  /** Returns a function that unsubscribes. */
  subscribeToChanges(listener: (origin: ChangeOrigin) => void): () => void;
}

export function createAppServices(platform: AppPlatform, database: Database): AppServices {
  const listeners = new Set<(origin: ChangeOrigin) => void>();

  function publishChange(origin: ChangeOrigin): void {
    listeners.forEach(listener => listener(origin));
  }

  return {
    platform,
    database,
    publishChange,
    getTimeContext: () => ({
      now: platform.clock.getTimestamp(),
      timeZone: platform.regionalSettingsProvider.getRegionalSettings().timeZone,
    }),
    async commitChange(work, origin = 'user') {
      const result = await database.runTransaction(work);
      publishChange(origin);
      return result;
    },
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
