export * from './api/syncQueue';
