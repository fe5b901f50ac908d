import { type Shop, SHOP_RESULT_LIMIT } from '@modem/core';
import { and, desc, getTableColumns, like, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../../platform';
import { shops } from './schema';

const ROWS_PER_INSERT = 1000;

/** Lower-case letters and digits with no accents, so none of them is a LIKE wildcard. */
const plainWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];

const spaced = (words: string[]): string => ` ${words.join(' ')}`;

/** Adds the shops, replacing any that has the same id. */
export async function saveShops(db: Db, list: Shop[]): Promise<void> {
  const rows = list.map((shop) => ({
    ...shop,
    searchText: spaced(plainWords([shop.city, shop.postcode, shop.address, shop.name].join(' '))),
  }));
  const set = Object.fromEntries(
    Object.keys(getTableColumns(shops)).map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insert(shops)
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoUpdate({ target: shops.id, set });
  }
}

/** Each word of the query must start a word of the shop. Shops in the town of that name lead. */
export function searchShops(db: Db, query: string): Promise<Shop[]> {
  const words = plainWords(query);
  return db
    .select()
    .from(shops)
    .where(and(...words.map((word) => like(shops.searchText, `% ${word}%`))))
    .orderBy(desc(like(shops.searchText, `${spaced(words)}%`)), shops.searchText)
    .limit(SHOP_RESULT_LIMIT);
}
