export * from './routes';
export * from './schemas';
export * from './built-in-guides';
