import { gradeSignalLevel, signalLevelOf } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../Card';
import { GradeBadge } from '../GradeBadge';
import { Stat, StatGrid } from '../Stat';
import { Text } from '../Text';

/** The signal right now. An old reading shows as unknown. */
export function CellFacts(): ReactElement {
  const { t } = useTranslation('modem-settings');
  const format = useFormat();
  const level = signalLevelOf(useSnapshot().present.line);
  return (
    <Card
      title={t('mobile.signal')}
      icon="cell-tower"
      accessory={level && <GradeBadge grade={gradeSignalLevel(level)} />}
    >
      <StatGrid>
        <Stat label={t('mobile.strength')} value={format.unit(level?.rsrp, 'dBm', 0)} />
        <Stat label={t('mobile.clarity')} value={format.unit(level?.sinr, 'dB', 0)} />
      </StatGrid>
      {!!level?.band && <Text muted>{`${t('mobile.bands')}: ${level.band}`}</Text>}
    </Card>
  );
}
