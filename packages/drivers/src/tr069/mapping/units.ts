import { ifPossible, type RadioBand } from '@modem/core';
import { child, childNames, number, possible, reader, toQuantity, type Branch } from '../tree';

export const band = reader((value): RadioBand | null => {
  const match = /^(2[._]?4|5|6)(?:\.\d)? ?(?:G|GHz)?$/i.exec(`${value}`.trim());
  if (!match) return null;
  return match[1] === '5' || match[1] === '6' ? match[1] : '2.4';
});

/** Anything outside this range is a level, a percentage or "no reading". */
export const dbm = possible('rssiDbm');

/** EasyMesh tables give RCPI, though some vendors put dBm in them. */
export const rcpiAsDbm = reader((value) => {
  const level = toQuantity(value);
  return level ? ifPossible('rssiDbm', level < 0 ? level : level / 2 - 110) : null;
});

/** Vendors' leaves for a station's signal differ only in prefix and spelling. */
export const SIGNAL_NAME = /(rssi|signalstrength)$/i;

export function stationDbm(station: Branch): number | null {
  return (
    dbm(station, 'SignalStrength') ??
    dbm(station, ...childNames(station.node).filter((name) => SIGNAL_NAME.test(name)))
  );
}

/**
 * The standard's rates are kbit/s and start at 1000, but many modems give Mbit/s. Under 5500 the
 * only real rates in kbit/s are 802.11b's 1000 and 2000.
 */
export const wifiKbps = reader((value) => {
  const rate = toQuantity(value);
  if (rate === null || rate <= 0) return null;
  return rate >= 5500 || rate === 1000 || rate === 2000 ? rate : rate * 1000;
});

export interface Counters {
  rxBytes: number | null;
  txBytes: number | null;
  counterBits: 32 | 64 | null;
}
export const NO_COUNTERS: Counters = { rxBytes: null, txBytes: null, counterBits: null };

/** The leaves that count what was downloaded, and what was uploaded. */
export type CounterLeaves = readonly [download: string, upload: string];

const BITS_BY_TYPE = new Map<unknown, 32 | 64>([
  ['xsd:unsignedInt', 32],
  ['xsd:int', 32],
  ['xsd:unsignedLong', 64],
  ['xsd:long', 64],
]);

/** The first pair that is filled in. Modems leave counters that they do not keep at 0. */
export function counters(
  branch: Branch | undefined,
  pairs: readonly CounterLeaves[],
): Counters | null {
  for (const [download, upload] of pairs) {
    const rxBytes = number(branch, download);
    const txBytes = number(branch, upload);
    if (!rxBytes && !txBytes) continue;
    const wide = Math.max(rxBytes ?? 0, txBytes ?? 0) >= 2 ** 32;
    const declared = BITS_BY_TYPE.get(child(branch, download)?.node._type) ?? null;
    return { rxBytes, txBytes, counterBits: wide ? 64 : declared };
  }
  return null;
}
