import { MINUTE, orNull, toInstant } from '@modem/core';
import type { Db, Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { isManaged, remoteDriver } from '../lines/records';
import { changeFacts, readLineFacts } from './facts';

const REUSE_FOR_MS = MINUTE;

/** Tells the verdict whether names could be resolved on the line, from any test that found out. */
export function noteDnsResult(db: Db, lineId: string, works: boolean, atMs: number): Promise<void> {
  return changeFacts(db, [lineId], (held) => {
    const { facts } = held;
    if (atMs < Date.parse(facts.dns?.at ?? '')) return;
    facts.dns = { at: toInstant(atMs), works };
    if (works) delete facts.since['dns-failing'];
    else facts.since['dns-failing'] ??= facts.dns.at;
    held.changed = true;
  });
}

/** No modem reports whether DNS works, so it is made to ping a name. Null when it cannot say. */
export async function checkDns(
  services: Services,
  line: LineRecord,
  host: string,
): Promise<boolean | null> {
  const { db, clock } = services;
  const { facts, capabilities } = await readLineFacts(db, line.id);
  if (facts.dns && clock.now() - Date.parse(facts.dns.at) < REUSE_FOR_MS) return facts.dns.works;
  const able = capabilities.includes('ping-test') && facts.contact === 'answering';
  if (!able || !isManaged(services, line)) return null;

  const answer = await orNull(remoteDriver(services, line).ping(host, 1));
  if (!answer || answer.outcome === 'failed') return null;
  // A ping that went unanswered was still sent to an address.
  const works = answer.outcome !== 'dns-failure';
  await noteDnsResult(db, line.id, works, clock.now());
  return works;
}
