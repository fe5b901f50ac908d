import { build } from './lib/build.mjs';

build();
process.argv.splice(2, 0, 'demo');
await import('./modemctl.mjs');
