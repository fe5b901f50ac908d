import { feltChanges, mainNetwork, type WifiBand, type WifiChange } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import type { Wifi } from '@/hooks/wifi/useWifi';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { Fact } from './Fact';
import { NewPassword } from './NewPassword';
import { Panel } from './Panel';

interface Difference {
  field: 'state' | 'ssid' | 'security' | 'hidden' | 'channel' | 'duration';
  to: string;
  from?: string;
}

interface Group {
  bands: WifiBand[];
  differences: Difference[];
  password?: string;
}

interface Props {
  wifi: Wifi;
  changes: readonly WifiChange[];
}

/** Each setting before and after. Bands that change alike share a panel. */
export function ChangeList({ wifi, changes }: Props): ReactElement {
  const { t } = useTranslation(['wifi', 'common']);
  const words = useWifiWords();

  function describe(change: WifiChange): Difference[] {
    const { band, enabled, ssid, security, hidden, channel, limitHours } = change;
    const now = mainNetwork(wifi.networks ?? [], band);
    const quoted = (name: string): string => `“${name}”`;
    const all: (Difference | false | undefined)[] = [
      enabled !== undefined && { field: 'state', to: t(enabled ? 'common:on' : 'common:off') },
      ssid !== undefined && {
        field: 'ssid',
        to: quoted(ssid),
        from: now?.ssid ? quoted(now.ssid) : undefined,
      },
      security && {
        field: 'security',
        to: words.security(security),
        from: now?.security ? words.security(now.security) : undefined,
      },
      hidden !== undefined && { field: 'hidden', to: t(hidden ? 'common:on' : 'common:off') },
      channel !== undefined && {
        field: 'channel',
        to: words.channel(channel),
        from: now && words.channelInUse(now),
      },
      limitHours !== undefined && {
        field: 'duration',
        to: limitHours ? t('guest.hours', { count: limitHours }) : t('guest.unlimited'),
      },
    ];
    return all.filter((each) => !!each);
  }

  const groups = new Map<string, Group>();
  for (const change of feltChanges(changes, wifi.passwords)) {
    const alike = { differences: describe(change), password: change.password };
    const key = JSON.stringify(alike);
    groups.set(key, { ...alike, bands: [...(groups.get(key)?.bands ?? []), change.band] });
  }

  return (
    <>
      {[...groups.values()].map(({ bands, differences, password }) => (
        <Panel key={bands.join()} title={words.bands(bands)}>
          {differences.map(({ field, to, from }) => (
            <Fact
              key={field}
              label={t(`field.${field}`)}
              value={to}
              note={from && t('review.was', { value: from })}
            />
          ))}
          {password && <NewPassword label={t('review.newPassword')} password={password} />}
          {!password && differences.length === 0 && <Text muted>{t('review.sentAgain')}</Text>}
        </Panel>
      ))}
    </>
  );
}
