import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit';
import { ApiError, MINUTE, SECOND } from '@modem/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** The caller's address. An IPv6 caller can take any address of its /64, so that counts as one. */
export const addressOf = ({ ip }: FastifyRequest): string => normalizeIP(ip ?? '');

type Window = { count: number; endsAt: number };

/** Holds every caller of the last minute or two. The plugin's own store forgets those in a crowd. */
class Windows implements FastifyRateLimitStore {
  #recent = new Map<string, Window>();
  #older = new Map<string, Window>();
  #turnsAt = 0;

  incr(key: string, done: Parameters<FastifyRateLimitStore['incr']>[1]): void {
    const now = performance.now();
    if (now >= this.#turnsAt) {
      [this.#older, this.#recent, this.#turnsAt] = [this.#recent, new Map(), now + MINUTE];
    }
    let window = this.#recent.get(key) ?? this.#older.get(key);
    if (!window || window.endsAt <= now) {
      this.#recent.set(key, (window = { count: 0, endsAt: now + MINUTE }));
    }
    done(null, { current: ++window.count, ttl: window.endsAt - now });
  }

  child(): Windows {
    return new Windows();
  }
}

/** Lets each route limit its calls, for each session or else each address. */
export async function addRateLimits(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    timeWindow: MINUTE,
    store: Windows,
    keyGenerator: (request) => request.caller?.sessionId ?? addressOf(request),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_, { ttl }) =>
      new ApiError('throttled', 'too many calls', { retryAfterS: Math.ceil(ttl / SECOND) }),
  });
}
