import { ApiError, lineSchema, type Line } from '@modem/core';
import type { RemoteDriver } from '@modem/drivers/tr069';
import { eq } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';

export async function findLine(db: Db, id: string): Promise<LineRecord | null> {
  const [line] = await db.select().from(lines).where(eq(lines.id, id));
  return line ?? null;
}

export const linesOf = (db: Db, accountId: string): Promise<LineRecord[]> =>
  db.select().from(lines).where(eq(lines.accountId, accountId)).orderBy(lines.number);

export const isManaged = ({ acs }: Services, { acsId }: Pick<LineRecord, 'acsId'>): boolean =>
  acs !== null && acsId !== null;

/** The line as its owner sees it. */
export function toLine(services: Services, record: LineRecord): Line {
  const featuresOff = services.settings.FEATURES_OFF;
  return lineSchema.parse({ ...record, managed: isManaged(services, record), featuresOff });
}

/** The way to a line's modem through the ACS. Refuses a line that has none. */
export function remoteDriver(
  { acs }: Services,
  { acsId }: Pick<LineRecord, 'acsId'>,
): RemoteDriver {
  if (acs && acsId) return acs.driver(acsId);
  throw new ApiError('unsupported', 'no ACS manages this modem', { reason: 'unmanaged' });
}
