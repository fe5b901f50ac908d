import { deviceRoutes, searchDevices, sortDevices, type DeviceEntry } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useErrorText } from '@/hooks/useErrorText';
import { useLineMutation } from '@/hooks/useLineQuery';
import { confirm } from '@/stores/confirm.store';
import { toast } from '@/stores/toast.store';
import { DeviceSearch } from './DeviceSearch';

const MAX_CANDIDATES = 20;
const REFRESHES = {
  refreshes: [deviceRoutes.directory, deviceRoutes.history, deviceRoutes.activity],
};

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
  const [query, setQuery] = useState('');
  // The same device under another address has the same host name, and is not connected twice.
  const likeness = (other: DeviceEntry): number =>
    2 * Number(!!other.record?.hostName && other.record.hostName === entry.record?.hostName) +
    Number(other.online !== entry.online);
  const others = searchDevices(
    entries.filter((other) => other !== entry),
    query,
    words,
  );
  const found = sortDevices(others, 'name', words.name).sort((a, b) => likeness(b) - likeness(a));
  return (
    <>
      <Text muted>{t('merge.help')}</Text>
      <DeviceSearch query={query} onChange={setQuery} />
      <View>
        {found.slice(0, MAX_CANDIDATES).map((other) => (
          <Row
            key={other.mac}
            title={words.name(other)}
            subtitle={`${other.mac.toUpperCase()} · ${other.online ? t('online') : words.lastSeen(other)}`}
            onPress={() => onPick(other)}
          />
        ))}
      </View>
      {found.length === 0 && <Text muted>{t('noMatch.search')}</Text>}
      {found.length > MAX_CANDIDATES && <Text muted>{t('merge.more')}</Text>}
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
  const errorText = useErrorText();
  const merge = useLineMutation(deviceRoutes.merge, REFRESHES);
  const unmerge = useLineMutation(deviceRoutes.unmerge, REFRESHES);
  const [choosing, setChoosing] = useState(false);
  const { mac } = entry;
  const report = (work: Promise<void>, done: string): void =>
    void work.then(
      () => toast(done, 'good'),
      (error) => toast(errorText(error), 'bad'),
    );

  async function pick(other: DeviceEntry): Promise<void> {
    const agreed = await confirm({
      title: t('merge.question', { other: words.name(other), name: words.name(entry) }),
      message: t(other.online && entry.online ? 'merge.bothOnline' : 'merge.effect'),
      confirmLabel: t('merge.confirm'),
    });
    if (!agreed) return;
    setChoosing(false);
    report(merge.mutateAsync({ params: { mac }, body: { mac: other.mac } }), t('merge.done'));
  }

  return (
    <>
      <Row
        icon="merge"
        title={t('merge.title')}
        subtitle={t('merge.subtitle')}
        disabled={disabled || merge.isPending}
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
              disabled={disabled || unmerge.isPending}
              onPress={() =>
                report(unmerge.mutateAsync({ params: { mac, alias } }), t('merge.undone'))
              }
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
