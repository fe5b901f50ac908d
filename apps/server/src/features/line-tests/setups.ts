import { lineTestRoutes, testSetupSchema, type TestSetup } from '@modem/core';
import { desc, inArray } from 'drizzle-orm';
import type { Db, Feature } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { testSetups } from './schema';

const ANY_AREA = '';

export async function findTestSetup(db: Db, { area }: LineRecord): Promise<TestSetup> {
  const [row] = await db
    .select()
    .from(testSetups)
    .where(inArray(testSetups.area, [area ?? ANY_AREA, ANY_AREA]))
    .orderBy(desc(testSetups.area));
  return row?.setup ?? testSetupSchema.parse({});
}

export const serveSetups: Feature = (api, { db }) => {
  api.handle(lineTestRoutes.setup, ({ line }) => findTestSetup(db, line));

  api.handle(lineTestRoutes.replaceSetups, ({ body }) =>
    db.transaction(async (tx) => {
      await tx.delete(testSetups);
      const rows = body.map(({ area, ...setup }) => ({ area: area ?? ANY_AREA, setup }));
      if (rows.length) await tx.insert(testSetups).values(rows);
    }),
  );
};
