export * from './assistant';
export * from './diagnosis';
export * from './outages';
export * from './routes';
export * from './tickets';
export * from './tv';
