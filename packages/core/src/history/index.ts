export * from './data-use';
export * from './facts';
export * from './interruptions';
export * from './metrics';
export * from './schemas';
export * from './summary';
export * from './track';
export * from './watched';
