export * from './help-desk';
export * from './routes';
export * from './schemas';
