import { hasFullSupport } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Group } from '@/components/Group';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { OutageBanner } from '@/components/support/OutageBanner';
import { useAccount } from '@/hooks/session/useAccount';
import { useLine } from '@/hooks/session/useLine';
import { useOutage } from '@/hooks/support/useOutage';
import { draftName, useReportDrafts } from '@/hooks/support/useReportDrafts';
import { startReport } from '@/hooks/support/useReportForm';

export default function SupportScreen(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const { hasTv, addressLabel } = useLine();
  const outage = useOutage().data?.outage;
  const { drafts } = useReportDrafts();
  const barred = hasFullSupport(useAccount().kind) ? undefined : t('residentialOnly');
  const noTv = hasTv ? undefined : t('tv.none');

  return (
    <Screen back={false} title={t('common:tabs.support')} subtitle={addressLabel}>
      {outage && <OutageBanner linked outage={outage} />}
      {drafts.map((draft) => (
        <Banner
          key={draftName(draft)}
          icon="edit-note"
          message={t('report.unsent')}
          title={t(`service.${draft.service}`)}
          action={{
            label: t('report.resume'),
            onPress: () => startReport({ draft: draftName(draft) }),
          }}
        />
      ))}
      <Group title={t('groups.fix')}>
        <MenuRow screen="support:diagnose" icon="troubleshoot" />
        <MenuRow screen="support:tv" icon="tv" barred={barred ?? noTv} />
        <MenuRow screen="support:assistant" icon="forum" barred={barred} />
      </Group>
      <Group title={t('groups.follow')}>
        <MenuRow screen="support:reports" icon="assignment" />
        <MenuRow screen="support:outages" icon="cell-tower" barred={barred} />
      </Group>
    </Screen>
  );
}
