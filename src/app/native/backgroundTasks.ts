import BackgroundFetch from 'react-native-background-fetch';
import {logError} from '../../shared/lib';
import type {BackgroundTasks} from '../../shared/platform';
import {hasErrorCode} from './hasErrorCode';

const FETCH_CONFIG = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** iOS rejects `configure` with this code while Background App Refresh is off. */
const REFRESH_UNAVAILABLE_CODE = 'configure';

export function createBackgroundTasks(): BackgroundTasks {
  let taskHandler: (() => Promise<void>) | undefined;

  /** The system limits later runs of an app that does not call `finish`. */
  async function runTask(taskId: string): Promise<void> {
    try {
      await taskHandler?.();
    } catch (error) {
      logError('Background task', error);
    }
    BackgroundFetch.finish(taskId);
  }

  return {
    setTaskHandler(handler) {
      taskHandler = handler;
      // Android runs this task in place of the `configure` callbacks while no activity exists.
      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
        if (timeout) BackgroundFetch.finish(taskId);
        else await runTask(taskId);
      });
    },

    async setEnabled(isEnabled) {
      if (!isEnabled) {
        await BackgroundFetch.stop();
        return;
      }
      try {
        await BackgroundFetch.configure(
          FETCH_CONFIG,
          taskId => void runTask(taskId),
          taskId => BackgroundFetch.finish(taskId),
        );
      } catch (error) {
        if (!hasErrorCode(error, REFRESH_UNAVAILABLE_CODE)) throw error;
      }
    },
  };
}
