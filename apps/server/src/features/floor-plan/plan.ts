// Changes are to one room or pin each, so two phones clash only over the same one.
import {
  ApiError,
  findPin,
  findRoomNamed,
  isDrawnRoom,
  isSameRect,
  macSchema,
  MAX_PLAN_PINS,
  rectCentre,
  rectHolds,
  roomAtPoint,
  roomProblem,
} from '@modem/core';
import type { FloorPlan, PinMove, PlanPoint, Room, RoomDraft, RoomReading } from '@modem/core';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { labelDevice } from '../devices/labels';
import { addRoom, listRooms, requireRevision, requireRoom } from '../devices/rooms';
import { rooms } from '../devices/schema';
import { withLineLocked } from '../lines/lock';
import { coverageSamples, planPins } from './schema';

export async function readPlan(db: Db, lineId: string): Promise<FloorPlan> {
  const samples = await db.select().from(coverageSamples).where(eq(coverageSamples.lineId, lineId));
  return {
    rooms: await listRooms(db, lineId),
    pins: await db.select().from(planPins).where(eq(planPins.lineId, lineId)),
    samples: samples.map((sample) => ({ ...sample, takenAt: sample.takenAt.toISOString() })),
  };
}

const changePlan = (
  db: Db,
  lineId: string,
  change: (tx: Db, plan: FloorPlan) => Promise<unknown>,
): Promise<FloorPlan> =>
  withLineLocked(db, lineId, async (tx) => {
    await change(tx, await readPlan(tx, lineId));
    return readPlan(tx, lineId);
  });

const pinKey = (lineId: string, { kind, id }: Pick<PinMove, 'kind' | 'id'>) =>
  and(eq(planPins.lineId, lineId), eq(planPins.kind, kind), eq(planPins.id, id));

function requireFit(plan: FloorPlan, draft: RoomDraft, ownId?: string): void {
  const reason = roomProblem(plan.rooms, draft, ownId);
  if (reason) throw new ApiError('conflict', 'the room clashes with another', { reason });
}

/** A call that is repeated after a lost reply finds its own change, which is no clash. */
const isSaved = (room: Room | undefined, draft: RoomDraft): boolean =>
  room?.name === draft.name && isSameRect(room, draft);

async function storeRoom(tx: Db, room: Room, draft: RoomDraft): Promise<void> {
  await tx
    .update(rooms)
    .set({ ...draft, revision: room.revision + 1 })
    .where(eq(rooms.id, room.id));
  if (!isDrawnRoom(room) || isSameRect(room, draft)) return;
  for (const pin of await tx.select().from(planPins).where(eq(planPins.roomId, room.id))) {
    const carried = { x: pin.x - room.x + draft.x, y: pin.y - room.y + draft.y };
    await tx
      .update(planPins)
      .set(rectHolds(draft, carried) ? carried : rectCentre(draft))
      .where(pinKey(pin.lineId, pin));
  }
}

export const drawRoom = (db: Db, lineId: string, draft: RoomDraft): Promise<FloorPlan> =>
  changePlan(db, lineId, async (tx, plan) => {
    if (isSaved(findRoomNamed(plan.rooms, draft.name), draft)) return;
    requireFit(plan, draft);
    await storeRoom(tx, await addRoom(tx, lineId, draft.name), draft);
  });

export const changeRoom = (
  db: Db,
  lineId: string,
  roomId: string,
  { room: draft, revision }: { room: RoomDraft; revision: number },
): Promise<FloorPlan> =>
  changePlan(db, lineId, async (tx, plan) => {
    const room = requireRoom(plan.rooms.find(({ id }) => id === roomId));
    if (isSaved(room, draft)) return;
    requireRevision(room, revision);
    requireFit(plan, draft, room.id);
    await storeRoom(tx, room, draft);
  });

const isSamePlace = (a: PlanPoint | null | undefined, b: PlanPoint | null): boolean =>
  a?.x === b?.x && a?.y === b?.y;

export const movePin = (db: Db, lineId: string, move: PinMove): Promise<FloorPlan> =>
  changePlan(db, lineId, async (tx, plan) => {
    const { kind, id, from, to } = move;
    const named = {
      modem: id === '',
      repeater: id !== '',
      device: macSchema.safeParse(id).success,
    };
    if (!named[kind]) throw new ApiError('invalid', `that is not the id of a ${kind}`);
    const pin = findPin(plan.pins, move);
    if (!isSamePlace(pin, from) && !isSamePlace(pin, to)) {
      throw new ApiError('conflict', 'the pin has moved since it was read', { reason: 'changed' });
    }
    if (to && !pin && plan.pins.length >= MAX_PLAN_PINS) {
      throw new ApiError('conflict', `a plan has at most ${MAX_PLAN_PINS} pins`);
    }
    const roomId = to && requireRoom(roomAtPoint(plan.rooms, to)).id;
    await tx.delete(planPins).where(pinKey(lineId, move));
    if (to && roomId) await tx.insert(planPins).values({ lineId, kind, id, roomId, ...to });
    if (kind === 'device') await labelDevice(tx, lineId, id, { roomId });
  });

export const saveReading = (
  db: Db,
  lineId: string,
  roomId: string,
  reading: RoomReading,
  nowMs: number,
): Promise<FloorPlan> =>
  changePlan(db, lineId, async (tx, plan) => {
    requireRoom(plan.rooms.find(({ id }) => id === roomId));
    const set = { ...reading, takenAt: new Date(nowMs) };
    await tx
      .insert(coverageSamples)
      .values({ lineId, roomId, ...set })
      .onConflictDoUpdate({ target: coverageSamples.roomId, set });
  });
