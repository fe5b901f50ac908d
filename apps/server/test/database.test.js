import { like, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deleteInBatches } from '../src/platform/database/bulk';
import { openPostgres } from '../src/platform/database/database';
import { isDatabaseAway, isUniqueViolation } from '../src/platform/database/errors';
import { keyChecks } from '../src/platform/schema';
import { createSecrets } from '../src/platform/secrets';
import { openTestDatabase, POSTGRES_URL } from './support/database';

let database;
beforeAll(async () => (database = await openTestDatabase()));
afterAll(() => database.close());

test('simultaneous transactions stay apart, and a failed one leaves nothing behind', async () => {
  const insert = (db, id) => db.insert(keyChecks).values({ id, sealed: '' });
  const outcomes = await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) =>
      database.db.transaction(async (tx) => {
        await insert(tx, `row-${index}`);
        if (index % 2) await insert(tx, `row-${index}`);
      }),
    ),
  );
  expect(outcomes.filter(({ reason }) => isUniqueViolation(reason))).toHaveLength(10);
  expect(await database.db.$count(keyChecks)).toBe(10);
});

test('a deletion of several batches takes every row that it names, and no other', async () => {
  const { db } = database;
  const before = await db.$count(keyChecks);
  await db.execute(sql`
    insert into ${keyChecks} select (case when n % 100 = 0 then 'kept-' else 'old-' end) || n, ''
    from generate_series(1, 25000) n`);
  await deleteInBatches(db, keyChecks, like(keyChecks.id, 'old-%'));
  expect(await db.$count(keyChecks)).toBe(before + 250);
});

test('a prepared query still runs after another has failed', async () => {
  const prepared = database.db.select().from(keyChecks).limit(0).prepare('none');
  expect(await prepared.execute()).toEqual([]);
  await expect(database.db.execute(sql`select 1 / ${0}`)).rejects.toSatisfy(
    (error) => !isDatabaseAway(error),
  );
  expect(await prepared.execute()).toEqual([]);
});

test('megabytes pass both ways unchanged', async () => {
  const text = 'è🙂'.repeat(1_000_000);
  const { rows } = await database.db.execute(sql`select ${text}::text as echo`);
  expect(rows[0].echo === text).toBe(true);
});

test.skipIf(!POSTGRES_URL)(
  'a silent connection is cut, and its place in the pool is freed',
  async () => {
    const { db, close } = openPostgres(POSTGRES_URL, { poolSize: 1, silenceMs: 2000 });
    await expect(db.transaction((tx) => tx.execute('select pg_sleep(30)'))).rejects.toSatisfy(
      isDatabaseAway,
    );
    expect((await db.execute('select 1 as one')).rows).toEqual([{ one: 1 }]);
    await close();
  },
);

test('a sealed value opens only unaltered, and with its own key', () => {
  const secrets = createSecrets('one key');
  const sealed = secrets.seal('pässword');
  expect(secrets.open(sealed)).toBe('pässword');
  expect(secrets.seal('pässword')).not.toBe(sealed);
  expect(() => createSecrets('another key').open(sealed)).toThrow();
  expect(() => secrets.open(sealed.slice(0, -4))).toThrow();
});
