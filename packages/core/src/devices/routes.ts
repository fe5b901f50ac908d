import { z } from 'zod';
import { route } from '../api';
import { macSchema } from '../modem';
import { instantSchema } from '../time';
import { roomRoutes, roomSchema } from './rooms';
import {
  deviceEventSchema,
  deviceLabelSchema,
  devicePointSchema,
  deviceRecordSchema,
  deviceSpanSchema,
  weakSpellSchema,
} from './schemas';

const deviceDirectorySchema = z.object({
  /** When the modem gave the latest sample; null before the first. */
  sampledAt: instantSchema.nullable(),
  devices: z.array(deviceRecordSchema),
  rooms: z.array(roomSchema),
});
export type DeviceDirectory = z.infer<typeof deviceDirectorySchema>;

const deviceActivitySchema = z.object({
  /** Newest first. */
  events: z.array(deviceEventSchema),
  weakSpell: weakSpellSchema.nullable(),
});
export type DeviceActivity = z.infer<typeof deviceActivitySchema>;

export const deviceRoutes = {
  directory: route({
    method: 'GET',
    path: '/lines/:id/devices',
    summary: "Every device that the line has seen, with its name, room and today's traffic",
    response: deviceDirectorySchema,
  }),
  label: route({
    method: 'PATCH',
    path: '/lines/:id/devices/:mac',
    summary: "Set a device's name, type or room, or say that it is known",
    body: deviceLabelSchema.extend({ known: z.boolean() }).partial(),
  }),
  merge: route({
    method: 'POST',
    path: '/lines/:id/devices/:mac/aliases',
    summary: 'Merge another entry into this device',
    body: z.object({ mac: macSchema }),
  }),
  unmerge: route({
    method: 'DELETE',
    path: '/lines/:id/devices/:mac/aliases/:alias',
    summary: 'Make a merged address its own device again',
  }),
  history: route({
    method: 'GET',
    path: '/lines/:id/devices/:mac/history',
    summary: "A device's traffic and signal over the last hour, 24 hours, 30 days or 12 months",
    query: z.object({ span: deviceSpanSchema }),
    response: z.array(devicePointSchema),
  }),
  activity: route({
    method: 'GET',
    path: '/lines/:id/devices/:mac/activity',
    summary: "A device's disconnections, roaming and weak spells",
    response: deviceActivitySchema,
  }),
  ...roomRoutes,
};
