// The modem itself, its line and the line's traffic.
import {
  normaliseMac,
  UNKNOWN_LINE,
  UNKNOWN_MODEM,
  type LineReading,
  type ModemInfo,
  type Traffic,
} from '@modem/core';
import { ifGiven } from '../shared/failures';
import { parseBands, toCellSignal } from '../shared/signal';
import { toAddress, toCount, toNumber, toText } from '../shared/values';
import type { XmlElement } from '../shared/xml';
import { MAX_AGE_MS } from './endpoints';
import { firstOf } from './errors';
import { readOfferedFirmware } from './firmware';
import type { Session } from './session';

const HUAWEI: ModemInfo = { ...UNKNOWN_MODEM, manufacturer: 'Huawei' };

export async function readModem(session: Session, brief: boolean): Promise<ModemInfo> {
  const modem = await firstOf<ModemInfo>(
    async () => {
      const info = await session.get('device/information');
      return {
        ...HUAWEI,
        model: toText(info.DeviceName),
        serial: toText(info.SerialNumber),
        firmware: toText(info.SoftwareVersion),
        uptimeS: toCount(info.uptime),
        mac: normaliseMac(toText(info.MacAddress1)),
      };
    },
    async () => {
      const { devicename } = await session.get('device/basic_information', MAX_AGE_MS.rare);
      return { ...HUAWEI, model: toText(devicename) };
    },
  );
  const offered = brief ? null : await ifGiven(readOfferedFirmware(session));
  return { ...modem, offeredFirmware: offered === modem.firmware ? null : offered };
}

export async function readTraffic(session: Session): Promise<Traffic> {
  const totals = await session.get('monitoring/traffic-statistics');
  return {
    downBytesPerS: toCount(totals.CurrentDownloadRate),
    upBytesPerS: toCount(totals.CurrentUploadRate),
    // The totals outlive a redial. They never wrap, so a fall means that they were cleared.
    rxBytes: toCount(totals.TotalDownload) ?? toCount(totals.CurrentDownload),
    txBytes: toCount(totals.TotalUpload) ?? toCount(totals.CurrentUpload),
    counterBits: 64,
  };
}

const LINK_STATES: Record<number, LineReading['state']> = {
  900: 'training',
  901: 'up',
  902: 'down',
  903: 'down',
};

function toConnection(status: XmlElement | null): Pick<LineReading, 'state' | 'online'> {
  const code = toNumber(status?.ConnectionStatus);
  if (code === null) return { state: null, online: null };
  // Any other code is a failed dial, which can happen on a working radio link.
  const onNetwork = toText(status?.ServiceStatus) === '2';
  return { state: LINK_STATES[code] ?? (onNetwork ? 'up' : 'down'), online: code === 901 };
}

function toRadio(signal: XmlElement): Partial<LineReading> {
  const named = [signal.bandInfo, signal.lte_bandinfo].flatMap(parseBands);
  const bands = [...new Set(named.length > 0 ? named : parseBands(signal.band))];
  const bandsOf = (letter: string): string[] => bands.filter((band) => band.startsWith(letter));
  const { rsrp, rsrq, sinr, nrrsrp, nrrsrq, nrsinr } = signal;
  const lte = toCellSignal({ rsrp, rsrq, sinr }, bandsOf('B'));
  const nrFigures = toCellSignal({ rsrp: nrrsrp, rsrq: nrrsrq, sinr: nrsinr }, bandsOf('N'));
  // Everything else on a 5G box may say LTE; only this figure shows that 5G is in use.
  const nr = nrFigures?.rsrpDbm == null ? null : nrFigures;
  const { rsrpDbm = null, rsrqDb = null, sinrDb = null } = nr ?? lte ?? {};
  return { lte, nr, rsrpDbm, rsrqDb, sinrDb, band: bands.join('+') || null };
}

async function readAntenna(session: Session): Promise<LineReading['antenna']> {
  const reply = await session.get('device/antenna_type', MAX_AGE_MS.setting);
  const types = [reply.antenna1type, reply.antenna2type, reply.antennatype].map(toText);
  return types.includes('1') ? 'external' : types.includes('0') ? 'internal' : null;
}

export async function readLine(session: Session, brief: boolean): Promise<LineReading> {
  const { status, signal } = await firstOf<Record<'status' | 'signal', XmlElement | null>>(
    async () => ({
      status: await session.get('monitoring/status'),
      signal: await ifGiven(session.get('device/signal')),
    }),
    async () => ({ status: null, signal: await session.get('device/signal') }),
  );
  const connection = toConnection(status);
  const line: LineReading = {
    ...UNKNOWN_LINE,
    access: 'cellular',
    ...connection,
    ...toRadio(signal ?? {}),
    antenna: brief ? null : await ifGiven(readAntenna(session)),
  };
  if (connection.online === false) return line;
  const totals = await ifGiven(session.get('monitoring/traffic-statistics'));
  const address = status?.WanIPAddress ?? session.lastSeen('device/information')?.WanIPAddress;
  return {
    ...line,
    sessionUptimeS: toCount(totals?.CurrentConnectTime),
    wanAddress: toAddress(address),
  };
}

export async function readPulse(session: Session): Promise<string> {
  const { state, online } = toConnection(await ifGiven(session.get('monitoring/status')));
  return `${state} ${online}`;
}
