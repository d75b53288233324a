export * from './dateFormatter';
export * from './formatDuration';
export * from './localDate';
export * from './timeZone';
