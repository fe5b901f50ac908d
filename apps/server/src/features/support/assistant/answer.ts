import { isTicketOpen, type AssistantAnswer } from '@modem/core';
import type { Services } from '../../../platform';
import type { LineRecord } from '../../../platform/customers/schema';
import { listGuides } from '../../content/guides';
import { createDnsCheck } from '../../line-tests/dns-check';
import { isManaged } from '../../lines/records';
import { createWake } from '../../readings/wake';
import { examineLine } from '../examine';
import { readOutageStatus } from '../outages';
import { listTickets } from '../tickets';
import { createMatcher } from './match';

type Assistant = (line: LineRecord, question: string) => Promise<AssistantAnswer>;

export function createAssistant(services: Services): Assistant {
  const { db } = services;
  const wake = createWake(services);
  const checkDns = createDnsCheck(services);
  const match = createMatcher();

  return async (line, question) => {
    const meaning = match(question, await listGuides(db));
    if ('service' in meaning && meaning.service === 'tv' && !line.hasTv) return { kind: 'no-tv' };
    switch (meaning.kind) {
      case 'diagnosis': {
        if (isManaged(services, line))
          await Promise.all([wake(line, 'now'), checkDns(line, 'now')]);
        const { diagnosis, verdict } = await examineLine(services, line, meaning.service);
        return { kind: 'diagnosis', diagnosis, verdict };
      }
      case 'outage':
        return { kind: 'outage', outage: (await readOutageStatus(services, line)).outage };
      case 'reports':
        return { kind: 'reports', open: (await listTickets(db, line.id)).filter(isTicketOpen) };
      default:
        return meaning;
    }
  };
}
