// Modems that are not simply the router on their own line.
import type { LineSetup } from '../../modem';
import type { Finding, FindingCode } from '../verdict';
import { fault, note, type Situation } from './rule';

const OFFLINE: FindingCode[] = [
  'connecting',
  'no-session',
  'no-cell',
  'link-training',
  'no-internet',
];

/** How each setup is reported, and the findings that it explains, whose advice could not help. */
const SETUPS: Record<LineSetup, [report: typeof fault, explains?: FindingCode[]]> = {
  'no-sim': [fault, OFFLINE],
  'sim-locked': [fault, OFFLINE],
  'data-off': [fault, OFFLINE],
  fallback: [fault, ['weak-cell', 'noisy-cell', 'busy-cell']],
  'access-point': [fault, ['line-unreadable']],
  bridge: [note],
  'ethernet-wan': [note],
  'ds-lite': [note],
};

/** The line's record knows better than the modem whether mobile is meant to be its way out. */
function setupOf({ line, facts: { technology } }: Situation): LineSetup | null {
  const setup = line?.setup ?? null;
  if (technology === 'FWA') return setup === 'fallback' ? null : setup;
  if (!technology) return setup;
  if (line?.access === 'cellular' && line.online) return 'fallback';
  return setup === 'ethernet-wan' ? null : setup;
}

/** The other rules' findings, with the setup's own in place of those that it explains. */
export function withSetup(situation: Situation, findings: Finding[]): Finding[] {
  const setup = setupOf(situation);
  if (!setup) return findings;
  const [report, explains = []] = SETUPS[setup];
  return [...report(setup), ...findings.filter(({ code }) => !explains.includes(code))];
}
