import {
  advanceLedger,
  changeLedgersModem,
  openLedger,
  type DeviceLedger,
  type DeviceSample,
} from '@modem/core';
import type { Db } from '../../platform';
import { readLedger, readLedgers, writeLedgers } from './ledgers';
import { deviceStrangers } from './schema';

interface BusyDevice {
  mac: string;
  downBytesPerS: number;
  upBytesPerS: number;
}

const BUSIEST_COUNT = 3;
/** Of one sample. It keeps a batch of lines within one statement. */
const MAX_STRANGERS = 99;

function busiestDevices({ tracks }: DeviceLedger): BusyDevice[] {
  const busy: BusyDevice[] = [];
  for (const [mac, { rate, online }] of Object.entries(tracks)) {
    if (!rate || !online) continue;
    busy.push({ mac, downBytesPerS: rate.downBytesPerS, upBytesPerS: rate.upBytesPerS });
  }
  const total = (device: BusyDevice): number => device.downBytesPerS + device.upBytesPerS;
  return busy.sort((a, b) => total(b) - total(a)).slice(0, BUSIEST_COUNT);
}

/**
 * Adds one sample for each line to its devices' history, and gives each line's busiest devices.
 * The caller's transaction must hold and write each line's state, whose version dates its ledger.
 */
export async function recordDevices(
  tx: Db,
  batch: (DeviceSample & { lineId: string })[],
): Promise<Map<string, BusyDevice[]>> {
  if (batch.length === 0) return new Map();
  const ledgers = await readLedgers(
    tx,
    batch.map(({ lineId }) => lineId),
  );
  const changes = batch.map(({ lineId, ...sample }) => {
    const ledger = ledgers.get(lineId) ?? openLedger(sample);
    return { lineId, ledger, ...advanceLedger(ledger, sample) };
  });
  await writeLedgers(tx, changes);
  const strangers = changes.flatMap(({ lineId, ledger, strangers }) =>
    strangers
      .slice(0, MAX_STRANGERS)
      .map((mac) => ({ lineId, mac, name: ledger.tracks[mac]!.name })),
  );
  if (strangers.length) await tx.insert(deviceStrangers).values(strangers).onConflictDoNothing();
  return new Map(changes.map(({ lineId, ledger }) => [lineId, busiestDevices(ledger)]));
}

export async function forgetCounters(tx: Db, lineId: string): Promise<void> {
  const ledger = await readLedger(tx, lineId);
  if (!ledger) return;
  changeLedgersModem(ledger);
  await writeLedgers(tx, [{ lineId, ledger, periods: [], events: [] }]);
}
