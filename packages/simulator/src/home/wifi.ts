import type { RadioBand, WifiBand, WifiSettings } from '@modem/core';
import { macAfter, noise } from './noise';
import {
  presentCredentials,
  schedule,
  type Known,
  type NetworkState,
  type RadioState,
  type State,
} from './state';
import type { NeighbourView, NetworkView, RadioView } from './views';

const CHANNELS: Record<RadioBand, number[]> = {
  '2.4': [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13],
  '5': [36, 40, 44, 48, 52, 56, 60, 64, 100, 104, 108, 112, 116, 120, 124, 128, 132, 136, 140],
  '6': [5, 21, 37, 53, 69, 85],
};
const AUTO_CHANNELS: Record<RadioBand, number[]> = { '2.4': [6, 1, 11], '5': [36, 44], '6': [37] };
const USUAL_NEIGHBOURS: Pick<NeighbourView, 'band' | 'channel' | 'rssiDbm'>[] = [
  { band: '2.4', channel: 1, rssiDbm: -71 },
  { band: '2.4', channel: 1, rssiDbm: -82 },
  { band: '2.4', channel: 6, rssiDbm: -88 },
  { band: '2.4', channel: 11, rssiDbm: -76 },
  { band: '5', channel: 100, rssiDbm: -80 },
];

export const isCrowded = (state: State, band: RadioBand, channel?: number): boolean =>
  state.crowded.some((busy) => busy.band === band && busy.channel === channel);

export const radioOf = (state: State, band: RadioBand): RadioState | undefined =>
  state.radios.find((radio) => radio.band === band);

const isEnabled = (state: State, radio: RadioState): boolean =>
  radio.enabled && !state.faults.has('wifi-off');

const isRadioOnAir = (state: State, radio: RadioState | undefined, now: number): boolean =>
  radio !== undefined && isEnabled(state, radio) && now >= Math.max(radio.onAirAt, state.runningAt);

export const isOnAir = (state: State, network: NetworkState, now: number): boolean =>
  network.enabled && isRadioOnAir(state, radioOf(state, network.radio), now);

/** Silences every radio until `backAt`, and one on a radar channel for longer. */
export function restartRadios(state: State, backAt: number): void {
  for (const radio of state.radios) {
    const listens = radio.band === '5' && radio.channel >= 52;
    radio.onAirAt = backAt + (listens ? state.timings.radarMs : 0);
  }
}

/** Tells the present names and passwords to every device that someone looks after. */
export function tellDevices(
  state: State,
  known: Known = presentCredentials(state.networks),
  devices = state.devices,
): void {
  for (const device of devices) {
    const forgotten = device.spec.role === 'phone' && state.faults.has('phone-stays-behind');
    if (!device.spec.staysBehind && !forgotten) device.known = { ...device.known, ...known };
  }
}

export function applyWifi(state: State, band: WifiBand, settings: WifiSettings): void {
  const network = state.networks.find((candidate) => candidate.band === band);
  const radio = network && radioOf(state, network.radio);
  if (!network || !radio) throw new RangeError(`this modem has no ${band} network`);
  const { ssid = network.ssid, password = network.password } = settings;
  const renamed = ssid !== network.ssid;
  network.ssid = ssid;
  if (!state.faults.has('ignores-passphrase')) network.password = password;
  if (state.faults.has('one-password') && band !== 'guest') {
    for (const other of state.networks)
      if (other.band !== 'guest') other.password = network.password;
  }
  network.security = settings.security ?? network.security;
  network.enabled = settings.enabled ?? network.enabled;
  network.hidden = settings.hidden ?? network.hidden;
  if (settings.channel === 'auto') {
    const free = AUTO_CHANNELS[radio.band].find((one) => !isCrowded(state, radio.band, one));
    Object.assign(radio, { autoChannel: true, channel: free ?? radio.channel });
  } else if (settings.channel !== undefined) {
    Object.assign(radio, { autoChannel: false, channel: settings.channel });
  }
  if (band !== 'guest') restartRadios(state, state.settledAt + state.timings.wifiDropMs);

  // Whoever sets devices up for a new name types the password that they asked for.
  if (renamed) return tellDevices(state, { [band]: { ssid, password } });
  if (settings.password === undefined) return;
  const phones = state.devices.filter(({ spec }) => spec.role === 'phone');
  tellDevices(state, { [band]: { ssid, password: network.password } }, phones);
  schedule(state, state.settledAt + state.timings.retypeMs, () => tellDevices(state));
}

export function switchRadio(state: State, band: RadioBand, enabled: boolean): void {
  const radio = radioOf(state, band);
  if (!radio) throw new RangeError(`this modem has no ${band} GHz radio`);
  // Wi-Fi that is off as a whole shows as every radio being off, and comes back one at a time.
  if (enabled && state.faults.delete('wifi-off')) {
    for (const each of state.radios) each.enabled = false;
  }
  radio.enabled = enabled;
  restartRadios(state, state.settledAt + state.timings.wifiDropMs);
}

export const viewRadios = (state: State, now: number): RadioView[] =>
  state.radios.map((radio) => ({
    band: radio.band,
    enabled: isEnabled(state, radio),
    onAir: isRadioOnAir(state, radio, now),
    channel: radio.channel,
    autoChannel: radio.autoChannel,
    possibleChannels: CHANNELS[radio.band],
  }));

export const viewNetworks = (state: State, now: number): NetworkView[] =>
  state.networks.map((network) => ({ ...network, onAir: isOnAir(state, network, now) }));

export function viewNeighbours(state: State): NeighbourView[] {
  const crowd = state.crowded.flatMap((busy) =>
    [-48, -53, -57, -60, -64, -66].map((rssiDbm) => ({ ...busy, rssiDbm })),
  );
  return [...USUAL_NEIGHBOURS, ...crowd]
    .filter(({ band }) => radioOf(state, band))
    .map((neighbour, index) => ({
      ...neighbour,
      ssid: `Home-${1000 + Math.floor(noise(state.spec.seed, index) * 9000)}`,
      bssid: macAfter('44:e9:dd:5a:10:00', index),
    }));
}
