import type { WifiQrNetwork } from '@modem/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JoinOutcome } from '@/services/platform/wifi-join-outcome';
import { canJoinWifi, joinWifi } from '@/services/platform/wifi-join';
import { Banner } from './Banner';
import { Button } from './Button';

const TONES = {
  joined: 'good',
  suggested: 'accent',
  declined: 'warn',
  failed: 'bad',
  unsupported: 'neutral',
} as const;

interface Props {
  network: WifiQrNetwork;
  /** The phone is on it, which proves the password unless it was on it before. */
  onJoined?(): void;
}

/** Joins this phone to a network and says how it went, or says how to join it by hand. */
export function JoinWifiButton({ network, onJoined }: Props): ReactElement {
  const { t } = useTranslation('more');
  const [outcome, setOutcome] = useState<JoinOutcome | null>(canJoinWifi ? null : 'unsupported');
  const [busy, setBusy] = useState(false);

  async function join(): Promise<void> {
    setBusy(true);
    const result = await joinWifi(network);
    if (result === 'joined') onJoined?.();
    setOutcome(result);
    setBusy(false);
  }

  return (
    <>
      {outcome && (
        <Banner tone={TONES[outcome]} message={t(`join.${outcome}`, { ssid: network.ssid })} />
      )}
      {outcome !== 'unsupported' && outcome !== 'joined' && (
        <Button icon="wifi" label={t('join.action')} busy={busy} onPress={join} />
      )}
    </>
  );
}
