import { estimateWifiSpeed, type DeviceReading, type Repeater } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stat, StatGrid } from '@/components/Stat';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { useFormat } from '@/hooks/useFormat';

interface SpeedCardProps {
  reading: DeviceReading;
  repeater: Repeater | null;
  lineKbps: number | null;
  isThisPhone: boolean;
  /** Reads the link rate from the modem again. */
  onCheck(): Promise<void>;
}

export function SpeedCard({ reading, repeater, lineKbps, onCheck }: SpeedCardProps): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const { canAct } = useConnection();
  const [checking, setChecking] = useState(false);
  const estimate = estimateWifiSpeed(reading, repeater, lineKbps);

  async function check(): Promise<void> {
    setChecking(true);
    await onCheck();
    setChecking(false);
  }

  return (
    <Card title={t('speed.title')} icon="speed">
      {estimate ? (
        <>
          <StatGrid>
            <Stat
              label={t('speed.link')}
              value={format.rate(reading.linkDownKbps)}
              detail={t('speed.fromModem')}
            />
            <Stat
              label={t('speed.estimate')}
              value={format.rate(estimate.kbps)}
              detail={t('speed.notMeasured')}
            />
          </StatGrid>
          <Text>{t(`speed.estimated.${estimate.limit}`, { line: format.rate(lineKbps) })}</Text>
        </>
      ) : (
        <Text muted>{t('speed.noLink')}</Text>
      )}
      <Button
        variant="secondary"
        icon="refresh"
        label={t('speed.check')}
        busy={checking}
        disabled={!canAct}
        onPress={() => void check()}
      />
    </Card>
  );
}
