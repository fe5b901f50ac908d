// What the faces, and tests that want the truth, see of a home at one moment.
import type { RadioBand, Security, WifiBand } from '@modem/core';
import type { DeviceSpec, ModemSpec, RepeaterSpec } from './spec';

export interface ModemView extends ModemSpec {
  /** Powered and done booting. */
  running: boolean;
  bootedAt: number;
  uptimeS: number;
  /** The last firmware update. */
  update: 'none' | 'running' | 'failed' | 'done';
}

export interface CellView {
  rsrpDbm: number;
  rsrqDb: number;
  sinrDb: number;
  band: string;
}

export interface LineView {
  access: 'dsl' | 'fibre' | 'cellular';
  state: 'up' | 'training' | 'down';
  online: boolean;
  dnsWorks: boolean;
  /** The sync rate on DSL, the nominal GPON rate on fibre; 0 while down. */
  downKbps: number;
  upKbps: number;
  /** What a speed test would find. */
  capacityDownKbps: number;
  capacityUpKbps: number;
  /** What a ping from the modem would find. */
  delayMs: number;
  lossShare: number;
  linkUptimeS: number;
  sessionUptimeS: number;
  wanAddress: string | null;
  dsl: {
    attainableDownKbps: number;
    attainableUpKbps: number;
    snrDownDb: number;
    snrUpDb: number;
    attenuationDownDb: number;
    attenuationUpDb: number;
    /** Both since the modem started. */
    crcErrors: number;
    resyncs: number;
  } | null;
  fibre: { rxPowerDbm: number; txPowerDbm: number } | null;
  /** `lte` is null with no signal; `nr` also where only 4G reaches. */
  cell: { lte: CellView | null; nr: CellView | null; antenna: 'internal' | 'external' } | null;
}

/** `rx` is download. Nothing here is wrapped: a face cuts it to its protocol's width. */
export interface TrafficView {
  downBytesPerS: number;
  upBytesPerS: number;
  /** Since the modem started. */
  rxBytes: number;
  txBytes: number;
  sessionRxBytes: number;
  sessionTxBytes: number;
}

export interface RadioView {
  band: RadioBand;
  enabled: boolean;
  /** False too while it restarts or listens for radar. */
  onAir: boolean;
  channel: number;
  autoChannel: boolean;
  possibleChannels: number[];
}

export interface NetworkView {
  band: WifiBand;
  radio: RadioBand;
  ssid: string;
  password: string;
  security: Security;
  /** Its own switch, which can be on while its radio is off. */
  enabled: boolean;
  hidden: boolean;
  onAir: boolean;
  bssid: string;
}

export interface NeighbourView {
  ssid: string;
  bssid: string;
  band: RadioBand;
  channel: number;
  rssiDbm: number;
}

export interface DeviceView {
  mac: string;
  name: string | null;
  role: DeviceSpec['role'];
  ip: string;
  active: boolean;
  link: 'wifi' | 'cable';
  guest: boolean;
  /** These four are null on a cable and while the device is away. */
  band: RadioBand | null;
  rssiDbm: number | null;
  retryPercent: number | null;
  repeaterMac: string | null;
  linkDownKbps: number | null;
  linkUpKbps: number | null;
  connectedS: number | null;
  blocked: boolean;
  /** The modem's counters, wrapped and reset as it does. `rx` is the device's download. */
  rxBytes: number;
  txBytes: number;
  /** All that it has really moved since the home's start. */
  trueRxBytes: number;
  trueTxBytes: number;
}

export interface RepeaterView extends RepeaterSpec {
  ip: string;
  online: boolean;
  /** Null on a cable and while offline. */
  backhaulRssiDbm: number | null;
  backhaulKbps: number | null;
}
