import { hasFullSupport } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/session/useAccount';
import { EmptyState } from '../EmptyState';

/** A link can lead a business to a screen that its Support tab does not offer. */
export function ResidentialOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('support');
  if (hasFullSupport(useAccount().kind)) return children;
  return <EmptyState icon="lock" title={t('residentialOnly')} message={t('businessHint')} />;
}
