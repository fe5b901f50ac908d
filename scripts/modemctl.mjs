// Runs `modemctl` from a checkout.
import { buildServer } from './build-server.mjs';

await buildServer();
// npm starts scripts in the project's root, but the arguments' paths are the caller's.
if (process.env.npm_lifecycle_event === 'modemctl') process.chdir(process.env.INIT_CWD);
await import('../dist/modemctl.js');
