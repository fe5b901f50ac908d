import type { DeviceEntry } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stat, StatGrid } from '@/components/Stat';
import { Text } from '@/components/Text';
import { useWifiSpeedCheck } from '@/hooks/devices/useWifiSpeedCheck';
import { useConnection } from '@/hooks/modem/useConnection';
import { useFormat } from '@/hooks/useFormat';

/** Another device cannot be measured from this phone, so its speed is worked out from its link. */
export function EstimatedSpeedCard({ entry }: { entry: DeviceEntry }): ReactElement {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const { canAct } = useConnection();
  const { reading, estimate, expected, busy, estimateAgain } = useWifiSpeedCheck(entry);
  return (
    <Card title={t('speed.title')} icon="speed">
      {estimate ? (
        <>
          <StatGrid>
            <Stat
              label={t('speed.link')}
              value={format.rate(reading?.linkDownKbps)}
              detail={t('speed.fromModem')}
            />
            <Stat
              label={t('speed.estimate')}
              value={format.rate(estimate.kbps)}
              detail={t('speed.notMeasured')}
            />
          </StatGrid>
          {expected && (
            <Text>
              {t(`speed.estimated.${estimate.limit}`, {
                line: format.rate(expected.downMbps * 1000),
              })}
            </Text>
          )}
          <Button
            variant="secondary"
            icon="refresh"
            label={t('speed.check')}
            busy={busy}
            disabled={!canAct}
            onPress={estimateAgain}
          />
        </>
      ) : (
        <Text muted>{t('speed.noLink')}</Text>
      )}
    </Card>
  );
}
