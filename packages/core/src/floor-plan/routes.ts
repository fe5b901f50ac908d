import { z } from 'zod';
import { route } from '../api';
import {
  floorPlanSchema,
  pinTargetSchema,
  planPointSchema,
  roomDraftSchema,
  roomReadingSchema,
} from './plan';

const pinMoveSchema = pinTargetSchema.extend({
  /** Where the caller last saw the pin. The move is refused if it is no longer there. */
  from: planPointSchema.nullable(),
  /** Null takes it off the plan. A device joins the room that it is put in. */
  to: planPointSchema.nullable(),
});
export type PinMove = z.infer<typeof pinMoveSchema>;

export const floorPlanRoutes = {
  plan: route({
    method: 'GET',
    path: '/lines/:id/floor-plan',
    summary: "The floor plan, with its pins and each room's latest signal reading",
    response: floorPlanSchema,
  }),
  drawRoom: route({
    method: 'POST',
    path: '/lines/:id/floor-plan/rooms',
    summary: 'Draw a new room, or the room of that name that has no place yet',
    body: roomDraftSchema,
    response: floorPlanSchema,
  }),
  changeRoom: route({
    method: 'PUT',
    path: '/lines/:id/floor-plan/rooms/:roomId',
    summary: 'Rename, move or resize a room, unless it has changed since `revision`',
    body: z.object({ room: roomDraftSchema, revision: z.int() }),
    response: floorPlanSchema,
  }),
  saveReading: route({
    method: 'PUT',
    path: '/lines/:id/floor-plan/rooms/:roomId/reading',
    summary: 'Store the Wi-Fi signal measured in a room',
    body: roomReadingSchema,
    response: floorPlanSchema,
  }),
  movePin: route({
    method: 'PUT',
    path: '/lines/:id/floor-plan/pins',
    summary: 'Place the modem, a repeater or a device',
    body: pinMoveSchema,
    response: floorPlanSchema,
  }),
};
