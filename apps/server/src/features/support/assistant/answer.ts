import { isTicketOpen, type AssistantAnswer, type Guide } from '@modem/core';
import type { Services } from '../../../platform';
import type { LineRecord } from '../../../platform/customers/schema';
import { listGuides } from '../../content/guides';
import { readOutageStatus } from '../outages';
import { listTickets } from '../tickets';
import { createCheck } from './check';
import { learnTopics } from './understand';

type Assistant = (line: LineRecord, question: string) => Promise<AssistantAnswer>;

export function createAssistant(services: Services): Assistant {
  const { db } = services;
  const check = createCheck(services);
  let learnt: { from: string; understand: ReturnType<typeof learnTopics> } | undefined;

  /** It learns at the first question, and again when the guides have changed. */
  function understanding(guides: Guide[]): ReturnType<typeof learnTopics> {
    const from = JSON.stringify(guides);
    if (learnt?.from !== from) learnt = { from, understand: learnTopics(guides) };
    return learnt.understand;
  }

  return async (line, question) => {
    const understand = await understanding(await listGuides(db));
    const meaning = understand(question);
    switch (meaning.kind) {
      case 'diagnosis':
        if (meaning.service === 'tv' && !line.hasTv) return { kind: 'no-tv' };
        return check(line, meaning.service);
      case 'outage':
        return { kind: 'outage', outage: (await readOutageStatus(services, line)).outage };
      case 'reports':
        return { kind: 'reports', open: (await listTickets(db, line.id)).filter(isTicketOpen) };
      default:
        return meaning;
    }
  };
}
