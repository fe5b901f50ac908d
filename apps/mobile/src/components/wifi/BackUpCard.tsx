import { MAX_MANUAL_BACKUPS, type Network } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Lead } from '@/components/Lead';
import { useConnection } from '@/hooks/modem/useConnection';
import { useOpenLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';
import type { WifiChangeControl } from '@/hooks/wifi/useWifiChange';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { refusalReason } from '@/services/backend/failures';
import { backUpWifi } from '@/hooks/wifi/wifi-backup';
import { toast } from '@/stores/toast.store';
import { AskPasswordSheet } from './AskPasswordSheet';

export function BackUpCard({ change }: { change: WifiChangeControl }): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const errorText = useErrorText();
  const line = useOpenLine();
  const { backendUp } = useConnection();
  const { wifi } = change;
  const [asking, setAsking] = useState<Network | null>(null);
  const backUp = useMutation({
    mutationFn: () => backUpWifi(line),
    onSuccess: () => toast(t('backups.saved'), 'good'),
  });

  const { error } = backUp;
  const full = refusalReason(error, ['backups-full']);
  const lacking = (wifi.networks ?? []).filter(
    ({ band, enabled, security }) =>
      enabled !== false && security !== 'open' && !wifi.passwords[band],
  );
  const [first] = wifi.passphrases.loading || change.running ? [] : lacking;

  return (
    <Card>
      <Lead title={t('backups.lead')} detail={t('backups.about')} />
      {first && (
        <Banner
          tone="warn"
          message={t('backups.lacking', { bands: words.bands(lacking.map(({ band }) => band)) })}
          action={{ label: t('qr.unknown.action'), onPress: () => setAsking(first) }}
        />
      )}
      {error && (
        <Banner
          tone="bad"
          message={full ? t('backups.full', { max: MAX_MANUAL_BACKUPS }) : errorText(error)}
        />
      )}
      <Button
        icon="backup"
        label={t('backups.create')}
        busy={backUp.isPending}
        disabled={!backendUp || !wifi.networks?.length || change.running}
        onPress={backUp.mutate}
      />
      {asking && <AskPasswordSheet wifi={wifi} network={asking} onClose={() => setAsking(null)} />}
    </Card>
  );
}
