import { COMPARABLE_SPEED_MS, compareSignal, speedsAround, type Operation } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpeedTest } from '@/hooks/line-tests/useSpeedTest';
import { useTestHistory } from '@/hooks/line-tests/useTestHistory';
import { useOperations } from '@/hooks/operations/useOperations';
import { useFormat } from '@/hooks/useFormat';
import { describeChanges } from '@/utils/operation-words';
import { Button } from '../Button';
import { Group } from '../Group';
import { Row } from '../Row';

interface Props {
  operation: Operation;
  speed: SpeedTest;
}

/** The signal and the speed on either side of a recent change. */
export function RadioComparison({ operation, speed }: Props): ReactElement | null {
  const { t } = useTranslation('modem-settings');
  const format = useFormat();
  const [openedMs] = useState(Date.now);
  const speeds = speedsAround(
    operation,
    useOperations(),
    useTestHistory({ kind: 'speed' }).results ?? [],
  );
  const { radio } = operation.result;
  if (!radio || openedMs - Date.parse(operation.finishedAt ?? '') > COMPARABLE_SPEED_MS)
    return null;

  const { before, after } = radio;
  const pair = (unit: string, ...values: (number | null | undefined)[]): string =>
    values.map((value) => format.unit(value, unit, 0)).join(' → ');
  return (
    <>
      <Group title={t('radio.compared')} footer={t('radio.speedHint')}>
        <Row
          title={describeChanges(operation).join()}
          subtitle={before && after ? t(`radio.${compareSignal(after, before)}`) : undefined}
        />
        <Row title={t('mobile.strength')} value={pair('dBm', before?.rsrp, after?.rsrp)} />
        <Row title={t('mobile.clarity')} value={pair('dB', before?.sinr, after?.sinr)} />
        <Row
          title={t('mobile.speed')}
          value={[speeds.before, speeds.after]
            .map((mbps) => format.rate(mbps && mbps * 1000))
            .join(' → ')}
        />
      </Group>
      {speeds.after === null && !speed.running && speed.places.includes('phone') && (
        <Button
          variant="secondary"
          icon="speed"
          label={t('radio.measureNow')}
          onPress={() => void speed.start('phone')}
        />
      )}
    </>
  );
}
