import { isDrawnRoom, type DeviceEntry, type Room } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { DeviceFinder } from '@/components/devices/DeviceFinder';
import { DeviceIcon } from '@/components/devices/DeviceIcon';
import { openDevice } from '@/components/devices/open-device';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { usePlanChanges } from '@/hooks/floor-plan/useFloorPlan';
import { space, TARGET } from '@/theme';

interface RoomCardProps {
  room: Room;
  /** All of the line's. */
  entries: DeviceEntry[];
  onEdit(room: Room): void;
}

export function RoomCard({ room, entries, onEdit }: RoomCardProps): ReactElement {
  const { t } = useTranslation(['floor-plan', 'common']);
  const words = useDeviceWords();
  const { ready, assignDevice, showError } = usePlanChanges();
  const [adding, setAdding] = useState(false);
  const inside = entries.filter((entry) => entry.room?.id === room.id);
  const others = entries.filter((entry) => entry.room?.id !== room.id);
  const { name } = room;

  function add({ mac }: DeviceEntry): void {
    setAdding(false);
    assignDevice(mac, room.id).catch(showError);
  }

  return (
    <Card
      testID="room"
      title={name}
      accessory={
        <Text muted>{isDrawnRoom(room) ? t('plan.size', { ...room }) : t('plan.notDrawn')}</Text>
      }
    >
      {inside.length > 0 && (
        <View style={styles.devices}>
          {inside.map((entry) => (
            <Touchable key={entry.mac} style={styles.device} onPress={() => openDevice(entry.mac)}>
              <DeviceIcon type={entry.type} size={32} tone={entry.online ? 'accent' : 'neutral'} />
              <Text style={styles.name}>{words.name(entry)}</Text>
            </Touchable>
          ))}
        </View>
      )}
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('plan.addDevice')}
          accessibilityLabel={t('plan.addDeviceTo', { name })}
          disabled={!ready || others.length === 0}
          onPress={() => setAdding(true)}
        />
        <Button
          compact
          variant="ghost"
          label={t('common:edit')}
          accessibilityLabel={t('plan.editRoom', { name })}
          disabled={!ready}
          onPress={() => onEdit(room)}
        />
      </ButtonRow>
      <Sheet
        visible={adding}
        title={t('plan.addDeviceTo', { name })}
        onClose={() => setAdding(false)}
      >
        <DeviceFinder entries={others}>
          {(entry) => (
            <Row title={words.name(entry)} subtitle={entry.room?.name} onPress={() => add(entry)} />
          )}
        </DeviceFinder>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  devices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  device: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  name: { flexShrink: 1 },
});
