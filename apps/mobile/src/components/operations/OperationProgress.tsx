import type { Operation } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { Lead } from '@/components/Lead';
import { useConnection } from '@/hooks/modem/useConnection';
import { useOperationWords } from '@/hooks/operations/useOperationWords';
import { space } from '@/theme';
import { CancelQueued } from './CancelQueued';
import { OperationSteps } from './OperationSteps';

interface Props {
  operation: Operation;
  onRetry?: () => void;
  canRetry?: boolean;
  onDismiss?: () => void;
}

/** An operation's stages while it runs, then its outcome. It has no frame: put it in a card. */
export function OperationProgress({
  operation,
  onRetry,
  canRetry = true,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation(['common', 'operations']);
  const outcome = useOperationWords().outcome(operation);
  const { backendUp } = useConnection();
  const { state, stage, problem, route } = operation;

  if (state === 'running') {
    return (
      <View style={styles.stack} testID="operation">
        {stage === 'settling' ? (
          <Banner {...outcome} />
        ) : (
          <Lead title={outcome.title} detail={outcome.message} />
        )}
        {route === 'remote' && !backendUp ? (
          <Banner tone="warn" message={t('operations:outOfTouch')} />
        ) : (
          <OperationSteps operation={operation} />
        )}
        {stage === 'queued' && <CancelQueued operation={operation} />}
      </View>
    );
  }

  const retry = state !== 'done' && problem !== 'superseded' && onRetry;
  const close = onDismiss && { label: t('close'), onPress: onDismiss };
  return (
    <View style={styles.stack} testID="operation">
      <Banner {...outcome} action={retry ? undefined : close} />
      {retry && (
        <ButtonRow>
          {close && <Button {...close} variant="secondary" />}
          <Button label={t('retry')} icon="refresh" disabled={!canRetry} onPress={retry} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.gap } });
