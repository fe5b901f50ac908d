import { foldForSearch, type Shop, SHOP_RESULT_LIMIT } from '@modem/core';
import { and, desc, like, or, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform';
import { upsertRows } from '../../platform/database/bulk';
import { localName, readingsOf, withoutCountry } from './places';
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

const hasWordStarting = (word: string): SQL => like(shops.searchText, `% ${word}%`);

const findByWords = (db: Db, words: string[]): Promise<Shop[]> =>
  db
    .select()
    .from(shops)
    .where(and(...words.map((word) => or(...readingsOf(word).map(hasWordStarting)))))
    .orderBy(desc(like(shops.searchText, `${spaced(words.map(localName))}%`)), shops.searchText)
    .limit(SHOP_RESULT_LIMIT);

/** Each word of the query must start a word of the shop. A town's name finds that town alone. */
export async function searchShops(db: Db, query: string): Promise<Shop[]> {
  const words = plainWords(query);
  const place = withoutCountry(words);
  const found = await findByWords(db, place);
  const town = spaced(place.map(localName));
  const inTown = found.filter(({ city }) => spaced(plainWords(city).map(localName)) === town);
  if (inTown.length > 0) return inTown;
  // The country's name may be a street's, as in Corso Italia.
  const inStreet = place.length < words.length ? await findByWords(db, words) : [];
  return inStreet.length > 0 ? inStreet : found;
}
