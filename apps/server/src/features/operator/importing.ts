import { ApiError, MAX_IMPORT_BYTES, type ImportEvent, type operatorRoutes } from '@modem/core';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Call, Db } from '../../platform';
import { explainError } from '../../platform/http/errors';

export interface ImportRun {
  dryRun: boolean;
  progress(stage: string, done: number, total: number): void;
}

export type Counts = Record<string, number>;

/** A file that has been read and found sound in itself. */
export interface PreparedImport {
  ignoredColumns: string[];
  apply(run: ImportRun): Promise<Counts>;
}

const IMPORT_LOCK = 7_064_070;
export const BATCH_ROWS = 1000;
const PROGRESS_EVERY_MS = 1000;

/** One import at a time, all or nothing. A dry run does the same work and rolls it back. */
export async function transact<Result>(
  db: Db,
  { dryRun }: ImportRun,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  let result!: Result;
  try {
    await db.transaction(async (tx) => {
      await tx.execute(sql`select pg_advisory_xact_lock(${IMPORT_LOCK})`);
      result = await work(tx);
      if (dryRun) tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return result;
}

async function readBody(stream: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > MAX_IMPORT_BYTES) throw new ApiError('too-large', 'the file is too large: split it');
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** A route's handler: it refuses a faulty file outright, and otherwise streams `ImportEvent`s. */
export const importHandler =
  (prepare: (bytes: Uint8Array) => Promise<PreparedImport>) =>
  async (
    { request, query }: Call<typeof operatorRoutes.importLines | typeof operatorRoutes.importShops>,
    reply: FastifyReply,
  ): Promise<void> => {
    const { ignoredColumns, apply } = await prepare(await readBody(request.raw));
    const response = reply.hijack().raw.writeHead(200, { 'content-type': 'application/x-ndjson' });
    response.flushHeaders();
    const send = (event: ImportEvent): void => void response.write(`${JSON.stringify(event)}\n`);

    let reportedAt = performance.now();
    function progress(stage: string, done: number, total: number): void {
      if (done < total && performance.now() - reportedAt < PROGRESS_EVERY_MS) return;
      reportedAt = performance.now();
      send({ stage, done, total });
    }

    try {
      send({ counts: await apply({ dryRun: query.dryRun, progress }), ignoredColumns });
    } catch (error) {
      send({ error: explainError(error, request) });
    }
    response.end();
  };
