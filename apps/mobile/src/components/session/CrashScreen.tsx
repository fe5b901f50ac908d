import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { i18n } from '@/i18n';
import { reportError } from '@/services/platform/crash';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportError(error, 'render'), [error]);
  return (
    <Screen tabBar={false} scroll={false}>
      <ErrorState message={i18n.t('shell:errors.unexpected')} onRetry={() => void retry()} />
    </Screen>
  );
}
