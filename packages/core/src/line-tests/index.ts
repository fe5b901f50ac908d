export * from './results';
export * from './routes';
export * from './setup';
