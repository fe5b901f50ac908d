import { partObservedMs, type LineFacts, type Snapshot } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/modem/useConnection';
import { useFormat } from '@/hooks/useFormat';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { ConnectionCard } from './ConnectionCard';
import { QualityCards } from './QualityCards';
import { SpeedCard } from './SpeedCard';
import { TrafficCard } from './TrafficCard';

export function LineFigures({
  snapshot,
  facts,
}: {
  snapshot: Snapshot;
  facts: LineFacts;
}): ReactElement {
  const { t } = useTranslation('line');
  const format = useFormat();
  const offline = useConnection().mode === 'offline';
  const { line, modem, verdict } = snapshot;
  if (!line) {
    return (
      <EmptyState
        icon="cable"
        title={t('connection.emptyTitle')}
        message={t('connection.emptyMessage')}
      />
    );
  }

  const readAt = partObservedMs(snapshot, 'line');
  const unheard = verdict.chain.some(({ link, state }) => link === 'line' && state === 'unknown');
  return (
    <>
      {unheard ? (
        <Banner
          tone="neutral"
          icon="history"
          message={t('connection.lastKnown', { when: format.dateTime(readAt) })}
        />
      ) : (
        <ConnectionCard line={line} modem={modem} readAt={readAt} />
      )}
      <SpeedCard line={line} facts={facts} />
      <QualityCards line={line} facts={facts} />
      {!unheard && line.online !== false && (
        <TrafficCard snapshot={snapshot} facts={facts} current={!offline} />
      )}
    </>
  );
}
