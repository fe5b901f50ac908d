import type { DeviceEntry } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Stat, StatGrid } from '@/components/Stat';
import { LiveSpeed } from '@/components/line-tests/LiveSpeed';
import { Text } from '@/components/Text';
import { useWifiSpeedCheck } from '@/hooks/devices/useWifiSpeedCheck';
import { usePhoneSpeedTest } from '@/hooks/line-tests/usePhoneSpeedTest';
import { useTestHistory } from '@/hooks/line-tests/useTestHistory';
import { useFormat } from '@/hooks/useFormat';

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
