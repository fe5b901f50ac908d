import type { Operation } from '@modem/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useConnection } from '@/hooks/modem/useConnection';
import { useOpenLine } from '@/hooks/session/useLine';
import { useErrorText } from '@/hooks/useErrorText';

/** Takes back a change that waits for the modem's next report. */
export function CancelQueued({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation('operations');
  const errorText = useErrorText();
  const { backendUp } = useConnection();
  const cancel = useMutation({ mutationFn: useOpenLine().operations.cancel });
  return (
    <>
      {cancel.error && <Banner tone="bad" message={errorText(cancel.error)} />}
      {cancel.data?.state === 'running' && <Banner tone="warn" message={t('byReport.tooLate')} />}
      <Button
        variant="secondary"
        icon="close"
        label={t('byReport.cancel')}
        disabled={!backendUp}
        busy={cancel.isPending}
        onPress={() => cancel.mutate(operation.id)}
      />
    </>
  );
}
