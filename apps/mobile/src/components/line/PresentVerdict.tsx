import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDnsCheck } from '@/hooks/line/useDnsCheck';
import { useModemBusy } from '@/hooks/operations/useModemBusy';
import { Banner } from '../Banner';
import { VerdictCard } from './VerdictCard';

/** The verdict, or what the modem is busy with: the last reading says nothing of that spell. */
export function PresentVerdict(props: ComponentProps<typeof VerdictCard>): ReactElement {
  const { t } = useTranslation('line');
  const busy = useModemBusy();
  useDnsCheck(props.detailed ?? false);
  if (!busy) return <VerdictCard {...props} />;
  return (
    <Banner tone="accent" title={t(`busy.${busy}.title`)} message={t(`busy.${busy}.detail`)} />
  );
}
