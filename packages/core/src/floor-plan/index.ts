export * from './coverage';
export * from './plan';
export * from './routes';
