import { adviseDevice, commonCause, deviceRoutes, MINUTE, type DeviceEntry } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/Banner';
import { Claimed } from '@/components/connection/Claimed';
import { IconButton } from '@/components/IconButton';
import { FixedAddress } from '@/components/modem-settings/FixedAddress';
import { Screen } from '@/components/Screen';
import { useDeviceAccess } from '@/hooks/devices/useDeviceAccess';
import type { DevicesState } from '@/hooks/devices/useDevices';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useLabelDevice } from '@/hooks/devices/useLabelDevice';
import { useThisPhone } from '@/hooks/devices/useThisPhone';
import { useConnection } from '@/hooks/modem/useConnection';
import { useHousehold } from '@/hooks/people/useHousehold';
import { useLineQuery } from '@/hooks/useLineQuery';
import { liveValue } from '@/services/line/claims';
import { AccessCard } from './AccessCard';
import { ConnectionFacts } from './ConnectionFacts';
import { DeviceEvents } from './DeviceEvents';
import { DeviceHero } from './DeviceHero';
import { DeviceIdentity } from './DeviceIdentity';
import { DevicesNotice } from './DevicesNotice';
import { EstimatedSpeedCard } from './EstimatedSpeedCard';
import { MeasuredSpeedCard } from './MeasuredSpeedCard';
import { NameSheet } from './NameSheet';
import { NewcomerCard } from './NewcomerCard';
import { QualityCard } from './QualityCard';
import { TrafficCard } from './TrafficCard';

interface DeviceDetailProps {
  state: DevicesState;
  entry: DeviceEntry;
}

export function DeviceDetail({ state, entry }: DeviceDetailProps): ReactElement {
  const { t } = useTranslation('devices');
  const words = useDeviceWords();
  const { backendUp } = useConnection();
  const label = useLabelDevice();
  const home = useHousehold();
  const entries = state.entries ?? [];
  const control = { entry, entries, home, access: useDeviceAccess([entry], home) };
  const [renaming, setRenaming] = useState(false);
  const { mac, reading, record } = entry;
  const { snapshot, directory } = state;
  const verdict = liveValue(state.claims.verdict);
  const activity = useLineQuery(deviceRoutes.activity, { params: { mac }, pollMs: MINUTE }).data;

  const isThisPhone = entry.macs.includes(useThisPhone()?.mac ?? '');
  const repeaters = snapshot?.repeaters ?? [];
  const repeater = repeaters.find(({ id }) => id === reading?.repeaterId) ?? null;
  const SpeedCard = isThisPhone ? MeasuredSpeedCard : EstimatedSpeedCard;
  const wireless = reading?.link !== 'cable';
  const hasSignal = entry.online
    ? entry.quality !== null
    : Object.keys(record?.bestLinkKbps ?? {}).length > 0;

  return (
    <Screen
      title={words.name(entry)}
      subtitle={[t(`type.${entry.type}`), entry.room?.name].filter(Boolean).join(' · ')}
      actions={
        <IconButton
          icon="edit"
          label={t('edit.rename')}
          disabled={!backendUp}
          onPress={() => setRenaming(true)}
        />
      }
      onRefresh={() => Promise.all([state.refresh(), home.refresh()])}
    >
      <Claimed claim={state.claims.devices}>
        <DevicesNotice state={state} />
        {record?.isNew && <NewcomerCard {...control} />}
        <DeviceHero
          entry={entry}
          isThisPhone={isThisPhone}
          advice={adviseDevice(entry, repeaters, activity?.weakSpell ?? null)}
          cause={verdict && commonCause(verdict, reading)}
        />
        <AccessCard {...control} />
        {record?.today && <TrafficCard entry={entry} />}
        {!record?.today && reading?.rxBytes === null && directory.isSuccess && (
          <Banner tone="neutral" message={t('notice.noBytesHere')} />
        )}
        {hasSignal && <QualityCard entry={entry} />}
        {wireless && entry.online && <SpeedCard entry={entry} />}
        <DeviceIdentity
          entry={entry}
          entries={entries}
          rooms={directory.data?.rooms ?? []}
          editable={backendUp}
          onRename={() => setRenaming(true)}
        />
        {reading && !reading.guest && (
          <FixedAddress mac={reading.mac} ip={reading.ip} name={words.name(entry)} />
        )}
        <ConnectionFacts entry={entry} repeater={repeater} />
        {activity && <DeviceEvents events={activity.events} repeaters={repeaters} />}
      </Claimed>
      {renaming && (
        <NameSheet
          title={t('edit.rename')}
          initial={record?.label.name ?? entry.name ?? ''}
          emptyHint={t('edit.emptyName')}
          onSave={(name) => label.mutateAsync({ params: { mac }, body: { name: name || null } })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
