import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {logError} from '../../../shared/lib';
import {strings} from '../../../shared/locale';
import {useServices} from '../../../shared/services';
import {ConfirmDialog, TextField, useMessages} from '../../../shared/ui';
import {deleteAllData, type SyncControl} from '../model/deleteAllData';

const text = strings.settings.deleteAll;

interface DeleteAllDataDialogProps {
  syncControl: SyncControl;
  isServerConnected: boolean;
  onClose: () => void;
}

export function DeleteAllDataDialog({
  syncControl,
  isServerConnected,
  onClose,
}: DeleteAllDataDialogProps) {
  const services = useServices();
  const {clearMessages, showInfo} = useMessages();
  const [typedText, setTypedText] = useState('');
  const deletion = useMutation({
    mutationFn: () => deleteAllData(services, syncControl),
    // A live undo bar would refer to a deleted row.
    onMutate: clearMessages,
    onError: error => logError('deleteAllData', error),
    onSuccess() {
      onClose();
      showInfo(text.done);
    },
  });
  return (
    <ConfirmDialog
      isVisible
      isDanger
      title={text.title}
      message={isServerConnected ? `${text.message} ${text.serverMessage}` : text.message}
      confirmLabel={strings.common.delete}
      isConfirmDisabled={typedText.trim().toUpperCase() !== text.confirmationWord}
      isBusy={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      <TextField
        label={text.fieldLabel(text.confirmationWord)}
        hasPrompt
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        error={deletion.isError ? text.failed : undefined}
      />
    </ConfirmDialog>
  );
}
