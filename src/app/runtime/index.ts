export * from './appRuntime';
export type {AppSession} from './appSession';
