export * from './job';
export * from './runner';
