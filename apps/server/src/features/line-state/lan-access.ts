import { partObservedMs, STALE_AFTER_MS, type LanAccess } from '@modem/core';
import type { Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { readLineState } from './states';

export async function readLanAccess(
  { db, secrets, clock }: Services,
  line: LineRecord,
  callerAddress: string,
): Promise<LanAccess> {
  const { reading } = await readLineState(db, line.id);
  const reported = reading.modem?.serial ?? null;
  const macs = [reading.modem?.mac, ...(reading.networks ?? []).map(({ bssid }) => bssid)];
  // An address that the line had long ago may be a neighbour's by now.
  const isRecent = clock.now() - (partObservedMs(reading, 'line') ?? 0) < STALE_AFTER_MS;
  return {
    url: line.lanUrl,
    driver: line.lanDriver,
    credential:
      line.sealedLanPassword === null
        ? null
        : { username: line.lanUsername, password: secrets.open(line.sealedLanPassword) },
    // With no ACS the reading is a phone's, and the operator's record is the better witness.
    serial: (line.acsId && reported) || (line.modemSerial ?? reported),
    macs: [...new Set(macs.filter((mac) => typeof mac === 'string'))],
    callerAtHome: isRecent && callerAddress.replace(/^::ffff:/, '') === reading.line?.wanAddress,
  };
}
