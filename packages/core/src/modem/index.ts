export * from './commands';
export * from './mac';
export * from './merge';
export * from './parts';
export * from './reading';
