export type * from './taskServerClient';
export * from './taskServerError';
