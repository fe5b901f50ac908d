import { z } from 'zod';
import { route } from '../api';
import { managedWifiSchema } from './optimiser';

export const managedWifiRoutes = {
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
};
