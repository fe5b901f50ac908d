import { gradeDrops, gradeSignalPercent, gradeWifiRateShare } from '../line/grades';
import { gradeWifiRetries, gradeWifiRssi, type Grade } from '../line/grades';
import { mayBeOnWifi, type DeviceReading, type Repeater } from '../modem';
import { sumOf } from '../numbers';
import type { DeviceRecord } from './schemas';

export interface QualityReason {
  /** `rate` is the link rate as a percentage of the device's own best on its band. */
  factor: 'rssi' | 'signalPercent' | 'rate' | 'retries' | 'drops';
  value: number;
  grade: Grade;
}

export interface WifiQuality {
  /** 0-100: good from 80, poor under 50. */
  score: number;
  grade: Grade;
  reasons: QualityReason[];
  /** Its link rate and retries were left out, since a device at rest lowers its rate on purpose. */
  idle: boolean;
}

type Signal = Pick<DeviceReading, 'rssiDbm' | 'signalPercent'>;
type Curve = [value: number, score: number][];

/** Where a signal turns weak, on each scale. */
export const WEAK_SIGNAL = { rssiDbm: -75, signalPercent: 30 };

// The curves cross 80 and 50 where the signal's own grade changes.
const RSSI_CURVE: Curve = [
  [-90, 0],
  [WEAK_SIGNAL.rssiDbm, 49],
  [-60, 80],
  [-50, 100],
];
const PERCENT_CURVE: Curve = [
  [0, 0],
  [WEAK_SIGNAL.signalPercent, 50],
  [60, 80],
  [85, 100],
];
const PENALTY: Record<Grade, number> = { good: 0, unknown: 0, fair: 10, poor: 25 };
const IDLE_BYTES_PER_S = 12_500;

function along(curve: Curve, value: number): number {
  const index = curve.findIndex(([limit]) => value <= limit);
  const [low, high] = [curve[index - 1], curve[index]];
  if (!high) return 100;
  if (!low) return 0;
  return low[1] + ((value - low[0]) * (high[1] - low[1])) / (high[0] - low[0]);
}

/** A signal on one 0-100 scale, for ranking and scoring only. */
export function signalScore({ rssiDbm, signalPercent }: Signal): number | null {
  if (rssiDbm !== null) return along(RSSI_CURVE, rssiDbm);
  return signalPercent === null ? null : along(PERCENT_CURVE, signalPercent);
}

export const gradeDeviceSignal = ({ rssiDbm, signalPercent }: Signal): Grade =>
  rssiDbm === null ? gradeSignalPercent(signalPercent) : gradeWifiRssi(rssiDbm);

/** A link rate alone grades nothing: what is fast depends on the band and the model. */
export function gradeBackhaul(repeater: Repeater): Grade {
  const { online, backhaul, backhaulRssiDbm, backhaulPercent } = repeater;
  if (online === false) return 'unknown';
  if (backhaul === 'cable') return 'good';
  return gradeDeviceSignal({ rssiDbm: backhaulRssiDbm, signalPercent: backhaulPercent });
}

/** Null for a wired or absent device, and where the modem reports nothing to judge by. */
export function wifiQuality(
  reading: DeviceReading,
  record: Pick<DeviceRecord, 'rate' | 'bestLinkKbps' | 'drops'> | null,
): WifiQuality | null {
  if (!mayBeOnWifi(reading)) return null;
  const { rssiDbm, signalPercent, band, linkDownKbps, retryPercent } = reading;
  const rate = record?.rate;
  const idle = !!rate && rate.downBytesPerS + rate.upBytesPerS < IDLE_BYTES_PER_S;
  const best = band && record?.bestLinkKbps[band];

  const reasons: QualityReason[] = [];
  const judge = (
    factor: QualityReason['factor'],
    value: number | null,
    grader: typeof gradeDrops,
  ): void => {
    if (value !== null) reasons.push({ factor, value, grade: grader(value) });
  };
  if (rssiDbm !== null) judge('rssi', rssiDbm, gradeWifiRssi);
  else judge('signalPercent', signalPercent, gradeSignalPercent);
  const signalReasons = reasons.length;
  if (rate && !idle && best && linkDownKbps !== null) {
    judge('rate', Math.min(100, Math.round((linkDownKbps / best) * 100)), gradeWifiRateShare);
  }
  if (!idle) judge('retries', retryPercent, gradeWifiRetries);
  if (reasons.length === 0) return null;
  judge('drops', record?.drops ?? null, gradeDrops);

  const penalty = sumOf(reasons.slice(signalReasons).map(({ grade }) => PENALTY[grade]));
  const signal = signalScore(reading) ?? 100;
  // Faults follow from a weak signal, so they take a share of what is left, not a fixed amount.
  const score = Math.floor((signal * (100 - penalty)) / 100);
  return { score, grade: score >= 80 ? 'good' : score >= 50 ? 'fair' : 'poor', reasons, idle };
}
