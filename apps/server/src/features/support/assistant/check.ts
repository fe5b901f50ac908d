// The assistant has checked a line only if the modem was read, or tried in vain, after the question.
import { partsObserved, readingTimeMs, SECOND, toInstant } from '@modem/core';
import type { AssistantAnswer, LineService } from '@modem/core';
import type { Services } from '../../../platform';
import type { LineRecord } from '../../../platform/customers/schema';
import { readLineState, readSilence } from '../../line-state';
import { createDnsCheck } from '../../line-tests/dns-check';
import { isManaged } from '../../lines/records';
import { createWake, URGENCIES } from '../../readings/wake';
import { examineLine } from '../examine';

type Check = (line: LineRecord, service: LineService) => Promise<AssistantAnswer>;

export function createCheck(services: Services): Check {
  const { db, clock } = services;
  const { gapMs } = URGENCIES.now;
  const wake = createWake(services);
  const checkDns = createDnsCheck(services);

  /** Only what was found since a moment. Where nothing was, all that is stored, and not `checked`. */
  async function foundSince(line: LineRecord, sinceMs: number) {
    const { reading, facts } = await readLineState(db, line.id);
    const fresh = partsObserved(reading, (ms) => ms >= sinceMs);
    const silence = facts.contact === 'silent' ? await readSilence(db, line.id) : null;
    const atMs = silence?.to ?? readingTimeMs(reading);
    if (atMs === null || atMs < sinceMs) return { checked: false, atMs, reading, facts };
    const dns = facts.dns && Date.parse(facts.dns.at) >= sinceMs - gapMs ? facts.dns : null;
    return { checked: true, atMs, reading: fresh, facts: { ...facts, dns } };
  }

  async function wakeSince(line: LineRecord, sinceMs: number): Promise<void> {
    const gapOverMs = clock.now() + gapMs;
    await wake(line, 'now');
    const { checked, facts } = await foundSince(line, sinceMs);
    if (checked || facts.wakeable === false) return;
    // That wake was shared with someone who asked earlier, or is still under way.
    await clock.sleep(Math.max(0, gapOverMs - clock.now()));
    await wake(line, 'now');
  }

  return async (line, service) => {
    // The ACS stamps to the second.
    const askedMs = Math.floor(clock.now() / SECOND) * SECOND;
    if (isManaged(services, line))
      await Promise.all([wakeSince(line, askedMs), checkDns(line, 'now')]);
    const { checked, atMs, ...state } = await foundSince(line, askedMs);
    const { diagnosis, verdict } = await examineLine(services, line, service, state);
    const foundAt = atMs === null ? null : toInstant(atMs);
    return { kind: 'diagnosis', diagnosis, verdict, checked, foundAt };
  };
}
