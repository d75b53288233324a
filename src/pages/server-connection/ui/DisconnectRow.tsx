import {useState} from 'react';
import {useChangeFailureMessage} from '../../../entities/reminder';
import {useSyncEngine, useSyncStatus} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {ConfirmDialog, OptionRow} from '../../../shared/ui';

const text = strings.server;

export function DisconnectRow() {
  const engine = useSyncEngine();
  const {pendingCount, errorCount} = useSyncStatus();
  const showFailure = useChangeFailureMessage(text.errors.saveFailed);
  const [isConfirming, setIsConfirming] = useState(false);
  const unsentCount = pendingCount + errorCount;

  function disconnectServer() {
    setIsConfirming(false);
    engine.runWhilePaused(() => engine.connection.signOut()).catch(showFailure);
  }

  return (
    <>
      <OptionRow
        icon="disconnect"
        title={text.disconnect}
        isDanger
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDanger
        title={text.disconnectDialog.title}
        message={
          unsentCount > 0
            ? text.disconnectDialog.unsentMessage(unsentCount)
            : text.disconnectDialog.message
        }
        confirmLabel={text.disconnect}
        onConfirm={disconnectServer}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
