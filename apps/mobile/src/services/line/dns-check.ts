// No modem reports whether DNS works, so the backend has it try while the verdict is watched.
import { lineRoutes, SECOND } from '@modem/core';
import { createStore } from 'zustand';
import { onChange, type Readable } from '../observable';
import type { Readings } from './readings';
import type { Scope } from './scope';
import type { Watches } from './watches';

/** With the backend's reuse of an answer, a failure or its end shows within 2 minutes. */
const EVERY_MS = 50 * SECOND;

export interface DnsCheck {
  /** True until a first check has ended, however it did. */
  awaited: Readable<boolean>;
  /** Has a new look-up made, and takes the answer into the backend's facts. */
  run(): Promise<void>;
}

export function checkDns(
  scope: Scope,
  readings: Readings,
  watches: Watches,
  firstLook: Promise<void>,
): DnsCheck {
  const { clock, line, backend, params } = scope;
  const awaited = createStore<boolean>(() => line.managed);
  let askedMs = -Infinity;

  async function ask(wake: 'watch' | 'now'): Promise<void> {
    askedMs = clock.now();
    try {
      const { dns } = await backend.api(lineRoutes.checkDns, { params, query: { wake } });
      if (dns) readings.noteDns(dns);
    } finally {
      awaited.setState(false);
    }
  }

  const isPossible = (): boolean => {
    const { remote, answer, error } = readings.store.getState();
    return !!answer && !error && remote?.facts.contact === 'answering';
  };

  const nudge = scope.repeat('check DNS', async () => {
    await firstLook;
    if (!line.managed || !watches.verdict() || !isPossible()) return Infinity;
    if (clock.now() >= askedMs + EVERY_MS) await scope.quietly(ask('watch'), 'check DNS');
    return askedMs + EVERY_MS - clock.now();
  });
  scope.onClose(
    watches.store.subscribe(nudge),
    onChange(readings.store, ({ answer }) => answer, nudge),
  );
  return { awaited, run: () => ask('now') };
}
