import { deviceRoutes, type DeviceEntry, type Room } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerRow } from '@/components/PickerRow';
import { useLabelDevice } from '@/hooks/devices/useLabelDevice';
import { useErrorText } from '@/hooks/useErrorText';
import { useLineMutation } from '@/hooks/useLineQuery';
import { toast } from '@/stores/toast.store';
import { NameSheet } from './NameSheet';

const [NONE, NEW] = ['none', 'new'];

interface RoomPickerRowProps {
  entry: DeviceEntry;
  rooms: Room[];
  disabled: boolean;
}

export function RoomPickerRow({ entry, rooms, disabled }: RoomPickerRowProps): ReactElement {
  const { t } = useTranslation('devices');
  const errorText = useErrorText();
  const label = useLabelDevice();
  const addRoom = useLineMutation(deviceRoutes.addRoom, { refreshes: [deviceRoutes.rooms] });
  const [naming, setNaming] = useState(false);
  const assign = (roomId: string | null): Promise<void> =>
    label.mutateAsync({ params: { mac: entry.mac }, body: { roomId } });

  function choose(choice: string): void {
    if (choice === NEW) setNaming(true);
    else assign(choice === NONE ? null : choice).catch((error) => toast(errorText(error), 'bad'));
  }

  return (
    <>
      <PickerRow
        icon="meeting-room"
        title={t('edit.room')}
        options={[
          { value: NONE, label: t('edit.noRoom') },
          ...rooms.map(({ id, name }) => ({ value: id, label: name })),
          { value: NEW, label: t('edit.newRoom') },
        ]}
        value={entry.room?.id ?? NONE}
        disabled={disabled || label.isPending}
        onChange={choose}
      />
      {naming && (
        <NameSheet
          title={t('edit.newRoomTitle')}
          onSave={async (name) => assign((await addRoom.mutateAsync({ body: { name } })).id)}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
