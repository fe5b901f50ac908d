import { ApiError, type ModemDetails } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Db, Services } from '../../platform';
import { lines, type LineRecord } from '../../platform/customers/schema';

type ModemColumns = Pick<
  LineRecord,
  Exclude<keyof ModemDetails, 'lanPassword'> | 'sealedLanPassword'
>;

export function toModemColumns({ secrets }: Services, modem: ModemDetails): ModemColumns {
  const { acsId, modemSerial, lanUrl, lanDriver, lanUsername, lanPassword } = modem;
  const sealedLanPassword = lanPassword && secrets.seal(lanPassword);
  return { acsId, modemSerial, lanUrl, lanDriver, lanUsername, sealedLanPassword };
}

/** Has each feature drop what it knew of the line's old modem. */
export async function forgetModem(services: Services, tx: Db, lineId: string): Promise<void> {
  // Waits for whoever holds the line, and keeps the next out.
  await tx.select({ id: lines.id }).from(lines).where(eq(lines.id, lineId)).for('update');
  for (const hook of services.onModemReplaced) await hook(tx, lineId);
}

export async function replaceModem(
  services: Services,
  lineId: string,
  modem: ModemDetails,
): Promise<void> {
  await services.db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(lines)
      .set({ ...toModemColumns(services, modem), modemSince: new Date(services.clock.now()) })
      .where(eq(lines.id, lineId));
    if (!rowCount) throw new ApiError('not-found', 'no such line');
    await forgetModem(services, tx, lineId);
  });
}
