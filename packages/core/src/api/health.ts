import { z } from 'zod';
import { route } from './route';

/** Apart from the operator's other routes, which the app never loads. */
export const healthRoute = route({
  method: 'GET',
  path: '/healthz',
  summary: 'Whether this instance can serve, which it can while its database answers',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
  limits: { perMinute: 1200 },
});
