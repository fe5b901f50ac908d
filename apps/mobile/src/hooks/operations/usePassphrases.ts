import { passphraseOf, type KnownPassphrase, type Network } from '@modem/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSnapshot } from '../modem/useSnapshot';
import { useOpenLine } from '../session/useLine';
import { useVisible } from '../useVisible';

type Named = Pick<Network, 'band' | 'ssid'>;

export interface Passphrases {
  /** `current.at` is its date, to show unless `live`. With no `current`, ask the customer. */
  of(network: Named): KnownPassphrase;
  /** They come from the modem itself, rather than from a dated copy. */
  live: boolean;
  loading: boolean;
  /** Records what the customer says the passphrase is. It changes nothing on the modem. */
  remember(network: Named, password: string): Promise<void>;
  refresh(): Promise<unknown>;
}

export function usePassphrases(): Passphrases {
  const { passphrases } = useOpenLine();
  const visible = useVisible();
  const serial = useSnapshot().snapshot?.modem?.serial ?? null;
  const live = useStore(passphrases.live);
  const copies = useStore(passphrases.store);
  useEffect(() => (visible ? passphrases.watch() : undefined), [passphrases, visible]);

  return {
    of: (network) => passphraseOf(network, serial, copies ?? []),
    live,
    loading: copies === null,
    remember: passphrases.remember,
    refresh: passphrases.refresh,
  };
}
