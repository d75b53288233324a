import {logError} from './logError';

export interface CoalescedTask {
  /** Starts a run. Requests made during a run share one further run. */
  request(): void;
  /** Resolves when no run is active or requested. */
  waitForIdle(): Promise<void>;
}

/** A failed run is logged under `name`, and the next request tries again. */
export function createCoalescedTask(name: string, work: () => Promise<void>): CoalescedTask {
  let isRequested = false;
  let activeRun: Promise<void> | null = null;

  async function runWhileRequested(): Promise<void> {
    while (isRequested) {
      isRequested = false;
      await work().catch(error => logError(name, error));
    }
    activeRun = null;
  }

  return {
    request() {
      isRequested = true;
      activeRun ??= Promise.resolve().then(runWhileRequested);
    },
    async waitForIdle() {
      while (activeRun) await activeRun;
    },
  };
}
