// What the visible screens want kept fresh.
import { MINUTE, SECOND, type PartName } from '@modem/core';
import { createStore } from 'zustand';
import type { Readable, Stop } from '../observable';
import type { Scope } from './scope';

/** Milliseconds between reads of a part on the LAN, for each urgency. */
export const URGENCIES = {
  /** The customer is moving the modem, and watching the figure. */
  instant: 1.5 * SECOND,
  /** With the time that an answer takes, the figure on screen is under 5 s old. */
  streaming: 4.6 * SECOND,
  /** A change is expected in the next minute. The backend is asked more often too. */
  awaited: 6 * SECOND,
  /** Just often enough to stay live. */
  current: 38 * SECOND,
  /** Names and settings that are shown as no status. */
  rarely: 5 * MINUTE,
};
export type Urgency = keyof typeof URGENCIES;

/**
 * `verdict` stands for the parts that it is judged from, and the checks that it needs. `delay` has
 * the phone ping, so it is not for a screen that runs speed tests.
 */
export type Needs = Partial<Record<PartName, Urgency>> & { verdict?: true; delay?: true };

export const VERDICT_NEEDS: Needs = {
  traffic: 'current',
  line: 'current',
  devices: 'current',
  repeaters: 'current',
  networks: 'rarely',
  modem: 'rarely',
};

const AWAITED_FOR_MS = MINUTE;

interface Watch {
  needs: Needs;
  sinceMs: number;
}

export interface Watches {
  /** Empty while the app is in the background. */
  store: Readable<Watch[]>;
  watch(needs: Needs): Stop;
  /** Every urgency with which a part is wanted now. */
  urgenciesOf(part: PartName): Urgency[];
  any(): boolean;
  verdict(): boolean;
  delay(): boolean;
}

export function createWatches({ clock, foreground, onClose }: Scope): Watches {
  const all = new Set<Watch>();
  const store = createStore<Watch[]>(() => []);
  const publish = (): void => store.setState(foreground.getState() ? [...all] : [], true);
  onClose(foreground.subscribe(publish));

  return {
    store,
    watch(needs) {
      const watch = { needs, sinceMs: clock.now() };
      all.add(watch);
      publish();
      return () => {
        all.delete(watch);
        publish();
      };
    },
    urgenciesOf: (part) =>
      store.getState().flatMap(({ needs, sinceMs }) => {
        const over = needs[part] === 'awaited' && clock.now() - sinceMs > AWAITED_FOR_MS;
        const asked = [over ? 'current' : needs[part], needs.verdict && VERDICT_NEEDS[part]];
        return asked.filter((urgency): urgency is Urgency => !!urgency);
      }),
    any: () => store.getState().length > 0,
    delay: () => store.getState().some(({ needs }) => needs.delay),
    verdict: () => store.getState().some(({ needs }) => needs.verdict),
  };
}
