import { z } from 'zod';
import { route, topic } from '../api';
import { instantSchema } from '../time';
import { firmwareImageSchema, firmwareOfferSchema } from './firmware';
import {
  operationLeaseSchema,
  operationOutcomeSchema,
  operationRecordSchema,
  operationSchema,
  operationTimerSchema,
} from './operation';
import { operationRequestSchema } from './request';

const operationStatusSchema = z.object({
  /** Those that are running or await evidence, and the latest few. */
  operations: z.array(operationSchema),
  timers: z.array(operationTimerSchema),
  /** What the catalogue offers this line's modem. */
  firmware: firmwareOfferSchema.nullable(),
});
export type OperationStatus = z.infer<typeof operationStatusSchema>;

/** Carries each of a line's operations whenever it changes. */
export const operationTopic = topic('operation', operationSchema);

export const ACTIVITY_PAGE_SIZE = 30;

export const operationRoutes = {
  submit: route({
    method: 'PUT',
    path: '/lines/:id/operations/:operationId',
    summary: 'Have the server change the modem. Repeating the call changes nothing more',
    body: operationRequestSchema,
    response: operationSchema,
    limits: { perMinute: 60 },
  }),
  get: route({
    method: 'GET',
    path: '/lines/:id/operations/:operationId',
    summary: 'One operation',
    response: operationSchema,
  }),
  cancel: route({
    method: 'DELETE',
    path: '/lines/:id/operations/:operationId',
    summary: "Take back a change that waits for the modem's report. Any other is left as it is",
    response: operationSchema,
    limits: { perMinute: 60 },
  }),
  list: route({
    method: 'GET',
    path: '/lines/:id/operations',
    summary: "A page of the line's operations, newest first",
    query: z.object({
      /** The `startedAt` and `id` of the previous page's last operation. */
      before: instantSchema.optional(),
      beforeId: z.string().max(64).default(''),
    }),
    response: z.array(operationSchema),
  }),
  status: route({
    method: 'GET',
    path: '/lines/:id/operation-status',
    summary: "The line's running operations, timers and firmware offer",
    response: operationStatusSchema,
  }),
  lease: route({
    method: 'POST',
    path: '/lines/:id/operation-leases',
    summary: 'Hold off other changes, for a limited time, while a phone makes one on the LAN',
    body: operationLeaseSchema,
    limits: { perMinute: 60 },
  }),
  report: route({
    method: 'POST',
    path: '/lines/:id/operation-reports',
    summary: "Report how a phone's operation stands. A late or repeated report changes nothing",
    body: operationRecordSchema,
    limits: { bodyBytes: 96 * 1024 },
  }),
  settle: route({
    method: 'PUT',
    path: '/lines/:id/operations/:operationId/outcome',
    summary: 'Say how an unconfirmed operation ended, by what a phone read. A known outcome stays',
    body: operationOutcomeSchema,
    limits: { perMinute: 60 },
  }),
  firmwareImages: route({
    method: 'GET',
    path: '/operator/firmware',
    summary: 'List the firmware catalogue, newest first',
    access: 'operator',
    response: z.array(firmwareImageSchema),
  }),
  saveFirmwareImage: route({
    method: 'PUT',
    path: '/operator/firmware/:file',
    summary: 'Offer an image that is stored on the ACS to the listed models and versions',
    access: 'operator',
    body: firmwareImageSchema.omit({ file: true }),
    response: firmwareImageSchema,
  }),
  withdrawFirmwareImage: route({
    method: 'DELETE',
    path: '/operator/firmware/:file',
    summary: 'Stop offering an image',
    access: 'operator',
  }),
};
