// Runs `modemctl` from a checkout.
import { buildServer } from './build-server.mjs';
import { install } from './lib/install.mjs';

install();
await buildServer();
// npm starts scripts in the project's root, but the arguments' paths are the caller's.
if (['modemctl', 'start'].includes(process.env.npm_lifecycle_event))
  process.chdir(process.env.INIT_CWD);
await import('../dist/modemctl.js');
