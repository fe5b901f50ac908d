// The floor plan: one floor, on a grid of metres whose origin is its top left corner.
import { z } from 'zod';
import { findRoomNamed, givenNameSchema, roomSchema, type Room } from '../devices';
import { radioBandSchema } from '../modem';
import { instantSchema } from '../time';

export const PLAN_METRES = 40;
export const MAX_PLAN_PINS = 500;

const offset = z
  .int()
  .min(0)
  .max(PLAN_METRES - 1);
const length = z.int().min(1).max(PLAN_METRES);
const coordinate = z.number().min(0).lt(PLAN_METRES);

export const planPointSchema = z.object({ x: coordinate, y: coordinate });
export type PlanPoint = z.infer<typeof planPointSchema>;

export const roomDraftSchema = z
  .object({ name: givenNameSchema, x: offset, y: offset, w: length, h: length })
  .refine(({ x, w }) => x + w <= PLAN_METRES, { path: ['w'], error: 'off-grid' })
  .refine(({ y, h }) => y + h <= PLAN_METRES, { path: ['h'], error: 'off-grid' });
export type RoomDraft = z.infer<typeof roomDraftSchema>;
export type PlanRect = Omit<RoomDraft, 'name'>;
export type DrawnRoom = Room & PlanRect;

export const pinTargetSchema = z.object({
  kind: z.enum(['modem', 'repeater', 'device']),
  /** A repeater's id or a device's MAC address. Empty for the modem. */
  id: z.string().regex(/^[ -~]{0,128}$/),
});
export type PinTarget = z.infer<typeof pinTargetSchema>;

const planPinSchema = pinTargetSchema.extend(planPointSchema.shape);
export type PlanPin = z.infer<typeof planPinSchema>;

/** How far one reading may pull the simulation, in dB. */
export const MAX_CORRECTION_DB = 15;

export const roomReadingSchema = z.object({
  rssiDbm: z.int().min(-120).max(-1),
  /** `phone`: what the phone receives. `modem`: how well the modem hears the phone. */
  source: z.enum(['phone', 'modem']),
  band: radioBandSchema.nullable(),
  /** The reading less what the simulation expected then; null if it could expect nothing. */
  correctionDb: z.number().min(-MAX_CORRECTION_DB).max(MAX_CORRECTION_DB).nullable(),
});
export type RoomReading = z.infer<typeof roomReadingSchema>;

const coverageSampleSchema = roomReadingSchema.extend({
  roomId: z.string(),
  takenAt: instantSchema,
});
export type CoverageSample = z.infer<typeof coverageSampleSchema>;

export const floorPlanSchema = z.object({
  rooms: z.array(roomSchema),
  pins: z.array(planPinSchema),
  /** Each room's latest. */
  samples: z.array(coverageSampleSchema),
});
export type FloorPlan = z.infer<typeof floorPlanSchema>;

export const isDrawnRoom = (room: Room): room is DrawnRoom => room.x !== null;

export const isSameRect = (a: Room | PlanRect, b: PlanRect): boolean =>
  a.x === b.x && a.y === b.y && a.w === b.w && a.h === b.h;

export const rectHolds = ({ x, y, w, h }: PlanRect, point: PlanPoint): boolean =>
  point.x >= x && point.x < x + w && point.y >= y && point.y < y + h;

export const rectCentre = ({ x, y, w, h }: PlanRect): PlanPoint => ({
  x: x + w / 2,
  y: y + h / 2,
});

const overlap = (a: PlanRect, b: PlanRect): boolean =>
  a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;

export const roomAtPoint = (rooms: Room[], point: PlanPoint): DrawnRoom | undefined =>
  rooms.filter(isDrawnRoom).find((room) => rectHolds(room, point));

export const findPin = (pins: PlanPin[], { kind, id }: PinTarget): PlanPin | undefined =>
  pins.find((pin) => pin.kind === kind && pin.id === id);

export const overlapsRoom = (rooms: Room[], rect: PlanRect, ownId?: string): boolean =>
  rooms.some((room) => room.id !== ownId && isDrawnRoom(room) && overlap(room, rect));

/** Why a room cannot be saved among the others, if it cannot. */
export function roomProblem(
  rooms: Room[],
  draft: RoomDraft,
  ownId?: string,
): 'name-taken' | 'overlap' | null {
  const namesake = findRoomNamed(rooms, draft.name);
  // A new drawing gives its place to a namesake that has none yet.
  if (namesake && namesake.id !== ownId && (ownId || isDrawnRoom(namesake))) return 'name-taken';
  return overlapsRoom(rooms, draft, ownId) ? 'overlap' : null;
}

/** The grid to show: the rooms and some space to draw more, and never taller than it is wide. */
export function planExtent(rooms: Room[]): { columns: number; rows: number } {
  const drawn = rooms.filter(isDrawnRoom);
  const reach = (least: number, edges: number[]): number =>
    Math.min(PLAN_METRES, Math.max(least, ...edges.map((edge) => edge + 2)));
  const rows = reach(
    10,
    drawn.map(({ y, h }) => y + h),
  );
  return {
    columns: reach(
      Math.max(12, rows),
      drawn.map(({ x, w }) => x + w),
    ),
    rows,
  };
}

/** The free place nearest the origin for a room that is added without a gesture. */
export function freeRect(rooms: Room[]): PlanRect {
  const [w, h] = [4, 3];
  for (let ring = 0; ring <= PLAN_METRES - w; ring++) {
    for (let along = 0; along <= ring; along++) {
      const places = [
        { x: ring, y: along, w, h },
        { x: along, y: ring, w, h },
      ];
      const free = places.find((rect) => !overlapsRoom(rooms, rect));
      if (free) return free;
    }
  }
  return { x: 0, y: 0, w, h };
}
