export * from './backup';
export * from './forms';
export * from './radio';
export * from './routes';
export * from './rules';
export * from './schemas';
