import {
  diagnoseService,
  findTvBoxes,
  readingTimeMs,
  supportRoutes,
  type Diagnosis,
  type LineService,
  type Snapshot,
  type TvBox,
} from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { CheckProgress } from '@/services/line/checks';
import { useOpenLine } from '../session/useLine';
import { useLineQuery } from '../useLineQuery';

export interface DiagnosisState {
  checking: boolean;
  checks: CheckProgress['checks'];
  /** While checking, what has been found so far. Afterwards, null if the line could not be checked. */
  result: { diagnosis: Diagnosis; snapshot: Snapshot; atMs: number; tvBoxes: TvBox[] } | null;
  checkAgain(): void;
}

/** Checks once and holds the result, so the steps stay put while the customer unplugs things. */
export function useDiagnosis(service: LineService): DiagnosisState {
  const { record: line, checks } = useOpenLine();
  const [progress, setProgress] = useState<CheckProgress>({ checks: [], snapshot: null });
  const check = useQuery({
    queryKey: ['diagnosis', useId()],
    queryFn: () => checks.examine(setProgress),
    staleTime: Infinity,
    gcTime: 0,
  });
  const forTv = service === 'tv';
  const models = useLineQuery(supportRoutes.lineTvModels, {
    enabled: forTv,
    persist: true,
    staleMs: 0,
  });

  const reading = check.isPending || check.isFetching;
  const snapshot = reading ? progress.snapshot : check.data;
  const tvModels = (forTv && models.data) || [];
  return {
    checking: reading || models.isLoading,
    checks: progress.checks,
    result:
      snapshot && !models.isLoading
        ? {
            snapshot,
            atMs: readingTimeMs(snapshot) ?? check.dataUpdatedAt,
            diagnosis: diagnoseService(service, { snapshot, line, tvModels }),
            tvBoxes: findTvBoxes(snapshot.devices ?? [], tvModels),
          }
        : null,
    checkAgain() {
      void check.refetch();
      if (forTv) void models.refetch();
    },
  };
}
