export {v4 as createUuid} from 'uuid';
export * from './coalescedTask';
export * from './escapeHtml';
export * from './groupBy';
export * from './isSameJson';
export * from './logError';
export * from './searchText';
export * from './splitIntoChunks';
export * from './sumBytes';
