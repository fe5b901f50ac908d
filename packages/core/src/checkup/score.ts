import { z } from 'zod';
import { findingSchema, FINDINGS, gradeSchema, type Grade, type Snapshot } from '../line';
import type { ChainLink, Finding } from '../line';
import { sumOf } from '../numbers';

const AREAS = ['line', 'wifi', 'devices', 'firmware'] as const;
export type CheckupArea = (typeof AREAS)[number];

/** What a check-up looks for beyond the verdict's findings. */
const adviceSchema = z.enum(['open-network', 'old-security', 'new-firmware']);
export type CheckupAdvice = z.infer<typeof adviceSchema>;

const checkSchema = z.object({
  area: z.enum(AREAS),
  grade: gradeSchema,
  findings: z.array(findingSchema).max(20),
  advice: z.array(adviceSchema).max(3),
});
export type CheckupCheck = z.infer<typeof checkSchema>;

export const checkupDataSchema = z.object({
  /** Out of 100, over the checks that could be made. */
  score: z.int().min(0).max(100),
  checks: z.array(checkSchema).max(AREAS.length),
});
export type CheckupData = z.infer<typeof checkupDataSchema>;

const WEIGHTS: Record<CheckupArea, number> = { line: 45, wifi: 25, devices: 20, firmware: 10 };
const SHARES: Record<Grade, number> = { good: 1, fair: 0.6, poor: 0, unknown: 0 };

const AREA_OF_LINK: Record<ChainLink | 'unknown', CheckupArea> = {
  device: 'devices',
  wifi: 'wifi',
  repeater: 'wifi',
  modem: 'line',
  line: 'line',
  operator: 'line',
  unknown: 'line',
};

/** These say that the line could not be seen, not that something is wrong with it. */
const BLIND: Finding['code'][] = ['restarting', 'no-recent-reading', 'line-unreadable'];

const areaOf = ({ code }: Finding): CheckupArea =>
  code === 'weak-wifi' ? 'devices' : AREA_OF_LINK[FINDINGS[code].link];

function securityAdvice({ networks }: Snapshot): CheckupAdvice[] {
  const onAir = networks?.filter(({ main, enabled }) => main && enabled !== false) ?? [];
  if (onAir.some(({ band, security }) => band !== 'guest' && security === 'open')) {
    return ['open-network'];
  }
  return onAir.some(({ security }) => security === 'legacy') ? ['old-security'] : [];
}

/** Null if the line cannot be seen. `newFirmware` is null when nothing could say if there is any. */
export function runCheckup(snapshot: Snapshot, newFirmware: boolean | null): CheckupData | null {
  const { chain, findings } = snapshot.verdict;
  const sees = (link: ChainLink): boolean =>
    chain.some((each) => each.link === link && each.state !== 'unknown');
  const seen = {
    line: sees('line'),
    wifi: sees('wifi'),
    devices: sees('device'),
    firmware: newFirmware !== null && !!snapshot.modem?.firmware,
  };

  const checks = AREAS.map((area): CheckupCheck => {
    const own = findings.filter((finding) => areaOf(finding) === area);
    const real = own.filter(({ code }) => !BLIND.includes(code));
    const advice = area === 'wifi' && seen.wifi ? securityAdvice(snapshot) : [];
    if (area === 'firmware' && newFirmware) advice.push('new-firmware');

    let grade: Grade = seen[area] ? 'good' : 'unknown';
    if (real.length + advice.length > 0) grade = 'fair';
    if (real.some(({ severity }) => severity === 'fault') || advice.includes('open-network')) {
      grade = 'poor';
    }
    return { area, grade, findings: own, advice };
  });

  const made = checks.filter(({ grade }) => grade !== 'unknown');
  if (!made.some(({ area }) => area === 'line')) return null;
  const total = (share: (grade: Grade) => number): number =>
    sumOf(made.map(({ area, grade }) => WEIGHTS[area] * share(grade)));
  const score = Math.round((100 * total((grade) => SHARES[grade])) / total(() => 1));
  return { score, checks };
}

/** A fault of the line fails the check-up; anything else that is not good is a warning. */
export function checkupStatus({ checks }: CheckupData): 'ok' | 'warn' | 'fail' {
  if (checks.some(({ area, grade }) => area === 'line' && grade === 'poor')) return 'fail';
  return checks.every(({ grade }) => grade === 'good') ? 'ok' : 'warn';
}
