import { createReadStream } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import {
  importEventSchema,
  MAX_IMPORT_BYTES,
  operatorRoutes,
  type ImportOptions,
} from '@modem/core';
import { readAnswer } from '../platform/http/client';
import { withOperatorApi, type DataFlags } from './operator-api';

const ROUTES = { lines: operatorRoutes.importLines, shops: operatorRoutes.importShops };

export async function importFile(
  what: keyof typeof ROUTES,
  file: string,
  flags: DataFlags & Partial<ImportOptions>,
): Promise<void> {
  const stats = await stat(file);
  if (stats.isDirectory()) throw new Error(`${file} is a folder`);
  await access(file, constants.R_OK);
  if (stats.size > MAX_IMPORT_BYTES) {
    throw new Error(`${file} is over ${MAX_IMPORT_BYTES / 2 ** 20} MB: split it`);
  }
  const { dryRun = false, allowNewOwners = false, allowRemovals = false } = flags;
  const query = { dryRun, allowNewOwners, allowRemovals };

  await withOperatorApi(flags, async (request) => {
    const response = await request(ROUTES[what], { query, body: createReadStream(file) });
    await readAnswer(ROUTES[what], response);
    for await (const line of createInterface(Readable.fromWeb(response.body!))) {
      const event = importEventSchema.parse(JSON.parse(line));
      if ('error' in event) throw new Error(event.error.message);
      if ('stage' in event) {
        console.error(`${event.stage}: ${event.done} of ${event.total}`);
        continue;
      }
      if (event.ignoredColumns.length) {
        console.error(`Unknown columns were ignored: ${event.ignoredColumns.join(', ')}`);
      }
      for (const [name, count] of Object.entries(event.counts)) console.log(`${name}: ${count}`);
      if (dryRun) console.log('This was a dry run: nothing has changed.');
      return;
    }
    throw new Error('the server stopped before the import ended: run it again');
  });
}
