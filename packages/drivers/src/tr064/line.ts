import { MINUTE, UNKNOWN_LINE, type LineReading } from '@modem/core';
import { ifGiven } from '../shared/failures';
import { toNumber, toText } from '../shared/values';
import type { Box } from './box';
import { lookUp, toDbm, toIpv4, toPositive } from './figures';
import type { Fields } from './soap';
import { readGatewayInfo, WAN } from './traffic';

type Figures = Partial<LineReading>;

/** What the last reading found, and so what the next one tries first. */
interface Habits {
  access: LineReading['access'];
  connection: string;
}

const ACCESS_TYPES: Record<string, LineReading['access']> = {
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
const FALSE_RATES = ['1000000', '4294967295'];

const toAccess = (link: Fields): LineReading['access'] =>
  lookUp(ACCESS_TYPES, toText(link.WANAccessType)?.replace(/^X_AVM-DE_/, ''));

function toScaled(value: unknown, unit: number): number | null {
  const number = toNumber(value);
  return number === null ? null : number / unit;
}

async function readDsl(box: Box): Promise<Figures | null> {
  const dsl = await ifGiven(box.read('WANDSLInterfaceConfig', 'GetInfo'));
  if (!dsl) return null;
  const totals = await ifGiven(box.read('WANDSLInterfaceConfig', 'GetStatisticsTotal'));
  const state = lookUp(LINK_STATES, dsl.Status);
  const counts = { crcErrors: toNumber(totals?.CRCErrors), resyncs: toNumber(totals?.LinkRetrain) };
  // A line that is not in sync shows zeros or its last figures.
  if (state !== 'up') return { state, ...counts };
  return {
    state,
    ...counts,
    downKbps: toPositive(dsl.DownstreamCurrRate),
    upKbps: toPositive(dsl.UpstreamCurrRate),
    attainableDownKbps: toPositive(dsl.DownstreamMaxRate),
    attainableUpKbps: toPositive(dsl.UpstreamMaxRate),
    snrDownDb: toScaled(dsl.DownstreamNoiseMargin, 10),
    snrUpDb: toScaled(dsl.UpstreamNoiseMargin, 10),
    attenuationDownDb: toScaled(dsl.DownstreamAttenuation, 10),
    attenuationUpDb: toScaled(dsl.UpstreamAttenuation, 10),
  };
}

async function readLight(box: Box): Promise<Figures> {
  const fibre = await ifGiven(box.read('X_AVM-DE_WANFiber', 'GetInfo'));
  // Some modules show 0 on a good line.
  return {
    rxPowerDbm: toScaled(fibre?.OpticalSignalLevel, 1000) || null,
    txPowerDbm: toScaled(fibre?.TransmitOpticalLevel, 1000) || null,
  };
}

async function readCell(box: Box): Promise<Figures> {
  const mobile = await ifGiven(box.read('X_AVM-DE_WANMobileConnection', 'GetInfoEx'));
  return { rsrpDbm: toDbm(/-\d+/.exec(mobile?.SignalRSRP0 ?? '')?.[0]) };
}

async function readLinkRates(box: Box, link: Fields): Promise<Figures> {
  const isFalse = (rate: unknown): boolean =>
    toAccess(link) !== 'dsl' && FALSE_RATES.includes(toText(rate) ?? '');
  const [down, up] = [link.Layer1DownstreamMaxBitRate, link.Layer1UpstreamMaxBitRate];
  // A true 1 Mbit/s upload is common, so it is doubted only beside a false download or on fibre.
  const upIsFalse = isFalse(up) && (isFalse(down) || toAccess(link) === 'fibre');
  const wide = isFalse(down) || upIsFalse ? await readGatewayInfo(box, MINUTE) : null;
  return {
    downKbps: toPositive(isFalse(down) ? wide?.X_Layer1DownstreamMaxBitRate64 : down, 1000),
    upKbps: toPositive(upIsFalse ? wide?.X_Layer1UpstreamMaxBitRate64 : up, 1000),
  };
}

/** Boxes list services that do not apply to their line, so the access type chooses. */
async function readLink(box: Box, habits: Habits): Promise<Figures> {
  // While DSL stays in sync its own service says all, which saves a request on every poll.
  let dsl = habits.access === 'dsl' ? await readDsl(box) : null;
  if (dsl?.state === 'up') return { access: 'dsl', ...dsl };

  const link = await box.read(WAN, 'GetCommonLinkProperties');
  const access = toAccess(link);
  habits.access = access;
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

async function readConnection(box: Box, name: string): Promise<Fields | null> {
  return (await ifGiven(box.read(name, 'GetInfo'))) ?? ifGiven(box.read(name, 'GetStatusInfo'));
}

const statusOf = (connection: Fields | null): string | null => {
  const status = toText(connection?.ConnectionStatus);
  return status === 'Unconfigured' ? null : status;
};

/** A box has both kinds of connection and uses one. The one that is connected is it. */
async function readSession(box: Box, habits: Habits): Promise<Fields | null> {
  let best: Fields | null = null;
  for (const name of new Set([habits.connection, 'WANPPPConnection', 'WANIPConnection'])) {
    const connection = await readConnection(box, name);
    if (statusOf(connection)) best ??= connection;
    if (statusOf(connection) !== 'Connected') continue;
    habits.connection = name;
    return connection;
  }
  return (
    best ??
    ifGiven(box.gatewayService('WANIPConnection').then((ip) => box.read(ip, 'GetStatusInfo')))
  );
}

async function readLine(box: Box, habits: Habits): Promise<LineReading> {
  const line = { ...UNKNOWN_LINE, ...(await readLink(box, habits)) };
  const session = await readSession(box, habits);
  const status = statusOf(session);
  if (status !== 'Connected') {
    const isOffline = status !== null || line.state === 'down' || line.state === 'training';
    return { ...line, online: isOffline ? false : null };
  }
  return {
    ...line,
    online: true,
    sessionUptimeS: toNumber(session?.Uptime),
    wanAddress: toIpv4(session?.ExternalIPAddress),
  };
}

export interface LineReader {
  read(): Promise<LineReading>;
  pulse(): Promise<string>;
}

export function createLineReader(box: Box): LineReader {
  const habits: Habits = { access: null, connection: 'WANPPPConnection' };
  let lastUptimeS = 0;
  let redials = 0;

  async function pulse(): Promise<string> {
    await box.describe();
    const session = await readSession(box, habits);
    // A session proves the link under it.
    if (statusOf(session) !== 'Connected') {
      const link = await ifGiven(box.read(WAN, 'GetCommonLinkProperties'));
      return `offline ${toText(link?.PhysicalLinkStatus)}`;
    }
    const uptimeS = toNumber(session?.Uptime) ?? 0;
    if (uptimeS < lastUptimeS) redials++;
    lastUptimeS = uptimeS;
    return `online ${habits.connection} ${redials}`;
  }

  return { read: () => readLine(box, habits), pulse };
}
