import { macsNotBack, SECOND, type Operation } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { DeviceNames } from './DeviceNames';
import { Panel } from './Panel';

const WHILE_MISSING = { devices: 6 * SECOND };

/** After a change has ended: which of the devices that it dropped are still away. */
export function DevicesBack({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation('wifi');
  const [shownAt] = useState(Date.now);
  const { dropped } = operation.result;
  const { devices, parts } = useSnapshot().snapshot ?? {};

  // A list from before the change would show everything as back. This phone dates its own reads.
  const endedAt = Date.parse(operation.finishedAt ?? '');
  const since = parts?.devices?.source === 'local' ? Math.min(endedAt, shownAt) : endedAt;
  const fresh = devices && Date.parse(parts?.devices?.observedAt ?? '') >= since;
  const missing = fresh ? macsNotBack(dropped, devices) : null;
  useSnapshot(missing?.length === 0 ? undefined : WHILE_MISSING);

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
