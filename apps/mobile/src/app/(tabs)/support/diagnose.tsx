import { LINE_SERVICES, type LineService } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Segmented } from '@/components/Segmented';
import { DiagnosisFlow } from '@/components/support/DiagnosisFlow';

const SERVICES = LINE_SERVICES.filter((service) => service !== 'tv');

export default function DiagnoseScreen(): ReactElement {
  const { t } = useTranslation('support');
  const [service, setService] = useState<LineService>('internet');
  return (
    <Screen title={t('diagnose.title')}>
      <Segmented<LineService>
        label={t('report.service')}
        options={SERVICES.map((value) => ({ value, label: t(`service.${value}`) }))}
        value={service}
        onChange={setService}
      />
      <DiagnosisFlow service={service} />
    </Screen>
  );
}
