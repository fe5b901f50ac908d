import type { ChannelChoice, Network, Security, WifiBand } from '@modem/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

export interface WifiWords {
  band(band: WifiBand): string;
  bands(bands: readonly WifiBand[]): string;
  security(security: Security | null): string;
  channel(choice: ChannelChoice | null): string;
  /** The channel in use, and whether the modem chose it. */
  channelInUse(network: Network): string;
}

export function useWifiWords(): WifiWords {
  const { t } = useTranslation(['wifi', 'common']);
  const format = useFormat();
  const words: WifiWords = {
    band: (band) => (band === 'guest' ? t('guest.title') : format.band(band)),
    bands(bands) {
      const names = bands.map(words.band);
      const last = names.pop() ?? '';
      return names.length > 0 ? t('and', { first: names.join(', '), last }) : last;
    },
    security: (security) => (security ? t(`security.${security}`) : t('common:notReported')),
    channel: (choice) =>
      choice === 'auto' ? t('channel.auto') : (choice?.toString() ?? t('common:notReported')),
    channelInUse: ({ channel, autoChannel }) =>
      autoChannel && channel !== null
        ? t('channel.autoOn', { channel })
        : words.channel(autoChannel ? 'auto' : channel),
  };
  return words;
}
