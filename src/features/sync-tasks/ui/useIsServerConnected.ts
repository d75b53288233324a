import {useStore} from 'zustand';
import {useSyncEngine} from '../model/syncHooks';

/** Unlike `useSyncStatus`, it does not render its component again on each poll. */
export function useIsServerConnected(): boolean {
  return useStore(useSyncEngine().statusStore, status => status.isConnected);
}
