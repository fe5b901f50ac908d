import type { LineService, SelfFix } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { startReport } from '@/hooks/support/useReportForm';
import { toast } from '@/stores/toast.store';
import { Button, ButtonRow } from '../Button';
import { Card } from '../Card';

export function SolvedQuestion(props: { service: LineService; tried: SelfFix }): ReactElement {
  const { t } = useTranslation('support');
  function finish(): void {
    toast(t('solved.glad'), 'good');
    router.dismissTo('/support');
  }
  return (
    <Card title={t('solved.title')}>
      <ButtonRow>
        <Button label={t('solved.yes')} onPress={finish} />
        <Button variant="secondary" label={t('solved.no')} onPress={() => startReport(props)} />
      </ButtonRow>
    </Card>
  );
}
