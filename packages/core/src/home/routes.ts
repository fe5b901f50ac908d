import { z } from 'zod';
import { route } from '../api';
import { managedWifiSchema } from './managed';
import {
  floorPlanSchema,
  pinTargetSchema,
  planPointSchema,
  roomDraftSchema,
  roomReadingSchema,
} from './plan';
import { checkupScheduleSchema } from './schedule';

const pinMoveSchema = pinTargetSchema.extend({
  /** Where the caller last saw the pin. The move is refused if it is no longer there. */
  from: planPointSchema.nullable(),
  /** Null takes it off the plan. A device joins the room that it is put in. */
  to: planPointSchema.nullable(),
});
export type PinMove = z.infer<typeof pinMoveSchema>;

export const homeRoutes = {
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
  managedWifi: route({
    method: 'GET',
    path: '/lines/:id/managed-wifi',
    summary: 'The state of nightly channel optimisation, and what it has changed',
    response: managedWifiSchema,
  }),
  setManagedWifi: route({
    method: 'PUT',
    path: '/lines/:id/managed-wifi',
    summary: 'Opt in to nightly channel optimisation, or out of it',
    body: z.object({ enabled: z.boolean() }),
  }),
  checkupSchedule: route({
    method: 'GET',
    path: '/lines/:id/checkup-schedule',
    summary: 'How often the customer is reminded to run a check-up',
    response: checkupScheduleSchema,
  }),
  setCheckupSchedule: route({
    method: 'PUT',
    path: '/lines/:id/checkup-schedule',
    summary: 'Set the check-up reminder, counted from today',
    body: checkupScheduleSchema.pick({ frequency: true }),
  }),
};
