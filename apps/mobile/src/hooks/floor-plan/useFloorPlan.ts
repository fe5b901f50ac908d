import { deviceRoutes, findPin, floorPlanRoutes, SECOND } from '@modem/core';
import type { FloorPlan, PinTarget, PlanPoint, Room, RoomDraft, RoomReading } from '@modem/core';
import { useIsMutating, useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '@/services/backend/api';
import { refusalReason } from '@/services/backend/failures';
import { queryClient, reloadRoute, routeKey } from '@/services/backend/query';
import { toast } from '@/stores/toast.store';
import { useConnection } from '../modem/useConnection';
import { useLine } from '../session/useLine';
import { useErrorText } from '../useErrorText';
import { useLineQuery } from '../useLineQuery';

const REASONS = ['changed', 'no-such-room', 'name-taken', 'overlap', 'too-many-rooms'] as const;
const CHANGE_KEY = ['floor-plan'];

export const planRefusal = (error: unknown): (typeof REASONS)[number] | undefined =>
  refusalReason(error, REASONS);

export const useFloorPlan = (): UseQueryResult<FloorPlan> =>
  useLineQuery(floorPlanRoutes.plan, { persist: true, staleMs: 0, pollMs: 15 * SECOND });

/** Each change resolves, or rejects, once the plan on screen is the backend's again. */
export interface PlanChanges {
  /** Changes wait for the backend, and for one another. */
  ready: boolean;
  /** Draws a new room where `seen` is null. */
  saveRoom(seen: Room | null, draft: RoomDraft): Promise<void>;
  deleteRoom(seen: Room): Promise<void>;
  movePin(seen: FloorPlan, target: PinTarget, to: PlanPoint | null): Promise<void>;
  assignDevice(mac: string, roomId: string | null): Promise<void>;
  saveReading(room: Room, reading: RoomReading): Promise<void>;
  wordError(error: unknown): string;
  showError(error: unknown): void;
}

export function usePlanChanges(): PlanChanges {
  const { t } = useTranslation('floor-plan');
  const errorText = useErrorText();
  const { id } = useLine();
  const { backendUp } = useConnection();
  const saving = useIsMutating({ mutationKey: CHANGE_KEY }) > 0;

  const { mutateAsync: change } = useMutation({
    mutationKey: CHANGE_KEY,
    async mutationFn(call: () => Promise<FloorPlan | void>): Promise<void> {
      const plan = { queryKey: routeKey(floorPlanRoutes.plan, id) };
      const saved = await call().catch(async (error: unknown) => {
        if (planRefusal(error)) await queryClient.invalidateQueries(plan);
        throw error;
      });
      await reloadRoute(deviceRoutes.directory, id);
      if (!saved) return queryClient.invalidateQueries(plan);
      await queryClient.cancelQueries(plan);
      queryClient.setQueriesData(plan, saved);
    },
  });

  function wordError(error: unknown): string {
    const reason = planRefusal(error);
    return reason ? t(`plan.refused.${reason}`) : errorText(error);
  }
  const inRoom = (room: Room) => ({ params: { id, roomId: room.id } });

  return {
    ready: backendUp && !saving,
    saveRoom: (seen, room) =>
      change(() =>
        seen
          ? api(floorPlanRoutes.changeRoom, {
              ...inRoom(seen),
              body: { room, revision: seen.revision },
            })
          : api(floorPlanRoutes.drawRoom, { params: { id }, body: room }),
      ),
    deleteRoom: (seen) =>
      change(() =>
        api(deviceRoutes.deleteRoom, { ...inRoom(seen), query: { revision: seen.revision } }),
      ),
    movePin(seen, target, to) {
      const body = {
        kind: target.kind,
        id: target.id,
        from: findPin(seen.pins, target) ?? null,
        to,
      };
      return change(() => api(floorPlanRoutes.movePin, { params: { id }, body }));
    },
    assignDevice: (mac, roomId) =>
      change(() => api(deviceRoutes.label, { params: { id, mac }, body: { roomId } })),
    saveReading: (room, body) =>
      change(() => api(floorPlanRoutes.saveReading, { ...inRoom(room), body })),
    wordError,
    showError: (error) => toast(wordError(error), 'bad'),
  };
}
