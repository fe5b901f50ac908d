import { z } from 'zod';
import { route } from '../api';
import { macSchema } from '../modem';
import { excuseSchema, pauseLengthSchema } from './edits';
import { householdSchema } from './household';
import { MAX_PERSON_DEVICES, personDraftSchema } from './rules';

export const peopleRoutes = {
  household: route({
    method: 'GET',
    path: '/lines/:id/people',
    summary: "The line's people, who should be blocked now, and what the modem has made of it",
    response: householdSchema,
  }),
  save: route({
    method: 'PUT',
    path: '/lines/:id/people/:personId',
    summary: "Add or change a person, under a UUID of the caller's",
    body: personDraftSchema,
    response: householdSchema,
  }),
  remove: route({
    method: 'DELETE',
    path: '/lines/:id/people/:personId',
    summary: 'Delete a person, which ends their pauses and keeps their devices',
  }),
  pause: route({
    method: 'PATCH',
    path: '/lines/:id/people/:personId',
    summary: 'Pause or resume a person, or let them off a scheduled pause',
    body: z.object({
      pause: pauseLengthSchema.nullable().optional(),
      excuse: excuseSchema.optional(),
    }),
    response: householdSchema,
  }),
  setDevices: route({
    method: 'PATCH',
    path: '/lines/:id/device-rules',
    summary: 'Set the owner, pause or block of some devices. Null clears it',
    body: z.object({
      macs: z.array(macSchema).min(1).max(MAX_PERSON_DEVICES),
      personId: z.uuid().nullable().optional(),
      pause: pauseLengthSchema.nullable().optional(),
      blocked: z.boolean().optional(),
    }),
    response: householdSchema,
  }),
};
