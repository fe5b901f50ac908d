import { deviceRoutes, MINUTE, toDeviceRecords, toInstant } from '@modem/core';
import { SerialisedJson, type Services } from '../../platform';
import { createStateCache } from '../line-state/state-cache';
import { listLabels } from './labels';
import { readLedger } from './ledgers';
import { makerOf } from './makers';
import { listRooms } from './rooms';

/** Rates go stale and days end with no new reading. */
const REBUILD_AFTER_MS = MINUTE;

/** Phones ask more often than modems report, and a ledger changes only with its line's state. */
export function createDirectoryReader(
  services: Services,
): (lineId: string) => Promise<SerialisedJson> {
  const { db, clock } = services;
  const cached = createStateCache<SerialisedJson>(services, {
    maxAgeMs: REBUILD_AFTER_MS,
    bytesOf: ({ json }) => json.length,
  });

  return async (lineId) => {
    const [labels, rooms] = await Promise.all([listLabels(db, lineId), listRooms(db, lineId)]);
    async function build(): Promise<SerialisedJson> {
      const ledger = await readLedger(db, lineId);
      const devices = toDeviceRecords(ledger, labels, makerOf, clock.now());
      const sampledAt = ledger && toInstant(ledger.at);
      return new SerialisedJson(
        deviceRoutes.directory.response.parse({ sampledAt, devices, rooms }),
      );
    }
    return cached(lineId, build, JSON.stringify([labels, rooms]));
  };
}
