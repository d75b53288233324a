export * from './api/lastBackupTime';
export * from './api/transferFiles';
export * from './api/transferRows';
export * from './model/transferLimits';
export * from './model/transferProgress';
export * from './model/transferRefusal';
export * from './model/useLastBackupTime';
