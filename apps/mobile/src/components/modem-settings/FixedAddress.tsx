import { settingProblem } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModemSettings } from '@/hooks/modem-settings/useModemSettings';
import { useOperation } from '@/hooks/operations/useOperation';
import { useLine } from '@/hooks/session/useLine';
import { Button } from '../Button';
import { Group } from '../Group';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { ChangeState } from './ChangeState';
import { SettingsGate } from './SettingsGate';

interface Props {
  mac: string;
  ip: string | null;
  name: string;
}

function AddressChoice({ mac, ip, name }: Props): ReactElement {
  const { t } = useTranslation('modem-settings');
  const state = useModemSettings();
  const task = useOperation(
    ({ request }) =>
      request.kind === 'settings' &&
      request.edits.some((edit) => 'mac' in edit && edit.mac === mac),
  );
  return (
    <>
      <ChangeState task={task} />
      <SettingsGate state={state}>
        {(settings) => {
          const fixed = settings.fixedAddresses?.find((one) => one.mac === mac)?.ip;
          const edits = [{ type: 'fixed-address' as const, mac, ip: fixed ? null : ip }];
          const problem = settingProblem(settings, edits);
          const canChange = !problem && !!(fixed ?? ip);
          return (
            <>
              {settings.fixedAddresses && (
                <Text>
                  {fixed
                    ? t('address.isFixed', { name, ip: fixed })
                    : t(ip ? 'address.isFree' : 'address.none', { name, ip })}
                </Text>
              )}
              {problem && !(problem === 'unsupported' && state.reading) && (
                <Text muted>{t(`errors.${problem}`)}</Text>
              )}
              {canChange && !task.running && (
                <Button
                  label={t(fixed ? 'address.free' : 'address.fix')}
                  variant={fixed ? 'secondary' : 'primary'}
                  busy={task.starting}
                  disabled={state.reading}
                  onPress={() => void task.start({ kind: 'settings', edits, name })}
                />
              )}
            </>
          );
        }}
      </SettingsGate>
    </>
  );
}

/** A row on a device's screen. The modem is asked only once it is opened. */
export function FixedAddress(device: Props): ReactElement | null {
  const { t } = useTranslation('modem-settings');
  const [open, setOpen] = useState(false);
  if (useLine().featuresOff?.includes('fixed-address')) return null;
  return (
    <>
      <Group>
        <Row
          icon="push-pin"
          title={t('address.title')}
          subtitle={t('address.purpose')}
          onPress={() => setOpen(true)}
        />
      </Group>
      <Sheet visible={open} title={t('address.title')} onClose={() => setOpen(false)}>
        <AddressChoice {...device} />
      </Sheet>
    </>
  );
}
