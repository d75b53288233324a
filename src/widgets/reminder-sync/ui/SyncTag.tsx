import type {Reminder} from '../../../entities/reminder';
import {useIsServerConnected} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {Tag} from '../../../shared/ui';

export function SyncTag({reminder: {syncState, remoteId}}: {reminder: Reminder}) {
  if (!useIsServerConnected()) return null;
  // A reminder whose upload was discarded has no task and nothing queued.
  const isLocalOnly = syncState === 'synced' && remoteId === null;
  return (
    <Tag
      label={strings.sync.tags[isLocalOnly ? 'local' : syncState]}
      isDanger={syncState === 'error'}
    />
  );
}
