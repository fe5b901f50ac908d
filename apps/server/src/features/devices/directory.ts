import { toDeviceRecords, toInstant, type DeviceDirectory } from '@modem/core';
import type { Db } from '../../platform';
import { listLabels } from './labels';
import { readLedger } from './ledgers';
import { makerOf } from './makers';
import { listRooms } from './rooms';

export async function deviceDirectory(
  db: Db,
  lineId: string,
  now: number,
): Promise<DeviceDirectory> {
  const [ledger, labels, rooms] = await Promise.all([
    readLedger(db, lineId),
    listLabels(db, lineId),
    listRooms(db, lineId),
  ]);
  return {
    sampledAt: ledger && toInstant(ledger.at),
    devices: toDeviceRecords(ledger, labels, makerOf, now),
    rooms,
  };
}
