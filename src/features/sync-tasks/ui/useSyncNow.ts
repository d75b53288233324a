import {useMutation} from '@tanstack/react-query';
import {useMessages} from '../../../shared/ui';
import {useSyncEngine} from '../model/syncHooks';
import {describeRunFailure} from './syncSummary';

/** Runs a sync that the user asked for, and tells them when it fails. */
export function useSyncNow() {
  const engine = useSyncEngine();
  const {showError} = useMessages();
  const {isPending, mutate} = useMutation({
    mutationFn: () => engine.syncNow(),
    onSuccess() {
      const {failureKind} = engine.statusStore.getState();
      if (failureKind) showError(describeRunFailure(failureKind));
    },
  });
  return {isSyncing: isPending, syncNow: () => mutate()};
}
