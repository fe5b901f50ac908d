import type { Operation } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { OperationProgress } from '@/components/operations/OperationProgress';
import { useOperationWords } from '@/hooks/operations/useOperationWords';
import type { WifiChangeControl } from '@/hooks/wifi/useWifiChange';
import { ChannelResults } from './ChannelResults';
import { DevicesBack } from './DevicesBack';
import { Rejoin } from './Rejoin';
import { SkippedBands } from './SkippedBands';

interface Props {
  change: WifiChangeControl;
  operation: Operation;
}

/** A change from the moment it is started: its steps, the way back on, and what came of it. */
export function ChangeProgress({ change, operation }: Props): ReactElement {
  const { title } = useOperationWords().outcome(operation);
  const { request, state, result } = operation;
  const done = state === 'done';
  const guestsOut =
    request.kind === 'wifi' && request.changes.every((c) => c.band === 'guest' && !c.enabled);
  const applied = done || result.bands.some((band) => band.applied);
  const dropped = applied && !result.unchanged && result.dropped.length > 0 && !guestsOut;

  return (
    <>
      {done && request.kind === 'optimise' ? (
        <>
          <Banner tone="good" title={title} />
          <ChannelResults channels={result.channels} />
        </>
      ) : (
        <OperationProgress operation={operation} />
      )}
      {done && request.kind === 'restore' && <SkippedBands bands={request.skipped} />}
      {state !== 'running' && dropped && <DevicesBack key={operation.id} operation={operation} />}
      <Rejoin change={change} operation={operation} />
      {change.error && <Banner tone="bad" message={change.error} />}
    </>
  );
}

/** Puts an outcome away, or tries again. */
export function OutcomeButtons({
  change,
  operation: { state, problem },
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  if (state === 'done') return <Button label={t('done')} onPress={onClose} />;
  return (
    <ButtonRow>
      <Button variant="secondary" label={t('close')} onPress={onClose} />
      {change.retry && problem !== 'superseded' && (
        <Button icon="refresh" label={t('retry')} busy={change.starting} onPress={change.retry} />
      )}
    </ButtonRow>
  );
}
