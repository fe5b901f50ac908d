import type { SelfFix } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openInTab } from '@/utils/open-in-tab';
import { Button } from '../Button';
import { Card } from '../Card';
import { ReconnectAction } from '../modem-settings/ReconnectAction';
import { NumberedList } from '../NumberedList';
import { RestartAction } from './RestartAction';

type ModemScreen = 'signal' | 'repeaters' | 'wifi' | 'devices' | 'voice' | 'timeline';

const ACTIONS: Partial<Record<SelfFix, ModemScreen | 'restart'>> = {
  reconnect: 'restart',
  restart: 'restart',
  voice: 'restart',
  drops: 'timeline',
  antenna: 'signal',
  repeater: 'repeaters',
  'wifi-on': 'wifi',
  'wifi-channel': 'wifi',
  'wifi-signal': 'devices',
  'heavy-use': 'devices',
  unblock: 'devices',
  handset: 'voice',
};

export function FixSteps({ fix }: { fix: SelfFix }): ReactElement {
  const { t } = useTranslation('support');
  const action = ACTIONS[fix];
  return (
    <Card icon="build" title={t(`fix.${fix}.title`)}>
      <NumberedList items={t(`fix.${fix}.steps`, { returnObjects: true })} />
      {fix === 'reconnect' && <ReconnectAction />}
      {action === 'restart' && <RestartAction />}
      {action && action !== 'restart' && (
        <Button
          variant="secondary"
          label={t(`actions.${action}`)}
          onPress={() => openInTab(`/modem/${action}`)}
        />
      )}
    </Card>
  );
}
