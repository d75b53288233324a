import {createContext, useContext, useSyncExternalStore} from 'react';
import type {KeyboardMonitor} from '../../platform';

export const KeyboardMonitorContext = createContext<KeyboardMonitor>({
  getTopEdge: () => null,
  subscribe: () => () => {},
});

/** Returns the keyboard's distance from the top of the window, or null while it is hidden. */
export function useKeyboardTopEdge(): number | null {
  const {subscribe, getTopEdge} = useContext(KeyboardMonitorContext);
  return useSyncExternalStore(subscribe, getTopEdge);
}
