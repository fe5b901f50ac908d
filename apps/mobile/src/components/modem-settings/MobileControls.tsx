import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModemSettings } from '@/hooks/modem-settings/useModemSettings';
import { useRadioChange } from '@/hooks/modem-settings/useRadioChange';
import { useRouteFacts } from '@/hooks/modem/useConnection';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Steps } from '../Steps';
import { Text } from '../Text';
import { ChangeState } from './ChangeState';
import { MobileData } from './MobileData';
import { RadioSettings } from './RadioSettings';
import { SettingsGate } from './SettingsGate';

/** The settings that can cut a mobile line, which are changed only at home. */
export function MobileControls(): ReactElement {
  const { t } = useTranslation('modem-settings');
  const state = useModemSettings();
  const change = useRadioChange();
  const { status } = useRouteFacts().mode.lan;
  const { task, speed } = change;
  const progress = !!(task.operation || task.error || speed.running || speed.error) && (
    <Card>
      {/* Trying again can cut the line, so it goes through the warning. */}
      <ChangeState task={{ ...task, retry: undefined }} />
      {speed.running && <Steps steps={[{ label: t('radio.measuring'), state: 'active' }]} />}
      {speed.error && <Banner tone="warn" message={speed.error} />}
    </Card>
  );
  const isHome = status === 'local' || status === 'probing';
  return (
    <>
      {!(isHome && state.settings) && progress}
      {isHome ? (
        <SettingsGate state={state}>
          {(settings) => (
            <>
              <RadioSettings {...{ settings, change, progress }} readMs={state.atMs ?? 0} />
              <MobileData settings={settings} />
            </>
          )}
        </SettingsGate>
      ) : (
        <Text muted>{t('mobile.localOnly')}</Text>
      )}
    </>
  );
}
