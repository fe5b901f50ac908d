import { estimateWifiSpeed, measuredSpeedLimit, type WifiSpeedEstimate } from '../devices';
import {
  factsOfPlan,
  gradeBufferbloat,
  gradePlanShare,
  lineCapacityKbps,
  worstGrade,
  type BufferbloatGrade,
  type Grade,
  type LinePlan,
} from '../line';
import { UNKNOWN_LINE, type DeviceReading, type LineReading, type Repeater } from '../modem';
import { testStatusOf, type SpeedData, type SpeedMeasurement, type TestFinding } from './results';
import { meanOf } from './statistics';

/** The modem must beat the phone by this much to show that the Wi-Fi held it back. */
const CLEARLY_FASTER = 1.25;

/** The sync rate where that is below the plan, else the plan. Never a nominal fibre or cell rate. */
export function expectedSpeed(line: LineReading | null, plan: LinePlan): SpeedData['expected'] {
  const facts = factsOfPlan(plan);
  const downKbps = lineCapacityKbps(line ?? UNKNOWN_LINE, facts, 'down');
  const upKbps = lineCapacityKbps(line ?? UNKNOWN_LINE, facts, 'up');
  if (downKbps === null) return null;
  return {
    basis: downKbps === plan.planDownKbps ? 'plan' : 'sync',
    downMbps: downKbps / 1000,
    upMbps: upKbps && upKbps / 1000,
  };
}

export interface SpeedShare {
  percent: number | null;
  grade: Grade;
}

function shareOf(mbps: number | null, expectedMbps: number | null | undefined): SpeedShare {
  const percent = mbps !== null && expectedMbps ? (100 * mbps) / expectedMbps : null;
  return { percent, grade: gradePlanShare(percent) };
}

/** Each direction against what the line could carry. */
export const speedShares = ({
  downMbps,
  upMbps,
  expected,
}: Pick<SpeedData, 'downMbps' | 'upMbps' | 'expected'>): Record<'down' | 'up', SpeedShare> => ({
  down: shareOf(downMbps, expected?.downMbps),
  up: shareOf(upMbps, expected?.upMbps),
});

export interface DelayUnderLoad {
  addedMs: number;
  letter: BufferbloatGrade;
  grade: Grade;
}

const DELAY_GRADES = {
  'A+': 'good',
  A: 'good',
  B: 'good',
  C: 'fair',
  D: 'poor',
  F: 'poor',
} as const;

export function delayUnderLoad({
  pingMs,
  downPingMs,
  upPingMs,
}: SpeedMeasurement): DelayUnderLoad | null {
  if (pingMs === null || downPingMs === null || upPingMs === null) return null;
  const addedMs = meanOf([downPingMs, upPingMs].map((ms) => Math.max(0, ms - pingMs)))!;
  const letter = gradeBufferbloat(addedMs)!;
  return { addedMs, letter, grade: DELAY_GRADES[letter] };
}

/** What is known of the Wi-Fi between a phone and the modem. */
export interface PhonePath {
  estimate: WifiSpeedEstimate | null;
  /** What the modem itself has just measured, with no Wi-Fi in the way. */
  modemMbps: number | null;
}

/** What a device's Wi-Fi should carry, through its repeater and up to the line's own limit. */
export function estimateDevicePath(
  device: DeviceReading | undefined,
  repeaters: Repeater[] | null | undefined,
  expected: SpeedData['expected'],
): WifiSpeedEstimate | null {
  if (!device) return null;
  const repeater = repeaters?.find(({ id }) => id === device.repeaterId) ?? null;
  return estimateWifiSpeed(device, repeater, expected && expected.downMbps * 1000);
}

const isHeldAtHome = (limit: SpeedData['limit']): limit is 'wifi' | 'repeater' | 'busy' =>
  limit === 'wifi' || limit === 'repeater' || limit === 'busy';

function limitOf(
  downMbps: number,
  expected: SpeedData['expected'],
  { estimate, modemMbps }: PhonePath,
): SpeedData['limit'] {
  const lineKbps = expected && expected.downMbps * 1000;
  const limit = measuredSpeedLimit(downMbps * 1000, lineKbps, estimate);
  if (limit === 'line') return limit;
  const wireless = estimate?.limit === 'repeater' ? 'repeater' : 'wifi';
  if (modemMbps !== null) return modemMbps >= downMbps * CLEARLY_FASTER ? wireless : 'line';
  return limit === 'wifi' ? wireless : limit;
}

/** A measurement, and whether other traffic filled the line just before it. */
export type SpeedTrial = SpeedMeasurement & { lineWasFull?: boolean };

/** `path` is null for a test on the modem, where no Wi-Fi can be the limit. */
export function judgeSpeed(
  { lineWasFull, ...measurement }: SpeedTrial,
  expected: SpeedData['expected'],
  path: PhonePath | null,
): TestFinding<'speed'> {
  const { down, up } = speedShares({ ...measurement, expected });
  const ownLimit = path ? limitOf(measurement.downMbps, expected, path) : 'line';
  const limit = lineWasFull && down.grade !== 'good' ? 'busy' : ownLimit;
  const status = testStatusOf(worstGrade(down.grade, up.grade));
  // Such a test never had the whole line, so it cannot fail it.
  const excused = isHeldAtHome(limit) && status === 'fail';
  return {
    kind: 'speed',
    status: excused ? 'warn' : status,
    data: { ...measurement, expected, limit },
  };
}

export type SpeedConclusion =
  | 'as-expected'
  | 'no-reference'
  | 'wifi'
  | 'repeater'
  | 'busy'
  | 'slow-line'
  | 'slow-upload'
  | 'slow-somewhere';

/** The one thing to tell the customer about a result. */
export function concludeSpeed(data: SpeedData): SpeedConclusion {
  const { down, up } = speedShares(data);
  if (isHeldAtHome(data.limit)) return data.limit;
  if (down.grade === 'unknown') return 'no-reference';
  if (down.grade !== 'good') return data.limit === 'line' ? 'slow-line' : 'slow-somewhere';
  return up.grade === 'fair' || up.grade === 'poor' ? 'slow-upload' : 'as-expected';
}
