import type { Readable } from 'node:stream';
import {
  ApiError,
  MAX_IMPORT_BYTES,
  type ImportEvent,
  type ImportOptions,
  type operatorRoutes,
} from '@modem/core';
import { sql } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Call, Db, Services } from '../../../platform';
import { explainError } from '../../../platform/http/errors';
import type { Bytes } from './csv';

export interface ImportRun extends ImportOptions {
  /** Aborted once the caller has gone. */
  signal: AbortSignal;
  /** Throws once the caller has gone. */
  progress(stage: string, done: number, total: number): void;
}

export type Counts = Record<string, number>;

export type Importer = (
  services: Services,
  bytes: Bytes,
  run: ImportRun,
) => Promise<{ counts: Counts; ignoredColumns: string[] }>;

const IMPORT_LOCK = 7_064_070;
const PROGRESS_EVERY_MS = 1000;

/** One import at a time, all or nothing, and nothing for a caller who has gone. */
export const transact = (db: Db, run: ImportRun, work: (tx: Db) => Promise<void>): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK})`);
    await work(tx);
    run.signal.throwIfAborted();
  });

async function* limited(body: Readable): AsyncGenerator<Buffer> {
  let size = 0;
  // A destroyed request could not be told why its file was refused.
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > MAX_IMPORT_BYTES) throw new ApiError('too-large', 'the file is too large: split it');
    yield chunk;
  }
}

/** A route's handler: it refuses a faulty file outright, and otherwise streams `ImportEvent`s. */
export const importHandler =
  (services: Services, importer: Importer) =>
  async (
    { request, query }: Call<typeof operatorRoutes.importLines | typeof operatorRoutes.importShops>,
    reply: FastifyReply,
  ): Promise<void> => {
    const response = reply.raw;
    const caller = new AbortController();
    const { signal } = caller;
    response.once('close', () => caller.abort(new ApiError('invalid', 'the caller has gone')));

    function send(event: ImportEvent): void {
      if (!response.headersSent) {
        reply.hijack().raw.writeHead(200, { 'content-type': 'application/x-ndjson' });
      }
      response.write(`${JSON.stringify(event)}\n`);
    }

    let reportedAt = -Infinity;
    function progress(stage: string, done: number, total: number): void {
      signal.throwIfAborted();
      if (done < total && performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
      reportedAt = performance.now();
      send({ stage, done, total });
    }

    try {
      send(await importer(services, limited(request.raw), { ...query, signal, progress }));
    } catch (error) {
      request.raw.resume();
      if (!response.headersSent) throw signal.reason ?? error;
      send({ error: explainError(error, request) });
    }
    response.end();
  };
