import { inboundObstacle } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { Banner } from '../Banner';

/** Says so when nothing from the Internet can reach this line. */
export function InboundNotice(): ReactElement | null {
  const { t } = useTranslation('modem-settings');
  const obstacle = inboundObstacle(useSnapshot().snapshot?.line ?? null);
  if (!obstacle) return null;
  return (
    <Banner
      tone="warn"
      title={t(`inbound.${obstacle}.title`)}
      message={t(`inbound.${obstacle}.message`)}
    />
  );
}
