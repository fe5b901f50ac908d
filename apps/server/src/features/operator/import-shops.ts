import { batchesOf, shopSchema } from '@modem/core';
import { not } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../../platform';
import { isAnyOf } from '../../platform/database/bulk';
import { shops } from '../content/schema';
import { saveShops } from '../content/shops';
import { readTable, refuseProblems, repeats } from './csv';
import { BATCH_ROWS, transact, type PreparedImport } from './importing';

/** No coordinate reaches a thousand, so a comma in one can only be a decimal mark. */
const degrees = (limit: number): z.ZodType<number> => {
  const expected = `must be degrees from -${limit} to ${limit}, such as 45.4642`;
  return z
    .string()
    .regex(/^[+-]?\d+([.,]\d+)?$/, expected)
    .transform((text) => Number(text.replace(',', '.')))
    .refine((value) => Math.abs(value) <= limit, expected);
};

const { phone, hours } = shopSchema.shape;
const COLUMNS = {
  ...shopSchema.shape,
  phone: phone.optional(),
  hours: hours.optional(),
  latitude: degrees(90),
  longitude: degrees(180),
};

/** The file is the whole list: shops that it lacks are removed. */
export async function prepareShopImport(db: Db, bytes: Uint8Array): Promise<PreparedImport> {
  const { rows, ignoredColumns } = await readTable(bytes, COLUMNS);
  refuseProblems(repeats(rows, 'id'));
  const list = rows.map(({ row, ...shop }) => ({ phone: null, hours: null, ...shop }));

  return {
    ignoredColumns,
    apply: (run) =>
      transact(db, run, async (tx) => {
        const ids = list.map(({ id }) => id);
        const { rowCount } = await tx.delete(shops).where(not(isAnyOf(shops.id, ids)));
        const kept = await tx.$count(shops);
        let done = 0;
        for (const batch of batchesOf(list, BATCH_ROWS)) {
          await saveShops(tx, batch);
          run.progress('shops', (done += batch.length), list.length);
        }
        return { 'shops added': done - kept, 'shops kept': kept, 'shops removed': rowCount ?? 0 };
      }),
  };
}
