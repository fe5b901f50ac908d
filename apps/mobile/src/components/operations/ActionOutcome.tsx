import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import type { ModemActionsState } from '@/hooks/operations/useModemActions';
import { OperationProgress } from './OperationProgress';

interface Props {
  kind: 'restart' | 'firmware';
  actions: ModemActionsState;
  /** Why it cannot be asked for now. */
  reason: string | null | undefined;
}

/** The progress, outcome or refusal of a restart or an update, beside the button that asks for it. */
export function ActionOutcome({ kind, actions, reason }: Props): ReactElement {
  const { operation, running, error, retry, canRetry, dismiss } = actions;
  const own = operation?.request.kind === kind ? operation : null;
  return (
    <>
      {own && (
        <OperationProgress
          operation={own}
          onRetry={retry}
          canRetry={canRetry}
          onDismiss={dismiss}
        />
      )}
      {error && !running && <Banner tone="warn" message={error} />}
      {!!reason && !(own && running) && (
        <Text variant="caption" muted>
          {reason}
        </Text>
      )}
    </>
  );
}
