import {
  changesWifi,
  effectOnPhone,
  feltChanges,
  phonesBandLast,
  type Operation,
  type OperationRequest,
} from '@modem/core';
import { useState } from 'react';
import { noteSentChange, type SentChange, useSentChange } from '@/stores/wifi-change.store';
import { useThisPhone } from '../devices/useThisPhone';
import { useConnection } from '../modem/useConnection';
import { useOperation, type OperationControl } from '../operations/useOperation';
import type { Wifi } from './useWifi';

export type WifiRequest = Extract<OperationRequest, { kind: 'wifi' | 'restore' | 'optimise' }>;

export interface WifiChangeControl extends OperationControl {
  wifi: Wifi;
  /** What this phone remembers of `operation`, if it started it since launch. */
  sent: SentChange | null;
  /** The request that the customer is reviewing, or following in its sheet. */
  proposal: WifiRequest | null;
  propose(request: WifiRequest | null): void;
}

const isCustomers = ({ request, origin }: Operation): boolean =>
  changesWifi(request) && origin === 'customer';

/** Takes a Wi-Fi change from its review to its outcome. Any Wi-Fi screen follows the same one. */
export function useWifiChange(wifi: Wifi): WifiChangeControl {
  const control = useOperation(isCustomers);
  const phone = useThisPhone();
  const { atHome } = useConnection();
  const [proposal, setProposal] = useState<WifiRequest | null>(null);
  const sent = useSentChange((state) =>
    state.sent?.id === control.operation?.id ? state.sent : null,
  );

  async function start(asked: OperationRequest): Promise<Operation | null> {
    const changes = 'changes' in asked ? phonesBandLast(asked.changes, phone) : [];
    const request = 'changes' in asked ? { ...asked, changes } : asked;
    const felt = feltChanges(changes, wifi.passwords);
    const phoneRejoins =
      atHome && effectOnPhone(felt, wifi.networks ?? [], phone)?.effect === 'rejoin';
    const operation = await control.start(request);
    if (operation) noteSentChange({ id: operation.id, request, phoneRejoins });
    return operation;
  }

  return {
    ...control,
    wifi,
    sent,
    start,
    retry: sent ? () => void start(sent.request) : control.retry,
    proposal,
    propose(request) {
      if (request) control.dismiss();
      setProposal(request);
    },
  };
}
