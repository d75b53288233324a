import {useState} from 'react';
import {DeleteAllDataDialog} from '../../../features/delete-all-data';
import {useSyncEngine, useSyncStatus} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {OptionRow} from '../../../shared/ui';

export function DeleteAllDataRow() {
  const syncEngine = useSyncEngine();
  const {isConnected} = useSyncStatus();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <OptionRow
        icon="bin"
        title={strings.settings.deleteAll.row}
        isDanger
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <DeleteAllDataDialog
          syncControl={syncEngine}
          isServerConnected={isConnected}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
