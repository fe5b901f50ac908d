import { isSameRect, roomAtPoint, type FloorPlan, type PlanRect } from '@modem/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanChanges } from '@/hooks/floor-plan/useFloorPlan';
import { toast } from '@/stores/toast.store';
import { dragOf, type Drag, type Grid, type Scene } from './drag';
import type { PlanGesturesProps } from './PlanGestures';

interface Options {
  plan: FloorPlan;
  scene: Scene;
  grid: Grid;
  onHold(held: boolean): void;
  onDrawn?(rect: PlanRect): void;
}

interface Held {
  plan: FloorPlan;
  scene: Scene;
  drag: Drag | null;
  dropped?: boolean;
}

/** Follows a drag, and keeps showing where it was dropped until that is saved or refused. */
export function usePlanDrag({ plan, scene, grid, onHold, onDrawn }: Options): {
  drag: Drag | null;
  gestures: Omit<PlanGesturesProps, 'scale'> | null;
} {
  const { t } = useTranslation('floor-plan');
  const changes = usePlanChanges();
  // The plan as the finger found it: another phone's change meanwhile must not alter its meaning.
  const [held, setHeld] = useState<Held>();
  const seen = held ?? { plan, scene };

  async function save(drag: Drag | null): Promise<void> {
    if (drag?.kind === 'pin') {
      if (roomAtPoint(plan.rooms, drag.to)) return changes.movePin(seen.plan, drag.pin, drag.to);
      toast(t('plan.dropInRoom'), 'warn');
    } else if (drag?.room) {
      const { room, rect } = drag;
      if (!isSameRect(room, rect)) await changes.saveRoom(room, { name: room.name, ...rect });
    } else if (drag) onDrawn?.(drag.rect);
  }

  const gestures: Omit<PlanGesturesProps, 'scale'> = {
    onHold,
    onCancel: () => setHeld(undefined),
    onDrag: (start, now) => setHeld({ ...seen, drag: dragOf(start, now, seen.scene, grid) }),
    onDrop(start, end) {
      const drag = dragOf(start, end, seen.scene, grid);
      setHeld({ ...seen, drag, dropped: true });
      void save(drag)
        .catch(changes.showError)
        .finally(() => setHeld(undefined));
    },
  };
  const listening = held ? !held.dropped : changes.ready;
  return { drag: held?.drag ?? null, gestures: listening ? gestures : null };
}
