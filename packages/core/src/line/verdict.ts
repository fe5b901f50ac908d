import { z } from 'zod';
import { instantSchema } from '../time';
import { lineFigureSchema } from './figures';

/** From the customer's hand to the Internet. */
export const CHAIN_LINKS = ['device', 'wifi', 'repeater', 'modem', 'line', 'operator'] as const;
const chainLinkSchema = z.enum(CHAIN_LINKS);
export type ChainLink = z.infer<typeof chainLinkSchema>;

const culpritSchema = z.enum(['none', ...CHAIN_LINKS, 'unknown']);

const nextStepSchema = z.enum([
  'wait',
  'follow-outage',
  'check-power',
  'check-supply',
  'join-wifi',
  'check-cables',
  'check-fibre',
  'check-filters',
  'aim-antenna',
  'check-sim',
  'unlock-sim',
  'turn-on-data',
  'check-router',
  'avoid-ipv4',
  'reconnect',
  'restart-modem',
  'report-fault',
  'check-repeater',
  'move-repeater',
  'turn-on-wifi',
  'optimise-wifi',
  'move-closer',
  'see-device',
  'see-devices',
  'run-tests',
]);
export type NextStep = z.infer<typeof nextStepSchema>;

/**
 * What the verdict can find, with the link that it concerns and what to do about it. Of the faults
 * present, the first listed wins, so the order runs downstream. `unknown` marks a problem whose
 * place the readings do not show.
 */
export const FINDINGS = {
  'area-outage': { link: 'operator', step: 'follow-outage' },
  'area-down': { link: 'operator', step: 'wait' },
  restarting: { link: 'modem', step: 'wait' },
  'modem-silent': { link: 'unknown', step: 'check-power' },
  'modem-cut-off': { link: 'unknown', step: 'check-cables' },
  'no-recent-reading': { link: 'unknown', step: 'join-wifi' },
  'no-sim': { link: 'modem', step: 'check-sim' },
  'sim-locked': { link: 'modem', step: 'unlock-sim' },
  'data-off': { link: 'modem', step: 'turn-on-data' },
  connecting: { link: 'unknown', step: 'wait' },
  'no-session': { link: 'operator', step: 'reconnect' },
  'dns-failing': { link: 'operator', step: 'restart-modem' },
  'session-drops': { link: 'operator', step: 'report-fault' },
  fallback: { link: 'line', step: 'check-cables' },
  'link-down': { link: 'line', step: 'check-cables' },
  'no-light': { link: 'line', step: 'check-fibre' },
  'no-cell': { link: 'line', step: 'aim-antenna' },
  'link-training': { link: 'line', step: 'wait' },
  'weak-light': { link: 'line', step: 'check-fibre' },
  'weak-cell': { link: 'line', step: 'aim-antenna' },
  'noisy-cell': { link: 'line', step: 'aim-antenna' },
  'low-margin': { link: 'line', step: 'check-filters' },
  'line-errors': { link: 'line', step: 'check-filters' },
  'line-drops': { link: 'line', step: 'report-fault' },
  'line-lag': { link: 'line', step: 'restart-modem' },
  'slow-sync': { link: 'line', step: 'report-fault' },
  'long-line': { link: 'line', step: 'run-tests' },
  'slow-port': { link: 'line', step: 'check-cables' },
  'strong-light': { link: 'line', step: 'run-tests' },
  'busy-cell': { link: 'line', step: 'run-tests' },
  'no-internet': { link: 'unknown', step: 'check-cables' },
  'modem-reboots': { link: 'modem', step: 'check-supply' },
  'repeater-offline': { link: 'repeater', step: 'check-repeater' },
  'weak-backhaul': { link: 'repeater', step: 'move-repeater' },
  'wifi-off': { link: 'wifi', step: 'turn-on-wifi' },
  'weak-wifi': { link: 'wifi', step: 'move-closer' },
  'wifi-interference': { link: 'wifi', step: 'optimise-wifi' },
  'device-blocked': { link: 'device', step: 'see-device' },
  'device-saturating': { link: 'device', step: 'see-device' },
  'line-busy': { link: 'device', step: 'see-devices' },
  'line-full': { link: 'unknown', step: 'see-devices' },
  'phone-lag': { link: 'unknown', step: 'run-tests' },
  'access-point': { link: 'unknown', step: 'check-router' },
  bridge: { link: 'unknown', step: 'check-router' },
  'ethernet-wan': { link: 'unknown', step: 'check-router' },
  'ds-lite': { link: 'unknown', step: 'avoid-ipv4' },
  'line-unreadable': { link: 'unknown', step: 'run-tests' },
  /** No rule finds this. It is how an app reads a finding of a later release. */
  other: { link: 'unknown', step: 'run-tests' },
} as const satisfies Record<string, { link: ChainLink | 'unknown'; step: NextStep }>;

export type FindingCode = keyof typeof FINDINGS;
export const FINDING_CODES = Object.keys(FINDINGS) as [FindingCode];
export const findingCodeSchema = z.enum(FINDING_CODES);

export const findingSchema = z.object({
  code: findingCodeSchema,
  /** A note is worth knowing, but is not to blame for anything. */
  severity: z.enum(['fault', 'note']),
  evidence: z.array(lineFigureSchema),
  /** The device (by MAC) or repeater that is worst affected, and how many others are too. */
  subject: z.object({ id: z.string(), name: z.string().nullable(), others: z.number() }).nullable(),
  since: instantSchema.nullable(),
  /** The customer has chosen to live with it, which makes it a note. */
  accepted: z.boolean().optional(),
});
export type Finding = z.infer<typeof findingSchema>;

const linkStateSchema = z.enum(['ok', 'note', 'fault', 'unknown']);
export type LinkState = z.infer<typeof linkStateSchema>;

/** Causes that not every route can see. */
export const blindSpotSchema = z.enum(['wifi', 'quality', 'drops', 'dns', 'load']);
export type BlindSpot = z.infer<typeof blindSpotSchema>;

export const verdictSchema = z.object({
  culprit: culpritSchema,
  /** The winning fault's code. That fault is `findings[0]`. */
  code: z.enum(['healthy', ...FINDING_CODES]),
  /** In `CHAIN_LINKS` order, without the repeater in a home that has none. */
  chain: z.array(z.object({ link: chainLinkSchema, state: linkStateSchema })),
  /** Faults, upstream first, then notes. */
  findings: z.array(findingSchema),
  /** What could not be ruled out for want of a reading. */
  unchecked: z.array(blindSpotSchema),
  /** The figures behind the fault, or those that show the line to be healthy. */
  evidence: z.array(lineFigureSchema),
  /** When the fault began, or the healthy line last connected. */
  since: instantSchema.nullable(),
  /** Of the area's outage. */
  expectedFix: instantSchema.nullable(),
  nextStep: nextStepSchema.nullable(),
});
export type Verdict = z.infer<typeof verdictSchema>;
