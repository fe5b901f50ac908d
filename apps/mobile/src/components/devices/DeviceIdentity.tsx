import { deviceTypeSchema, type DeviceEntry, type Room } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { PickerRow } from '@/components/PickerRow';
import { Row } from '@/components/Row';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { useLabelDevice } from '@/hooks/devices/useLabelDevice';
import { useErrorText } from '@/hooks/useErrorText';
import { toast } from '@/stores/toast.store';
import { MergeRows } from './MergeRows';
import { RoomPickerRow } from './RoomPickerRow';

interface DeviceIdentityProps {
  entry: DeviceEntry;
  entries: DeviceEntry[];
  rooms: Room[];
  /** Names and rooms live on the backend. */
  editable: boolean;
  onRename(): void;
}

export function DeviceIdentity({
  entry,
  entries,
  rooms,
  editable,
  onRename,
}: DeviceIdentityProps): ReactElement {
  const { t } = useTranslation('devices');
  const words = useDeviceWords();
  const errorText = useErrorText();
  const label = useLabelDevice();
  return (
    <Group title={t('edit.title')} footer={t(editable ? 'edit.kept' : 'edit.needsBackend')}>
      <Row
        icon="edit"
        title={t('edit.name')}
        value={words.name(entry)}
        disabled={!editable}
        onPress={onRename}
      />
      <PickerRow
        icon="category"
        title={t('edit.type')}
        options={deviceTypeSchema.options.map((value) => ({ value, label: t(`type.${value}`) }))}
        value={entry.type}
        disabled={!editable || label.isPending}
        onChange={(type) =>
          label.mutate(
            { params: { mac: entry.mac }, body: { type } },
            { onError: (error) => toast(errorText(error), 'bad') },
          )
        }
      />
      <RoomPickerRow entry={entry} rooms={rooms} disabled={!editable} />
      <MergeRows entry={entry} entries={entries} disabled={!editable} />
    </Group>
  );
}
