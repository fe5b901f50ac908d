// Another phone, or the modem's own pages, can change a password with no word to this phone. So
// only one that the modem has just given is sure, and every other is shown as doubtful.
import { SECOND, type Clock, type KnownPasswords, type WifiPassphrase } from '@modem/core';
import { createStore } from 'zustand';
import type { Readable } from '../observable';

/** How often a screen asks the modem again, and how long each answer holds. */
export const SURE = { everyMs: 10 * SECOND, forMs: 15 * SECOND };
/** How long a screen that has just opened waits for the modem, before it shows a doubtful copy. */
const FIRST_LOOK_MS = 2 * SECOND;
const NONE: KnownPasswords = {};

export interface SurePasswords {
  /** Null while a screen's first look is to come. */
  store: Readable<KnownPasswords | null>;
  /** The modem has just given these. */
  confirm(read: WifiPassphrase[]): void;
  doubt(): void;
  limitFirstLook(): void;
}

export function createSurePasswords(clock: Clock, isWatched: () => boolean): SurePasswords {
  const store = createStore<KnownPasswords | null>(() => null);
  const doubt = (): void => store.setState(isWatched() ? NONE : null, true);
  const doubtAfter = (ms: number, held: KnownPasswords | null): void =>
    void clock.sleep(ms).then(() => store.getState() === held && doubt());

  return {
    store,
    doubt,
    confirm(read) {
      const passwords = Object.fromEntries(read.map(({ band, password }) => [band, password]));
      store.setState(passwords, true);
      doubtAfter(SURE.forMs, passwords);
    },
    limitFirstLook: () => doubtAfter(FIRST_LOOK_MS, null),
  };
}
