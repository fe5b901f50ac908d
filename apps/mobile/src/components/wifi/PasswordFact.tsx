import type { Network } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useFormat } from '@/hooks/useFormat';
import type { Wifi } from '@/hooks/wifi/useWifi';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { copyText } from '@/services/platform/share';
import { AskPasswordSheet } from './AskPasswordSheet';
import { Fact } from './Fact';

/** Always as long, so that it tells nothing of the password. */
const MASK = '•'.repeat(8);

/** A network's password: masked, marked if it is only a copy, and asked for if it is not known. */
export function PasswordFact({ wifi, network }: { wifi: Wifi; network: Network }): ReactElement {
  const { t } = useTranslation(['wifi', 'common']);
  const format = useFormat();
  const band = useWifiWords().band(network.band);
  const [revealed, setRevealed] = useState(false);
  const [asking, setAsking] = useState(false);
  const { of, sure, loading } = wifi.passphrases;
  const { current, candidates } = of(network);
  const label = t('field.password');

  if (network.security === 'open') return <Fact label={label} value={t('password.none')} />;
  if (loading) return <Fact label={label} value={t('common:loading')} />;

  // A masked one can wait for the first look, so that the warning does not flash.
  const doubtful = wifi.isDoubtful(network.band) && (revealed || sure !== null);
  const origin = current?.source === 'typed' ? 'typed' : 'copy';
  return (
    <>
      {current ? (
        <Fact
          exact
          label={label}
          value={revealed ? current.password : MASK}
          spoken={revealed ? undefined : t('password.hidden')}
          noteTone="warn"
          note={
            doubtful ? t(`password.${origin}`, { date: format.dateTime(current.at) }) : undefined
          }
          testID="wifi-password"
        >
          <IconButton
            plain
            icon={revealed ? 'visibility-off' : 'visibility'}
            label={`${t(revealed ? 'common:hideSecret' : 'common:showSecret')}, ${band}`}
            onPress={() => setRevealed(!revealed)}
          />
          <IconButton
            plain
            icon="content-copy"
            label={`${t('password.copyAction')}, ${band}`}
            onPress={() => void copyText(current.password)}
          />
        </Fact>
      ) : (
        <Fact label={label} value={t(candidates.length ? 'password.doubtful' : 'password.unknown')}>
          <Button
            compact
            variant="ghost"
            label={t('password.enter')}
            accessibilityLabel={`${t('password.enter')}, ${band}`}
            onPress={() => setAsking(true)}
          />
        </Fact>
      )}
      {doubtful && revealed && (
        <Button
          compact
          variant="ghost"
          label={t('password.correct')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <AskPasswordSheet wifi={wifi} network={network} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
