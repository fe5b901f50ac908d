export * from '../modem/settings';
export * from './backup';
export * from './forms';
export * from './radio';
export * from './routes';
export * from './rules';
