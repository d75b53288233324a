import {act} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

/** Call it before the render. Returns a function that presses Android's Back button. */
export function installAndroidBack(): () => void {
  const listeners = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  // Android calls the newest listener first, and stops at the one that handles the press.
  return () => act(() => void [...listeners].reverse().some(listener => listener()));
}
