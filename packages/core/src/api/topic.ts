import { z } from 'zod';

/** A stream of live values about one line, carried by the socket. */
export interface Topic<Payload = unknown> {
  name: string;
  payload: z.ZodType<Payload>;
}

export const topic = <Payload>(name: string, payload: z.ZodType<Payload>): Topic<Payload> => ({
  name,
  payload,
});

/**
 * The client connects with `auth: { token }`, emits `watch` (acknowledged with `{ ok }`) or
 * `unwatch` with a `TopicWatch`, and receives `topic` events holding a `TopicMessage`.
 */
export const topicWatchSchema = z.object({ lineId: z.string().max(64), topic: z.string().max(64) });
export type TopicWatch = z.infer<typeof topicWatchSchema>;
export type TopicMessage = TopicWatch & { data: unknown };
