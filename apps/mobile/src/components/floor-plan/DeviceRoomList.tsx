import type { DeviceEntry, Room } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { PickerRow } from '@/components/PickerRow';
import { Row } from '@/components/Row';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { usePlanChanges } from '@/hooks/floor-plan/useFloorPlan';

const PAGE = 40;

interface DeviceRoomListProps {
  entries: DeviceEntry[];
  rooms: Room[];
}

export function DeviceRoomList({ entries, rooms }: DeviceRoomListProps): ReactElement {
  const { t } = useTranslation(['floor-plan', 'devices']);
  const words = useDeviceWords();
  const { ready, assignDevice, showError } = usePlanChanges();
  const [shown, setShown] = useState(PAGE);
  const options = [
    { value: '', label: t('devices:edit.noRoom') },
    ...rooms.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Group title={t('plan.devices')}>
      {entries.length === 0 && <Row title={t('plan.noDevices')} />}
      {entries.slice(0, shown).map((entry) => (
        <PickerRow
          key={entry.mac}
          title={words.name(entry)}
          options={options}
          value={entry.room?.id ?? ''}
          disabled={!ready}
          onChange={(roomId) => void assignDevice(entry.mac, roomId || null).catch(showError)}
        />
      ))}
      {entries.length > shown && (
        <Row title={t('plan.more')} onPress={() => setShown(shown + PAGE)} />
      )}
    </Group>
  );
}
