import { timelineRoutes, type AlertSettings } from '@modem/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { toast } from '@/stores/toast.store';
import { useErrorText } from '../useErrorText';
import { useLineMutation, useLineQuery } from '../useLineQuery';

interface AlertChoices {
  query: UseQueryResult<AlertSettings>;
  /** What is being saved, while it is. */
  saving: AlertSettings | null;
  save(settings: AlertSettings): void;
}

export function useAlertSettings(): AlertChoices {
  const errorText = useErrorText();
  const query = useLineQuery(timelineRoutes.alertSettings, { persist: true });
  const { mutate, isPending, variables } = useLineMutation(timelineRoutes.setAlertSettings, {
    refreshes: [timelineRoutes.alertSettings],
  });
  return {
    query,
    saving: isPending ? variables.body : null,
    save: (body) => mutate({ body }, { onError: (error) => toast(errorText(error), 'bad') }),
  };
}
