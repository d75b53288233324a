import type {Clock} from '../../../shared/platform';
import {getRetryDelayMs} from './retryPolicy';

const POLL_INTERVAL_MS = 60_000;

/** Decides when the next run starts without being asked. It keeps delays, and no wall-clock time. */
export function createSyncScheduler(clock: Clock, startRun: () => void) {
  let state: 'ready' | 'backoff' | 'rateLimited' = 'ready';
  let failureCount = 0;
  let isForeground = false;
  let hasQueuedOperations = false;
  let cancelRunTimer = () => {};
  let cancelQueueTimer = () => {};

  function startRunTimer(delayMs: number): void {
    cancelRunTimer();
    cancelRunTimer = clock.startTimer(() => {
      const isRetry = state !== 'ready';
      state = 'ready';
      if (isForeground || (isRetry && hasQueuedOperations)) startRun();
    }, delayMs);
  }

  return {
    isRateLimited: () => state === 'rateLimited',

    setForeground(value: boolean) {
      isForeground = value;
    },

    recordSuccess() {
      state = 'ready';
      failureCount = 0;
      startRunTimer(POLL_INTERVAL_MS);
    },

    recordFailure() {
      state = 'backoff';
      failureCount += 1;
      startRunTimer(getRetryDelayMs(failureCount));
    },

    recordRateLimit(retryAfterMs = POLL_INTERVAL_MS) {
      state = 'rateLimited';
      startRunTimer(Math.max(retryAfterMs, 1000));
    },

    /** A user's change is worth a try during a backoff, but not against a rate limit. */
    skipBackoff() {
      if (state === 'backoff') state = 'ready';
    },

    /** `delayMs` is the time until the next operation is ready, or null when none waits. */
    scheduleQueue(delayMs: number | null) {
      cancelQueueTimer();
      hasQueuedOperations = delayMs !== null;
      if (delayMs === null || state !== 'ready') return;
      if (delayMs <= 0) startRun();
      else cancelQueueTimer = clock.startTimer(startRun, delayMs);
    },

    reset() {
      cancelRunTimer();
      cancelQueueTimer();
      state = 'ready';
      failureCount = 0;
    },
  };
}
