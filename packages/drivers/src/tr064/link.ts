// The physical link.
import { MINUTE, type LineReading } from '@modem/core';
import { firstOf, ifGiven } from '../shared/failures';
import { toFlag, toNumber, toText } from '../shared/values';
import type { Box } from './box';
import { readCell } from './cell';
import { lookUp, toPositive, toScaled } from './figures';
import type { Fields } from './soap';
import { readGatewayInfo, WAN } from './traffic';

type Figures = Partial<LineReading>;
type Access = LineReading['access'];

const ACCESS_TYPES: Record<string, Access> = {
  DSL: 'dsl',
  Ethernet: 'ethernet',
  Fiber: 'fibre',
  Cable: 'cable',
  LTE: 'cellular',
  UMTS: 'cellular',
  Mobile: 'cellular',
};
const LINK_STATES: Record<string, LineReading['state']> = {
  Up: 'up',
  Initializing: 'training',
  EstablishingLink: 'training',
  Down: 'down',
  NoSignal: 'down',
  Disabled: 'down',
  Error: 'down',
};
/** What boxes put in the 32-bit link rate when the true one is out of its reach. */
const FALSE_RATES = [1_000_000, 2 ** 32 - 1];
/** On these a speed that the owner typed in can come in kbit/s. No such port is this slow. */
const TYPED_IN: Access[] = ['ethernet', 'fibre'];
const MAX_TYPED_KBPS = 10_000_000;

const DSL = 'WANDSLInterfaceConfig';

const toAccess = (link: Fields): Access =>
  lookUp(ACCESS_TYPES, toText(link.WANAccessType)?.replace(/^X_AVM-DE_/, ''));

const readGatewayLink = async (box: Box, maxAgeMs: number): Promise<Fields> =>
  box.read(await box.gatewayService(WAN), 'GetCommonLinkProperties', { maxAgeMs });

export const readLinkProperties = (box: Box): Promise<Fields> =>
  firstOf(
    () => box.read(WAN, 'GetCommonLinkProperties'),
    () => readGatewayLink(box, 0),
  );

async function readDsl(box: Box): Promise<Figures | null> {
  const dsl = await ifGiven(box.read(DSL, 'GetInfo'));
  if (!dsl) return null;
  const totals = await ifGiven(box.read(DSL, 'GetStatisticsTotal'));
  const state = lookUp(LINK_STATES, dsl.Status);
  const counts = { crcErrors: toNumber(totals?.CRCErrors), resyncs: toNumber(totals?.LinkRetrain) };
  // A line that is not in sync shows zeros or its last figures.
  if (state !== 'up') return { state, ...counts };
  return {
    state,
    ...counts,
    downKbps: toNumber(dsl.DownstreamCurrRate),
    upKbps: toNumber(dsl.UpstreamCurrRate),
    attainableDownKbps: toNumber(dsl.DownstreamMaxRate),
    attainableUpKbps: toNumber(dsl.UpstreamMaxRate),
    snrDownDb: toScaled(dsl.DownstreamNoiseMargin, 10),
    snrUpDb: toScaled(dsl.UpstreamNoiseMargin, 10),
    attenuationDownDb: toScaled(dsl.DownstreamAttenuation, 10),
    attenuationUpDb: toScaled(dsl.UpstreamAttenuation, 10),
  };
}

/** Whether the box has a DSL port that is meant to be in use, and is out of sync. */
export async function isDslDead(box: Box): Promise<boolean> {
  const dsl = await ifGiven(box.read(DSL, 'GetInfo'));
  const state = toText(dsl?.Status) === 'Disabled' ? null : lookUp(LINK_STATES, dsl?.Status);
  return toFlag(dsl?.Enable) === true && state !== null && state !== 'up';
}

async function readLight(box: Box): Promise<Figures> {
  const fibre = await ifGiven(box.read('X_AVM-DE_WANFiber', 'GetInfo'));
  return {
    rxPowerDbm: toScaled(fibre?.OpticalSignalLevel, 1000),
    // Some modules show 0 on a good line.
    txPowerDbm: toScaled(fibre?.TransmitOpticalLevel, 1000) || null,
  };
}

/** Where the TR-064 service's rates are in doubt, the UPnP one has them in bit/s. */
async function readLinkRates(box: Box, link: Fields): Promise<Figures> {
  const access = toAccess(link);
  const isFalse = (rate: number | null): boolean =>
    access !== 'dsl' && FALSE_RATES.includes(rate ?? 0);
  const [down, up] = [link.Layer1DownstreamMaxBitRate, link.Layer1UpstreamMaxBitRate].map((rate) =>
    toPositive(rate),
  ) as [number | null, number | null];
  const typedIn = TYPED_IN.includes(access) && down !== null && down <= MAX_TYPED_KBPS;

  async function fromGateway(way: 'Down' | 'Up'): Promise<number | null> {
    const wide = (await readGatewayInfo(box, MINUTE))?.[`X_Layer1${way}streamMaxBitRate64`];
    if (toPositive(wide)) return toPositive(wide);
    const narrow = await ifGiven(readGatewayLink(box, MINUTE));
    const rate = toPositive(narrow?.[`Layer1${way}streamMaxBitRate`]);
    return isFalse(rate) || (rate ?? 0) < 1_000_000 ? null : rate;
  }

  // A true 1 Mbit/s upload is common, so it is doubted only beside a false download or on fibre.
  const upIsFalse = isFalse(up) && (isFalse(down) || access === 'fibre');
  return {
    downKbps: toScaled(typedIn || isFalse(down) ? await fromGateway('Down') : down, 1000),
    upKbps: toScaled(typedIn || upIsFalse ? await fromGateway('Up') : up, 1000),
  };
}

/** Boxes list services that do not apply to their line, so the access type chooses. */
export async function readLink(box: Box, lastAccess: Access): Promise<Figures> {
  // While DSL stays in sync its own service says all, which saves a request on every poll.
  let dsl = lastAccess === 'dsl' ? await readDsl(box) : null;
  if (dsl?.state === 'up') return { access: 'dsl', ...dsl };

  const link = await readLinkProperties(box);
  const access = toAccess(link);
  dsl = access === 'dsl' ? (dsl ?? (await readDsl(box))) : null;
  if (dsl?.state) return { access, ...dsl };
  const state = lookUp(LINK_STATES, link.PhysicalLinkStatus);
  return {
    access,
    state,
    ...(state === 'up' && (await readLinkRates(box, link))),
    ...(access === 'fibre' && (await readLight(box))),
    ...(access === 'cellular' && (await readCell(box))),
  };
}
