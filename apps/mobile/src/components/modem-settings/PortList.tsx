import { portLabel, type ModemSettings, type PortMapping } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddressedDevices } from '@/hooks/modem-settings/useAddressedDevices';
import type { OperationControl } from '@/hooks/operations/useOperation';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Group } from '../Group';
import { Row } from '../Row';
import { PortSheet } from './PortSheet';

export function PortList({
  settings,
  task,
}: {
  settings: ModemSettings;
  task: OperationControl;
}): ReactElement {
  const { t } = useTranslation(['modem-settings', 'common']);
  const devices = useAddressedDevices();
  const [editing, setEditing] = useState<{ rule: PortMapping | null }>();
  const rules = settings.portMappings;
  if (!rules) return <EmptyState icon="block" title={t('ports.unreported')} />;

  const offered = settings.features.includes('port-forwarding');
  const busy = task.running || task.starting;
  function edit(rule: PortMapping | null): void {
    task.dismiss();
    setEditing({ rule });
  }

  return (
    <>
      {rules.length === 0 ? (
        <EmptyState icon="alt-route" title={t('ports.none')} message={t('ports.purpose')} />
      ) : (
        <Group>
          {rules.map((rule, index) => {
            const name =
              devices.find(({ value }) => value === rule.internalClient)?.label ??
              rule.internalClient;
            const ports = portLabel(rule);
            const target = t('ports.leadsTo', { name, port: rule.internalPort });
            return (
              <Row
                key={index}
                icon="alt-route"
                tone={rule.enabled ? 'accent' : 'neutral'}
                title={rule.name ?? ports}
                subtitle={rule.name ? `${ports} · ${target}` : target}
                value={rule.enabled ? undefined : t('common:off')}
                onPress={offered && !busy ? () => edit(rule) : undefined}
              />
            );
          })}
        </Group>
      )}
      {offered && (
        <Button icon="add" label={t('ports.add')} disabled={busy} onPress={() => edit(null)} />
      )}
      {editing && (
        <PortSheet
          {...editing}
          {...{ settings, devices, task }}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
