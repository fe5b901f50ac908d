import { readingTimeMs } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { StaleBanner } from './StaleBanner';

/** For screens that show the modem's readings: says so when they are not live, and their date. */
export function ConnectionBanner({ since }: { since?: number | string | null }): ReactNode {
  const { t } = useTranslation('shell');
  const offline = useConnection().mode === 'offline';
  const { snapshot, error, refresh } = useSnapshot();
  if (!offline && !(error && snapshot)) return null;
  return (
    <StaleBanner
      title={offline ? t('offline.title') : undefined}
      error={offline ? null : error}
      since={since ?? (snapshot && readingTimeMs(snapshot))}
      onRetry={() => void refresh()}
    />
  );
}
