import type { Operation } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useDevicesBack } from '@/hooks/wifi/useDevicesBack';
import { DeviceNames } from './DeviceNames';
import { Panel } from './Panel';

/** After a change has ended: which of the devices that it dropped are still away. */
export function DevicesBack({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation('wifi');
  const { dropped } = operation.result;
  const missing = useDevicesBack(operation);

  if (!missing) return <Row icon="hourglass-empty" tone="neutral" title={t('back.checking')} />;
  if (missing.length === 0) {
    return <Row icon="devices" tone="good" title={t('back.all', { count: dropped.length })} />;
  }
  return (
    <Panel title={t('back.missing', { count: missing.length })} testID="not-back">
      <DeviceNames macs={missing} />
      <Text variant="caption" muted>
        {t('back.advice')}
      </Text>
    </Panel>
  );
}
