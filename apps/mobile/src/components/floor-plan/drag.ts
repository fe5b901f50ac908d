// What a finger on the plan means. Everything is in metres.
import { clamp, findPin, isDrawnRoom, rectHolds, roomAtPoint } from '@modem/core';
import type { DeviceEntry, DeviceType, DrawnRoom, FloorPlan } from '@modem/core';
import type { PinTarget, PlanPoint, PlanRect } from '@modem/core';

export interface ShownPin extends PinTarget {
  name: string;
  online: boolean;
  at: PlanPoint;
  /** Of a device. */
  type?: DeviceType;
}

export interface Grid {
  columns: number;
  rows: number;
  /** Points on screen for each metre. */
  scale: number;
}

export type Drag =
  | { kind: 'pin'; pin: ShownPin; to: PlanPoint }
  /** `room` is null for one that is being drawn. */
  | { kind: 'room'; room: DrawnRoom | null; rect: PlanRect };

export interface Scene {
  pins: ShownPin[];
  /** Absent where only pins can be dragged. */
  rooms?: DrawnRoom[];
  selected?: DrawnRoom;
}

export const DEVICE_PIN_SIZE = 22;
const REACH = 22;

const distance = (a: PlanPoint, b: PlanPoint): number => Math.hypot(a.x - b.x, a.y - b.y);
const farCorner = ({ x, y, w, h }: PlanRect): PlanPoint => ({ x: x + w, y: y + h });

export function pinNear(pins: ShownPin[], point: PlanPoint, grid: Grid): ShownPin | undefined {
  // Devices are many, and must leave some of their room to take hold of.
  const reach = ({ kind }: ShownPin): number => (kind === 'device' ? 0.7 : 1) * REACH;
  return pins
    .filter((pin) => distance(pin.at, point) * grid.scale <= reach(pin))
    .sort((a, b) => distance(a.at, point) - distance(b.at, point))[0];
}

export function dragOf(start: PlanPoint, now: PlanPoint, scene: Scene, grid: Grid): Drag | null {
  const { columns, rows, scale } = grid;
  const { selected, rooms } = scene;
  const [dx, dy] = [now.x - start.x, now.y - start.y];

  if (selected && distance(farCorner(selected), start) * scale <= REACH) {
    const { x, y } = selected;
    const w = clamp(selected.w + Math.round(dx), 1, columns - x);
    const h = clamp(selected.h + Math.round(dy), 1, rows - y);
    return { kind: 'room', room: selected, rect: { x, y, w, h } };
  }
  const pin = pinNear(scene.pins, start, grid);
  if (pin) {
    const x = clamp(pin.at.x + dx, 0, columns - 0.1);
    return { kind: 'pin', pin, to: { x, y: clamp(pin.at.y + dy, 0, rows - 0.1) } };
  }
  if (!rooms) return null;
  const room = roomAtPoint(rooms, start);
  if (room) {
    const { w, h } = room;
    const x = clamp(room.x + Math.round(dx), 0, columns - w);
    const y = clamp(room.y + Math.round(dy), 0, rows - h);
    return { kind: 'room', room, rect: { x, y, w, h } };
  }
  const span = (from: number, to: number, limit: number): [number, number] => {
    const [a, b] = [from, to].map((edge) => clamp(Math.floor(edge), 0, limit - 1));
    return [Math.min(a!, b!), Math.abs(a! - b!) + 1];
  };
  const [[x, w], [y, h]] = [span(start.x, now.x, columns), span(start.y, now.y, rows)];
  return { kind: 'room', room: null, rect: { x, y, w, h } };
}

/** The pins as they are while the finger is down: those in a moving room go with it. */
export const pinsDuring = (pins: ShownPin[], drag: Drag | null): ShownPin[] =>
  pins.map((pin) => {
    if (drag?.kind === 'pin') {
      return pin.kind === drag.pin.kind && pin.id === drag.pin.id ? { ...pin, at: drag.to } : pin;
    }
    if (!drag?.room || !rectHolds(drag.room, pin.at)) return pin;
    const { room, rect } = drag;
    return { ...pin, at: { x: pin.at.x + rect.x - room.x, y: pin.at.y + rect.y - room.y } };
  });

/** Places for pins along a room's foot, clear of its name and of the pins that are there. */
function freePlaces(room: DrawnRoom, taken: PlanPoint[], { scale }: Grid): PlanPoint[] {
  const step = (DEVICE_PIN_SIZE + 4) / scale;
  const across = Math.max(1, Math.floor(room.w / step));
  const lines = Math.max(1, Math.floor(room.h / step) - 1);
  return Array.from({ length: across * lines }, (_, place) => ({
    x: room.x + Math.min(step, room.w) * ((place % across) + 0.5),
    y: room.y + room.h - Math.min(step, room.h) * (Math.floor(place / across) + 0.5),
  })).filter((place) => taken.every((other) => distance(place, other) >= step));
}

/** A device that was given a room but no place in it gets a free one, while they last. */
export function devicePins(
  plan: FloorPlan,
  entries: DeviceEntry[],
  nameOf: (entry: DeviceEntry) => string,
  grid: Grid,
): ShownPin[] {
  return plan.rooms.filter(isDrawnRoom).flatMap((room) => {
    const placed = plan.pins.filter((pin) => rectHolds(room, pin));
    const free = freePlaces(room, placed, grid);
    return entries
      .filter((entry) => entry.room?.id === room.id)
      .flatMap((entry) => {
        const target = { kind: 'device', id: entry.mac } as const;
        const at = findPin(placed, target) ?? free.shift();
        const { online, type } = entry;
        return at ? { ...target, name: nameOf(entry), online, type, at } : [];
      });
  });
}
