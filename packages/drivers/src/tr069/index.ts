export { createAcsClient, type AcsClient } from './client';
export type { PingResult, TestOutcome, TransferResult } from './commands/diagnostics';
export type { FirmwareFile } from './commands/firmware';
export type { RemoteDriver } from './driver';
export { MAX_DUMP_BYTES, parseDump } from './dump';
export { mapDevice, type CachedModem } from './mapping';
export { AcsError, type AcsOptions } from './nbi';
export { COLLECTED_PATHS, INFORM_INTERVAL_MS, PRESET_NAME } from './preset';
export { child, childNames, isNode, rootOf, type ParameterNode, type ParameterValue } from './tree';
