import { readableHostName } from '@modem/core';
import { inArray, sql } from 'drizzle-orm';
import type { Services } from '../../platform';
import { makerOf } from './makers';
import { deviceLabels, deviceStrangers } from './schema';

const BATCH = 500;

/** Sends each line one push for the devices that have joined it for the first time. */
export async function announceStrangers({ db, push }: Services): Promise<void> {
  const { lineId, mac, name } = deviceStrangers;
  const deliveries = await db.transaction(async (tx) => {
    const strangers = await tx
      .delete(deviceStrangers)
      .where(inArray(lineId, tx.select({ lineId }).from(deviceStrangers).limit(BATCH)))
      .returning({
        lineId,
        mac,
        name,
        // A device that was named long ago is no stranger, though the ledger has forgotten it.
        labelled: sql<boolean>`exists (select from ${deviceLabels} as label
          where label.line_id = device_strangers.line_id and label.mac = device_strangers.mac)`,
      });
    const staged: (() => void)[] = [];
    const unknown = strangers.filter(({ labelled }) => !labelled);
    for (const id of new Set(unknown.map((stranger) => stranger.lineId))) {
      const own = unknown.filter((stranger) => stranger.lineId === id);
      const first = own[0]!;
      const data = {
        count: String(own.length),
        mac: first.mac,
        name: readableHostName(first.name) ?? makerOf(first.mac) ?? first.mac.toUpperCase(),
      };
      staged.push(await push.stage(tx, id, { kind: 'device', data }));
    }
    return staged;
  });
  for (const deliver of deliveries) deliver();
}
