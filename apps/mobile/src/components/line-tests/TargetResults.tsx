import type { TargetResult, TargetTestKind, TestResultOf } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTestWords } from '@/hooks/line-tests/useTestWords';
import { Steps, type Step } from '../Steps';
import { Conclusion } from './Conclusion';
import { STATUS_TONES } from './looks';

interface TargetListProps {
  kind: TargetTestKind;
  items: TargetResult[];
  /** The names still to be tried, the first of which is under way. */
  waiting?: string[];
}

export function TargetList({ kind, items, waiting = [] }: TargetListProps): ReactElement {
  const { t } = useTranslation('line-tests');
  const words = useTestWords();
  const tried = items.map(({ name, outcome, ms }): Step => ({
    label: name,
    state: outcome === 'ok' ? 'done' : 'failed',
    detail: outcome === 'ok' ? t(`${kind}.took`, { time: words.ms(ms) }) : t(`outcome.${outcome}`),
  }));
  const untried = waiting.map((label, index): Step => ({
    label,
    state: index ? 'pending' : 'active',
  }));
  return <Steps steps={[...tried, ...untried]} />;
}

export function TargetResults({ result }: { result: TestResultOf<TargetTestKind> }): ReactElement {
  const { t } = useTranslation('line-tests');
  return (
    <>
      <Conclusion
        tone={STATUS_TONES[result.status]}
        headline={useTestWords().targets(result)}
        detail={result.ranOn === 'modem' ? t('reach.pinged') : undefined}
      />
      <TargetList kind={result.kind} items={result.data.items} />
    </>
  );
}
