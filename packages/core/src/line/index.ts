export * from './snapshot';
export * from './verdict';
