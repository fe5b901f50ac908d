import { zodResolver } from '@hookform/resolvers/zod';
import { dataPlanFormSchema, GIGABYTE, historyRoutes, type DataPlan } from '@modem/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/hooks/useErrorText';
import { useLineMutation } from '@/hooks/useLineQuery';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export function DataPlanSheet({
  plan,
  onClose,
}: {
  plan: DataPlan;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['modem-settings', 'common']);
  const errorText = useErrorText();
  const save = useLineMutation(historyRoutes.setDataPlan, { refreshes: [historyRoutes.dataUse] });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dataPlanFormSchema),
    defaultValues: {
      allowanceBytes: plan.allowanceBytes ? `${plan.allowanceBytes / GIGABYTE}` : '',
      startDay: `${plan.startDay}`,
    },
  });
  const submit = handleSubmit((body) => save.mutate({ body }, { onSuccess: onClose }));

  return (
    <Sheet
      visible
      title={t('use.plan')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('common:save')} busy={save.isPending} onPress={() => void submit()} />
      }
    >
      <FormField
        control={control}
        name="allowanceBytes"
        label={t('use.allowance')}
        hint={t('use.allowanceHint')}
        wordError={() => t('errors.allowance')}
        keyboardType="decimal-pad"
        maxLength={9}
      />
      <FormField
        control={control}
        name="startDay"
        label={t('use.day')}
        wordError={() => t('errors.day')}
        keyboardType="number-pad"
        maxLength={2}
      />
      <Text muted>{t('use.alerts')}</Text>
      {save.error && <Banner tone="bad" message={errorText(save.error)} />}
    </Sheet>
  );
}
