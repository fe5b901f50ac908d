import { advanceLedger, openLedger, type DeviceLedger, type DeviceSample } from '@modem/core';
import type { Db } from '../../platform';
import { readLedger, readLedgers, writeLedgers } from './ledgers';

interface BusyDevice {
  mac: string;
  downBytesPerS: number;
  upBytesPerS: number;
}

const BUSIEST_COUNT = 3;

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
  return new Map(changes.map(({ lineId, ledger }) => [lineId, busiestDevices(ledger)]));
}

/** Another modem's counters and link rates say nothing of this one's. The history stays. */
export async function forgetCounters(tx: Db, lineId: string): Promise<void> {
  const ledger = await readLedger(tx, lineId);
  if (!ledger) return;
  for (const track of Object.values(ledger.tracks)) {
    Object.assign(track, { base: null, rate: null, online: false, bestLinkKbps: {} });
  }
  await writeLedgers(tx, [{ lineId, ledger, periods: [], events: [] }]);
}
