import type { Warning } from '@modem/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from '@/stores/toast.store';
import { useOpenLine } from '../session/useLine';
import { useErrorText } from '../useErrorText';

type Choice = UseMutationResult<void, Error, Warning>;

export function useAcceptWarning(): { accept: Choice; warnAgain: Choice } {
  const { t } = useTranslation('line');
  const { setWarningAccepted } = useOpenLine();
  const errorText = useErrorText();
  const onError = (error: Error): void => toast(errorText(error), 'bad');

  const warnAgain = useMutation({
    mutationFn: (warning: Warning) => setWarningAccepted(warning, false),
    onError,
  });
  const accept = useMutation({
    mutationFn: (warning: Warning) => setWarningAccepted(warning, true),
    onError,
    onSuccess(_, warning) {
      const undo = { label: t('accepted.undo'), onPress: () => warnAgain.mutate(warning) };
      toast(t('accepted.done'), 'good', undo);
    },
  });
  return { accept, warnAgain };
}
