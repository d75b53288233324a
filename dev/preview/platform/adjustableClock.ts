import type {Clock} from '../../../src/shared/platform';
import {readStoredJson, writeStoredJson} from './browserStorage';

/** The browser's clock plus an offset that is kept across reloads. */
export interface AdjustableClock extends Clock {
  /** Jumps to `timestamp`. Timers that became due run next, in order. */
  setTimestamp(timestamp: number): void;
  /** Stops time, and so every timer, until the next reload. `setTimestamp` still works. */
  pause(): void;
}

interface Timer {
  fireAt: number;
  callback: () => void;
}

const OFFSET_KEY = 'clockOffsetMs';
/** Bounds a timeout, since setTimeout overflows at 2^31 ms and stops while the computer sleeps. */
const MAX_TIMEOUT_MS = 10_000;

export function createAdjustableClock(initialTimestamp = Date.now()): AdjustableClock {
  const timers = new Set<Timer>();
  let offsetMs = readStoredJson<number>(OFFSET_KEY) ?? initialTimestamp - Date.now();
  let pausedAt: number | null = null;
  let timeoutId: number | undefined;

  const getTimestamp = () => (pausedAt ?? Date.now()) + offsetMs;

  function armNextTimer() {
    clearTimeout(timeoutId);
    const [timer] = [...timers].sort((a, b) => a.fireAt - b.fireAt);
    if (!timer) return;
    const delayMs = Math.min(Math.max(timer.fireAt - getTimestamp(), 0), MAX_TIMEOUT_MS);
    timeoutId = window.setTimeout(() => {
      const isDue = timer.fireAt <= getTimestamp() && timers.delete(timer);
      armNextTimer();
      if (isDue) timer.callback();
    }, delayMs);
  }

  writeStoredJson(OFFSET_KEY, offsetMs);

  return {
    getTimestamp,
    startTimer(callback, delayMs) {
      const timer = {fireAt: getTimestamp() + delayMs, callback};
      timers.add(timer);
      armNextTimer();
      return () => timers.delete(timer);
    },
    setTimestamp(timestamp) {
      offsetMs += timestamp - getTimestamp();
      writeStoredJson(OFFSET_KEY, offsetMs);
      armNextTimer();
    },
    pause() {
      pausedAt ??= Date.now();
    },
  };
}
