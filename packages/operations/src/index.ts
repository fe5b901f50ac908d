export * from './job';
export * from './runner';
export * from './by-report';
