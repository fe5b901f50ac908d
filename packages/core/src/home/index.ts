export * from './checkup';
export * from './coverage';
export * from './managed';
export * from './mesh';
export * from './plan';
export * from './routes';
export * from './schedule';
