import {useNavigation} from '@react-navigation/native';
import {useLastBackupTime} from '../../../entities/data-transfer';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {OptionRow} from '../../../shared/ui';

export function BackupRows() {
  const navigation = useNavigation();
  const {formatter} = useDisplayTime();
  const lastBackupTime = useLastBackupTime() ?? null;
  const lastBackupDate = lastBackupTime === null ? null : formatter.formatTimestamp(lastBackupTime);
  return (
    <>
      <OptionRow
        icon="backup"
        title={strings.settings.backup}
        subtitle={lastBackupDate === null ? undefined : strings.backup.lastBackupAt(lastBackupDate)}
        hasChevron
        onPress={() => navigation.navigate('Backup')}
      />
      <OptionRow
        icon="restore"
        title={strings.settings.restore}
        hasChevron
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
}
