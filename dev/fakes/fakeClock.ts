import {setImmediate} from 'node:timers/promises';
import type {Clock} from '../../src/shared/platform';

interface FakeClock extends Clock {
  /** The same time, with timers that belong to the operating system and survive `cancelAppTimers`. */
  operatingSystemClock: Clock;
  /** Runs due timers in order, and lets each one's promise chain finish before the next. */
  advanceBy(durationMs: number): Promise<void>;
  advanceTo(timestamp: number): Promise<void>;
  /** Changes the wall clock in either direction, and runs no timer. */
  setTimestamp(timestamp: number): void;
  cancelAppTimers(): void;
}

interface Timer {
  fireAt: number;
  callback: () => void;
  owner: 'app' | 'operatingSystem';
}

export function createFakeClock(initialTimestamp: number): FakeClock {
  const timers = new Set<Timer>();
  let currentTimestamp = initialTimestamp;

  const createClock = (owner: Timer['owner']): Clock => ({
    getTimestamp: () => currentTimestamp,
    startTimer(callback, delayMs) {
      const timer = {fireAt: currentTimestamp + Math.max(0, delayMs), callback, owner};
      timers.add(timer);
      return () => timers.delete(timer);
    },
  });

  const findNextTimer = (deadline: number) =>
    [...timers].filter(timer => timer.fireAt <= deadline).sort((a, b) => a.fireAt - b.fireAt)[0];

  async function advanceTo(timestamp: number) {
    // `node:timers/promises` is unaffected by jest.useFakeTimers().
    await setImmediate();
    for (let timer = findNextTimer(timestamp); timer; timer = findNextTimer(timestamp)) {
      timers.delete(timer);
      currentTimestamp = Math.max(currentTimestamp, timer.fireAt);
      timer.callback();
      await setImmediate();
    }
    currentTimestamp = Math.max(currentTimestamp, timestamp);
  }

  return {
    ...createClock('app'),
    operatingSystemClock: createClock('operatingSystem'),
    advanceBy: durationMs => advanceTo(currentTimestamp + durationMs),
    advanceTo,
    setTimestamp(timestamp) {
      currentTimestamp = timestamp;
    },
    cancelAppTimers() {
      for (const timer of timers) if (timer.owner === 'app') timers.delete(timer);
    },
  };
}
