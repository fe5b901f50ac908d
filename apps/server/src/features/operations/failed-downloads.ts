// GenieACS orders a failed download again by itself, so a modem would be flashed unannounced after
// its update was reported as failed. The failure can also come long after the operation has ended.
import { orNull } from '@modem/core';
import type { AcsClient } from '@modem/drivers/tr069';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../platform';
import { lines } from '../../platform/customers/schema';
import { isRunning } from './records';
import { operations } from './schema';

export async function dropFailedDownloads(db: Db, acs: AcsClient): Promise<void> {
  // While the ACS is away they stay on it, for a later sweep.
  for (const acsId of (await orNull(acs.findFailedDownloads())) ?? []) {
    const running = await db
      .select({ operation: operations.operation })
      .from(operations)
      .innerJoin(lines, eq(lines.id, operations.lineId))
      .where(and(isRunning, eq(operations.route, 'remote'), eq(lines.acsId, acsId)));
    // An update that is still running has yet to learn of the failure.
    if (running.some(({ operation }) => operation.request.kind === 'firmware')) continue;
    await orNull(acs.driver(acsId).dropFailedDownloads());
  }
}
