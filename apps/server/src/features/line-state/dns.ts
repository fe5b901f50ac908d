import { toInstant } from '@modem/core';
import type { Db } from '../../platform';
import { changeFacts } from './facts';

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
