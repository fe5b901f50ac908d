import {
  diagnoseService,
  toSnapshot,
  type LineFacts,
  type LineService,
  type Reading,
  type TicketEvidence,
} from '@modem/core';
import type { Services } from '../../platform';
import type { LineRecord } from '../../platform/customers/schema';
import { readLineState } from '../line-state';
import { listTvModels } from './tv-models';

/** Diagnoses a service from these readings, or else the stored ones, and gives the figures behind that. */
export async function examineLine(
  { db, clock }: Services,
  line: LineRecord,
  service: LineService,
  state?: { reading: Reading; facts: LineFacts },
): Promise<Omit<TicketEvidence, 'fromPhone'>> {
  const { reading, facts } = state ?? (await readLineState(db, line.id));
  const snapshot = toSnapshot(reading, facts, clock.now());
  const tvModels = service === 'tv' ? await listTvModels(db) : [];
  return {
    diagnosis: diagnoseService(service, { snapshot, line, tvModels }),
    verdict: snapshot.verdict,
    modem: reading.modem,
    line: reading.line,
    parts: reading.parts,
    drops: facts.drops,
  };
}
