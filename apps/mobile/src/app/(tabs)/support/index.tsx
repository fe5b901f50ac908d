import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';

export default function SupportHome(): ReactNode {
  const { t } = useTranslation();
  return <Screen back={false} title={t('tabs.support')} />;
}
