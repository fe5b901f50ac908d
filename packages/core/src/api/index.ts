export * from './errors';
export * from './health';
export * from './route';
export * from './tolerance';
export * from './topic';
