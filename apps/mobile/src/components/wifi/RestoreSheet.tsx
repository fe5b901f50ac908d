import { planRestore, wifiRoutes, type KnownPasswords, type WifiBand } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { QueryState } from '@/components/connection/QueryState';
import { SavedSettingsRow } from '@/components/modem-settings/SavedSettings';
import { SkeletonCard } from '@/components/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { useLineQuery } from '@/hooks/useLineQuery';
import type { WifiChangeControl } from '@/hooks/wifi/useWifiChange';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { DroppedDevices, PhoneWarning } from './ChangeImpact';
import { ChangeList } from './ChangeList';
import { ChangeSheet } from './ChangeSheet';
import { PasswordField } from './PasswordField';
import { SkippedBands } from './SkippedBands';
import { WifiState } from './WifiState';

interface Props {
  change: WifiChangeControl;
  backupId: string;
  onClose(): void;
}

/** Previews a restore, asks for whatever it lacks, and then follows it. */
export function RestoreSheet({ change, backupId, onClose }: Props): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const format = useFormat();
  const setsChannels = useConnection().routeFor('wifi-channel') !== null;
  const query = useLineQuery(wifiRoutes.backup, { params: { backupId } });
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [agreed, setAgreed] = useState(false);
  const { wifi } = change;

  // A plan made from an old reading could miss a difference, such as weaker security.
  const { isSuccess: current } = useQuery({
    queryKey: ['restore-target', backupId],
    queryFn: () => wifi.refresh().then(() => true),
    staleTime: Infinity,
    gcTime: 0,
  });

  const backup = { networks: current && wifi.networks && query.data ? query.data.networks : [] };
  const target = {
    networks: wifi.networks ?? [],
    capabilities: setsChannels ? (['wifi-channel'] as const) : [],
    // A dated copy cannot prove that the modem still has that password.
    passwords: wifi.passphrases.sure ?? {},
  };
  // Bands that share a name share a password, so it is asked for once.
  const lacking = planRestore(backup, target).missingPasswords;
  const asks = new Map<string, WifiBand[]>();
  const answers: KnownPasswords = {};
  for (const { band, ssid } of backup.networks.filter((each) => lacking.includes(each.band))) {
    asks.set(ssid, [...(asks.get(ssid) ?? []), band]);
    answers[band] = typed[`ssid ${ssid}`];
  }
  const { changes, skipped, missingPasswords, joined, weaker } = planRestore(
    backup,
    target,
    answers,
  );
  const same = changes.length === 0 && lacking.length === 0;

  const preview = (createdAt: string): ReactElement => (
    <>
      <Text>
        {t(same ? 'restore.same' : 'restore.about', { date: format.dateTime(createdAt) })}
      </Text>
      <SkippedBands bands={skipped} />
      {joined.length > 0 && (
        <Banner tone="warn" message={t('restore.joined', { bands: words.bands(joined) })} />
      )}
      {[...asks].map(([ssid, bands]) => (
        <PasswordField
          key={ssid}
          label={t('ask.title', { ssid })}
          hint={t('restore.missing', { bands: words.bands(bands) })}
          value={typed[`ssid ${ssid}`] ?? ''}
          onChangeText={(text) => setTyped({ ...typed, [`ssid ${ssid}`]: text })}
        />
      ))}
      {weaker.length > 0 && (
        <Banner tone="warn" title={t('restore.weaker')}>
          {weaker.map(({ band, from, to }) => (
            <Text key={band}>
              {t('restore.weakerBand', {
                band: words.band(band),
                from: words.security(from),
                to: words.security(to),
              })}
            </Text>
          ))}
          <SwitchRow title={t('restore.agree')} value={agreed} onChange={setAgreed} />
        </Banner>
      )}
      {!same && <PhoneWarning wifi={wifi} changes={changes} />}
      <ChangeList wifi={wifi} changes={changes} />
      {!same && <DroppedDevices wifi={wifi} changes={changes} />}
    </>
  );

  return (
    <ChangeSheet
      change={change}
      request={{ kind: 'restore', backupId, changes, skipped }}
      title={t('restore.title')}
      confirmLabel={t('restore.confirm')}
      ready={changes.length > 0 && missingPasswords.length === 0 && (agreed || !weaker.length)}
      dirty={Object.values(typed).some(Boolean)}
      onClose={onClose}
    >
      <QueryState query={query}>
        {({ createdAt }) => (
          <WifiState wifi={wifi}>
            {() => (current ? preview(createdAt) : <SkeletonCard rows={4} />)}
          </WifiState>
        )}
      </QueryState>
      <SavedSettingsRow title={t('restore.also')} saved={query.data?.settings ?? null} />
    </ChangeSheet>
  );
}
