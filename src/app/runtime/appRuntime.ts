import {createStore} from 'zustand/vanilla';
import {createAxiosTransport, type HttpTransport} from '../../shared/api';
import type {AppPlatform} from '../../shared/platform';
import {startAppSession, type AppSession} from './appSession';
import {handleNotificationEvent, type NavigationRequestStore} from './notificationEvents';

/** One per process. The screens and the background handlers share it. */
export interface AppRuntime {
  platform: AppPlatform;
  /** Holds a tapped notification's reminder until navigation is ready to open it. */
  navigationRequestStore: NavigationRequestStore;
  /** Starts the session on the first call. After a failure, the next call tries again. */
  getSession(): Promise<AppSession>;
}

export function createAppRuntime(
  platform: AppPlatform,
  transport: HttpTransport = createAxiosTransport(platform),
): AppRuntime {
  let sessionPromise: Promise<AppSession> | null = null;

  function getSession(): Promise<AppSession> {
    sessionPromise ??= startAppSession(platform, transport, navigationRequestStore).catch(error => {
      sessionPromise = null;
      throw error;
    });
    return sessionPromise;
  }

  const navigationRequestStore = createStore<{reminderId: string | null}>(() => ({
    reminderId: null,
  }));

  const runtime = {platform, navigationRequestStore, getSession};
  platform.notificationScheduler.setEventHandler(event => handleNotificationEvent(runtime, event));
  platform.backgroundTasks.setTaskHandler(async () => {
    const session = await getSession();
    session.refillAlerts();
    session.syncEngine.requestSync();
    await session.waitForIdle();
  });
  return runtime;
}
