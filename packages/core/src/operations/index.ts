export * from './firmware';
export * from './operation';
export * from './passphrases';
export * from './request';
export * from './routes';
export * from './rules';
