import { availableParallelism } from 'node:os';

/** How many tests run at once. Each holds a PGlite of several hundred megabytes. */
export const TEST_WORKERS = Math.min(availableParallelism(), 6);
