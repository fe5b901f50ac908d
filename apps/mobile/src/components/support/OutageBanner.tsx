import type { AreaOutage } from '@modem/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useHasPassed } from '@/hooks/useHasPassed';
import { Banner } from '../Banner';

interface Props {
  outage: AreaOutage;
  /** Adds the way to the Outages screen. */
  linked?: boolean;
}

export function OutageBanner({ outage, linked }: Props): ReactElement {
  const { t } = useTranslation('support');
  const format = useFormat();
  const { area, startedAt, expectedFix } = outage;
  const overdue = useHasPassed(expectedFix);
  const since = t('outages.since', { when: format.dateTime(startedAt) });
  const until = expectedFix
    ? t(overdue ? 'outages.overdue' : 'outages.expected', { when: format.dateTime(expectedFix) })
    : t('outages.noEstimate');
  const open = { label: t('outages.follow'), onPress: () => router.push('/support/outages') };
  return (
    <Banner
      tone="bad"
      title={t('outages.active', { area })}
      message={`${since} ${until}`}
      action={linked ? open : undefined}
    />
  );
}
