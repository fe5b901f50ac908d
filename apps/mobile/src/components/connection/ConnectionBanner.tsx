import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { useConnection } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { StaleBanner } from './StaleBanner';

/** Says so when the backend alone is failing, which the customer must not take for their line. */
export function OurFaultBanner(): ReactNode {
  const { t } = useTranslation('shell');
  return useSnapshot().faultIsOurs && <Banner tone="warn" message={t('claim.ourFault')} />;
}

/** For a screen of actions: says why they are off. A status is drawn by `Claimed`. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation('shell');
  const { refresh } = useSnapshot();
  if (useConnection().mode !== 'offline') return <OurFaultBanner />;
  return <StaleBanner title={t('offline.title')} since={null} onRetry={() => void refresh()} />;
}
