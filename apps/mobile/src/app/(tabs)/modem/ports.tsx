import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ChangeState } from '@/components/modem-settings/ChangeState';
import { InboundNotice } from '@/components/modem-settings/InboundNotice';
import { PortList } from '@/components/modem-settings/PortList';
import { PreviousModemSettings } from '@/components/modem-settings/SavedSettings';
import { SettingsGate } from '@/components/modem-settings/SettingsGate';
import { Screen } from '@/components/Screen';
import { useModemSettings, useSettingChange } from '@/hooks/modem-settings/useModemSettings';
import { useSnapshot } from '@/hooks/modem/useSnapshot';

export default function PortsScreen(): ReactElement {
  const { t } = useTranslation('modem-settings');
  useSnapshot({ devices: 'current', line: 'rarely' });
  const state = useModemSettings();
  const task = useSettingChange('port-forwarding');
  return (
    <Screen title={t('ports.title')} onRefresh={state.refresh}>
      <InboundNotice />
      {task.operation && (
        <Card>
          <ChangeState task={task} />
        </Card>
      )}
      <PreviousModemSettings />
      <SettingsGate state={state}>
        {(settings) => <PortList settings={settings} task={task} />}
      </SettingsGate>
    </Screen>
  );
}
