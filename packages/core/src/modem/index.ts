export * from './commands';
export * from './errors';
export * from './mac';
export * from './merge';
export * from './parts';
export * from './presence';
export * from './reading';
export * from './serial';
