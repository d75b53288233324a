import {strings} from '../../../shared/locale';
import {formatDuration, MINUTE_MS} from '../../../shared/time';
import type {SyncFailureKind, SyncStatus} from '../model/syncStatus';

const text = strings.sync;

interface SyncSummary {
  state: 'synced' | 'syncing' | 'waiting' | 'problem';
  /** A few words, for the list header. */
  label: string;
  /** A sentence that explains the label. */
  message: string;
}

/** Describes the most urgent part of `status`. A routine poll does not change the result. */
export function summarizeSyncStatus(status: SyncStatus): SyncSummary {
  const {failureKind, pendingCount, errorCount, missingCount, progress} = status;
  if (status.needsSignIn) {
    const message = text.signInPrompt.message(pendingCount);
    return {state: 'problem', label: text.status.signedOut, message};
  }
  if (progress) {
    const {step, completedCount, totalCount} = progress;
    const message = text.firstSync[step](completedCount, totalCount);
    return {state: 'syncing', label: text.status.syncing, message};
  }
  // A server on the home network is out of reach whenever the phone leaves it.
  if (failureKind === 'offline' || failureKind === 'unreachable') {
    const label = pendingCount > 0 ? text.status.waiting(pendingCount) : text.status[failureKind];
    return {state: 'waiting', label, message: text.runFailures[failureKind]};
  }
  if (failureKind) {
    return {state: 'problem', label: text.status.failed, message: describeRunFailure(failureKind)};
  }
  if (missingCount > 0) {
    const message = text.massDeletion.title(missingCount);
    return {state: 'problem', label: text.status.needsAnswer, message};
  }
  if (errorCount > 0) {
    const message = text.errorsMessage(errorCount);
    return {state: 'problem', label: text.status.errors(errorCount), message};
  }
  if (status.lastSyncAt === null) {
    return {state: 'syncing', label: text.status.syncing, message: text.firstSync.starting};
  }
  if (pendingCount > 0) {
    const message = text.waitingMessage(pendingCount);
    return {state: 'waiting', label: text.status.waiting(pendingCount), message};
  }
  return {state: 'synced', label: text.status.synced, message: text.upToDate};
}

export function describeRunFailure(failureKind: SyncFailureKind): string {
  const messages: Partial<Record<SyncFailureKind, string>> = text.runFailures;
  return messages[failureKind] ?? text.runFailures.other;
}

/** Returns "just now" or "2 min ago". */
export function formatLastSync(lastSyncAt: number | null, now: number): string {
  if (lastSyncAt === null) return text.neverSynced;
  const elapsedMs = now - lastSyncAt;
  return elapsedMs < MINUTE_MS ? text.justNow : text.timeAgo(formatDuration(elapsedMs));
}
