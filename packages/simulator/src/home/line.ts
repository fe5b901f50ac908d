import { clamp, HOUR, MINUTE, SECOND } from '@modem/core';
import { antennaInUse, carrierOf } from './cellular';
import { drift, noise } from './noise';
import type { State } from './state';
import type { CellView, LineView } from './views';

const ACCESS = { FTTH: 'fibre', FTTC: 'dsl', ADSL: 'dsl', FWA: 'cellular' } as const;
const DELAY_MS = { fibre: 4, dsl: 14, cellular: 24 };
const GPON_KBPS = { down: 2_488_320, up: 1_244_160 };

const tenths = (value: number): number => Math.round(value * 10) / 10;
const secondsSince = (at: number, now: number): number =>
  now >= at ? Math.floor((now - at) / SECOND) : 0;

/** The share of its usual rates that the line carries. */
export const rateShare = (state: State): number =>
  (state.faults.has('weak-line') && state.spec.technology !== 'FTTH' ? 0.4 : 1) *
  (carrierOf(state)?.rateShare ?? 0);

export function crcErrorsAt(state: State, now: number): number {
  if (state.settledAt < state.linkUpAt) return state.crcErrors;
  const perHour = state.faults.has('noisy-line') ? 4000 : state.faults.has('weak-line') ? 300 : 6;
  return state.crcErrors + (perHour * (now - state.settledAt)) / HOUR;
}

function viewDsl(state: State, now: number, up: boolean): LineView['dsl'] {
  const { spec, faults } = state;
  const weak = faults.has('weak-line');
  const usualMargin = faults.has('noisy-line') ? 3.2 : weak ? 4.8 : 12.5;
  const margin = usualMargin + 0.8 * drift(spec.seed, now, 3 * HOUR);
  const attenuation = (spec.technology === 'ADSL' ? 29.5 : 14.2) + (weak ? 26 : 0);
  const headroom = rateShare(state) * (1 + (margin - 3) / 60);
  const whileUp = (value: number): number => (up ? tenths(value) : 0);
  return {
    attainableDownKbps: whileUp(Math.round(spec.downKbps * headroom)),
    attainableUpKbps: whileUp(Math.round(spec.upKbps * headroom)),
    snrDownDb: whileUp(margin),
    snrUpDb: whileUp(margin + 1.5),
    attenuationDownDb: whileUp(attenuation),
    attenuationUpDb: whileUp(attenuation * 0.6),
    crcErrors: Math.floor(crcErrorsAt(state, now)),
    resyncs: state.resyncs,
  };
}

function viewFibre({ spec, faults }: State, now: number): LineView['fibre'] {
  if (faults.has('line-cut')) return { rxPowerDbm: -40, txPowerDbm: -40 };
  const usual = faults.has('weak-line') || faults.has('noisy-line') ? -28.4 : -18.6;
  return { rxPowerDbm: tenths(usual + 0.3 * drift(spec.seed, now, 6 * HOUR)), txPowerDbm: 2.3 };
}

function viewCell(state: State, now: number): LineView['cell'] {
  const { spec, faults } = state;
  const [carrier, antenna] = [carrierOf(state), antennaInUse(state)];
  if (!carrier || faults.has('line-cut')) return { lte: null, nr: null, antenna };
  const gain =
    state.placementDb +
    carrier.gainDb -
    (faults.has('weak-line') ? 28 : 0) +
    1.5 * drift(spec.seed, now, 2 * HOUR) +
    drift(spec.seed + 1, now, 3 * SECOND);
  const quality = gain * 0.55 - (faults.has('noisy-line') ? 20 : 0);
  const cell = (band: string, rsrpDbm: number, sinrDb: number): CellView => ({
    band,
    rsrpDbm: Math.round(rsrpDbm + gain),
    rsrqDb: Math.round(clamp(-8 + quality / 2, -19, -5)),
    sinrDb: Math.round(sinrDb + quality),
  });
  return {
    lte: cell(`B${carrier.band}`, -84, 14),
    nr: carrier.has5g && gain > -22 ? cell('N78', -86, 16) : null,
    antenna,
  };
}

export function viewLine(state: State, now: number): LineView {
  const { spec, faults } = state;
  const access = ACCESS[spec.technology];
  const up = now >= state.linkUpAt;
  const online = now >= state.sessionUpAt;
  const share = up ? rateShare(state) : 0;
  const [downKbps, upKbps] = [Math.round(spec.downKbps * share), Math.round(spec.upKbps * share)];
  const payloadShare = online ? 0.94 : 0;
  const host = 1 + Math.floor(noise(spec.seed, -1 - state.sessions) * 254);
  return {
    access,
    state: up ? 'up' : faults.has('line-cut') || now < state.runningAt ? 'down' : 'training',
    online,
    dnsWorks: online && !faults.has('dns-failing'),
    downKbps: up && access === 'fibre' ? GPON_KBPS.down : downKbps,
    upKbps: up && access === 'fibre' ? GPON_KBPS.up : upKbps,
    capacityDownKbps: Math.round(downKbps * payloadShare),
    capacityUpKbps: Math.round(upKbps * payloadShare),
    delayMs:
      DELAY_MS[access] +
      (faults.has('saturating-device') ? 120 : 0) +
      (faults.has('lossy-line') ? 200 : 0),
    lossShare: faults.has('lossy-line') ? 0.2 : 0,
    linkUptimeS: secondsSince(state.linkUpAt, now),
    sessionUptimeS: secondsSince(state.sessionUpAt, now),
    wanAddress: online ? `203.0.113.${host}` : null,
    dsl: access === 'dsl' ? viewDsl(state, now, up) : null,
    fibre: access === 'fibre' ? viewFibre(state, now) : null,
    cell: access === 'cellular' ? viewCell(state, now) : null,
  };
}

export const FLAP_PERIOD_MS = 7 * MINUTE;

export function dropLink(state: State): void {
  if (state.settledAt >= state.linkUpAt) state.resyncs += 1;
  state.linkUpAt = state.sessionUpAt = Infinity;
}

/** Takes the link and the session down if something prevents them, or starts bringing them up. */
export function reconcileLine(state: State): void {
  const { faults, timings, settledAt: now } = state;
  if (
    now < state.runningAt ||
    faults.has('line-cut') ||
    faults.has('line-training') ||
    !carrierOf(state)
  ) {
    dropLink(state);
  } else if (state.linkUpAt === Infinity) {
    state.linkUpAt = now + timings.trainMs;
  }
  if (now < state.linkUpAt || faults.has('no-session') || !state.mobileData) {
    state.sessionUpAt = Infinity;
  } else if (state.sessionUpAt === Infinity) {
    state.sessionUpAt = now + timings.sessionMs;
    state.sessions += 1;
  }
}
