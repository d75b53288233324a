import {strings} from '../../../shared/locale';
import {BusyIndicator, OptionRow} from '../../../shared/ui';
import {useSyncNow} from './useSyncNow';

export function SyncNowRow() {
  const {isSyncing, syncNow} = useSyncNow();
  return (
    <OptionRow
      icon="sync"
      title={strings.sync.syncNow}
      aria-busy={isSyncing}
      trailing={isSyncing && <BusyIndicator />}
      onPress={() => !isSyncing && syncNow()}
    />
  );
}
