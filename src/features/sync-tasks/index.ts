export type {ConflictText} from './api/conflictTextRepository';
export {readProjects} from './api/projectRepository';
export * from './model/reminderSyncDetails';
export {countRemindersToUpload} from './model/serverIdentity';
export {dismissConflictText, type MassDeletionAnswer} from './model/syncActions';
export type {SyncProgress} from './model/syncContext';
export * from './model/syncEngine';
export * from './model/syncHooks';
export type {SyncFailureKind, SyncStatus} from './model/syncStatus';
