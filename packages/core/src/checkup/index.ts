export * from './routes';
export * from './schedule';
export * from './score';
