import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistoryWords } from '@/hooks/line/useHistoryWords';
import { useLineHistory } from '@/hooks/line/useLineHistory';
import { Button } from '../Button';
import { Card } from '../Card';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { AvailabilityStrip } from './AvailabilityStrip';

/** A glance at the history. Its own screen tells why it is missing, if it is. */
export function LastDayCard(): ReactElement {
  const { t } = useTranslation('line');
  const { data: history, isLoading, isLoadingError } = useLineHistory('24h');
  const words = useHistoryWords();
  return (
    <Card title={t('history.lastDay')} icon="history">
      {isLoading && <Skeleton height={110} />}
      {isLoadingError && <Text muted>{t('history.unloaded')}</Text>}
      {history?.availabilityPercent === null && <Text muted>{t('history.emptyTitle')}</Text>}
      {history && history.availabilityPercent !== null && (
        <>
          <Text>{words.headline(history, '24h')}</Text>
          <AvailabilityStrip history={history} />
        </>
      )}
      <Button
        label={t('history.open')}
        variant="secondary"
        compact
        onPress={() => router.push('/modem/line-history')}
      />
    </Card>
  );
}
