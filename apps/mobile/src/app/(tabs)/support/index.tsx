import { hasFullSupport } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Group } from '@/components/Group';
import { Row, type RowProps } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { OutageBanner } from '@/components/support/OutageBanner';
import { useAccount } from '@/hooks/session/useAccount';
import { useLine } from '@/hooks/session/useLine';
import { useOutage } from '@/hooks/support/useOutage';
import { useReportDraft } from '@/hooks/support/useReportDraft';
import { startReport } from '@/hooks/support/useReportForm';

export default function SupportScreen(): ReactElement {
  const { t } = useTranslation(['support', 'common']);
  const { hasTv, addressLabel } = useLine();
  const outage = useOutage().data?.outage;
  const { draft } = useReportDraft();
  const barred = (subtitle: string): Partial<RowProps> => ({
    subtitle,
    tone: 'neutral',
    disabled: true,
  });
  const limits = !hasFullSupport(useAccount().kind) && barred(t('residentialOnly'));

  return (
    <Screen back={false} title={t('common:tabs.support')} subtitle={addressLabel}>
      {outage && <OutageBanner linked outage={outage} />}
      {draft && (
        <Banner
          icon="edit-note"
          message={t('report.unsent')}
          action={{ label: t('report.resume'), onPress: () => startReport() }}
        />
      )}
      <Group title={t('groups.fix')}>
        <Row
          icon="troubleshoot"
          title={t('diagnose.title')}
          subtitle={t('diagnose.about')}
          href="/support/diagnose"
        />
        <Row
          icon="tv"
          title={t('tv.title')}
          subtitle={t('tv.about')}
          href="/support/tv"
          {...(!hasTv && barred(t('tv.none')))}
          {...limits}
        />
        <Row
          icon="forum"
          title={t('assistant.title')}
          subtitle={t('assistant.about')}
          href="/support/assistant"
          {...limits}
        />
      </Group>
      <Group title={t('groups.follow')}>
        <Row
          icon="assignment"
          title={t('reports.title')}
          subtitle={t('reports.about')}
          href="/support/reports"
        />
        <Row
          icon="cell-tower"
          title={t('outages.title')}
          subtitle={t('outages.about')}
          href="/support/outages"
          {...limits}
        />
      </Group>
    </Screen>
  );
}
