import { z } from 'zod';
import { route } from './route';

export const healthRoute = route({
  method: 'GET',
  path: '/healthz',
  summary: 'Whether the backend answers',
  access: 'public',
  response: z.unknown(),
});
