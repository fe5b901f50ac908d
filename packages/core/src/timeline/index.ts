export * from './alerts';
export * from './episodes';
export * from './moment';
export * from './patterns';
export * from './routes';
export * from './schemas';
export * from './silences';
export * from './spells';
