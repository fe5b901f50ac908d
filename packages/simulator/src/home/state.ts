import { DAY, type RadioBand, type WifiBand } from '@modem/core';
import { UNTUNED, type Tuning } from './cellular';
import type { Fault } from './faults';
import { macAfter, noise } from './noise';
import { DEFAULT_TIMINGS } from './spec';
import type { DeviceSpec, HomeSpec, ModemSpec, Timings } from './spec';
import { dayShares } from './usage';
import type { ModemView, NetworkView } from './views';

export interface Bytes {
  rx: number;
  tx: number;
}

export interface RadioState {
  band: RadioBand;
  enabled: boolean;
  channel: number;
  autoChannel: boolean;
  onAirAt: number;
}

export type NetworkState = Omit<NetworkView, 'onAir'>;

export interface DeviceState {
  spec: DeviceSpec;
  index: number;
  shares: number[];
  phase: number;
  /** Where it is connected, its daily absence aside. */
  place: RadioBand | 'cable' | null;
  joinedAt: number;
  /** The name and password that it has been told, by network. */
  known: Known;
  /** Its true totals at `State.settledAt`, and what they were when its counters last restarted. */
  total: Bytes;
  zero: Bytes;
}

export type Known = Partial<Record<WifiBand, Pick<NetworkState, 'ssid' | 'password'>>>;

/** A time ending in `At` may lie ahead, or be Infinity while something prevents it. */
export interface State {
  spec: HomeSpec;
  timings: Timings;
  /** The last moment at which anything changed. Between changes, all is a function of time. */
  settledAt: number;
  /** What is due later. An entry with `during` is dropped when that fault ends. */
  agenda: { at: number; run: () => void; during?: Fault }[];
  /** The faults that are on, each with the MAC of the device or repeater that it strikes. */
  faults: Map<Fault, string | undefined>;
  modem: ModemSpec;
  update: ModemView['update'];
  bootedAt: number;
  runningAt: number;
  linkUpAt: number;
  sessionUpAt: number;
  sessions: number;
  resyncs: number;
  crcErrors: number;
  placementDb: number;
  antenna: 'internal' | 'external';
  mobileData: boolean;
  tuning: Tuning;
  totalAtBoot: Bytes;
  totalAtSession: Bytes;
  radios: RadioState[];
  networks: NetworkState[];
  crowded: Pick<RadioState, 'band' | 'channel'>[];
  devices: DeviceState[];
  blocked: Set<string>;
}

const FIRST_CHANNELS: Record<RadioBand, number> = { '2.4': 6, '5': 36, '6': 37 };

export function installWifi(
  modem: ModemSpec,
  wifi: HomeSpec['wifi'],
  onAirAt: number,
): Pick<State, 'radios' | 'networks'> {
  const bands: WifiBand[] = modem.hasGuest ? [...modem.bands, 'guest'] : modem.bands;
  return {
    radios: modem.bands.map((band) => ({
      band,
      enabled: true,
      channel: FIRST_CHANNELS[band],
      autoChannel: true,
      onAirAt,
    })),
    networks: bands.map((band, index) => ({
      band,
      radio: band === 'guest' ? '2.4' : band,
      ssid: band === 'guest' ? wifi.guestSsid : wifi.ssid,
      password: band === 'guest' ? wifi.guestPassword : wifi.password,
      security: band === '6' ? 'WPA3' : 'WPA2',
      enabled: band !== 'guest',
      hidden: false,
      bssid: macAfter(modem.mac, index + 1),
    })),
  };
}

export const presentCredentials = (networks: NetworkState[]): Known =>
  Object.fromEntries(networks.map(({ band, ssid, password }) => [band, { ssid, password }]));

export const newDevice = (
  spec: DeviceSpec,
  index: number,
  seed: number,
  known: Known,
): DeviceState => ({
  spec,
  index,
  shares: dayShares(spec),
  phase: noise(seed, index) * 10,
  place: null,
  joinedAt: 0,
  known,
  total: { rx: 0, tx: 0 },
  zero: { rx: 0, tx: 0 },
});

export function createState(spec: HomeSpec, startedAt: number): State {
  const timings = { ...DEFAULT_TIMINGS, ...spec.timings };
  const bootedAt = startedAt - (spec.uptimeMs ?? 3 * DAY);
  const { radios, networks } = installWifi(spec.modem, spec.wifi, bootedAt);
  for (const network of networks) network.enabled ||= spec.guestEnabled ?? false;
  const known = presentCredentials(networks);
  return {
    spec,
    timings,
    settledAt: startedAt,
    agenda: [],
    faults: new Map(),
    modem: { ...spec.modem },
    update: 'none',
    bootedAt,
    runningAt: bootedAt,
    linkUpAt: Math.min(startedAt, bootedAt + timings.rebootMs),
    sessionUpAt: Math.min(startedAt, bootedAt + timings.rebootMs + timings.sessionMs),
    sessions: 0,
    resyncs: 0,
    crcErrors: 0,
    placementDb: 0,
    antenna: 'internal',
    mobileData: true,
    tuning: UNTUNED,
    totalAtBoot: { rx: 0, tx: 0 },
    totalAtSession: { rx: 0, tx: 0 },
    radios,
    networks,
    crowded: [],
    devices: spec.devices.map((device, index) => newDevice(device, index, spec.seed, known)),
    blocked: new Set(),
  };
}

export const strikes = (state: State, fault: Fault, mac: string): boolean =>
  state.faults.get(fault) === mac;

export function schedule(state: State, at: number, run: () => void, during?: Fault): void {
  state.agenda.push({ at, run, during });
  state.agenda.sort((a, b) => a.at - b.at);
}
