import type { TicketRequest } from '@modem/core';
import { useLine } from '../session/useLine';
import { store, useStored } from '../useStored';

export interface ReportDrafts {
  loading: boolean;
  /** The latest first. */
  drafts: TicketRequest[];
  /** Puts `draft` in the place of the one with this id. Null discards that one. */
  keep(requestId: string | undefined, draft: TicketRequest | null): void;
}

/** What a link calls a draft. */
export const draftName = ({ requestId, service }: TicketRequest): string => requestId ?? service;

/** The line's unsent reports, which stay on the phone until they are sent or discarded. */
export function useReportDrafts(): ReportDrafts {
  const name = `report-draft.${useLine().id}`;
  // 0.1.0 stored a single draft, with no id.
  const stored = useStored<TicketRequest | TicketRequest[]>(name);
  const drafts = [stored ?? []].flat();
  return {
    loading: stored === undefined,
    drafts,
    keep(requestId, draft) {
      const others = drafts.filter((other) => other.requestId !== requestId);
      store(name, draft ? [draft, ...others] : others);
    },
  };
}
