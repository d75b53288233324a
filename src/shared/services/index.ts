export * from './appServices';
export * from './displayTime';
export * from './servicesContext';
