// Runs the server's tests, or those named, on a throwaway PostgreSQL.
import { delimiter } from 'node:path';
import { install } from './lib/install.mjs';
import { startPostgres } from './lib/postgres.mjs';
import { attempt, toolEnv } from './lib/run.mjs';

install();
const postgres = await startPostgres();
// Interrupting stops the tests alone, so that the cluster is still removed.
process.on('SIGINT', () => {});
const files = process.argv.length > 2 ? process.argv.slice(2) : ['apps/server'];
const passed = attempt('vitest', ['run', ...files], {
  env: { TEST_DATABASE_URL: postgres.url, PATH: postgres.programs + delimiter + toolEnv.PATH },
});
postgres.remove();
process.exitCode = passed ? 0 : 1;
