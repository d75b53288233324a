export type * from './appPlatform';
export * from './files';
export type * from './nativeViews';
export type * from './notificationScheduler';
export type * from './sqlDriver';
export type * from './storage';
export type * from './system';
export {systemClock} from './systemClock';
