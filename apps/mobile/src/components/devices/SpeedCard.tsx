import type { DeviceEntry } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stat, StatGrid } from '@/components/Stat';
import { LiveSpeed } from '@/components/tests/LiveSpeed';
import { Text } from '@/components/Text';
import { useWifiSpeedCheck } from '@/hooks/devices/useWifiSpeedCheck';
import { useConnection } from '@/hooks/modem/useConnection';
import { usePhoneSpeedTest } from '@/hooks/tests/usePhoneSpeedTest';
import { useTestHistory } from '@/hooks/tests/useTestHistory';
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

export function MeasuredSpeedCard({ entry }: { entry: DeviceEntry }): ReactElement {
  const { t } = useTranslation(['devices', 'common']);
  const format = useFormat();
  const test = usePhoneSpeedTest();
  const { busy, saveMeasurement } = useWifiSpeedCheck(entry);
  const last = useTestHistory({ kind: 'wifi' })
    .results?.flatMap((result) => (result.kind === 'wifi' ? result : []))
    .find(({ data }) => data.measured && data.mac === entry.mac);
  const problem = test.error ?? test.obstacle;
  const rate = (mbps: number | null): string => format.rate(mbps && mbps * 1000);

  async function measure(): Promise<void> {
    const measurement = await test.start();
    if (measurement) saveMeasurement(measurement);
  }

  if (test.running && test.progress) {
    return (
      <Card title={t('speed.title')} icon="speed">
        <LiveSpeed progress={test.progress}>
          <Button variant="secondary" label={t('common:cancel')} onPress={test.cancel} />
        </LiveSpeed>
      </Card>
    );
  }
  return (
    <Card title={t('speed.title')} icon="speed">
      <Text>{t(last ? `speed.measured.${last.data.limit}` : 'speed.invite')}</Text>
      {last && (
        <>
          <StatGrid>
            <Stat
              icon="arrow-downward"
              label={t('common:download')}
              value={rate(last.data.downMbps)}
            />
            <Stat icon="arrow-upward" label={t('common:upload')} value={rate(last.data.upMbps)} />
          </StatGrid>
          <Text variant="caption" muted>
            {t('speed.measuredAt', { time: format.dateTime(last.startedAt) })}
          </Text>
        </>
      )}
      <Button
        icon="speed"
        label={t('speed.measure')}
        busy={busy}
        disabled={test.obstacle !== null}
        onPress={() => void measure()}
      />
      {problem && (
        <Text variant="caption" muted tone={test.error ? 'bad' : undefined} aria-live="polite">
          {problem}
        </Text>
      )}
    </Card>
  );
}
