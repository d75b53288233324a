import {useNavigation} from '@react-navigation/native';
import {createBackup, type BackupResult} from '../../../features/backup-data';
import {exportCalendar, type CalendarExportResult} from '../../../features/calendar-files';
import {strings} from '../../../shared/locale';
import {useServices} from '../../../shared/services';
import {ScreenContainer, ScreenHeader} from '../../../shared/ui';
import {
  TransferFailure,
  TransferProgressScreen,
  TransferResultScreen,
  useTransferTask,
} from '../../../widgets/transfer-screen';
import {BackupOverview} from './BackupOverview';

const text = strings.backup;
const MAX_LISTED_FILE_COUNT = 5;

function describeResult(result: BackupResult | CalendarExportResult) {
  if ('reminderCount' in result) {
    const message = strings.calendar.exportSummary(result.fileName, result.reminderCount);
    return {title: strings.calendar.exportSaved, message};
  }
  const {fileName, sizeBytes, missingFileNames} = result;
  const paragraphs = [text.savedSummary(fileName, sizeBytes)];
  if (missingFileNames.length > 0) {
    const names = missingFileNames.slice(0, MAX_LISTED_FILE_COUNT).join(', ');
    paragraphs.push(text.missingFiles(missingFileNames.length, names));
  }
  return {title: text.saved, message: paragraphs.join('\n\n')};
}

export function BackupPage() {
  const services = useServices();
  const navigation = useNavigation();
  const {state, startTask, cancelTask, resetTask} = useTransferTask<
    BackupResult | CalendarExportResult
  >();
  const header = <ScreenHeader title={text.title} onBack={() => navigation.goBack()} />;

  switch (state.status) {
    case 'idle':
      return (
        <BackupOverview
          header={header}
          onBackUp={() => startTask(options => createBackup(services, options))}
          onExport={() => startTask(options => exportCalendar(services, options))}
        />
      );
    case 'running':
      return <TransferProgressScreen title={text.title} {...state} onCancel={cancelTask} />;
    case 'finished':
      return (
        <TransferResultScreen
          header={header}
          {...describeResult(state.result)}
          action={{label: text.done, onPress: resetTask}}
        />
      );
    case 'failed':
      return (
        <ScreenContainer header={header}>
          <TransferFailure
            refusal={state.refusal}
            fallbackText={text.failures.saveFailed}
            action={{label: strings.common.retry, onPress: () => startTask(state.task)}}
          />
        </ScreenContainer>
      );
  }
}
