export {App} from './App';
export * from './runtime';
