import type { LineReading } from '@modem/core';
import { number, positive, possible, type Branch } from '../tree';

/** Each figure's leaves: TR-181's on the line or its channel, then TR-098's. */
const LEAVES = {
  downKbps: ['DownstreamCurrRate'],
  upKbps: ['UpstreamCurrRate'],
  attainableDownKbps: ['DownstreamMaxBitRate', 'DownstreamMaxRate'],
  attainableUpKbps: ['UpstreamMaxBitRate', 'UpstreamMaxRate'],
  snrDownDb: ['DownstreamNoiseMargin'],
  snrUpDb: ['UpstreamNoiseMargin'],
  attenuationDownDb: ['DownstreamAttenuation'],
  attenuationUpDb: ['UpstreamAttenuation'],
  crcErrors: ['Stats.Total.XTURCRCErrors', 'Stats.Total.CRCErrors'],
  resyncs: ['Stats.Total.LinkRetrain'],
  linkUptimeS: ['Stats.ShowtimeStart', 'ShowtimeStart', 'LastChange'],
};
export const DSL_LEAVES = Object.values(LEAVES).flat();

const total = possible('crcErrors');

const tenths = (value: number | null): number | null => (value === null ? null : value / 10);

/** No copper line reaches 3 Gbit/s, so a larger figure is in bit/s. */
function kbps(branch: Branch | undefined, leaves: string[]): number | null {
  const rate = positive(branch, ...leaves);
  return rate !== null && rate > 3_000_000 ? Math.round(rate / 1000) : rate;
}

/** Out of sync, modems report zeros or the last session's figures, so only the totals are kept. */
export function readDsl(
  line: Branch,
  channel: Branch | undefined,
  state: LineReading['state'],
): Partial<LineReading> {
  const totals = {
    crcErrors: total(channel, ...LEAVES.crcErrors),
    resyncs: total(line, ...LEAVES.resyncs),
  };
  if (state === 'down' || state === 'training') return totals;
  const snrDown = number(line, ...LEAVES.snrDownDb);
  const snrUp = number(line, ...LEAVES.snrUpDb);
  const marginsFilled = snrDown !== 0 || snrUp !== 0;
  return {
    ...totals,
    downKbps: kbps(channel, LEAVES.downKbps),
    upKbps: kbps(channel, LEAVES.upKbps),
    attainableDownKbps: kbps(line, LEAVES.attainableDownKbps),
    attainableUpKbps: kbps(line, LEAVES.attainableUpKbps),
    snrDownDb: marginsFilled ? tenths(snrDown) : null,
    snrUpDb: marginsFilled ? tenths(snrUp) : null,
    attenuationDownDb: tenths(number(line, ...LEAVES.attenuationDownDb)),
    attenuationUpDb: tenths(number(line, ...LEAVES.attenuationUpDb)),
    linkUptimeS: positive(line, ...LEAVES.linkUptimeS),
  };
}
