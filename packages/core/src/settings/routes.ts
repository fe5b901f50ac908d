import { z } from 'zod';
import { route } from '../api';
import { modemSettingsSchema } from '../modem/settings';

export const settingRoutes = {
  settings: route({
    method: 'GET',
    path: '/lines/:id/settings',
    summary: "The modem's ports, fixed addresses and DNS servers, read from it now",
    limits: { perMinute: 30 },
    /** Null if the modem did not answer. */
    response: z.object({ settings: modemSettingsSchema.nullable() }),
  }),
};
