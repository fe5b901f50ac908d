// Which of a verdict's findings answers a question.
import { isDeviceOnline, type DeviceReading } from '../modem';
import { FINDINGS, type Finding, type FindingCode, type Verdict } from './verdict';

const FULL_LINE: FindingCode[] = ['device-saturating', 'line-busy', 'line-full'];

export const fullLineFinding = ({ findings }: Verdict): Finding | null =>
  findings.find(({ code }) => FULL_LINE.includes(code)) ?? null;

/** The parts of a verdict that follow from the fault that leads it. */
export function headlineOf({
  code,
  evidence,
  since,
}: Finding): Pick<Verdict, 'culprit' | 'code' | 'evidence' | 'since' | 'nextStep'> {
  const { link: culprit, step: nextStep } = FINDINGS[code];
  return { culprit, code, evidence, since, nextStep };
}

function isUpstreamFault({ code, severity }: Finding): boolean {
  const { link } = FINDINGS[code];
  const upstream = link === 'line' || link === 'operator' || code === 'no-internet';
  return severity === 'fault' && (upstream || code === 'modem-reboots');
}

/**
 * What holds a device back, however good its own connection: a fault upstream, or else a full line.
 * For one that is not connected, only the Wi-Fi being off.
 */
export function commonCause(verdict: Verdict, device: DeviceReading | null): Finding | null {
  const { findings } = verdict;
  if (!device || device.blocked) return null;
  if (isDeviceOnline(device)) return findings.find(isUpstreamFault) ?? fullLineFinding(verdict);
  return findings.find(({ code }) => code === 'wifi-off' && device.link !== 'cable') ?? null;
}
