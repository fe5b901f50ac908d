// Vitest's global set-up: some tests run the built `modemctl`.
export { buildServer as setup } from '../../../../scripts/build-server.mjs';
