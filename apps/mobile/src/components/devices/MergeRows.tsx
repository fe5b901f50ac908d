import { sortDevices, type DeviceEntry } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useMergeDevices } from '@/hooks/devices/useMergeDevices';
import { confirm } from '@/stores/confirm.store';
import { DeviceFinder } from './DeviceFinder';

interface MergeProps {
  entry: DeviceEntry;
  entries: DeviceEntry[];
}

function Candidates({
  entry,
  entries,
  onPick,
}: MergeProps & { onPick(other: DeviceEntry): void }): ReactElement {
  const { t } = useTranslation('devices');
  const words = useDeviceWords();
  // The same device under another address has the same host name, and is not connected twice.
  const likeness = (other: DeviceEntry): number =>
    2 * Number(!!other.record?.hostName && other.record.hostName === entry.record?.hostName) +
    Number(other.online !== entry.online);
  const others = sortDevices(entries, 'name', words.name).filter((other) => other !== entry);
  return (
    <>
      <Text muted>{t('merge.help')}</Text>
      <DeviceFinder entries={others.sort((a, b) => likeness(b) - likeness(a))}>
        {(other) => (
          <Row
            title={words.name(other)}
            subtitle={`${other.mac.toUpperCase()} · ${other.online ? t('online') : words.lastSeen(other)}`}
            onPress={() => onPick(other)}
          />
        )}
      </DeviceFinder>
    </>
  );
}

export function MergeRows({
  entry,
  entries,
  disabled,
}: MergeProps & { disabled: boolean }): ReactElement {
  const { t } = useTranslation('devices');
  const words = useDeviceWords();
  const { busy, merge, separate } = useMergeDevices();
  const [choosing, setChoosing] = useState(false);

  async function pick(other: DeviceEntry): Promise<void> {
    const agreed = await confirm({
      title: t('merge.question', { other: words.name(other), name: words.name(entry) }),
      message: t(other.online && entry.online ? 'merge.bothOnline' : 'merge.effect'),
      confirmLabel: t('merge.confirm'),
    });
    if (!agreed) return;
    setChoosing(false);
    merge(entry.mac, other.mac);
  }

  return (
    <>
      <Row
        icon="merge"
        title={t('merge.title')}
        subtitle={t('merge.subtitle')}
        disabled={disabled || busy}
        onPress={() => setChoosing(true)}
      />
      {entry.record?.aliases.map((alias) => (
        <Row
          key={alias}
          title={alias.toUpperCase()}
          subtitle={t('merge.alias')}
          trailing={
            <Button
              compact
              variant="secondary"
              label={t('merge.undo')}
              accessibilityLabel={`${t('merge.undo')} ${alias.toUpperCase()}`}
              disabled={disabled || busy}
              onPress={() => separate(entry.mac, alias)}
            />
          }
        />
      ))}
      <Sheet visible={choosing} title={t('merge.title')} onClose={() => setChoosing(false)}>
        <Candidates entry={entry} entries={entries} onPick={(other) => void pick(other)} />
      </Sheet>
    </>
  );
}
