import { foldForSearch, type Shop, SHOP_RESULT_LIMIT } from '@modem/core';
import { and, desc, like } from 'drizzle-orm';
import type { Db } from '../../platform';
import { upsertRows } from '../../platform/database/bulk';
import { shops } from './schema';

/** Lower-case letters and digits with no accents, so none of them is a LIKE wildcard. */
const plainWords = (text: string): string[] => foldForSearch(text).match(/[\p{L}\p{N}]+/gu) ?? [];

const spaced = (words: string[]): string => ` ${words.join(' ')}`;

/** Adds the shops, replacing any that has the same id. */
export async function saveShops(db: Db, list: Shop[]): Promise<void> {
  const rows = list.map((shop) => ({
    ...shop,
    searchText: spaced(plainWords([shop.city, shop.postcode, shop.address, shop.name].join(' '))),
  }));
  await upsertRows(db, shops, rows);
}

/** Each word of the query must start a word of the shop. A town's name finds that town alone. */
export async function searchShops(db: Db, query: string): Promise<Shop[]> {
  const words = plainWords(query);
  const found = await db
    .select()
    .from(shops)
    .where(and(...words.map((word) => like(shops.searchText, `% ${word}%`))))
    .orderBy(desc(like(shops.searchText, `${spaced(words)}%`)), shops.searchText)
    .limit(SHOP_RESULT_LIMIT);
  const inTown = found.filter(({ city }) => spaced(plainWords(city)) === spaced(words));
  return inTown.length > 0 ? inTown : found;
}
