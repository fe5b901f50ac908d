/** Node's flags for a `modemctl` under test: optimising PGlite's code is a third of its start. */
export const SHORT_LIVED = ['--liftoff-only'];
