import type { Operation } from '@modem/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useOperationAbility } from '@/hooks/operations/useOperationAbility';
import { useOperationWords } from '@/hooks/operations/useOperationWords';
import type { WifiChangeControl, WifiRequest } from '@/hooks/wifi/useWifiChange';
import { ChangeProgress, OutcomeButtons } from './ChangeProgress';

interface Props {
  change: WifiChangeControl;
  request: WifiRequest;
  title: string;
  confirmLabel: string;
  danger?: boolean;
  /** False while the review still needs an answer. */
  ready?: boolean;
  dirty?: boolean;
  /** Gets the operation, if one was started. */
  onClose(operation: Operation | null): void;
  /** The review. */
  children: ReactNode;
}

/** One sheet from a change's review to its outcome. Closing it does not stop the change. */
export function ChangeSheet({
  change,
  request,
  title,
  confirmLabel,
  danger,
  ready = true,
  dirty,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('wifi');
  const words = useOperationWords();
  const { allowed, reason, wait } = useOperationAbility(request);
  const [started, setStarted] = useState(false);
  const operation = started ? change.operation : null;

  function close(): void {
    change.dismiss();
    onClose(operation);
  }
  async function start(): Promise<void> {
    if (await change.start(request)) setStarted(true);
  }

  if (operation) {
    const footer =
      operation.state === 'running' ? (
        <Button variant="secondary" label={t('review.background')} onPress={close} />
      ) : (
        <OutcomeButtons change={change} operation={operation} onClose={close} />
      );
    return (
      <Sheet visible title={words.title(operation)} onClose={close} footer={footer}>
        <ChangeProgress change={change} operation={operation} />
      </Sheet>
    );
  }

  const refusal = change.starting ? null : (change.error ?? reason);
  const footer = (
    <>
      {refusal && (
        <Text tone="bad" role="alert">
          {refusal}
        </Text>
      )}
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={change.starting}
        disabled={!allowed || !ready}
        onPress={start}
      />
    </>
  );
  return (
    <Sheet visible title={title} dirty={dirty} onClose={close} footer={footer}>
      {wait && <Banner tone="accent" message={wait} />}
      {children}
    </Sheet>
  );
}
