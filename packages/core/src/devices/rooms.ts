import { z } from 'zod';
import { route } from '../api';
import { givenNameSchema } from './schemas';

export const MAX_ROOMS = 100;

const gridUnits = z.number().nullable();

/** A room has no place on the grid until it is drawn on the floor plan. */
export const roomSchema = z.object({
  id: z.string(),
  name: z.string(),
  x: gridUnits,
  y: gridUnits,
  w: gridUnits,
  h: gridUnits,
  /** Rises with every change, so that a phone cannot overwrite one that it has not seen. */
  revision: z.number(),
});
export type Room = z.infer<typeof roomSchema>;

export const findRoomNamed = (rooms: Room[], name: string): Room | undefined =>
  rooms.find((room) => room.name.toLowerCase() === name.toLowerCase());

export const roomRoutes = {
  rooms: route({
    method: 'GET',
    path: '/lines/:id/rooms',
    summary: "List a line's rooms",
    response: z.array(roomSchema),
  }),
  addRoom: route({
    method: 'POST',
    path: '/lines/:id/rooms',
    summary: 'Add a room, or find the one that already has this name',
    body: z.object({ name: givenNameSchema }),
    response: roomSchema,
  }),
  deleteRoom: route({
    method: 'DELETE',
    path: '/lines/:id/rooms/:roomId',
    summary: 'Delete a room, leaving its devices without one',
    query: z.object({ revision: z.coerce.number().int().optional() }),
  }),
};
