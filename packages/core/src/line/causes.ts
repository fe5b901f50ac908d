// What a verdict means for a single device.
import { FINDINGS, type Finding, type FindingCode, type Verdict } from './verdict';

const FULL_LINE: FindingCode[] = ['device-saturating', 'line-busy', 'line-full'];

export const fullLineFinding = ({ findings }: Verdict): Finding | null =>
  findings.find(({ code }) => FULL_LINE.includes(code)) ?? null;

function isUpstreamFault({ code, severity }: Finding): boolean {
  const { link } = FINDINGS[code];
  const upstream = link === 'line' || link === 'operator' || code === 'no-internet';
  return severity === 'fault' && (upstream || code === 'modem-reboots');
}

/** What holds every device back, however good its Wi-Fi: a fault upstream, or else a full line. */
export const commonCause = (verdict: Verdict): Finding | null =>
  verdict.findings.find(isUpstreamFault) ?? fullLineFinding(verdict);
