import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { IconButton } from '@/components/IconButton';
import { DnsCard } from '@/components/modem-settings/DnsCard';
import { InboundNotice } from '@/components/modem-settings/InboundNotice';
import { ModemFacts } from '@/components/modem-settings/ModemFacts';
import { ReconnectAction } from '@/components/modem-settings/ReconnectAction';
import { SettingsGate } from '@/components/modem-settings/SettingsGate';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useIsMobileLine } from '@/hooks/modem-settings/useIsMobileLine';
import { useModemReport } from '@/hooks/modem-settings/useModemReport';
import { useModemSettings } from '@/hooks/modem-settings/useModemSettings';
import { useConnection, useModemPage } from '@/hooks/modem/useConnection';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { openLink } from '@/services/platform/links';

export default function ModemDetailsScreen(): ReactElement {
  const { t } = useTranslation('modem-settings');
  const [masked, setMasked] = useState(true);
  const { refresh } = useSnapshot({ modem: 'current', line: 'current' });
  const { canAct } = useConnection();
  const state = useModemSettings();
  const report = useModemReport();
  const isMobile = useIsMobileLine();
  const page = useModemPage();

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon={masked ? 'visibility' : 'visibility-off'}
          label={t(masked ? 'show' : 'hide')}
          onPress={() => setMasked(!masked)}
        />
      }
      onRefresh={() => Promise.all([refresh(), state.refresh()])}
    >
      <ModemFacts settings={state.settings} masked={masked} />
      <InboundNotice />
      {isMobile && (
        <Group>
          <Row
            icon="cell-tower"
            title={t('mobile.title')}
            subtitle={t('mobile.purpose')}
            href="/modem/mobile"
          />
        </Group>
      )}
      <SettingsGate state={state}>
        {(settings) => (
          <>
            {settings.portMappings && (
              <Group>
                <Row
                  icon="alt-route"
                  title={t('ports.title')}
                  subtitle={t('ports.count', { count: settings.portMappings.length })}
                  href="/modem/ports"
                />
              </Group>
            )}
            <DnsCard settings={settings} />
          </>
        )}
      </SettingsGate>
      <ReconnectAction />
      <Group footer={t('report.footer')}>
        {page && <Row icon="open-in-new" title={t('page')} onPress={() => void openLink(page)} />}
        <Row
          icon="bug-report"
          title={t('report.title')}
          subtitle={t(report.isPending ? 'report.making' : 'report.purpose')}
          disabled={!canAct || report.isPending}
          onPress={() => report.mutate()}
        />
      </Group>
    </Screen>
  );
}
