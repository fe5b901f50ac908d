import type { ChannelResult } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWifiWords } from '@/hooks/wifi/useWifiWords';
import { Fact, FactRow } from './Fact';
import { Panel } from './Panel';

/** Each band's channel before and after an optimisation. */
export function ChannelResults({ channels }: { channels: ChannelResult[] }): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useWifiWords();
  return (
    <>
      {channels.map(({ band, before, after, method }) => {
        const moved = before !== after && after !== null;
        const verdict = method === 'auto' ? 'auto' : moved ? 'moved' : 'best';
        const channel = (number: number | null): string =>
          number === null ? t('channel.auto') : t('channel.number', { channel: number });
        return (
          <Panel
            key={band}
            title={t(`optimise.${verdict}`, { band: words.band(band) })}
            testID={`channel-${band}`}
          >
            <FactRow>
              <Fact label={t('optimise.before')} value={channel(before)} />
              <Fact label={t('optimise.after')} value={channel(after)} />
            </FactRow>
          </Panel>
        );
      })}
    </>
  );
}
