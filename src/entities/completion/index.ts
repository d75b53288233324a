export * from './api/completionRepository';
export * from './model/completion';
