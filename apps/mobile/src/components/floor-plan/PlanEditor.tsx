import { isDrawnRoom, overlapsRoom, roomAtPoint } from '@modem/core';
import type { DeviceEntry, FloorPlan, PlanPoint, PlanRect, Room } from '@modem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { useDeviceWords } from '@/hooks/devices/useDeviceWords';
import { placedPoints, useAccessPoints } from '@/hooks/floor-plan/useAccessPoints';
import { toast } from '@/stores/toast.store';
import { devicePins, pinNear, pinsDuring } from './drag';
import { Pins, PlanCanvas, RoomShape, useGrid } from './PlanCanvas';
import { usePlanDrag } from './usePlanDrag';

interface PlanEditorProps {
  plan: FloorPlan;
  entries: DeviceEntry[];
  onHold(held: boolean): void;
  onDrawn(rect: PlanRect): void;
  onEdit(room: Room): void;
}

export function PlanEditor({ plan, entries, onEdit, ...events }: PlanEditorProps): ReactElement {
  const { t } = useTranslation('floor-plan');
  const words = useDeviceWords();
  const { grid, onWidth } = useGrid(plan.rooms);
  const [selectedId, select] = useState<string>();
  const rooms = plan.rooms.filter(isDrawnRoom);
  const selected = rooms.find(({ id }) => id === selectedId);
  const pins = [
    ...devicePins(plan, entries, words.name, grid),
    ...placedPoints(useAccessPoints(plan)),
  ];
  const scene = { pins, rooms, selected };
  const { drag, gestures } = usePlanDrag({ plan, scene, grid, ...events });

  function onTap(point: PlanPoint): void {
    const [pin, room] = [pinNear(pins, point, grid), roomAtPoint(rooms, point)];
    if (pin) toast(pin.name);
    else if (room && room === selected) onEdit(room);
    else select(room?.id);
  }

  const moving = drag?.kind === 'room' ? drag : null;
  const active = moving ?? (selected && { room: selected, rect: selected });
  const hint = rooms.length === 0 ? 'first' : selected ? 'selected' : 'draw';
  const { scale } = grid;
  return (
    <>
      <PlanCanvas
        label={t('plan.picture', { count: rooms.length })}
        grid={grid}
        onWidth={onWidth}
        gestures={gestures && { ...gestures, onTap }}
      >
        {rooms
          .filter(({ id }) => id !== active?.room?.id)
          .map((room) => (
            <RoomShape key={room.id} {...room} scale={scale} tone="neutral" />
          ))}
        {active && (
          <RoomShape
            {...active.rect}
            name={moving ? t('plan.size', moving.rect) : (active.room?.name ?? '')}
            scale={scale}
            handle={!!selected && active.room?.id === selected.id}
            tone={overlapsRoom(rooms, active.rect, active.room?.id) ? 'bad' : 'accent'}
          />
        )}
        <Pins pins={pinsDuring(pins, drag)} scale={scale} />
      </PlanCanvas>
      <Text variant="caption" muted>
        {t(`plan.hint.${hint}`)}
      </Text>
    </>
  );
}
