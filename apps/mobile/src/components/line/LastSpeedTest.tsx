import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTestHistory } from '@/hooks/line-tests/useTestHistory';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '../Card';
import { MinimumNote } from '../line-tests/MinimumNote';
import { SpeedStats } from '../line-tests/SpeedStats';
import { Text } from '../Text';
import { TestButtons } from './TestButtons';

export function LastSpeedTest(): ReactElement {
  const { t } = useTranslation(['timeline', 'line-tests']);
  const format = useFormat();
  const { results, query } = useTestHistory({ kind: 'speed', limit: 1 });
  const last = results?.[0];
  return (
    <Card title={t('lastTest.title')} icon="speed">
      {last?.kind === 'speed' && (
        <>
          <Text variant="caption" muted>
            {`${format.dateTime(last.startedAt)} · ${t(`line-tests:ranOn.${last.ranOn}`)}`}
          </Text>
          <SpeedStats {...last.data} />
          <MinimumNote data={last.data} />
        </>
      )}
      {results?.length === 0 && <Text muted>{t('lastTest.none')}</Text>}
      {!results && query.isError && <Text muted>{t('lastTest.unloaded')}</Text>}
      <TestButtons />
    </Card>
  );
}
