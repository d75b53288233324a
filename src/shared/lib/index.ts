export {v4 as createUuid} from 'uuid';
export * from './coalescedTask';
export * from './logError';
export * from './searchText';
export * from './splitIntoChunks';
