import { accountRoutes, lineRoutes } from '@modem/core';
import { eq } from 'drizzle-orm';
import type { Feature } from '../../platform';
import { readLanAccess } from './lan-access';
import { isManaged, linesOf, toLine } from './records';
import { lineWakes } from './schema';
import { createSnapshotReader } from './snapshots';
import { createWake, URGENCIES } from './wake';

export const linesFeature: Feature = (api, services) => {
  const { db, clock, onModemReplaced } = services;
  const readSnapshot = createSnapshotReader(services);
  const wake = createWake(services);

  api.handle(accountRoutes.lines, async ({ caller }) =>
    (await linesOf(db, caller.accountId)).map((line) => toLine(services, line)),
  );

  api.handle(accountRoutes.lanAccess, ({ line, request }) =>
    readLanAccess(services, line, request.ip),
  );

  api.handle(lineRoutes.snapshot, async ({ line, query: { wake: urgency } }) => {
    const { body, observedMs } = await readSnapshot(line.id);
    if (urgency === 'never' || !isManaged(services, line)) return body;
    if (urgency === 'watch' && clock.now() - (observedMs ?? 0) < URGENCIES.watch.gapMs) return body;

    const woken = wake(line, urgency);
    // A watcher waits only when there is nothing at all to show.
    if (urgency === 'watch' && observedMs !== null) return body;
    await woken;
    return (await readSnapshot(line.id)).body;
  });

  onModemReplaced.push((tx, lineId) => tx.delete(lineWakes).where(eq(lineWakes.lineId, lineId)));
};
