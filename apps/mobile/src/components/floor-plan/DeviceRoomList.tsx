import type { DeviceEntry, Room } from '@modem/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceFinder } from '@/components/devices/DeviceFinder';
import { Group } from '@/components/Group';
import { PickerRow } from '@/components/PickerRow';
import { Row } from '@/components/Row';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { usePlanChanges } from '@/hooks/floor-plan/useFloorPlan';

interface DeviceRoomListProps {
  entries: DeviceEntry[];
  rooms: Room[];
}

export function DeviceRoomList({ entries, rooms }: DeviceRoomListProps): ReactElement {
  const { t } = useTranslation(['floor-plan', 'devices']);
  const words = useDeviceWords();
  const { ready, assignDevice, showError } = usePlanChanges();
  const options = [
    { value: '', label: t('devices:edit.noRoom') },
    ...rooms.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const frame = (rows: ReactNode): ReactElement => <Group title={t('plan.devices')}>{rows}</Group>;
  if (entries.length === 0) return frame(<Row title={t('plan.noDevices')} />);
  return (
    <DeviceFinder entries={entries} frame={frame}>
      {(entry) => (
        <PickerRow
          title={words.name(entry)}
          options={options}
          value={entry.room?.id ?? ''}
          disabled={!ready}
          onChange={(roomId) => void assignDevice(entry.mac, roomId || null).catch(showError)}
        />
      )}
    </DeviceFinder>
  );
}
