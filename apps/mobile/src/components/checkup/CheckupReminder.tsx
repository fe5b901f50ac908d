import { checkupFrequencySchema, checkupRoutes, type CheckupFrequency } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';
import { useConnection } from '@/hooks/modem/useConnection';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useLineMutation, useLineQuery } from '@/hooks/useLineQuery';
import { inBackground } from '@/services/backend/errors';
import { allowNotifications } from '@/services/backend/notifications';

export function CheckupReminder(): ReactElement {
  const { t } = useTranslation('checkup');
  const format = useFormat();
  const errorText = useErrorText();
  const { backendUp } = useConnection();
  const schedule = useLineQuery(checkupRoutes.checkupSchedule, { persist: true });
  const save = useLineMutation(checkupRoutes.setCheckupSchedule, {
    refreshes: [checkupRoutes.checkupSchedule],
  });
  const nextAt = schedule.data?.nextAt;
  const error = save.error ?? (schedule.data ? null : schedule.error);

  function choose(frequency: CheckupFrequency): void {
    save.mutate({ body: { frequency } });
    if (frequency !== 'off') inBackground(allowNotifications(), 'allow notifications');
  }

  return (
    <Card icon="notifications" title={t('reminder')}>
      <Segmented
        label={t('reminder')}
        options={checkupFrequencySchema.options.map((value) => ({
          value,
          label: t(`frequency.${value}`),
        }))}
        value={schedule.data?.frequency}
        disabled={!backendUp || save.isPending}
        onChange={choose}
      />
      {nextAt && <Text muted>{t('next', { when: format.dateTime(nextAt) })}</Text>}
      {error && (
        <Text role="alert" tone="bad">
          {errorText(error)}
        </Text>
      )}
    </Card>
  );
}
