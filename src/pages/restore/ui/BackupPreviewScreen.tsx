import {useState, type ReactNode} from 'react';
import {
  summarizeBackup,
  type BackupContent,
  type DataSummary,
  type RestoreMode,
} from '../../../features/backup-data';
import {useSyncStatus} from '../../../features/sync-tasks';
import {strings} from '../../../shared/locale';
import {useDisplayTime} from '../../../shared/services';
import {
  AppButton,
  ConfirmDialog,
  OptionRow,
  ScrollScreen,
  SectionHeading,
} from '../../../shared/ui';
import {DataSummaryRows, isDataEmpty, useDataSummary} from '../../../widgets/transfer-screen';
import {FileHeading} from './FileHeading';

interface BackupPreviewScreenProps {
  header: ReactNode;
  fileName: string | null;
  backup: BackupContent;
  onRestore: (mode: RestoreMode) => void;
}

const text = strings.backup.restore;

function describeReplace(phoneSummary: DataSummary | undefined, isConnected: boolean): string {
  const message = phoneSummary
    ? text.confirmMessage(
        phoneSummary.activeCount + phoneSummary.doneCount,
        phoneSummary.completionCount,
        phoneSummary.attachmentCount,
      )
    : text.replaceHint;
  return isConnected ? `${message}\n\n${text.confirmServerMessage}` : message;
}

export function BackupPreviewScreen({
  header,
  fileName,
  backup,
  onRestore,
}: BackupPreviewScreenProps) {
  const {formatter} = useDisplayTime();
  const {isConnected} = useSyncStatus();
  const {data: phoneSummary, isPending} = useDataSummary();
  const [isConfirming, setIsConfirming] = useState(false);
  // An empty phone has nothing to merge with or to lose, so it needs no choice.
  const isPhoneEmpty = phoneSummary !== undefined && isDataEmpty(phoneSummary);
  const hasChoice = !isPending && !isPhoneEmpty;

  const footer = (
    <>
      {isPhoneEmpty && <AppButton label={text.restore} onPress={() => onRestore('replace')} />}
      {hasChoice && <AppButton label={text.merge} onPress={() => onRestore('merge')} />}
      {hasChoice && (
        <AppButton variant="outline" label={text.replace} onPress={() => setIsConfirming(true)} />
      )}
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      <FileHeading
        icon="backup"
        title={fileName ?? text.previewHeading}
        detail={text.madeAt(formatter.formatTimestamp(backup.createdAt))}
      />
      <SectionHeading title={text.contentsHeading} />
      <DataSummaryRows summary={summarizeBackup(backup)} />
      {hasChoice && (
        <>
          <SectionHeading title={text.choiceHeading} />
          <OptionRow title={text.merge} subtitle={text.mergeHint} />
          <OptionRow title={text.replace} subtitle={text.replaceHint} />
        </>
      )}
      <ConfirmDialog
        isVisible={isConfirming}
        isDanger
        title={text.confirmTitle}
        message={describeReplace(phoneSummary, isConnected)}
        confirmLabel={text.replace}
        onConfirm={() => onRestore('replace')}
        onCancel={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  );
}
