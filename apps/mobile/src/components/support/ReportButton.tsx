import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { startReport, type ReportPrefill } from '@/hooks/support/useReportForm';
import { Button } from '../Button';

interface Props extends ReportPrefill {
  variant?: 'primary' | 'secondary';
}

export function ReportButton({ variant, ...prefill }: Props): ReactElement {
  const { t } = useTranslation('support');
  return (
    <Button
      icon="edit-note"
      variant={variant}
      label={t('report.open')}
      onPress={() => startReport(prefill)}
    />
  );
}
