import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_PORT_NAME_LENGTH,
  outsidePorts,
  portEdits,
  portFormSchema,
  settingProblem,
  type ModemSettings,
  type PortMapping,
  type SettingEdit,
} from '@modem/core';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { AddressedDevice } from '@/hooks/modem-settings/useAddressedDevices';
import type { OperationControl } from '@/hooks/operations/useOperation';
import { confirm } from '@/stores/confirm.store';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { Group } from '../Group';
import { PickerRow } from '../PickerRow';
import { Segmented } from '../Segmented';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { InboundNotice } from './InboundNotice';

interface Props {
  /** Null for a new one. */
  rule: PortMapping | null;
  settings: ModemSettings;
  devices: AddressedDevice[];
  task: OperationControl;
  onClose(): void;
}

export function PortSheet({ rule, settings, devices, task, onClose }: Props): ReactElement {
  const { t } = useTranslation(['modem-settings', 'common']);
  const [fixes, setFixes] = useState(true);
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(portFormSchema),
    defaultValues: {
      name: rule?.name ?? '',
      internalClient: rule?.internalClient ?? '',
      protocol: rule?.protocol ?? 'TCP',
      outside: rule ? outsidePorts(rule) : '',
      inside: rule && rule.internalPort !== rule.externalPort ? `${rule.internalPort}` : '',
      enabled: rule?.enabled ?? true,
    },
  });
  const ip = useWatch({ control, name: 'internalClient' });
  const device = devices.find(({ value }) => value === ip);
  const isFixed = settings.fixedAddresses?.some(
    (fixed) => fixed.ip === ip || fixed.mac === device?.mac,
  );
  const canFix = !!device && !isFixed && settings.features.includes('fixed-address');
  const options =
    rule && !devices.some(({ value }) => value === rule.internalClient)
      ? [{ value: rule.internalClient, label: rule.internalClient }, ...devices]
      : devices;

  async function send(edits: SettingEdit[]): Promise<void> {
    if (await task.start({ kind: 'settings', edits, name: device?.label })) onClose();
  }

  async function save(wanted: PortMapping): Promise<void> {
    const fixing: SettingEdit[] =
      canFix && fixes ? [{ type: 'fixed-address', mac: device.mac, ip }] : [];
    const edits = [...fixing, ...portEdits(wanted, rule)];
    const problem = settingProblem(settings, edits);
    if (problem) setError('outside', { message: problem });
    else await send(edits);
  }

  async function remove(old: PortMapping): Promise<void> {
    const title = t('ports.removeQuestion', { ports: outsidePorts(old) });
    if (await confirm({ title, confirmLabel: t('ports.remove'), destructive: true })) {
      await send([{ type: 'port-forwarding', remove: old, add: null }]);
    }
  }

  const field = { control, wordError: (code: string) => t(`errors.${code as 'port'}`) };
  return (
    <Sheet
      visible
      title={t(rule ? 'ports.edit' : 'ports.add')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          busy={task.starting}
          onPress={() => void handleSubmit(save)()}
        />
      }
    >
      <InboundNotice />
      <Group>
        <Controller
          control={control}
          name="internalClient"
          render={({ field: { value, onChange } }) => (
            <PickerRow
              title={t('ports.device')}
              placeholder={t('ports.choose')}
              {...{ options, value, onChange }}
            />
          )}
        />
        {canFix && (
          <SwitchRow
            title={t('address.fix')}
            subtitle={t('ports.whyFix')}
            value={fixes}
            onChange={setFixes}
          />
        )}
        {rule && (
          <Controller
            control={control}
            name="enabled"
            render={({ field: { value, onChange } }) => (
              <SwitchRow title={t('ports.enabled')} {...{ value, onChange }} />
            )}
          />
        )}
      </Group>
      {formState.errors.internalClient && (
        <Text tone="bad" role="alert">
          {t('errors.device')}
        </Text>
      )}
      <FormField
        {...field}
        name="outside"
        label={t('ports.outside')}
        hint={settings.takesPortRanges ? t('ports.rangeHint') : undefined}
        keyboardType={settings.takesPortRanges ? 'numbers-and-punctuation' : 'number-pad'}
        maxLength={13}
      />
      <FormField
        {...field}
        name="inside"
        label={t('ports.inside')}
        hint={t('ports.insideHint')}
        keyboardType="number-pad"
        maxLength={5}
      />
      <Controller
        control={control}
        name="protocol"
        render={({ field: { value, onChange } }) => (
          <Segmented
            label={t('ports.protocol')}
            options={(['TCP', 'UDP', 'both'] as const).map((one) => ({
              value: one,
              label: one === 'both' ? t('ports.both') : one,
            }))}
            {...{ value, onChange }}
          />
        )}
      />
      <FormField {...field} name="name" label={t('ports.name')} maxLength={MAX_PORT_NAME_LENGTH} />
      <Text muted>{t('ports.exposes', { name: device?.label ?? t('ports.theDevice') })}</Text>
      {task.error && <Banner tone="bad" message={task.error} />}
      {rule && (
        <Button
          variant="danger"
          icon="delete"
          label={t('ports.remove')}
          disabled={task.starting}
          onPress={() => void remove(rule)}
        />
      )}
    </Sheet>
  );
}
