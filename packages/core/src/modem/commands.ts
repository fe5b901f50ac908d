import { z } from 'zod';
import type { RadioBand, SecurityChoice } from './parts';

/** Only the fields given are changed. */
export interface WifiSettings {
  ssid?: string;
  password?: string;
  security?: SecurityChoice;
  enabled?: boolean;
  channel?: number | 'auto';
}

/** One change that a driver sends. Being accepted does not prove it: the runner reads back. */
export type Command =
  | { type: 'wifi'; networkId: string; settings: WifiSettings }
  | { type: 'restart' }
  /** `file` names an image on the ACS; a LAN modem installs the one that it has found itself. */
  | { type: 'firmware'; file?: string }
  | { type: 'block'; mac: string; blocked: boolean };

export const capabilitySchema = z.enum([
  'wifi',
  'wifi-channel',
  'guest',
  'read-passphrase',
  'neighbour-scan',
  'restart',
  'firmware',
  'block',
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

export const modemErrorCodeSchema = z.enum([
  /** No connection could be made, so nothing was sent. */
  'unreachable',
  /** The request may have arrived, but no clear answer came: read back before any retry. */
  'no-answer',
  'login-required',
  'login-refused',
  'login-locked',
  /** Another administrator is signed in. */
  'login-taken',
  /** The modem's user lacks the right. */
  'forbidden',
  /** Access for apps is switched off in the modem's settings. */
  'apps-disabled',
  /** Someone must confirm the change with a button on the modem. */
  'confirm-at-modem',
  'unsupported',
  /** The modem, or what it allows, does not take this value. */
  'rejected',
  'busy',
  /** Blocking needs an IP address that the device does not have. */
  'no-address',
  'list-full',
  /** The reply was cut short, too large, or not of this protocol. */
  'malformed',
]);
export type ModemErrorCode = z.infer<typeof modemErrorCodeSchema>;

/** Every failure that leaves a driver. Its message is one line and holds no secret. */
export class ModemError extends Error {
  override readonly name = 'ModemError';

  constructor(
    readonly code: ModemErrorCode,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}
