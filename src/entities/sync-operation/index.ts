export * from './api/operationRepository';
export * from './api/syncQueue';
export * from './model/pendingChanges';
export * from './model/syncOperation';
