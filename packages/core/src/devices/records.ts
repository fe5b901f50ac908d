import type { PeriodSpan } from '../periods';
import { DAY, toInstant } from '../time';
import type { DeviceLedger } from './ledger';
import type { DeviceLabel, DeviceRate, DeviceRecord, DeviceUsage } from './schemas';
import { tallyOf, tallyUsage } from './tally';
import { DEVICE_GAP_MS, type DeviceTrack } from './track';

/** A label as it is stored, by address. `mergedInto` never names an address that is merged itself. */
export interface StoredDeviceLabel extends DeviceLabel {
  mac: string;
  mergedInto: string | null;
  /** The customer has said that it is no stranger. */
  known: boolean;
}

export const NO_DEVICE_LABEL: DeviceLabel = { name: null, type: null, roomId: null };

const isMetered = (ledger: DeviceLedger, macs: string[]): boolean =>
  macs.some((mac) => ledger.tracks[mac]?.base);

function usageIn(
  ledger: DeviceLedger,
  span: PeriodSpan,
  macs: string[],
  now: number,
): DeviceUsage | null {
  if (!isMetered(ledger, macs)) return null;
  const period = ledger.open[span];
  if (now >= period.end) return { rxBytes: 0, txBytes: 0, atLeast: true };
  const tally = tallyOf(period, macs, true);
  return tallyUsage(now - ledger.at > DEVICE_GAP_MS ? { ...tally, lossy: true } : tally);
}

function jointRate(tracks: DeviceTrack[]): DeviceRate | null {
  const rates = tracks.flatMap((track) => (track.online && track.rate) || []);
  if (rates.length === 0) return null;
  return rates.reduce((a, b) => ({
    downBytesPerS: a.downBytesPerS + b.downBytesPerS,
    upBytesPerS: a.upBytesPerS + b.upBytesPerS,
    atLeast: a.atLeast || b.atLeast,
  }));
}

/** What the first address's label leaves open comes from the others, so a merge stores nothing. */
function jointLabel(labels: DeviceLabel[]): DeviceLabel {
  const first = <Field extends keyof DeviceLabel>(field: Field): DeviceLabel[Field] =>
    (labels.find((label) => label[field] !== null) ?? NO_DEVICE_LABEL)[field];
  return { name: first('name'), type: first('type'), roomId: first('roomId') };
}

/** One record for each device, with merged addresses counted together. */
export function toDeviceRecords(
  ledger: DeviceLedger | null,
  labels: StoredDeviceLabel[],
  makerOf: (mac: string) => string | null,
  now: number,
): DeviceRecord[] {
  const labelByMac = new Map(labels.map((label) => [label.mac, label]));
  const groups = new Map<string, string[]>();
  for (const mac of new Set([...Object.keys(ledger?.tracks ?? {}), ...labelByMac.keys()])) {
    const main = labelByMac.get(mac)?.mergedInto ?? mac;
    if (!groups.has(main)) groups.set(main, []);
    if (mac !== main) groups.get(main)?.push(mac);
  }

  return [...groups].map(([mac, aliases]) => {
    const macs = [mac, ...aliases];
    const tracks = macs.flatMap((address) => ledger?.tracks[address] ?? []);
    const firstSeen = Math.min(...tracks.map((track) => track.firstSeen));
    const lastSeen = Math.max(0, ...tracks.map((track) => track.lastSeen ?? 0));
    const known = ledger !== null && tracks.length > 0;
    return {
      mac,
      aliases,
      label: jointLabel(macs.flatMap((address) => labelByMac.get(address) ?? [])),
      hostName: tracks.find((track) => track.name)?.name ?? null,
      maker: macs.map(makerOf).find(Boolean) ?? null,
      firstSeenAt: known ? toInstant(firstSeen) : null,
      lastSeenAt: lastSeen ? toInstant(lastSeen) : null,
      // Whatever was there when counting began is not news.
      isNew:
        known &&
        firstSeen > Math.max(ledger.startedAt, now - DAY) &&
        !macs.some((address) => labelByMac.get(address)?.known),
      rate: known && now - ledger.at <= DEVICE_GAP_MS ? jointRate(tracks) : null,
      today: ledger && usageIn(ledger, 'day', macs, now),
      month: ledger && usageIn(ledger, 'month', macs, now),
      bestLinkKbps: Object.assign({}, ...tracks.map((track) => track.bestLinkKbps)),
      drops: tracks.flatMap((track) => track.droppedAt).filter((at) => at > now - DAY).length,
    };
  });
}
