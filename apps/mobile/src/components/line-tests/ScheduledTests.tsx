import { testScheduleRoutes } from '@modem/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useLineMutation, useLineQuery } from '@/hooks/useLineQuery';
import { toast } from '@/stores/toast.store';
import { Group } from '../Group';
import { SwitchRow } from '../SwitchRow';

export function ScheduledTests(): ReactNode {
  const { t } = useTranslation('timeline');
  const format = useFormat();
  const errorText = useErrorText();
  const { technology } = useLine();
  const { data: schedule } = useLineQuery(testScheduleRoutes.schedule, { persist: true });
  const { mutate, isPending, variables } = useLineMutation(testScheduleRoutes.setSchedule, {
    refreshes: [testScheduleRoutes.schedule],
  });
  if (!schedule) return null;

  const { possible, nextAt, bytesAMonth } = schedule;
  const cost = technology === 'FWA' && t('scheduled.cost', { bytes: format.bytes(bytesAMonth) });
  return (
    <Group footer={nextAt ? t('scheduled.next', { when: format.dateTime(nextAt) }) : undefined}>
      <SwitchRow
        icon="update"
        title={t('scheduled.title')}
        subtitle={
          possible
            ? [t('scheduled.about'), cost].filter(Boolean).join(' ')
            : t('scheduled.impossible')
        }
        disabled={!possible && nextAt === null}
        value={isPending ? variables.body.enabled : nextAt !== null}
        onChange={(enabled) =>
          mutate({ body: { enabled } }, { onError: (error) => toast(errorText(error), 'bad') })
        }
      />
    </Group>
  );
}
