// No modem reports whether DNS works, so it is made to ping a name.
import { isIP } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';
import { orNull, SECOND, toInstant, usableCapabilities, type LineFacts } from '@modem/core';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { readSettings, type Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { noteDnsResult, readLineFacts } from '../line-state';
import { isManaged, remoteDriver } from '../lines/records';
import { isModemTesting } from './modem-tests';

/** How long one try serves every caller. */
const SHARED_FOR_MS = { watch: 45 * SECOND, now: 3 * SECOND };
/** A caller's patience. A slower answer still reaches the verdict. */
const WAIT_MS = 8 * SECOND;

type DnsResult = LineFacts['dns'];
type Try = { endedAt: number; result: Promise<DnsResult> };
/** Null when the modem cannot say. */
type DnsCheck = (line: LineRecord, urgency: keyof typeof SHARED_FOR_MS) => Promise<DnsResult>;

/** Null where the operator has given no name that a modem would have to look up. */
export function dnsCheckHost({ env, settings }: Pick<Services, 'env' | 'settings'>): string | null {
  const { DNS_CHECK_HOST } = readSettings(env, { DNS_CHECK_HOST: z.hostname().optional() });
  const host = DNS_CHECK_HOST ?? (settings.PUBLIC_URL && new URL(settings.PUBLIC_URL).hostname);
  return host && !isIP(host) && !/^\[|(^|\.)localhost$/.test(host) ? host : null;
}

async function lookUp(services: Services, line: LineRecord, host: string): Promise<DnsResult> {
  const { db, clock } = services;
  // A modem runs one ping at a time, and the customer's own test comes first.
  if (await isModemTesting(services, line.id)) return null;
  const answer = await orNull(remoteDriver(services, line).ping(host, 1));
  if (!answer || answer.outcome === 'failed') return null;
  // A ping that went unanswered was still sent to an address.
  const works = answer.outcome !== 'dns-failure';
  const nowMs = clock.now();
  await noteDnsResult(db, line.id, works, nowMs);
  return { at: toInstant(nowMs), works };
}

export function createDnsCheck(services: Services): DnsCheck {
  const { db, clock } = services;
  const host = dnsCheckHost(services);
  const tries = new LRUCache<string, Try>({
    max: 50_000,
  });

  function start(line: LineRecord, name: string): Try {
    const result = lookUp(services, line, name).finally(() => (attempt.endedAt = clock.now()));
    const attempt = { endedAt: Infinity, result };
    return attempt;
  }

  return async (line, urgency) => {
    if (!host || !isManaged(services, line)) return null;
    const isShared = (at: number): boolean => clock.now() - at < SHARED_FOR_MS[urgency];
    // The stored result may be another instance's.
    const { facts, capabilities } = await readLineFacts(db, line.id);
    if (facts.dns && isShared(Date.parse(facts.dns.at))) return facts.dns;
    const canPing = usableCapabilities(capabilities, facts).includes('ping-test');
    if (!canPing || facts.contact !== 'answering') return null;

    const key = `${line.id} ${line.acsId}`;
    let attempt = tries.get(key);
    if (!attempt || !isShared(attempt.endedAt)) tries.set(key, (attempt = start(line, host)));
    return Promise.race([attempt.result, delay(WAIT_MS, null, { ref: false })]);
  };
}
