import { reconcileDevices, zeroAt } from './devices';
import { crcErrorsAt, reconcileLine } from './line';
import type { State } from './state';
import { lineTotalAt, totalAt } from './traffic';

/** Books what has happened up to `at`, makes the change, and lets its consequences begin. */
export function changeAt(state: State, at: number, change: () => void): void {
  for (const device of state.devices) {
    device.zero = zeroAt(state, device, at);
    device.total = totalAt(state, device, at);
  }
  state.crcErrors = crcErrorsAt(state, at);
  state.settledAt = at;
  change();
  reconcileLine(state);
  reconcileDevices(state);
  if (at <= state.sessionUpAt) state.totalAtSession = lineTotalAt(state, at);
}

function nextChangeAt(state: State): number {
  const waits = [state.runningAt, state.linkUpAt, state.sessionUpAt];
  for (const radio of state.radios) waits.push(radio.onAirAt);
  const booked = Math.max(state.settledAt, state.agenda[0]?.at ?? Infinity);
  return Math.min(booked, ...waits.filter((at) => at > state.settledAt));
}

/** Plays what was due by `now`, each thing at its own time. This is why a home needs no timers. */
export function catchUp(state: State, now: number): void {
  for (let at = nextChangeAt(state); at <= now; at = nextChangeAt(state)) {
    const due = (state.agenda[0]?.at ?? Infinity) <= at ? state.agenda.shift() : undefined;
    changeAt(state, at, () => due?.run());
  }
}
