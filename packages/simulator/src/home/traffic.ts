import { SECOND } from '@modem/core';
import { rateShare } from './line';
import { strikes, type Bytes, type DeviceState, type State } from './state';
import { daysOfUse } from './usage';
import type { TrafficView } from './views';

const SATURATED_SHARE = 0.92;
const USUAL_UPLOAD_SHARE = 0.06;

/** What a device moves between two times, were nothing to change. */
function bytesBetween(state: State, device: DeviceState, from: number, to: number): Bytes {
  const { spec, shares, phase } = device;
  if (!device.place || state.settledAt < state.sessionUpAt || state.blocked.has(spec.mac)) {
    return { rx: 0, tx: 0 };
  }
  const saturated = state.faults.has('saturating-device');
  if (saturated && strikes(state, 'saturating-device', spec.mac)) {
    const rx = (state.spec.downKbps * rateShare(state) * SATURATED_SHARE * (to - from)) / 8;
    return { rx, tx: rx * 0.01 };
  }
  const days = Math.max(0, daysOfUse(shares, phase, to) - daysOfUse(shares, phase, from));
  const rx = days * spec.dailyMb * 1e6 * (saturated ? 0.05 : rateShare(state));
  return { rx, tx: rx * (spec.uploadShare ?? USUAL_UPLOAD_SHARE) };
}

/** A device's true totals at any time since the last change. */
export function totalAt(state: State, device: DeviceState, at: number): Bytes {
  const { rx, tx } = bytesBetween(state, device, state.settledAt, at);
  return { rx: device.total.rx + rx, tx: device.total.tx + tx };
}

function sumOver(state: State, bytesOf: (device: DeviceState) => Bytes): Bytes {
  const sum = { rx: 0, tx: 0 };
  for (const device of state.devices) {
    const { rx, tx } = bytesOf(device);
    sum.rx += rx;
    sum.tx += tx;
  }
  return sum;
}

export const lineTotalAt = (state: State, at: number): Bytes =>
  sumOver(state, (device) => totalAt(state, device, at));

export function viewTraffic(state: State, now: number): TrafficView {
  const total = lineTotalAt(state, now);
  const rate = sumOver(state, (device) => bytesBetween(state, device, now - SECOND, now));
  return {
    downBytesPerS: Math.round(rate.rx),
    upBytesPerS: Math.round(rate.tx),
    rxBytes: Math.floor(total.rx - state.totalAtBoot.rx),
    txBytes: Math.floor(total.tx - state.totalAtBoot.tx),
    sessionRxBytes: Math.floor(total.rx - state.totalAtSession.rx),
    sessionTxBytes: Math.floor(total.tx - state.totalAtSession.tx),
  };
}
