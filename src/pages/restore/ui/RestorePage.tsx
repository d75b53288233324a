import {useNavigation} from '@react-navigation/native';
import type {RestoreResult} from '../../../features/backup-data';
import {strings} from '../../../shared/locale';
import {
  AppButton,
  AppText,
  OptionRow,
  ScreenContainer,
  ScreenHeader,
  ScrollScreen,
  SectionHeading,
} from '../../../shared/ui';
import {
  TransferFailure,
  TransferProgressScreen,
  TransferResultScreen,
} from '../../../widgets/transfer-screen';
import {useRestoreFlow} from '../model/useRestoreFlow';
import {BackupPreviewScreen} from './BackupPreviewScreen';
import {CalendarPreviewScreen} from './CalendarPreviewScreen';

const text = strings.backup.restore;

function describeRestore({reminderCount, completionCount, attachmentCount}: RestoreResult): string {
  if (reminderCount + completionCount + attachmentCount === 0) return text.nothingNew;
  return text.finishedSummary(reminderCount, completionCount, attachmentCount);
}

export function RestorePage() {
  const navigation = useNavigation();
  const {state, chooseFile, startRestore, startImport, cancelTask} = useRestoreFlow();
  const header = <ScreenHeader title={text.title} onBack={() => navigation.goBack()} />;
  const importHeader = (
    <ScreenHeader title={strings.calendar.title} onBack={() => navigation.goBack()} />
  );
  const showRemindersAction = {
    label: text.showReminders,
    onPress: () => navigation.navigate('Tabs', {screen: 'Active'}, {pop: true}),
  };

  if (state.status === 'idle') {
    return (
      <ScrollScreen header={header} footer={<AppButton label={text.choose} onPress={chooseFile} />}>
        <AppText variant="secondary" color="textSecondary">
          {text.intro}
        </AppText>
        <SectionHeading title={text.kindsHeading} />
        <OptionRow icon="backup" {...text.backupKind} />
        <OptionRow icon="calendar" {...text.calendarKind} />
      </ScrollScreen>
    );
  }
  if (state.status === 'running') {
    return <TransferProgressScreen title={text.title} {...state} onCancel={cancelTask} />;
  }
  if (state.status === 'failed') {
    return (
      <ScreenContainer header={header}>
        <TransferFailure
          refusal={state.refusal}
          fallbackText={strings.backup.failures.restoreFailed}
          action={{label: text.choose, onPress: chooseFile}}
        />
      </ScreenContainer>
    );
  }

  const step = state.result;
  switch (step.kind) {
    case 'backup':
      return (
        <BackupPreviewScreen
          header={header}
          {...step}
          onRestore={mode => startRestore(step.backup, mode)}
        />
      );
    case 'calendar':
      return (
        <CalendarPreviewScreen
          header={importHeader}
          {...step}
          onImport={() => startImport(step.calendar)}
          onChooseFile={chooseFile}
        />
      );
    case 'restored':
      return (
        <TransferResultScreen
          header={header}
          title={text.finished}
          message={describeRestore(step)}
          action={showRemindersAction}
        />
      );
    case 'imported':
      return (
        <TransferResultScreen
          header={importHeader}
          title={strings.calendar.imported}
          message={strings.calendar.importedSummary(step.reminderCount)}
          action={showRemindersAction}
        />
      );
  }
}
