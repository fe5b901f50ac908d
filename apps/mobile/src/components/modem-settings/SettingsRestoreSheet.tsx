import {
  MAX_SETTING_EDITS,
  planSettingsRestore,
  portLabel,
  type RestoreItem,
  type SavedSettings,
} from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevices } from '@/hooks/devices/useDevices';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useModemSettings } from '@/hooks/modem-settings/useModemSettings';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useOperation } from '@/hooks/operations/useOperation';
import { Button } from '../Button';
import { Group } from '../Group';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { ChangeState } from './ChangeState';
import { SettingsGate } from './SettingsGate';

interface Props {
  saved: SavedSettings;
  onClose(): void;
}

function useItemWords(): (item: RestoreItem) => { title: string; detail: string } {
  const { t } = useTranslation('modem-settings');
  const words = useDeviceWords();
  const { entries } = useDevices({ live: false });
  const device = (mac: string | null): string => {
    const entry = entries?.find(({ macs }) => mac && macs.includes(mac));
    return entry ? words.name(entry) : (mac?.toUpperCase() ?? '');
  };
  return (item) => {
    if (item.type === 'dns')
      return { title: t('dns.title'), detail: item.servers.join(', ') || t('dns.operators') };
    if (item.type === 'fixed-address')
      return { title: t('restore.address', { ip: item.ip }), detail: device(item.mac) };
    return {
      title: t('restore.port', { ports: portLabel(item.port) }),
      detail: device(item.port.mac),
    };
  };
}

const keyOf = (item: RestoreItem): string =>
  item.type === 'dns' ? 'dns' : item.type === 'fixed-address' ? item.mac : portLabel(item.port);

export function SettingsRestoreSheet({ saved, onClose }: Props): ReactElement {
  const { t } = useTranslation('modem-settings');
  const state = useModemSettings();
  const task = useOperation(({ request }) => request.kind === 'settings');
  // An old list could lead a port to whoever has that address now.
  const devices = useSnapshot({ devices: 'current' }).present.devices ?? [];
  const wordsFor = useItemWords();
  const [leftOut, setLeftOut] = useState<string[]>([]);

  const plan = (of: SavedSettings) =>
    state.settings ? planSettingsRestore(of, state.settings, devices) : [];
  const items = plan(saved);
  // Planned again, since a port's address depends on whether its device's is fixed.
  const edits = plan({
    dnsServers: leftOut.includes('dns') ? null : saved.dnsServers,
    fixedAddresses: saved.fixedAddresses?.filter(({ mac }) => !leftOut.includes(mac)) ?? null,
    ports: saved.ports?.filter((port) => !leftOut.includes(portLabel(port))) ?? null,
  })
    .flatMap((item) => item.edits)
    .slice(0, MAX_SETTING_EDITS);

  function row(item: RestoreItem, at: number): ReactElement {
    const [{ title, detail }, key] = [wordsFor(item), keyOf(item)];
    if (item.problem)
      return (
        <Row key={at} title={title} subtitle={`${detail}\n${t(`errors.${item.problem}`)}`.trim()} />
      );
    return (
      <SwitchRow
        key={at}
        title={title}
        subtitle={detail}
        value={!leftOut.includes(key)}
        disabled={task.running}
        onChange={(on) => setLeftOut(on ? leftOut.filter((one) => one !== key) : [...leftOut, key])}
      />
    );
  }

  return (
    <Sheet
      visible
      title={t('restore.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('restore.confirm')}
          busy={task.starting || task.running}
          disabled={edits.length === 0 || state.reading}
          onPress={() => void task.start({ kind: 'settings', edits })}
        />
      }
    >
      <ChangeState task={{ ...task, retry: undefined }} />
      <SettingsGate state={state}>
        {() => (
          <>
            <Text>{t(items.length > 0 ? 'restore.about' : 'restore.same')}</Text>
            {items.length > 0 && <Group>{items.map(row)}</Group>}
          </>
        )}
      </SettingsGate>
    </Sheet>
  );
}
