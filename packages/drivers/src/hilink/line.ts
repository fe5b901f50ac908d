// The line: mobile as a rule, but routers can also be online through a port or another Wi-Fi.
import { UNKNOWN_LINE, type LineReading, type LineSetup } from '@modem/core';
import { firstOf, ifGiven } from '../shared/failures';
import { parseBands, toCellSignal, toRadio } from '../shared/signal';
import { toCount, toFlag, toNumber, toText, toWanAddress } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { MAX_AGE_MS } from './endpoints';
import type { Session } from './session';

const [CONNECTING, CONNECTED] = [900, 901];
const NO_SIM = 255;
/** `SimState`, as the modems' own web pages read it. */
const SIM_STATES: Record<number, LineSetup> = {
  [NO_SIM]: 'no-sim',
  256: 'no-sim',
  260: 'sim-locked',
  261: 'sim-locked',
};

/** The status is the data session's. The link is up while the modem is on a network at all. */
function toConnection(status: XmlElement | null): Pick<LineReading, 'state' | 'online'> {
  const code = toNumber(status?.ConnectionStatus);
  if (code === null) return { state: null, online: null };
  if (code === CONNECTING) return { state: 'training', online: false };
  const online = code === CONNECTED;
  return { state: online || toText(status?.ServiceStatus) === '2' ? 'up' : 'down', online };
}

function readRadio(signal: XmlElement): Partial<LineReading> {
  const { rsrp, rsrq, sinr, nrrsrp, nrrsrq, nrsinr } = signal;
  // Any of these may name only the anchor, and a bare number does not say which generation it is.
  const lists = [signal.band, signal.bandInfo, signal.lte_bandinfo];
  const named = lists.filter((list) => toNumber(list) === null && toText(list));
  const bands = [...new Set((named.length ? named : lists).flatMap((list) => parseBands(list)))];
  const bandsOf = (kind: string): string[] => bands.filter((band) => band.startsWith(kind));
  const lte = toCellSignal({ rsrp, rsrq, sinr }, bandsOf('B'));
  const nr = toCellSignal({ rsrp: nrrsrp, rsrq: nrrsrq, sinr: nrsinr }, bandsOf('N'));
  return { ...toRadio(lte, nr), band: bands.join('+') || null };
}

async function readAntenna(session: Session): Promise<LineReading['antenna']> {
  const reply = await session.get('device/antenna_type', MAX_AGE_MS.setting);
  const types = [reply.antenna1type, reply.antenna2type, reply.antennatype].map(toText);
  return types.includes('1') ? 'external' : types.includes('0') ? 'internal' : null;
}

/** The way out that a modem is using in place of its mobile session, if any. */
async function readOtherWay(
  session: Session,
  status: XmlElement | null,
): Promise<LineReading | null> {
  if (toConnection(status).online !== false) return null;
  const modules = await ifGiven(session.get('global/module-switch', MAX_AGE_MS.rare));
  const port =
    toFlag(modules?.cradle_enabled) && (await ifGiven(session.get('cradle/status-info')));
  if (port && toNumber(port.connectstatus) === CONNECTED) {
    return {
      ...UNKNOWN_LINE,
      access: 'ethernet',
      state: 'up',
      online: true,
      setup: 'ethernet-wan',
      sessionUptimeS: toCount(port.currenttime),
      wanAddress: toWanAddress(port.ipaddress),
    };
  }
  const extendsWifi = toNumber(status?.WifiConnectionStatus) === CONNECTED;
  return extendsWifi ? { ...UNKNOWN_LINE, setup: 'access-point' } : null;
}

/** What keeps the modem offline that its owner can mend. */
async function readObstacle(session: Session, status: XmlElement): Promise<LineSetup | null> {
  if (toNumber(status.SimStatus) === NO_SIM) return 'no-sim';
  if (toFlag(status.simlockStatus)) return 'sim-locked';
  if (toText(status.SimStatus) !== '1') {
    const sim = SIM_STATES[toNumber((await ifGiven(session.get('pin/status')))?.SimState) ?? 0];
    if (sim) return sim;
  }
  const data = await ifGiven(session.get('dialup/mobile-dataswitch'));
  return toFlag(data?.dataswitch) === false ? 'data-off' : null;
}

export async function readLine(session: Session, brief: boolean): Promise<LineReading> {
  const { status, signal } = await firstOf<Record<'status' | 'signal', XmlElement | null>>(
    async () => ({
      status: await session.get('monitoring/status'),
      signal: await ifGiven(session.get('device/signal')),
    }),
    async () => ({ status: null, signal: await session.get('device/signal') }),
  );
  const otherWay = await readOtherWay(session, status);
  if (otherWay) return otherWay;
  const line: LineReading = {
    ...UNKNOWN_LINE,
    access: 'cellular',
    ...toConnection(status),
    ...readRadio(signal ?? {}),
    antenna: brief ? null : await ifGiven(readAntenna(session)),
  };
  if (status && line.online === false) {
    return { ...line, setup: await readObstacle(session, status) };
  }
  const totals = await ifGiven(session.get('monitoring/traffic-statistics'));
  const mode = brief ? null : await ifGiven(session.get('security/bridgemode', MAX_AGE_MS.rare));
  const told = { ...session.lastSeen('device/information'), ...status };
  return {
    ...line,
    setup: toFlag(mode?.bridgemode) ? 'bridge' : null,
    sessionUptimeS: toCount(totals?.CurrentConnectTime),
    wanAddress: toWanAddress(told.WanIPAddress) ?? toWanAddress(told.WanIPv6Address),
  };
}

export async function readPulse(session: Session): Promise<string> {
  const status = await ifGiven(session.get('monitoring/status'));
  const { state, online } = toConnection(status);
  return (await readOtherWay(session, status))?.setup ?? `${state} ${online}`;
}
