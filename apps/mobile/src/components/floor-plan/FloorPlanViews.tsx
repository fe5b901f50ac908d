import { freeRect, isDrawnRoom, sortDevices } from '@modem/core';
import type { FloorPlan, PlanRect, Room } from '@modem/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DevicesUnavailable } from '@/components/devices/DevicesUnavailable';
import { Segmented } from '@/components/Segmented';
import { useDevices } from '@/hooks/devices/useDevices';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { usePlanChanges } from '@/hooks/floor-plan/useFloorPlan';
import { AccessPointRows } from './AccessPointRows';
import { DeviceRoomList } from './DeviceRoomList';
import { PlanEditor } from './PlanEditor';
import { RoomCard } from './RoomCard';
import { RoomSheet } from './RoomSheet';

const VIEWS = ['rooms', 'list'] as const;

interface FloorPlanViewsProps {
  plan: FloorPlan;
  onHold(held: boolean): void;
}

export function FloorPlanViews({ plan, onHold }: FloorPlanViewsProps): ReactElement {
  const { t } = useTranslation('floor-plan');
  const words = useDeviceWords();
  const { ready } = usePlanChanges();
  const devices = useDevices({ live: true });
  const [view, setView] = useState<(typeof VIEWS)[number]>('rooms');
  const [form, setForm] = useState<{ room: Room | null; rect: PlanRect }>();
  const entries = useMemo(
    () => sortDevices(devices.entries ?? [], 'name', words.name),
    [devices.entries, words],
  );
  const { rooms } = plan;
  const drawn = rooms.some(isDrawnRoom);
  const edit = (room: Room | null): void =>
    setForm({ room, rect: room && isDrawnRoom(room) ? room : freeRect(rooms) });

  return (
    <>
      <Segmented
        label={t('plan.view')}
        options={VIEWS.map((value) => ({ value, label: t(`plan.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'rooms' && (
        <Card title={drawn ? undefined : t('plan.first')}>
          <PlanEditor
            plan={plan}
            entries={entries}
            onHold={onHold}
            onDrawn={(rect) => setForm({ room: null, rect })}
            onEdit={edit}
          />
          <Button icon="add" label={t('plan.add')} disabled={!ready} onPress={() => edit(null)} />
        </Card>
      )}
      {view === 'rooms' &&
        rooms.map((room) => <RoomCard key={room.id} room={room} entries={entries} onEdit={edit} />)}
      {drawn && <AccessPointRows plan={plan} />}
      {view === 'list' &&
        (devices.entries ? (
          <DeviceRoomList entries={entries} rooms={rooms} />
        ) : (
          <DevicesUnavailable state={devices} />
        ))}
      {form && <RoomSheet {...form} rooms={rooms} onClose={() => setForm(undefined)} />}
    </>
  );
}
