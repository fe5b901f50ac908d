import { findLookalike, type DeviceEntry } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { OwnerSheet } from '@/components/people/OwnerSheet';
import { Text } from '@/components/Text';
import type { DeviceAccess } from '@/hooks/devices/useDeviceAccess';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useLabelDevice } from '@/hooks/devices/useLabelDevice';
import { useMergeDevices } from '@/hooks/devices/useMergeDevices';
import type { HouseholdState } from '@/hooks/people/useHousehold';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { toast } from '@/stores/toast.store';

interface NewcomerCardProps {
  entry: DeviceEntry;
  entries: DeviceEntry[];
  home: HouseholdState;
  access: DeviceAccess;
}

/** Asks what to make of a device that has just joined for the first time. */
export function NewcomerCard({ entry, entries, home, access }: NewcomerCardProps): ReactElement {
  const { t } = useTranslation(['devices', 'people']);
  const format = useFormat();
  const words = useDeviceWords();
  const errorText = useErrorText();
  const label = useLabelDevice();
  const { busy, merge } = useMergeDevices();
  const [assigning, setAssigning] = useState(false);
  const alike = findLookalike(entry, entries, home.people);
  const disabled = !home.current || busy || label.isPending;
  const settle = (): void =>
    label.mutate(
      { params: { mac: entry.mac }, body: { known: true } },
      { onError: (error) => toast(errorText(error), 'bad') },
    );

  return (
    <Card title={t('newcomer.title')} icon="new-releases">
      <Text muted>{t('newcomer.since', { ago: format.ago(entry.record?.firstSeenAt) })}</Text>
      {alike && (
        <Banner
          tone="warn"
          message={t('newcomer.alike', { device: words.name(alike.entry), name: alike.owner.name })}
          action={{
            label: t('merge.confirm'),
            disabled,
            onPress: () => merge(alike.entry.mac, entry.mac),
          }}
        />
      )}
      <ButtonRow>
        <Button compact label={t('newcomer.known')} disabled={disabled} onPress={settle} />
        <Button
          compact
          variant="secondary"
          label={t('people:owner.title')}
          disabled={disabled}
          onPress={() => setAssigning(true)}
        />
        <Button
          compact
          variant="secondary"
          label={t('access.block')}
          accessibilityLabel={t('newcomer.block')}
          disabled={!access.canBlock}
          onPress={() => void access.block().then((started) => started && home.current && settle())}
        />
      </ButtonRow>
      {assigning && (
        <OwnerSheet entries={[entry]} home={home} onClose={() => setAssigning(false)} />
      )}
    </Card>
  );
}
