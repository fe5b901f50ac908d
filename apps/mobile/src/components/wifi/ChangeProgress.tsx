import type { Operation } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { OperationProgress } from '@/components/operations/OperationProgress';
import { Text } from '@/components/Text';
import { useOperationWords } from '@/hooks/operations/useOperationWords';
import type { WifiChangeControl } from '@/hooks/wifi/useWifiChange';
import { lacksOnlyPasswordProof } from '@/utils/operation-words';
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
  const { request, state, result } = operation;
  const done = state === 'done';
  const guestsOut =
    request.kind === 'wifi' && request.changes.every((c) => c.band === 'guest' && !c.enabled);
  const applied = done || result.bands.some((band) => band.applied);
  const dropped = applied && !result.unchanged && result.dropped.length > 0 && !guestsOut;

  return (
    <>
      <Standing operation={operation} />
      {done && request.kind === 'restore' && <SkippedBands bands={request.skipped} />}
      {state !== 'running' && dropped && <DevicesBack key={operation.id} operation={operation} />}
      <Rejoin change={change} operation={operation} />
      {change.error && <Banner tone="bad" message={change.error} />}
    </>
  );
}

function Standing({ operation }: Pick<Props, 'operation'>): ReactElement {
  const { t } = useTranslation('wifi');
  const { title } = useOperationWords().outcome(operation);
  const { request, state, problem, result } = operation;
  const changes = 'changes' in request ? request.changes : [];

  if (state === 'done' && request.kind === 'optimise') {
    return (
      <>
        <Banner tone="good" title={title} />
        <ChannelResults channels={result.channels} />
      </>
    );
  }
  const guestsStay =
    request.kind === 'wifi' && changes.every((c) => c.band === 'guest' && c.enabled);
  if (state === 'done' && result.unchanged && guestsStay) {
    return <Banner tone="good" title={t(request.guestHours ? 'guest.limited' : 'guest.freed')} />;
  }
  const unusualName = changes.some(({ ssid }) => ssid && /[^\w -]/.test(ssid));
  return (
    <>
      <OperationProgress operation={operation} />
      {problem === 'rejected' && unusualName && <Text>{t('review.plainName')}</Text>}
    </>
  );
}

/** Puts an outcome away, or tries again. */
export function OutcomeButtons({
  change,
  operation,
  onClose,
}: Props & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { state, problem } = operation;
  if (state === 'done') return <Button label={t('done')} onPress={onClose} />;
  if (lacksOnlyPasswordProof(operation)) return <Button label={t('close')} onPress={onClose} />;
  return (
    <ButtonRow>
      <Button variant="secondary" label={t('close')} onPress={onClose} />
      {change.retry && problem !== 'superseded' && (
        <Button icon="refresh" label={t('retry')} busy={change.starting} onPress={change.retry} />
      )}
    </ButtonRow>
  );
}
