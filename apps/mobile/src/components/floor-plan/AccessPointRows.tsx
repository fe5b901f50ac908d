import { isDrawnRoom, rectCentre, rectHolds, roomAtPoint } from '@modem/core';
import type { DrawnRoom, FloorPlan, PlanPoint } from '@modem/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '@/components/Group';
import { PickerRow } from '@/components/PickerRow';
import { useAccessPoints } from '@/hooks/floor-plan/useAccessPoints';
import { usePlanChanges } from '@/hooks/floor-plan/useFloorPlan';
import { ACCESS_POINT_ICONS } from './PlanCanvas';

/** Places the modem and repeaters with no gesture. */
export function AccessPointRows({ plan }: { plan: FloorPlan }): ReactElement {
  const { t } = useTranslation(['floor-plan', 'repeaters', 'common']);
  const { ready, movePin, showError } = usePlanChanges();
  const points = useAccessPoints(plan);
  const rooms = plan.rooms.filter(isDrawnRoom);

  /** The middle, or further right for each that is already in the room. */
  function placeIn(room: DrawnRoom): PlanPoint {
    const there = points.filter(({ at }) => at && rectHolds(room, at)).length;
    const { x, y } = rectCentre(room);
    return { x: x + (room.w / 2) * (1 - 0.4 ** there), y };
  }

  return (
    <Group title={t('plan.accessPoints')}>
      {points.map((point) => {
        const roomId = (point.at && roomAtPoint(rooms, point.at)?.id) ?? '';
        return (
          <PickerRow
            key={point.id}
            icon={ACCESS_POINT_ICONS[point.kind]}
            title={point.name}
            subtitle={point.online ? undefined : t('repeaters:offline')}
            options={[
              { value: '', label: t('plan.notPlaced') },
              ...rooms.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={roomId}
            disabled={!ready}
            onChange={(choice) => {
              if (choice === roomId) return;
              const room = rooms.find(({ id }) => id === choice);
              movePin(plan, point, room ? placeIn(room) : null).catch(showError);
            }}
          />
        );
      })}
    </Group>
  );
}
