import type { ParameterNode, ParameterValue } from '@modem/drivers/tr069';

export interface CwmpFault {
  code: number;
  /** The leaf whose value was refused. */
  parameter?: string;
}

export type Assignment = [path: string, value: ParameterValue];

/** The modem's side of TR-069. */
export interface Cpe {
  /** Its id as the ACS keeps it, in `_deviceId`. */
  identity(): Record<string, unknown>;
  reachable(): boolean;
  /** Whether the ACS's connection requests get through to it. */
  takesCalls(): boolean;
  bootedAt(): number;
  /** All its parameters as they are now, with no dates. */
  tree(): ParameterNode;
  /** Takes all the values or none. */
  set(assignments: Assignment[]): CwmpFault | undefined;
  addRow(table: string): CwmpFault | void;
  deleteRow(row: string): void;
  reboot(): void;
  install(version: string): CwmpFault | undefined;
  installFailed(): boolean;
}

export const INVALID_ARGUMENTS = 9003;
export const RESOURCES_EXCEEDED = 9004;
export const REQUEST_DENIED = 9001;
