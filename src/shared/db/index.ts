export type {Database, SqlExecutor} from './database';
export * from './metadata';
export * from './openDatabase';
export * from './statements';
