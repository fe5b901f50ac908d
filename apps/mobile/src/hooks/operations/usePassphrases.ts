import { passphraseOf, type KnownPassphrase, type Network } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { passphrasesQuery, rememberTypedPassphrase } from '@/services/line/passphrases';
import { useConnection } from '../modem/useConnection';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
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
  const { id } = useLine();
  const visible = useVisible();
  const serial = useSnapshot().snapshot?.modem?.serial ?? null;
  const live = useConnection().routeFor('read-passphrase') === 'local';
  const { data, isPending, refetch } = useQuery({ ...passphrasesQuery(id), enabled: visible });

  useEffect(() => {
    if (live && visible) void refetch();
  }, [live, visible, refetch]);

  return {
    of: (network) => passphraseOf(network, serial, data ?? []),
    live,
    loading: isPending,
    remember: (network, password) => rememberTypedPassphrase(id, network, password),
    refresh: refetch,
  };
}
