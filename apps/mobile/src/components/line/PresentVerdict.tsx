import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useModemBusy } from '@/hooks/operations/useModemBusy';
import { Banner } from '../Banner';
import { SkeletonCard } from '../Skeleton';
import { VerdictCard } from './VerdictCard';
import { VerdictSummary } from './VerdictSummary';

/** The verdict, or what the modem is busy with: the last reading says nothing of that spell. */
export function PresentVerdict({ brief = false }: { brief?: boolean }): ReactNode {
  const { t } = useTranslation('line');
  const busy = useModemBusy();
  const { claims, snapshot, awaited } = useSnapshot({ verdict: true });
  if (busy) {
    return (
      <Banner tone="accent" title={t(`busy.${busy}.title`)} message={t(`busy.${busy}.detail`)} />
    );
  }
  const claim = claims.verdict;
  if (claim.standing === 'unknown' && (claim.checking || !snapshot)) return <SkeletonCard />;
  const Verdict = brief ? VerdictSummary : VerdictCard;
  return <Verdict claim={claim} awaited={awaited} />;
}
