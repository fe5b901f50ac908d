import {
  managedNetworks,
  mayBeOnWifi,
  type KnownPasswords,
  type Network,
  type WifiBand,
} from '@modem/core';
import { useState } from 'react';
import { useSnapshot, type SnapshotState } from '../modem/useSnapshot';
import { usePassphrases, type Passphrases } from '../operations/usePassphrases';

export interface Wifi extends SnapshotState {
  /** Each band's main network, then the guests'. Null until they are known. */
  networks: Network[] | null;
  passphrases: Passphrases;
  /** The last that were confirmed, with no change since that this phone knows of. */
  passwords: KnownPasswords;
  /** Its password is only a copy, which must not be shown without a warning. */
  isDoubtful(band: WifiBand): boolean;
  /** How many devices use a network; null where the modem does not say. */
  devicesOn(band: WifiBand): number | null;
}

/** The Wi-Fi of the line, kept fresh while the screen is visible. Call it once for each screen. */
export function useWifi(): Wifi {
  const state = useSnapshot({ networks: 'current', devices: 'current', modem: 'rarely' });
  const passphrases = usePassphrases();
  const read = state.snapshot?.networks ?? null;
  // A change takes the modem away for a moment, which must not take a form away too.
  const [lastRead, setLastRead] = useState(read);
  if (read && read !== lastRead) setLastRead(read);
  const networks = lastRead && managedNetworks(lastRead);

  const passwords: KnownPasswords = {};
  for (const network of networks ?? []) {
    passwords[network.band] = passphrases.of(network).current?.password;
  }
  const stations = state.snapshot?.devices?.filter(mayBeOnWifi);

  return {
    ...state,
    networks,
    passphrases,
    passwords,
    isDoubtful: (band) => !!passwords[band] && passwords[band] !== passphrases.sure?.[band],
    devicesOn(band) {
      const told = stations?.filter((each) => (band === 'guest' ? each.guest : each.band) !== null);
      if (!told || (told.length === 0 && stations?.length)) return null;
      return told.filter((each) => (each.guest ? 'guest' : each.band) === band).length;
    },
    async refresh() {
      await state.refresh();
      await passphrases.refresh();
    },
  };
}
