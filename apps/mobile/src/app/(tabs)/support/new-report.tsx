import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { SkeletonCard } from '@/components/Skeleton';
import { FaultForm } from '@/components/support/FaultForm';
import { useReportDrafts } from '@/hooks/support/useReportDrafts';

export default function NewReportScreen(): ReactElement {
  const { t } = useTranslation('support');
  const { loading } = useReportDrafts();
  return (
    <Screen title={t('report.title')}>{loading ? <SkeletonCard rows={5} /> : <FaultForm />}</Screen>
  );
}
