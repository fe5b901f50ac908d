export * from './edits';
export * from './enforcement';
export * from './household';
export * from './routes';
export * from './rules';
export * from './schedule';
