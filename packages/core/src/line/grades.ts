// Every threshold, once. A value on a boundary takes the better grade unless its rule says otherwise.
import { z } from 'zod';

export const gradeSchema = z.enum(['good', 'fair', 'poor', 'unknown']);
export type Grade = z.infer<typeof gradeSchema>;

/** A missing reading is `unknown`, never `good`. */
export type Grader = (value: number | null) => Grade;

type Test = (value: number) => boolean;

const grader =
  (isGood: Test, isFair: Test): Grader =>
  (value) => {
    if (value === null || !Number.isFinite(value)) return 'unknown';
    if (isGood(value)) return 'good';
    return isFair(value) ? 'fair' : 'poor';
  };

const atLeast =
  (limit: number): Test =>
  (value) =>
    value >= limit;
const atMost =
  (limit: number): Test =>
  (value) =>
    value <= limit;
const above =
  (limit: number): Test =>
  (value) =>
    value > limit;
const within =
  (low: number, high: number): Test =>
  (value) =>
    value >= low && value <= high;

/** The strongest light, in dBm, that a GPON B+ receiver is rated for. */
export const MAX_RX_POWER_DBM = -8;

/** dB. */
export const gradeDslMargin: Grader = grader(atLeast(10), atLeast(6));
/** dB. These bands do not hold for VDSL. */
export const gradeAdslAttenuation: Grader = grader(atMost(40), atMost(50));
/** Errors in 15 minutes, never a running total. */
export const gradeCrcRate: Grader = grader(atMost(15), atMost(150));
/** dBm. */
export const gradeRxPower: Grader = grader(within(-25, -10), within(-27, MAX_RX_POWER_DBM));
/** dBm; -90 itself is fair. */
export const gradeRsrp: Grader = grader(above(-90), atLeast(-105));
/** dB. */
export const gradeRsrq: Grader = grader(atLeast(-10), atLeast(-15));
/** dB. */
export const gradeSinr: Grader = grader(atLeast(10), atLeast(0));
/** dBm; -75 itself is poor. */
export const gradeWifiRssi: Grader = grader(atLeast(-60), above(-75));
/** Percent of all attempts. */
export const gradeWifiRetries: Grader = grader(atMost(10), atMost(20));
/** The link rate as a percentage of the device's own best. */
export const gradeWifiRateShare: Grader = grader(atLeast(50), atLeast(20));
/** For modems that give a signal as 0-100 on a scale of their own. */
export const gradeSignalPercent: Grader = grader(atLeast(60), atLeast(30));
/** A sync or measured rate as a percentage of the plan's. Plans are sold as "up to". */
export const gradePlanShare: Grader = grader(atLeast(70), atLeast(40));
/** A round trip, in ms. Calls suffer past 150. */
export const gradeDelay: Grader = grader(atMost(60), atMost(150));
/** Percent of the pings. In a round of ten, one lost ping is chance. */
export const gradeLoss: Grader = grader(atMost(4), atMost(12));
/** Drops in the last 24 hours. Many operators renew the session once a day. */
export const gradeDrops: Grader = grader(atMost(1), atMost(3));

/** The worst of the grades that are known. */
export function worstGrade(...grades: Grade[]): Grade {
  return (['poor', 'fair', 'good'] as const).find((grade) => grades.includes(grade)) ?? 'unknown';
}

export type BufferbloatGrade = 'A+' | 'A' | 'B' | 'C' | 'D' | 'F';

const BUFFERBLOAT_UNDER_MS: [BufferbloatGrade, number][] = [
  ['A+', 5],
  ['A', 30],
  ['B', 60],
  ['C', 200],
  ['D', 400],
];

/** Grades the delay added under load, averaged over download and upload. */
export function gradeBufferbloat(addedMs: number | null): BufferbloatGrade | null {
  if (addedMs === null || !Number.isFinite(addedMs)) return null;
  return BUFFERBLOAT_UNDER_MS.find(([, limit]) => addedMs < limit)?.[0] ?? 'F';
}
