export * from './api/settingsRollback';
export * from './api/settingsStorage';
export * from './model/settings';
export * from './model/useSettings';
