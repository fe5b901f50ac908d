export * from './grades';
export * from './snapshot';
export * from './verdict';
