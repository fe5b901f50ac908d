import type { Network, WifiChange } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Segmented } from '@/components/Segmented';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';

export const ALL_BANDS = 'all';

/** One band's network; or, for anything that is not a band of this modem, all but the guests'. */
export function networksIn(scope: string, networks: Network[]): Network[] {
  const one = networks.filter(({ band }) => band === scope);
  return one.length > 0 ? one : networks.filter(({ band }) => band !== 'guest');
}

interface Props {
  networks: Network[];
  targets: Network[];
  changes: WifiChange[];
  onChange(scope: string): void;
}

/** Whether an edit is for one band or for all. */
export function BandChoice({ networks, targets, changes, onChange }: Props): ReactNode {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  const bands = networksIn(ALL_BANDS, networks);
  const only = targets.length === 1 ? targets[0] : undefined;
  if (bands.length < 2 || only?.band === 'guest') return null;

  const [change] = changes;
  const twins = bands.filter(
    (other) => only && other !== only && other.ssid === (change?.ssid ?? only.ssid),
  );
  const splits = twins.length > 0 && change?.password !== undefined && !change.security;
  return (
    <>
      <Segmented<string>
        label={t('edit.scope')}
        options={[
          { value: ALL_BANDS, label: t('edit.all') },
          ...bands.map(({ band }) => ({ value: band, label: words.band(band) })),
        ]}
        value={only?.band ?? ALL_BANDS}
        onChange={onChange}
      />
      {splits && (
        <Banner
          tone="warn"
          message={t('edit.splits', { bands: words.bands(twins.map(({ band }) => band)) })}
          action={{ label: t('edit.useAll'), onPress: () => onChange(ALL_BANDS) }}
        />
      )}
    </>
  );
}
