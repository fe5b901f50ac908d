import type { TicketRequest } from '@modem/core';
import { useLine } from '../session/useLine';
import { store, useStored } from '../useStored';

export interface ReportDraft {
  loading: boolean;
  draft: TicketRequest | null;
  /** Null discards it. */
  keep(draft: TicketRequest | null): void;
}

/** The line's unsent report, which stays on the phone until it is sent or discarded. */
export function useReportDraft(): ReportDraft {
  const name = `report-draft.${useLine().id}`;
  const draft = useStored<TicketRequest>(name);
  return { loading: draft === undefined, draft: draft ?? null, keep: (next) => store(name, next) };
}
