export * from './passwords';
export * from './recognise';
export * from './routes';
export * from './schemas';
