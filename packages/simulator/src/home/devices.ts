import { clamp, MINUTE, SECOND, type RadioBand, type WifiBand } from '@modem/core';
import { drift } from './noise';
import { isRepeaterOnline, lanAddress } from './repeaters';
import { strikes, type Bytes, type DeviceState, type State } from './state';
import { totalAt } from './traffic';
import { isWithin, lastStruck, localHour } from './usage';
import type { DeviceView } from './views';
import { isCrowded, isOnAir, radioOf } from './wifi';

const BAND_ORDER: Record<RadioBand, RadioBand[]> = {
  '2.4': ['2.4', '5'],
  '5': ['5', '2.4'],
  '6': ['6', '5', '2.4'],
};
const BEST_KBPS: Record<RadioBand, number> = { '2.4': 144_000, '5': 866_000, '6': 1_201_000 };
const FIRST_DEVICE_HOST = 18;

function findPlace(state: State, { spec, known }: DeviceState): DeviceState['place'] {
  const now = state.settledAt;
  if (now < state.runningAt || strikes(state, 'device-offline', spec.mac)) return null;
  if (spec.role === 'phone' && state.faults.has('phone-away')) return null;
  if (spec.link === 'cable') return 'cable';
  const bands: WifiBand[] = spec.guest ? ['guest'] : spec.only24 ? ['2.4'] : BAND_ORDER[spec.link];
  const logins = Object.values(known);
  for (const band of bands) {
    const network = state.networks.find((candidate) => candidate.band === band);
    if (!network || !isOnAir(state, network, now)) continue;
    if (logins.some(({ ssid, password }) => ssid === network.ssid && password === network.password))
      return network.radio;
  }
  return null;
}

/** Moves each device to where it can connect now. */
export function reconcileDevices(state: State): void {
  for (const device of state.devices) {
    const place = findPlace(state, device);
    if (place === device.place) continue;
    device.place = place;
    if (!place) continue;
    device.joinedAt = state.settledAt;
    if (state.modem.countersRestartOnJoin) device.zero = device.total;
  }
}

/** When it last came home or roamed. */
function lastDailyJoin({ spec: { away, roams } }: DeviceState, now: number): number {
  const hours = [...(away ? [away[1]] : []), ...(roams ?? [])];
  return Math.max(...hours.map((hour) => lastStruck(hour, now)));
}

/** Its true totals when its counters last restarted. */
export function zeroAt(state: State, device: DeviceState, now: number): Bytes {
  if (!state.modem.countersRestartOnJoin || !device.place) return device.zero;
  const joinedAt = lastDailyJoin(device, now);
  return joinedAt > state.settledAt ? totalAt(state, device, joinedAt) : device.zero;
}

type RadioFigures = Pick<
  DeviceView,
  'band' | 'rssiDbm' | 'retryPercent' | 'repeaterMac' | 'linkDownKbps' | 'linkUpKbps'
>;

const noRadio = (linkKbps: number | null): RadioFigures => ({
  band: null,
  rssiDbm: null,
  retryPercent: null,
  repeaterMac: null,
  linkDownKbps: linkKbps,
  linkUpKbps: linkKbps,
});

function viewRadio(state: State, device: DeviceState, band: RadioBand, now: number): RadioFigures {
  const { spec } = device;
  const wanted = !spec.roams || isWithin(spec.roams, now) ? spec.repeater : undefined;
  const repeaterMac = wanted && isRepeaterOnline(state, wanted) ? wanted : null;
  const evening = Math.max(0, 1 - Math.abs(localHour(now) - 21) / 3);
  const usualDbm = strikes(state, 'weak-device', spec.mac)
    ? -86
    : (spec.rssiDbm ?? -52) -
      (spec.eveningLossDb ?? 0) * evening -
      (wanted && !repeaterMac ? 22 : 0);
  const rssiDbm = Math.round(usualDbm + 2 * drift(state.spec.seed + device.index, now, 4 * MINUTE));
  const crowded = isCrowded(state, band, radioOf(state, band)?.channel);
  const share = clamp((rssiDbm + 84) / 32, 0.02, 1) ** 1.5 * (crowded ? 0.5 : 1);
  const linkMbps = Math.max(6, ((spec.only24 ? 72_000 : BEST_KBPS[band]) * share) / 1000);
  return {
    band,
    rssiDbm,
    retryPercent: Math.round(2 + Math.max(0, -66 - rssiDbm) * 1.6 + (crowded ? 24 : 0)),
    repeaterMac,
    linkDownKbps: Math.round(linkMbps) * 1000,
    linkUpKbps: Math.round(linkMbps * 0.8) * 1000,
  };
}

export function viewDevice(state: State, device: DeviceState, now: number): DeviceView {
  const { spec } = device;
  const away = isWithin(spec.away, now) && !strikes(state, 'saturating-device', spec.mac);
  const place = away ? null : device.place;
  const total = totalAt(state, device, now);
  const zero = zeroAt(state, device, now);
  const counter = (side: keyof Bytes): number =>
    Math.max(0, Math.floor(total[side]) - Math.floor(zero[side])) % 2 ** state.modem.counterBits;
  const joinedAt = Math.max(device.joinedAt, lastDailyJoin(device, now));
  return {
    mac: spec.mac,
    name: spec.name,
    role: spec.role,
    ip: lanAddress(state, FIRST_DEVICE_HOST + device.index),
    active: place !== null,
    link: spec.link === 'cable' ? 'cable' : 'wifi',
    guest: spec.guest ?? false,
    ...(place && place !== 'cable'
      ? viewRadio(state, device, place, now)
      : noRadio(place && 1_000_000)),
    connectedS: place && Math.floor((now - joinedAt) / SECOND),
    blocked: state.blocked.has(spec.mac),
    rxBytes: counter('rx'),
    txBytes: counter('tx'),
    trueRxBytes: Math.floor(total.rx),
    trueTxBytes: Math.floor(total.tx),
  };
}
