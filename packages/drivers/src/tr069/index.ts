export { createAcsClient, type AcsClient } from './client';
export type { TransferResult } from './commands/diagnostics';
export type { RemoteDriver } from './driver';
export { MAX_DUMP_BYTES, parseDump } from './dump';
export { mapDevice } from './mapping';
export { AcsError, isModemSilent } from './nbi';
export { COLLECTED_PATHS, INFORM_INTERVAL_MS, PRESET_NAME } from './preset';
export { child, childNames, isNode, rootOf, type ParameterNode, type ParameterValue } from './tree';
