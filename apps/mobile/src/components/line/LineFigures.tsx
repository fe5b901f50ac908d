import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { Claimed } from '../connection/Claimed';
import { EmptyState } from '../EmptyState';
import { ConnectionCard } from './ConnectionCard';
import { DelayCard } from './DelayCard';
import { QualityCards } from './QualityCards';
import { SpeedCard } from './SpeedCard';
import { TrafficCard } from './TrafficCard';

export function LineFigures(): ReactElement {
  const { t } = useTranslation('line');
  const { snapshot, present, facts, claims } = useSnapshot();
  const line = snapshot?.line;
  if (!snapshot || !line) {
    return (
      <EmptyState
        icon="cable"
        title={t('connection.emptyTitle')}
        message={t('connection.emptyMessage')}
      />
    );
  }

  return (
    <Claimed claim={claims.line}>
      <ConnectionCard line={line} modem={present.modem} />
      <SpeedCard line={line} facts={facts} />
      {line.online !== false && claims.line.standing !== 'unknown' && (
        <DelayCard facts={facts} atMs={claims.line.atMs} />
      )}
      <QualityCards line={line} facts={facts} />
      {line.online !== false && <TrafficCard snapshot={snapshot} facts={facts} />}
    </Claimed>
  );
}
