import { passphraseOf, type KnownPassphrase, type KnownPasswords, type Network } from '@modem/core';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSnapshot } from '../modem/useSnapshot';
import { useOpenLine } from '../session/useLine';
import { useVisible } from '../useVisible';

type Named = Pick<Network, 'band' | 'ssid'>;

export interface Passphrases {
  /** With no `current`, ask the customer. */
  of(network: Named): KnownPassphrase;
  /** Those that the modem has just given, or null before the first look. Mark any other doubtful. */
  sure: KnownPasswords | null;
  loading: boolean;
  /** Records what the customer says the passphrase is. It changes nothing on the modem. */
  remember(network: Named, password: string): Promise<void>;
  refresh(): Promise<unknown>;
}

export function usePassphrases(): Passphrases {
  const { passphrases } = useOpenLine();
  const visible = useVisible();
  const serial = useSnapshot().snapshot?.modem?.serial ?? null;
  const sure = useStore(passphrases.sure);
  const copies = useStore(passphrases.store);
  useEffect(() => (visible ? passphrases.watch() : undefined), [passphrases, visible]);

  return {
    of: (network) => passphraseOf(network, serial, copies ?? []),
    sure,
    loading: copies === null,
    remember: passphrases.remember,
    refresh: passphrases.refresh,
  };
}
