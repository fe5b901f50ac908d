// LibreSpeed's endpoints, for phones and for a modem's TR-143 client.
import { randomBytes, randomInt } from 'node:crypto';
import { Readable } from 'node:stream';
import { ApiError, HOUR, lineTestRoutes, MEBIBYTE, SECOND } from '@modem/core';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { readSettings, type Feature } from '../../platform';
import { admitPass, issueSpeedPath } from './passes';

const SETTINGS = {
  /** What one line may move through one instance in an hour. A gigabit test moves about 2 GB. */
  SPEED_TEST_GB_PER_HOUR: z.coerce.number().positive().default(30),
  /** Transfers at once on one instance, past which tests would measure the server. */
  SPEED_TEST_STREAMS: z.coerce.number().int().positive().default(64),
};

/** More than any HTTP compression looks back over, so its repeats cannot be packed. */
const POOL_BYTES = 32 * MEBIBYTE;
const BLOCK_BYTES = MEBIBYTE / 4;
/** Twice what a test uses, so that one line cannot take every stream. */
const STREAMS_PER_LINE = 8;
/** A reader that stalls gives its stream back. */
const STALL_MS = 30 * SECOND;

const HEADERS = {
  'cache-control': 'no-store, no-transform',
  // Tells nginx to pass bytes on as they come.
  'x-accel-buffering': 'no',
  'access-control-allow-origin': '*',
};

interface Usage {
  since: number;
  bytes: number;
  streams: number;
}

let pool: Buffer | undefined;

function* randomBlocks(bytes: number, usage: Usage): Generator<Buffer> {
  pool ??= randomBytes(POOL_BYTES);
  const first = randomInt(POOL_BYTES / BLOCK_BYTES) * BLOCK_BYTES;
  for (let sent = 0; sent < bytes; sent += BLOCK_BYTES) {
    const offset = (first + sent) % POOL_BYTES;
    usage.bytes += BLOCK_BYTES;
    yield pool.subarray(offset, offset + BLOCK_BYTES);
  }
}

export const serveSpeedEndpoints: Feature = (api, services) => {
  const { clock } = services;
  const settings = readSettings(services.env, SETTINGS);
  const usages = new LRUCache<string, Usage>({ max: 50_000 });
  let streams = 0;

  /** Counts a transfer against the limits until its reply closes. */
  function openStream(pass: string, reply: FastifyReply): Usage {
    reply.headers(HEADERS);
    const holder = admitPass(services, pass);
    const usage = usages.get(holder) ?? { since: clock.now(), bytes: 0, streams: 0 };
    usages.set(holder, usage);
    if (clock.now() - usage.since >= HOUR) Object.assign(usage, { since: clock.now(), bytes: 0 });
    if (usage.bytes >= settings.SPEED_TEST_GB_PER_HOUR * 1e9) {
      const retryAfterS = Math.ceil((usage.since + HOUR - clock.now()) / SECOND);
      throw new ApiError('throttled', "the line has used this hour's tests", { retryAfterS });
    }
    if (streams >= settings.SPEED_TEST_STREAMS || usage.streams >= STREAMS_PER_LINE) {
      throw new ApiError('throttled', 'too many transfers at once', { retryAfterS: 30 });
    }
    // A connection that has already closed would never give its stream back.
    if (reply.raw.destroyed) throw new ApiError('invalid', 'the connection has closed');
    streams += 1;
    usage.streams += 1;
    reply.raw.setTimeout(STALL_MS, () => reply.raw.destroy());
    reply.raw.once('close', () => {
      streams -= 1;
      usage.streams -= 1;
    });
    return usage;
  }

  api.handle(lineTestRoutes.speedPass, ({ line }) => ({ path: issueSpeedPath(services, line.id) }));

  api.raw(lineTestRoutes.speedPing, ({ params }, reply) => {
    reply.headers(HEADERS);
    admitPass(services, params.pass);
    return reply.send();
  });

  api.handle(lineTestRoutes.speedAddress, ({ params, request }) => {
    admitPass(services, params.pass);
    return { processedString: request.ip, rawIspInfo: '' as const };
  });

  api.raw(lineTestRoutes.speedDownload, ({ params, query }, reply) => {
    const usage = openStream(params.pass, reply);
    const bytes = query.ckSize * MEBIBYTE;
    return reply
      .type('application/octet-stream')
      .header('content-length', bytes)
      .send(Readable.from(randomBlocks(bytes, usage), { objectMode: false }));
  });

  for (const route of [lineTestRoutes.speedUpload, lineTestRoutes.speedUploadByModem]) {
    api.raw(route, async ({ params, request }, reply) => {
      // A refusal closes the connection, or Node would go on reading the body.
      reply.header('connection', 'close');
      const usage = openStream(params.pass, reply);
      let received = 0;
      try {
        for await (const chunk of request.raw.iterator({ destroyOnReturn: false })) {
          usage.bytes += chunk.length;
          received += chunk.length;
          if (received > route.limits.bodyBytes) break;
        }
      } catch {
        // Every test ends by cutting its last uploads short.
        return reply.hijack();
      }
      if (received > route.limits.bodyBytes)
        throw new ApiError('too-large', 'the body is too large');
      return reply.removeHeader('connection').send();
    });
  }
};
