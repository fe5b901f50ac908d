import { ApiError, findRoomNamed, MAX_ROOMS, type Room } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { withLineLocked } from '../lines/lock';
import { rooms } from './schema';

export const listRooms = (db: Db, lineId: string): Promise<Room[]> =>
  db.select().from(rooms).where(eq(rooms.lineId, lineId)).orderBy(rooms.name);

export const addRoom = (db: Db, lineId: string, name: string): Promise<Room> =>
  withLineLocked(db, lineId, async (tx) => {
    const existing = await listRooms(tx, lineId);
    const namesake = findRoomNamed(existing, name);
    if (namesake) return namesake;
    if (existing.length >= MAX_ROOMS) {
      throw new ApiError('conflict', `a line has at most ${MAX_ROOMS} rooms`, {
        reason: 'too-many-rooms',
      });
    }
    const [room] = await tx.insert(rooms).values({ lineId, name }).returning();
    return room!;
  });

export function requireRoom(room: Room | undefined): Room {
  if (room) return room;
  throw new ApiError('not-found', 'this line has no such room', { reason: 'no-such-room' });
}

export function requireRevision(room: Room, revision: number): void {
  if (room.revision === revision) return;
  throw new ApiError('conflict', 'the room has changed since it was read', { reason: 'changed' });
}

export const deleteRoom = (
  db: Db,
  lineId: string,
  roomId: string,
  revision: number | undefined,
): Promise<void> =>
  withLineLocked(db, lineId, async (tx) => {
    const room = (await listRooms(tx, lineId)).find(({ id }) => id === roomId);
    if (!room) return;
    if (revision !== undefined) requireRevision(room, revision);
    await tx.delete(rooms).where(eq(rooms.id, room.id));
  });
