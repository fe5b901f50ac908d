export { createAcsClient, type AcsClient } from './client';
export { COLLECTED_PATHS } from './collected';
export type { TransferResult } from './commands/diagnostics';
export type { RemoteDriver } from './driver';
export { MAX_DUMP_BYTES, parseDump } from './dump';
export { mapDevice, type CachedModem } from './mapping';
export { AcsError, isModemSilent } from './nbi';
export { INFORM_INTERVAL_MS, PRESET_NAME, TAG } from './preset';
export { child, childNames, isNode, rootOf, type ParameterNode, type ParameterValue } from './tree';
