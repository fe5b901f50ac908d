import type { LanDriverKind, RadioBand, Technology } from '@modem/core';
import type { Fault } from './faults';
import type { UsagePattern } from './usage';

export interface ModemSpec {
  manufacturer: string;
  model: string;
  /** With the serial, these two make the modem's id on the ACS. */
  oui: string;
  productClass: string;
  serial: string;
  mac: string;
  firmware: string;
  offeredFirmware: string | null;
  /** What it speaks at its LAN address. `web` is a login page and nothing else. */
  lan: LanDriverKind | 'web';
  dataModel: 'tr181' | 'tr098';
  /** The address that it shows to the home. The faces themselves listen on loopback. */
  lanIp: string;
  credential: { username: string; password: string };
  bands: RadioBand[];
  hasGuest: boolean;
  counterBits: 32 | 64;
  /** Whether a device's counters start again whenever it reconnects or roams. */
  countersRestartOnJoin: boolean;
  /** How many devices it blocks through the ACS. Default: any number. */
  maxBlocks?: number;
  factoryWifi: { ssid: string; password: string };
}

/** From the first local hour up to the second, within one day. */
export type Hours = readonly [from: number, to: number];

export interface DeviceSpec {
  mac: string;
  /** The host name that it gives the modem. */
  name: string | null;
  /** The radio that it prefers, or `cable`. It falls back to a lower band if that is silent. */
  link: RadioBand | 'cable';
  /** It has no radio but 2.4 GHz. */
  only24?: boolean;
  guest?: boolean;
  rssiDbm?: number;
  /** How much its signal sinks around 21:00. */
  eveningLossDb?: number;
  pattern: UsagePattern;
  /** What it downloads on an average day, and how much it uploads for each byte of that. */
  dailyMb: number;
  uploadShare?: number;
  away?: Hours;
  /** The MAC of the repeater that it uses, all day unless `roams` gives the hours. */
  repeater?: string;
  roams?: Hours;
  /** Nobody tells it a new Wi-Fi name or password. */
  staysBehind?: boolean;
  role?: 'phone' | 'heaviest' | 'weak';
}

export interface RepeaterSpec {
  mac: string;
  name: string;
  model: string;
  backhaul: 'wifi' | 'cable';
  /** The MAC of the repeater that it hangs off, if not the modem. */
  parent?: string;
}

export interface Timings {
  rebootMs: number;
  trainMs: number;
  sessionMs: number;
  /** Download and install; the reboot comes on top. */
  firmwareMs: number;
  wifiDropMs: number;
  /** How long it takes to give a new password to devices other than the phone. */
  retypeMs: number;
  /** How long 5 GHz channels 52-140 listen for radar before they transmit. */
  radarMs: number;
  lockoutMs: number;
}

export interface Incident {
  fault: Fault;
  at: number;
  forMs: number;
  mac?: string;
}

export interface HomeSpec {
  seed: number;
  technology: Technology;
  /** The sync rate on DSL; on fibre and FWA, what the line really carries. */
  downKbps: number;
  upKbps: number;
  modem: ModemSpec;
  wifi: { ssid: string; password: string; guestSsid: string; guestPassword: string };
  guestEnabled?: boolean;
  devices: DeviceSpec[];
  repeaters: RepeaterSpec[];
  voice: { number: string; registrar: string; userName: string; password: string } | null;
  usb: { storageAttached: boolean; fileSharing: boolean; printerSharing: boolean } | null;
  /** When the home's story starts; the clock's time by default. */
  startedAt?: number;
  /** How long the modem had been running by then. */
  uptimeMs?: number;
  /** Faults that switch themselves on and off. */
  incidents?: Incident[];
  timings?: Partial<Timings>;
}

export const DEFAULT_TIMINGS: Timings = {
  rebootMs: 45_000,
  trainMs: 10_000,
  sessionMs: 2000,
  firmwareMs: 60_000,
  wifiDropMs: 6000,
  retypeMs: 60_000,
  radarMs: 60_000,
  lockoutMs: 60_000,
};
