import {
  diagnoseService,
  findTvBoxes,
  supportRoutes,
  type Diagnosis,
  type LineService,
  type Snapshot,
  type TvBox,
} from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { checkLine, type CheckProgress } from './diagnosis';
import { useModeStore } from '@/stores/mode.store';
import { useLine } from '../session/useLine';
import { useLineQuery } from '../useLineQuery';

export interface DiagnosisState {
  checking: boolean;
  checks: CheckProgress['checks'];
  /** While checking, what has been found so far. Afterwards, null if nothing at all is known. */
  result: { diagnosis: Diagnosis; snapshot: Snapshot; tvBoxes: TvBox[] } | null;
  checkAgain(): void;
}

/** Checks once and holds the result, so the steps stay put while the customer unplugs things. */
export function useDiagnosis(service: LineService): DiagnosisState {
  const line = useLine();
  const probing = useModeStore(({ lan }) => lan.status === 'probing');
  const [progress, setProgress] = useState<CheckProgress>({ checks: [], snapshot: null });
  const check = useQuery({
    queryKey: ['diagnosis', useId()],
    queryFn: () => checkLine(line, setProgress),
    enabled: !probing,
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
