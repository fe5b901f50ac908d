import type { TicketRequest } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { inBackground } from '@/services/errors.service';
import { queryClient } from '@/services/query.service';
import { accountStorage } from '@/services/storage.service';
import { useLine } from '../session/useLine';

export interface ReportDraft {
  loading: boolean;
  draft: TicketRequest | null;
  /** Null discards it. */
  keep(draft: TicketRequest | null): void;
}

/** The line's unsent report, which stays on the phone until it is sent or discarded. */
export function useReportDraft(): ReportDraft {
  const name = `report-draft.${useLine().id}`;
  const { data, isPending } = useQuery({
    queryKey: [name],
    queryFn: () => accountStorage.get<TicketRequest>(name),
    staleTime: Infinity,
  });
  return {
    loading: isPending,
    draft: data ?? null,
    keep(draft) {
      queryClient.setQueryData([name], draft);
      const stored = draft ? accountStorage.set(name, draft) : accountStorage.remove(name);
      inBackground(stored, 'keep a draft');
    },
  };
}
