import { z } from 'zod';
import type { ModemEdit } from './settings';
import type { RadioBand, SecurityChoice } from './parts';

/** Only the fields given are changed. */
export interface WifiSettings {
  ssid?: string;
  password?: string;
  security?: SecurityChoice;
  enabled?: boolean;
  /** Its name is not announced. */
  hidden?: boolean;
  channel?: number | 'auto';
  limitHours?: number;
}

/** One change that a driver sends. Being accepted does not prove it: the runner reads back. */
export type Command =
  | { type: 'wifi'; networkId: string; settings: WifiSettings }
  | { type: 'restart' }
  /** Ends the Internet session and dials again. */
  | { type: 'reconnect' }
  /** Safe to send again: the driver starts from what the modem holds. */
  | { type: 'setting'; edit: ModemEdit }
  /** `file` names an image on the ACS; a LAN modem installs the one that it has found itself. */
  | { type: 'firmware'; file?: string }
  /** `others` is only for a driver that has `readBlockList`. */
  | { type: 'block'; mac: string; others?: string[]; blocked: boolean };

export const capabilitySchema = z.enum([
  'wifi',
  'wifi-channel',
  'guest',
  /** The modem has a time limit of its own for the guest network. */
  'guest-limit',
  'read-passphrase',
  'neighbour-scan',
  'restart',
  'firmware',
  'block',
  /** Its blocks do not reach a device on a cable. */
  'block-wifi-only',
  'device-bytes',
  'download-test',
  'upload-test',
  'ping-test',
]);
export type Capability = z.infer<typeof capabilitySchema>;

export interface Neighbour {
  band: RadioBand;
  channel: number;
  rssiDbm: number | null;
}

/** What a modem tells of itself without a login. */
export interface ModemIdentity {
  model: string | null;
  serial: string | null;
  mac: string | null;
}
