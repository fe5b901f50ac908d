import type { ModemSettings } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ModemSettingsState } from '@/hooks/modem-settings/useModemSettings';
import { useFormat } from '@/hooks/useFormat';
import { ErrorState } from '../ErrorState';
import { SkeletonCard } from '../Skeleton';
import { Text } from '../Text';

interface Props {
  state: ModemSettingsState;
  children(settings: ModemSettings): ReactNode;
}

/** Shows the settings with their time, or that they are on their way or could not be read. */
export function SettingsGate({ state, children }: Props): ReactNode {
  const { t } = useTranslation('modem-settings');
  const format = useFormat();
  const { settings, atMs, reading, refresh } = state;
  if (!settings || atMs === null) {
    if (reading) return <SkeletonCard />;
    return (
      <ErrorState
        title={t('unread.title')}
        message={t('unread.message')}
        onRetry={() => void refresh()}
      />
    );
  }
  return (
    <>
      {children(settings)}
      <Text variant="caption" muted>
        {reading ? t('reading') : t('readAt', { time: format.time(atMs) })}
      </Text>
    </>
  );
}
