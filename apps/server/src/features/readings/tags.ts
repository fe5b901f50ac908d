// Our presets apply only to modems that carry our tag, and leave the ACS's other devices alone.
import { batchesOf } from '@modem/core';
import { TAG, type AcsClient, type CachedModem } from '@modem/drivers/tr069';
import { eq, notExists } from 'drizzle-orm';
import type { Db } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { taggedModems } from './schema';

const AT_ONCE = 10;

/** Done as modems are collected, so it also reaches one that joins the ACS after its import. */
export async function tagNewModems(db: Db, acs: AcsClient, modems: CachedModem[]): Promise<void> {
  const untagged = modems.filter(({ tags }) => !tags.includes(TAG));
  for (const batch of batchesOf(untagged, AT_ONCE)) {
    await db
      .insert(taggedModems)
      .values(batch.map(({ id }) => ({ acsId: id })))
      .onConflictDoNothing();
    await Promise.all(batch.map(({ id }) => acs.setTagged(id, true)));
  }
}

export async function untagDepartedModems(db: Db, acs: AcsClient): Promise<void> {
  const departed = await db
    .select()
    .from(taggedModems)
    .where(notExists(db.select().from(lines).where(eq(lines.acsId, taggedModems.acsId))));
  for (const { acsId } of departed) {
    await acs.setTagged(acsId, false);
    await db.delete(taggedModems).where(eq(taggedModems.acsId, acsId));
  }
}
