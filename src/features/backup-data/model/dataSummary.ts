import {sumBytes} from '../../../shared/lib';
import type {BackupRows} from './backupFormat';

export interface DataSummary {
  activeCount: number;
  doneCount: number;
  completionCount: number;
  attachmentCount: number;
  attachmentBytes: number;
}

export function summarizeBackup({reminders, completions, attachments}: BackupRows): DataSummary {
  const doneCount = reminders.filter(({state}) => state === 'done').length;
  return {
    activeCount: reminders.length - doneCount,
    doneCount,
    completionCount: completions.length,
    attachmentCount: attachments.length,
    attachmentBytes: sumBytes(attachments),
  };
}
