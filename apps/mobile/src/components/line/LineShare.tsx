import { clamp, lineCapacityKbps } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useFormat } from '@/hooks/useFormat';
import { Text } from '../Text';
import { ShareBar } from './ShareBar';

/** A smaller share would be rounded to 0%, beside a rate that is not zero. */
const LEAST_PERCENT = 0.1;

/** Sets traffic against what the line can carry, so that nobody takes it for the line's speed. */
export function LineShare({ downKbps }: { downKbps: number | null }): ReactElement {
  const { t } = useTranslation('line');
  const format = useFormat();
  const { present, facts } = useSnapshot();
  const capacity = present.line && lineCapacityKbps(present.line, facts, 'down');
  if (!capacity || downKbps === null) {
    return (
      <Text variant="caption" muted>
        {t('traffic.notSpeed')}
      </Text>
    );
  }
  const percent = (100 * downKbps) / capacity;
  return (
    <ShareBar
      percent={percent}
      caption={t(percent < LEAST_PERCENT ? 'traffic.shareUnder' : 'traffic.share', {
        share: format.percent(clamp(percent, LEAST_PERCENT, 100), 1),
      })}
    />
  );
}
