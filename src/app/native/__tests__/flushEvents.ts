export const flushEvents = () => new Promise(setImmediate);
