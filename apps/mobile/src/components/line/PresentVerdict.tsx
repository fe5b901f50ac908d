import type { Verdict } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLiveChecks } from '@/hooks/line/useLiveChecks';
import { useModemBusy } from '@/hooks/operations/useModemBusy';
import { Banner } from '../Banner';
import { VerdictCard } from './VerdictCard';

interface PresentVerdictProps {
  snapshot: { verdict: Verdict };
  detailed?: boolean;
}

/** The verdict, or what the modem is busy with: the last reading says nothing of that spell. */
export function PresentVerdict({ snapshot, detailed = false }: PresentVerdictProps): ReactElement {
  const { t } = useTranslation('line');
  const busy = useModemBusy();
  const checks = useLiveChecks(snapshot.verdict, detailed);
  if (!busy) return <VerdictCard snapshot={snapshot} detailed={detailed} checks={checks} />;
  return (
    <Banner tone="accent" title={t(`busy.${busy}.title`)} message={t(`busy.${busy}.detail`)} />
  );
}
