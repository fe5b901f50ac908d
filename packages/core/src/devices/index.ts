export * from './counters';

export const deviceRoutes = {};
