import { z } from 'zod';
import { accountPasswordSchema } from '../account';
import { healthRoute, route } from '../api';
import {
  ACTION_PAGE_SIZE,
  operatorActionSchema,
  importOptionsSchema,
  modemDetailsSchema,
  newAccountSchema,
} from './schemas';

export const MAX_IMPORT_BYTES = 64 * 1024 * 1024;

const importing = {
  method: 'POST',
  access: 'operator',
  query: importOptionsSchema,
  limits: { bodyBytes: MAX_IMPORT_BYTES, perMinute: 120 },
} as const;

export const operatorRoutes = {
  health: healthRoute,

  openApi: route({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description of the API',
    access: 'public',
    response: z.looseObject({ openapi: z.string() }),
    limits: { perMinute: 60 },
  }),
  metrics: route({
    method: 'GET',
    path: '/operator/metrics',
    summary: "This instance's metrics, in Prometheus's text format",
    access: 'operator',
  }),
  actions: route({
    method: 'GET',
    path: '/operator/actions',
    summary: `List ${ACTION_PAGE_SIZE} calls of the operator's API, newest first`,
    access: 'operator',
    /** `before` is the `id` of the previous page's last action. */
    query: z.object({ before: z.coerce.number<number>().int().positive().optional() }),
    response: z.array(operatorActionSchema),
  }),
  dump: route({
    method: 'GET',
    path: '/operator/database',
    summary: 'The embedded database, as a tar archive',
    access: 'operator',
    limits: { perMinute: 6 },
  }),
  importLines: route({
    ...importing,
    path: '/operator/imports/lines',
    summary: 'Import accounts and lines from a CSV body; answers with lines of JSON',
  }),
  importShops: route({
    ...importing,
    path: '/operator/imports/shops',
    summary: 'Replace the shops with those of a CSV body; answers with lines of JSON',
  }),
  addAccount: route({
    method: 'POST',
    path: '/operator/accounts',
    summary: 'Add an account',
    access: 'operator',
    body: newAccountSchema,
  }),
  setPassword: route({
    method: 'PUT',
    path: '/operator/accounts/:username/password',
    summary: "Set an account's password, and sign its phones out",
    access: 'operator',
    body: z.object({ password: accountPasswordSchema }),
  }),
  deleteAccount: route({
    method: 'DELETE',
    path: '/operator/accounts/:username',
    summary: 'Delete a customer with their lines and all their data',
    access: 'operator',
  }),
  replaceModem: route({
    method: 'PUT',
    path: '/operator/lines/:number/modem',
    summary: "Replace a line's modem",
    access: 'operator',
    body: modemDetailsSchema,
  }),
};
