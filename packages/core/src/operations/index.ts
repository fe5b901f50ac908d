export * from './firmware';
export * from './operation';
export * from './passphrases';
export * from './password-evidence';
export * from './request';
export * from './routes';
export * from './rules';
export * from './settle';
