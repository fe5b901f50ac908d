import { z } from 'zod';
import { route } from '../api';
import { languageSchema } from '../text';
import { instantSchema } from '../time';

export { wordMinutes } from './line-alerts';
export * from './words';

/** The most messages in one answer, and in one acknowledgement. */
export const PUSH_PAGE_SIZE = 200;

export const pushMessageSchema = z.object({
  id: z.string(),
  at: instantSchema,
  lineId: z.string(),
  /** Any text, since the app shows every kind alike. */
  kind: z.string(),
  /** In the language that the phone registered. */
  title: z.string(),
  body: z.string(),
  /** The app's path that a tap opens. */
  screen: z.string(),
  /** Such as the ticket's id and state. */
  data: z.record(z.string(), z.string()),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** The socket event that carries a `PushMessage` to each phone of an account. */
export const PUSH_EVENT = 'push';

/** Where an operator plugs in a push vendor. Ours rides the socket. */
export interface PushChannel {
  register(token: string): Promise<void>;
  onMessage(callback: (message: PushMessage) => void): () => void;
}

export const pushRoutes = {
  register: route({
    method: 'PUT',
    path: '/push/registrations/:token',
    summary: 'Register this phone for pushes until it signs out',
    query: z.object({ language: languageSchema.default('en') }),
  }),
  pending: route({
    method: 'GET',
    path: '/push/registrations/:token/messages',
    summary: 'Messages that this phone has not acknowledged, oldest first',
    response: z.array(pushMessageSchema),
  }),
  acknowledge: route({
    method: 'POST',
    path: '/push/registrations/:token/acknowledgements',
    summary: 'Acknowledge messages',
    body: z.object({ ids: z.array(z.string().max(64)).max(PUSH_PAGE_SIZE) }),
  }),
};
