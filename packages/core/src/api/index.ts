export * from './errors';
export * from './route';
export * from './topic';
