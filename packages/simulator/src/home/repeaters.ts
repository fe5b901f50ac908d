import { MINUTE } from '@modem/core';
import { drift } from './noise';
import { strikes, type State } from './state';
import type { RepeaterView } from './views';

/** The home's `host`th address, counting on past the end of a /24 in large offices. */
export function lanAddress({ modem }: State, host: number): string {
  const [a, b, c] = modem.lanIp.split('.');
  return `${a}.${b}.${Number(c) + Math.floor(host / 250)}.${2 + (host % 250)}`;
}

export function isRepeaterOnline(state: State, mac: string): boolean {
  const repeater = state.spec.repeaters.find((candidate) => candidate.mac === mac);
  if (!repeater || strikes(state, 'repeater-offline', mac)) return false;
  if (repeater.backhaul === 'wifi' && state.faults.has('wifi-off')) return false;
  return repeater.parent === undefined || isRepeaterOnline(state, repeater.parent);
}

export function viewRepeaters(state: State, now: number): RepeaterView[] {
  return state.spec.repeaters.map((repeater, index) => {
    const online = now >= state.runningAt && isRepeaterOnline(state, repeater.mac);
    const weak = strikes(state, 'weak-backhaul', repeater.mac);
    const wired = repeater.backhaul === 'cable';
    const rssiDbm = Math.round((weak ? -83 : -55) + 2 * drift(index, now, 10 * MINUTE));
    const [usualKbps, weakKbps] = wired ? [1_000_000, 10_000] : [866_000, 29_000];
    return {
      ...repeater,
      ip: lanAddress(state, index),
      online,
      backhaulRssiDbm: online && !wired ? rssiDbm : null,
      backhaulKbps: online ? (weak ? weakKbps : usualKbps) : null,
    };
  });
}
