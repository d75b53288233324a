import {usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {
  TransferRefusalError,
  type TransferOptions,
  type TransferProgress,
  type TransferRefusal,
} from '../../../entities/data-transfer';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {useHaptics, useMessages} from '../../../shared/ui';

type TransferState<Result> =
  | {status: 'idle'}
  | {status: 'running'; progress: TransferProgress; isCancelling: boolean}
  | {status: 'finished'; result: Result}
  /** `refusal` is null for an unexpected error. */
  | {status: 'failed'; refusal: TransferRefusal | null; task: TransferTask<Result>};

/** Resolves to null when the user cancels a system dialog. */
type TransferTask<Result> = (options: TransferOptions) => Promise<Result | null>;

/**
 * Runs one task at a time. The state stays as it is until the task first reports progress, so a
 * task can open a picker first. While it runs, Back cancels it and does not leave the screen.
 */
export function useTransferTask<Result>() {
  const [state, setState] = useState<TransferState<Result>>({status: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);
  const {showInfo, clearMessages} = useMessages();
  const triggerHaptic = useHaptics();

  async function runTask(task: TransferTask<Result>, signal: AbortSignal) {
    const onProgress = (progress: TransferProgress) =>
      setState({status: 'running', progress, isCancelling: signal.aborted});
    try {
      const result = await task({signal, onProgress});
      if (result !== null) setState({status: 'finished', result});
      else setState(current => (current.status === 'running' ? {status: 'idle'} : current));
    } catch (error) {
      if (signal.aborted) {
        setState({status: 'idle'});
        showInfo(strings.backup.cancelled);
        return;
      }
      const isRefusal = error instanceof TransferRefusalError;
      logError('Transfer', isRefusal ? (error.underlyingError ?? error.message) : error);
      triggerHaptic('error');
      setState({status: 'failed', refusal: isRefusal ? error.refusal : null, task});
    } finally {
      controllerRef.current = null;
    }
  }

  function startTask(task: TransferTask<Result>): void {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    clearMessages();
    void runTask(task, controllerRef.current.signal);
  }

  function cancelTask(): void {
    controllerRef.current?.abort();
    setState(current =>
      current.status === 'running' ? {...current, isCancelling: true} : current,
    );
  }

  usePreventRemove(state.status === 'running', cancelTask);

  return {state, startTask, cancelTask, resetTask: () => setState({status: 'idle'})};
}
