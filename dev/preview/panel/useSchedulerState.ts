import {useSyncExternalStore} from 'react';
import type {FakeNotificationScheduler} from '../../fakes/fakeNotificationScheduler';

export function useSchedulerState(scheduler: FakeNotificationScheduler) {
  return useSyncExternalStore(
    listener => scheduler.subscribe(listener),
    () => scheduler.getState(),
  );
}
