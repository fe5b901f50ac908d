import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModemActions } from '@/hooks/operations/useModemActions';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { OperationProgress } from '../operations/OperationProgress';

export function RestartAction(): ReactElement {
  const { t } = useTranslation('support');
  const { operation, starting, error, canRestart, restart, retry, canRetry, dismiss } =
    useModemActions();
  if (operation) {
    return (
      <OperationProgress
        operation={operation}
        onRetry={retry}
        canRetry={canRetry}
        onDismiss={dismiss}
      />
    );
  }
  const obstacle = error ?? canRestart.reason;
  return (
    <>
      <Button
        variant="secondary"
        icon="restart-alt"
        label={t('actions.restart')}
        disabled={starting || !canRestart.allowed}
        onPress={() => void restart()}
      />
      {!!obstacle && <Banner tone="warn" message={obstacle} />}
    </>
  );
}
