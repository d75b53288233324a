export * from './ui/AlertCheckPage';
