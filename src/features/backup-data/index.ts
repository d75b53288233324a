export * from './api/readDataSummary';
export type {BackupContent, DataSummary} from './model/backupFormat';
export {summarizeBackup} from './model/backupFormat';
export * from './model/createBackup';
export * from './model/readBackup';
export * from './model/restoreBackup';
