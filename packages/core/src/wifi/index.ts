export * from './backup';
export * from './channels';
export * from './impact';
export * from './passphrases';
export * from './qr';
export * from './restore';
export * from './routes';
export * from './rules';
