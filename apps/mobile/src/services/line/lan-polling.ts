// Every read of the modem on the LAN that no operation makes.
import { ALL_PARTS, isLineOffline, SECOND, type PartName } from '@modem/core';
import { onChange } from '../observable';
import type { LanLink } from './lan-link';
import { isAtHome, readsLocally } from './mode';
import type { Readings } from './readings';
import type { Scope } from './scope';
import { URGENCIES, type Watches } from './watches';

/** A lost line shows within 15 s, with time left to read it. */
const PULSE_EVERY_MS = 11 * SECOND;
/** Someone who is looking at a line that is down is waiting for it to come back. */
const WHILE_DOWN_MS = 5 * SECOND;
/** Leaves the phone's one thread to the screen, and the modem to an operation. */
const BETWEEN_READS_MS = 100;

/** In order of urgency. The parts of a group share requests, so they are read together. */
const FIGURES: PartName[] = ['traffic', 'line'];
const SHARED: PartName[][] = [FIGURES, ['devices', 'repeaters']];
const GROUPS = [
  ...SHARED,
  ...ALL_PARTS.filter((part) => !SHARED.flat().includes(part)).map((part) => [part]),
];

export interface LanPolling {
  /** Reads parts now, if the LAN is there. A failure shows through the line's state. */
  read(parts: readonly PartName[]): Promise<void>;
  /** Resolves with the line's first figures, or when the LAN will give none. */
  firstLook: Promise<void>;
}

export function pollLan(
  scope: Scope,
  link: LanLink,
  readings: Readings,
  watches: Watches,
): LanPolling {
  const { clock } = scope;
  let pulse: { token: string | null; atMs: number } = { token: null, atMs: clock.now() };

  async function read(parts: readonly PartName[]): Promise<void> {
    if (parts.length === 0 || !readsLocally(link.store.getState())) return;
    const atMs = clock.now();
    if (parts.includes('line')) pulse = { ...pulse, atMs };
    await scope.quietly(link.driver.read(parts), 'read the modem');
    readings.noteTriedLocally(parts, atMs);
  }

  function isLineDown(): boolean {
    const line = readings.store.getState().local?.line;
    return !!line && isLineOffline(line);
  }

  function dueMs(part: PartName): number {
    const { triedMs, doubtedMs } = readings.store.getState();
    const intervals = watches.urgenciesOf(part).map((urgency) => URGENCIES[urgency]);
    // Whatever is on screen rests on the line, whose pulse keeps it current.
    if (part === 'line') intervals.push(isLineDown() ? WHILE_DOWN_MS : URGENCIES.rarely);
    if (part === 'modem' && isLineDown()) intervals.push(URGENCIES.current);
    if (intervals.length === 0) return Infinity;
    const tried = triedMs.local[part] ?? -Infinity;
    return tried < (doubtedMs[part] ?? -Infinity) ? -Infinity : tried + Math.min(...intervals);
  }

  async function takePulse(): Promise<void> {
    const before = pulse.token;
    pulse = { token: before, atMs: clock.now() };
    if (!readsLocally(link.store.getState())) return link.knock();
    const token = await scope.quietly(link.driver.pulse(), 'take the pulse');
    if (token === undefined || token === before) return;
    await read(['line']);
    pulse = { ...pulse, token };
  }

  async function step(): Promise<number> {
    await link.probed();
    const state = link.store.getState();
    if (!watches.any() || !isAtHome(state)) return Infinity;
    const now = clock.now();
    const groups = readsLocally(state) ? GROUPS : [];
    const group = groups.find((parts) => parts.some((part) => dueMs(part) <= now));
    const pulseMs = pulse.atMs + PULSE_EVERY_MS;
    if (pulseMs <= now && !(group === FIGURES && dueMs('line') <= now)) await takePulse();
    else if (group) await read(group.filter((part) => dueMs(part) <= now + SECOND));
    else {
      await scope.quietly(link.learnCapabilities(), 'learn what the modem can do');
      return Math.min(pulseMs, ...groups.flat().map(dueMs)) - clock.now();
    }
    await clock.sleep(BETWEEN_READS_MS);
    return 0;
  }

  async function lookFirst(): Promise<void> {
    await link.probed();
    const { local, openedMs } = readings.store.getState();
    const cameWithLogin = Date.parse(local?.parts.line?.observedAt ?? '') >= openedMs;
    if (!cameWithLogin) await read(FIGURES);
    await clock.sleep(BETWEEN_READS_MS);
  }

  const firstLook = lookFirst();
  const nudge = scope.repeat('poll the modem', () => firstLook.then(step));
  scope.onClose(
    watches.store.subscribe(nudge),
    onChange(link.store, ({ lan }) => lan, nudge),
    onChange(readings.store, ({ doubtedMs }) => doubtedMs, nudge),
    // The token of an earlier state would hide a return to that state.
    onChange(
      readings.store,
      ({ local }) => local?.line && isLineOffline(local.line),
      () => (pulse = { ...pulse, token: null }),
    ),
  );
  return { read, firstLook };
}
