import {DISCONNECTED_STATUS} from '../model/syncStatus';
import {formatLastSync, summarizeSyncStatus} from '../ui/syncSummary';

const SYNCED_STATUS = {...DISCONNECTED_STATUS, isConnected: true, lastSyncAt: 0};

it.each([
  [{}, 'Synced'],
  [{phase: 'syncing'}, 'Synced'],
  [{lastSyncAt: null}, 'Syncing'],
  [{pendingCount: 2}, '2 waiting'],
  [{failureKind: 'offline'}, 'Offline'],
  [{failureKind: 'offline', pendingCount: 2}, '2 waiting'],
  [{failureKind: 'unreachable'}, 'Unreachable'],
  [{failureKind: 'serverError', phase: 'syncing'}, 'Sync failed'],
  [{errorCount: 1, pendingCount: 2}, '1 not synced'],
  [{missingCount: 3}, 'Check sync'],
  [{needsSignIn: true, failureKind: 'unauthorized'}, 'Signed out'],
])('labels the status %j as %s', (changes, label) => {
  expect(summarizeSyncStatus({...SYNCED_STATUS, ...changes}).label).toBe(label);
});

it('counts the tasks of a first sync', () => {
  const progress = {step: 'download', completedCount: 150, totalCount: 1200};

  expect(summarizeSyncStatus({...SYNCED_STATUS, progress}).message).toBe('Downloaded 150 of 1200');
});

it.each([
  [null, 'none yet'],
  [150_000, 'just now'],
  [30_000, '2 min ago'],
])('formats a last sync at %s', (lastSyncAt, expectedText) => {
  expect(formatLastSync(lastSyncAt, 160_000)).toBe(expectedText);
});
