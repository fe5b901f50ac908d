import zoneAt from '@photostructure/tz-lookup';
import { ApiError, shopSchema } from '@modem/core';
import { z } from 'zod';
import { isAnyOf } from '../../../platform/database/bulk';
import { shops } from '../../content/schema';
import { saveShops } from '../../content/shops';
import type { Bytes } from './csv';
import { FORMAT_AS_TEXT, isMangled } from './damage';
import { Problems } from './problems';
import { transact, type Importer } from './run';
import { readSheet, type Row, type Sheet } from './sheet';
import { hasLostZero } from '../../../platform/telephone';

/** No coordinate reaches a thousand, so a comma in one can only be a decimal mark. */
const degrees = (limit: number): z.ZodType<number> => {
  const expected = `must be degrees from -${limit} to ${limit}, such as 45.4642`;
  return z
    .string()
    .regex(/^[+-]?\d+([.,]\d+)?$/, expected)
    .transform((text) => Number(text.replace(',', '.')))
    .refine((value) => Math.abs(value) <= limit, expected);
};

const COLUMNS = {
  ...shopSchema.shape,
  phone: shopSchema.shape.phone.optional(),
  hours: shopSchema.shape.hours.optional(),
  latitude: degrees(90),
  longitude: degrees(180),
};

const SHORTEST_POSTCODE = 4;
const NAMED_REMOVALS = 20;
const digitsIn = (postcode: string): number => (/^\d+$/.test(postcode) ? postcode.length : 0);

async function readShops(
  bytes: Bytes,
): Promise<Sheet<Row<typeof COLUMNS>> & { rowsById: Map<string, number>; postcodeDigits: number }> {
  const rowsById = new Map<string, number>();
  let postcodeDigits = SHORTEST_POSTCODE;
  const sheet = await readSheet(bytes, COLUMNS, (shop, problems) => {
    const { row, id, phone, postcode, latitude, longitude } = shop;
    if (rowsById.has(id)) problems.add(row, 'id', `repeats row ${rowsById.get(id)}`);
    else rowsById.set(id, row);
    if (phone && hasLostZero(phone, zoneAt(latitude, longitude))) {
      problems.add(row, 'phone', `has lost its leading zero: ${FORMAT_AS_TEXT}`);
    }
    postcodeDigits = Math.max(postcodeDigits, digitsIn(postcode));
    return shop;
  });
  return { ...sheet, rowsById, postcodeDigits };
}

function refuseRemovals(ids: string[]): never {
  const named = ids.slice(0, NAMED_REMOVALS).join(', ') + (ids.length > NAMED_REMOVALS ? '…' : '');
  const loss = `the file lacks ${ids.length} of the shops, which would be removed: ${named}`;
  throw new ApiError(
    'invalid',
    `nothing was imported\n${loss}\nif that is meant, add --allow-removals`,
  );
}

/** The file is the whole list. */
export const importShops: Importer = async ({ db }, bytes, run) => {
  const { batches, ignoredColumns, rowsById, postcodeDigits } = await readShops(bytes);
  const stored = await db.select({ id: shops.id, postcode: shops.postcode }).from(shops);
  const postcodes = new Map(stored.map(({ id, postcode }) => [id, postcode]));

  const problems = new Problems();
  for (const batch of batches()) {
    for (const { row, id, postcode } of batch) {
      const isShort = digitsIn(postcode) > 0 && digitsIn(postcode) < postcodeDigits;
      if (isShort || isMangled(postcode, postcodes.get(id) ?? null)) {
        problems.add(row, 'postcode', `is short, as if it had lost its zeros: ${FORMAT_AS_TEXT}`);
      }
    }
  }
  problems.refuse();
  const removed = [...postcodes.keys()].filter((id) => !rowsById.has(id)).sort();
  if (removed.length && !run.allowRemovals) refuseRemovals(removed);

  if (!run.dryRun) {
    await transact(db, run, async (tx) => {
      await tx.delete(shops).where(isAnyOf(shops.id, removed));
      let done = 0;
      for (const batch of batches()) {
        await saveShops(
          tx,
          batch.map(({ row, ...shop }) => ({ phone: null, hours: null, ...shop })),
        );
        run.progress('shops', (done += batch.length), rowsById.size);
      }
    });
  }
  const kept = stored.length - removed.length;
  return {
    ignoredColumns,
    counts: {
      'shops added': rowsById.size - kept,
      'shops kept': kept,
      'shops removed': removed.length,
    },
  };
};
