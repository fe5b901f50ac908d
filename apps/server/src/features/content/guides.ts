import { BUILT_IN_GUIDES, type Guide } from '@modem/core';
import type { Db } from '../../platform';
import { publishedGuides } from './schema';

/** The built-in guides, as the operator has replaced, withdrawn and added to them. */
export async function listGuides(db: Db): Promise<Guide[]> {
  const byId = new Map<string, Guide | null>(BUILT_IN_GUIDES.map((guide) => [guide.id, guide]));
  const published = await db.select().from(publishedGuides).orderBy(publishedGuides.id);
  for (const { id, guide } of published) byId.set(id, guide);
  return [...byId.values()].filter((guide) => guide !== null);
}

/** Null withdraws the guide. */
export async function saveGuide(db: Db, id: string, guide: Guide | null): Promise<void> {
  await db
    .insert(publishedGuides)
    .values({ id, guide })
    .onConflictDoUpdate({ target: publishedGuides.id, set: { guide } });
}
