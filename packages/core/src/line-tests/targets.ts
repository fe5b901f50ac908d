// Reachability and browsing, over the services and pages that the operator lists.
import { z } from 'zod';
import type { Grade } from '../line';
import { MEBIBYTE } from '../numbers';
import type { Language } from '../text';
import { SECOND, type Clock } from '../time';
import { withDeadline } from './deadline';
import { TestError } from './errors';
import { testStatusOf, type TargetResult, type TestFinding } from './results';
import type { TestTarget } from './setup';
import { medianOf } from './statistics';
import { FRESH_AND_ANONYMOUS, readChunks, withQuery, type TestFetch } from './web-client';

export type TargetTestKind = 'reach' | 'browse';

export interface TargetTestOptions {
  fetch: TestFetch;
  clock: Clock;
  signal: AbortSignal;
  /** The results so far, in the targets' order. */
  onProgress?(items: TargetResult[]): void;
}

const LIMIT_MS = { reach: 5 * SECOND, browse: 15 * SECOND };
const MAX_PAGE_BYTES = 5 * MEBIBYTE;
/** iOS passes on no code, only a sentence, in whichever of the app's languages suits the phone. */
const UNRESOLVED_ON_IOS: Record<Language, string> = {
  en: 'hostname could not be found',
  it: 'trovare un server con il nome host',
};
/** How Android, Node and iOS say that a name did not resolve. Browsers do not say. */
const UNRESOLVED = [
  'UnknownHost',
  'resolve host',
  'ENOTFOUND',
  'EAI_AGAIN',
  ...Object.values(UNRESOLVED_ON_IOS),
];

const addressSchema = z.union([z.ipv4(), z.ipv6()]);

export const hostOf = (url: string): string => new URL(url).hostname.replace(/^\[|\]$/g, '');
const isNamedHost = (url: string): boolean => !addressSchema.safeParse(hostOf(url)).success;

export type TargetAnswer = Pick<TargetResult, 'outcome' | 'ms'>;

const hasReplied = ({ outcome }: TargetAnswer): boolean => outcome === 'ok' || outcome === 'error';

/** Tries a target by name and, if nothing answers, by address, to tell whether DNS is to blame. */
export async function checkTarget(
  { name, url, addressUrl }: TestTarget,
  ask: (url: string) => Promise<TargetAnswer>,
): Promise<TargetResult> {
  const result = { name, byName: isNamedHost(url), ...(await ask(url)) };
  if (hasReplied(result) || !result.byName || !addressUrl) return result;
  return { ...result, outcome: hasReplied(await ask(addressUrl)) ? 'dns-failure' : 'no-answer' };
}

/** Whether the answer was the one hoped for. */
async function visit(
  kind: TargetTestKind,
  url: string,
  fetch: TestFetch,
  signal: AbortSignal,
): Promise<boolean> {
  const init = { ...FRESH_AND_ANONYMOUS, signal };
  // A phone's `fetch` ignores `cache`, so the address must be new.
  const unique = withQuery(url, { r: Math.random() });
  if (kind === 'reach') {
    // A service that asks for a login has been reached. A browser hides the status as 0.
    return (await fetch(unique, { ...init, method: 'HEAD', mode: 'no-cors' })).status < 500;
  }
  const response = await fetch(unique, init);
  let bytes = 0;
  await readChunks(response, (chunk) => (bytes += chunk.length) < MAX_PAGE_BYTES);
  return response.status < 400;
}

async function ask(
  kind: TargetTestKind,
  url: string,
  options: TargetTestOptions,
): Promise<TargetAnswer> {
  const { clock, fetch } = options;
  const startedAt = clock.now();
  try {
    const fine = await withDeadline(options, LIMIT_MS[kind], (signal) =>
      visit(kind, url, fetch, signal),
    );
    return fine ? { outcome: 'ok', ms: clock.now() - startedAt } : { outcome: 'error', ms: null };
  } catch (error) {
    if (options.signal.aborted) throw new TestError('cancelled');
    const words = error instanceof Error ? `${error.message} ${String(error.cause)}` : '';
    const unresolved = UNRESOLVED.some((sign) => words.includes(sign));
    return { outcome: unresolved ? 'dns-failure' : 'no-answer', ms: null };
  }
}

/** One at a time, so that no target's time includes another's traffic. */
export async function testTargets(
  kind: TargetTestKind,
  targets: readonly TestTarget[],
  options: TargetTestOptions,
): Promise<TestFinding<TargetTestKind>> {
  let items: TargetResult[] = [];
  for (const target of targets) {
    options.onProgress?.(items);
    items = [...items, await checkTarget(target, (url) => ask(kind, url, options))];
  }
  return judgeTargets(kind, items);
}

/** For the page's own document, with no pictures or scripts. */
function gradePageLoad(ms: number | null): Grade {
  if (ms === null) return 'unknown';
  if (ms <= SECOND) return 'good';
  return ms <= 3 * SECOND ? 'fair' : 'poor';
}

export const answeredTargets = (items: readonly TargetResult[]): TargetResult[] =>
  items.filter(({ outcome }) => outcome === 'ok');

export const typicalTargetMs = (items: readonly TargetResult[]): number | null =>
  medianOf(items.flatMap(({ ms }) => ms ?? []));

/** One name that fails is that service's fault. Null: the test says nothing of DNS. */
export function dnsWorksFor(items: readonly TargetResult[]): boolean | null {
  const outcomes = items.filter(({ byName }) => byName).map(({ outcome }) => outcome);
  if (outcomes.includes('ok') || outcomes.includes('error')) return true;
  const unresolved = outcomes.filter((outcome) => outcome === 'dns-failure').length;
  // With no Internet at all names fail too, so an address must have answered if any was tried.
  const addresses = items.filter(({ byName }) => !byName);
  const connected = addresses.length === 0 || answeredTargets(addresses).length > 0;
  return unresolved > 0 && unresolved === outcomes.length && connected ? false : null;
}

export type TargetsConclusion = 'all' | 'slow' | 'some' | 'dns' | 'none';

export function concludeTargets(kind: TargetTestKind, items: TargetResult[]): TargetsConclusion {
  const answered = answeredTargets(items).length;
  if (dnsWorksFor(items) === false) return 'dns';
  if (answered < items.length) return answered ? 'some' : 'none';
  return kind === 'browse' && gradePageLoad(typicalTargetMs(items)) !== 'good' ? 'slow' : 'all';
}

export function judgeTargets(
  kind: TargetTestKind,
  items: TargetResult[],
): TestFinding<TargetTestKind> {
  const slow = testStatusOf(gradePageLoad(typicalTargetMs(items)));
  const statuses = { all: 'ok', slow, some: 'warn', dns: 'fail', none: 'fail' } as const;
  return { kind, status: statuses[concludeTargets(kind, items)], data: { items } };
}
