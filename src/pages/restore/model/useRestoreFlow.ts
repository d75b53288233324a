import {useEffect, useState} from 'react';
import {
  createTransferDirectoryPath,
  deleteTransferDirectory,
  reportProgress,
} from '../../../entities/data-transfer';
import {
  restoreBackup,
  type BackupContent,
  type RestoreMode,
  type RestoreResult,
} from '../../../features/backup-data';
import {importCalendar, type CalendarPreview} from '../../../features/calendar-files';
import {useSyncEngine} from '../../../features/sync-tasks';
import {useServices} from '../../../shared/services';
import {useTransferTask} from '../../../widgets/transfer-screen';
import {previewFile, type FilePreview} from './previewFile';

type RestoreStep =
  FilePreview | ({kind: 'restored'} & RestoreResult) | {kind: 'imported'; reminderCount: number};

export function useRestoreFlow() {
  const services = useServices();
  const syncEngine = useSyncEngine();
  const {filePicker, fileStore} = services.platform;
  const {state, startTask, cancelTask} = useTransferTask<RestoreStep>();
  const [directory] = useState(createTransferDirectoryPath);
  useEffect(() => () => void deleteTransferDirectory(fileStore, directory), [fileStore, directory]);

  function chooseFile(): void {
    startTask(async options => {
      const file = await filePicker.pickFile('any');
      return file && previewFile(services, file, directory, options);
    });
  }

  function startRestore(backup: BackupContent, mode: RestoreMode): void {
    startTask(async options => {
      try {
        reportProgress(options, 'restoring', 0);
        const restore = () => restoreBackup(services, backup, mode, options);
        return {kind: 'restored', ...(await syncEngine.runWhilePaused(restore))};
      } finally {
        await deleteTransferDirectory(fileStore, directory);
      }
    });
  }

  function startImport(calendar: CalendarPreview): void {
    startTask(async options => {
      reportProgress(options, 'importing', 0);
      return {kind: 'imported', reminderCount: await importCalendar(services, calendar, options)};
    });
  }

  return {state, chooseFile, startRestore, startImport, cancelTask};
}
