import {useQuery} from '@tanstack/react-query';
import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../../shared/services';
import {readReminderSyncDetails} from './reminderSyncDetails';
import type {SyncEngine} from './syncEngine';
import type {SyncStatus} from './syncStatus';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (engine === null) throw new Error('useSyncEngine needs a SyncEngineContext provider');
  return engine;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncEngine().statusStore);
}

export function useReminderSyncDetails(reminderId: string) {
  const {database} = useServices();
  return useQuery({
    queryKey: ['reminderSyncDetails', reminderId],
    queryFn: () => readReminderSyncDetails(database, reminderId),
  });
}
