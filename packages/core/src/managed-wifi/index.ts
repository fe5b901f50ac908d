export * from './optimiser';
export * from './routes';
