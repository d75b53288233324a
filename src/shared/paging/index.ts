export * from './areRowPropsEqual';
export * from './listWindow';
export * from './useWindowQuery';
export * from './WindowedList';
