export * from './api/readDataSummary';
export type {BackupContent} from './model/backupFormat';
export * from './model/createBackup';
export * from './model/dataSummary';
export * from './model/readBackup';
export * from './model/restoreBackup';
