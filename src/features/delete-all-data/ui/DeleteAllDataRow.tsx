import {useState} from 'react';
import {strings} from '../../../shared/locale';
import {OptionRow} from '../../../shared/ui';
import {DeleteAllDataDialog} from './DeleteAllDataDialog';

export function DeleteAllDataRow() {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <OptionRow
        icon="bin"
        title={strings.settings.deleteAll.row}
        isDanger
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && <DeleteAllDataDialog onClose={() => setIsDialogVisible(false)} />}
    </>
  );
}
