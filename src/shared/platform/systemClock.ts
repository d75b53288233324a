import type {Clock} from './system';

export const systemClock: Clock = {
  getTimestamp: () => Date.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
