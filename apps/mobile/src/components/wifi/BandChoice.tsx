import { networksIn, sharingWith, type EditScope, type Network } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import type { WifiEditing } from '@/hooks/wifi/useWifiEdits';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';

interface Props {
  networks: Network[];
  editing: WifiEditing;
}

/** Whether an edit is for one band or for all, and which other bands have edits waiting. */
export function BandChoice({ networks, editing }: Props): ReactNode {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const { scope, changes, elsewhere } = editing;
  const bands = networksIn('all', networks);
  if (bands.length < 2 || scope === 'guest') return null;

  const after = bands.map(({ band, ssid }) => ({
    ssid,
    band,
    ...changes.find((change) => change.band === band),
  }));
  const own = after.find(({ band }) => band === scope);
  const twins = after.filter(
    ({ ssid, password }) => ssid === own?.ssid && password !== own.password,
  );
  const splits = twins.length > 0 && own?.password !== undefined && !own.security;
  const joined = (own ? (['ssid', 'password'] as const) : [])
    .map((field) => ({ field, bands: sharingWith(networks, own!.band, field) }))
    .find((each) => each.bands.length > 1);
  const faulty = elsewhere.filter(({ valid }) => !valid);
  const names = (some: Pick<Network, 'band'>[]): string =>
    words.bands(some.map(({ band }) => band));
  return (
    <>
      <Segmented<EditScope>
        label={t('edit.scope')}
        options={[
          { value: 'all', label: t('edit.all') },
          ...bands.map(({ band }) => ({ value: band, label: words.band(band) })),
        ]}
        value={scope}
        onChange={editing.open}
      />
      {joined && (
        <Banner
          tone="accent"
          message={t(`edit.shared.${joined.field}`, { bands: words.bands(joined.bands) })}
        />
      )}
      {elsewhere.length > 0 && (
        <Text variant="caption" muted tone={faulty.length > 0 ? 'bad' : undefined}>
          {faulty.length > 0
            ? t('edit.faultElsewhere', { bands: names(faulty) })
            : t('edit.elsewhere', { bands: names(elsewhere) })}
        </Text>
      )}
      {splits && (
        <Banner
          tone="warn"
          message={t('edit.splits', { bands: names(twins) })}
          action={{ label: t('edit.useAll'), onPress: editing.widen }}
        />
      )}
    </>
  );
}
