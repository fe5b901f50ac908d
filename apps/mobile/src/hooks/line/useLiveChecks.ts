import type { BlindSpot, Verdict } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { remoteSnapshotQuery } from '@/services/line/readings';
import { useModeStore } from '@/stores/mode.store';
import { useSnapshot } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';
import { useCloserLook } from './useCloserLook';
import { useDnsCheck } from './useDnsCheck';

export interface LiveChecks {
  /** What the verdict could not check, less what is being or has just been found out. */
  unchecked: BlindSpot[];
  underWay: boolean;
}

/** Runs the checks that a reading alone does not make, while a verdict is on screen. */
export function useLiveChecks(verdict: Verdict, closely: boolean): LiveChecks {
  const dns = useDnsCheck(closely);
  const lookingCloser = useCloserLook();
  const { facts } = useSnapshot();
  const { isError } = useQuery({ ...remoteSnapshotQuery(useLine().id), enabled: false });
  const backendDown = useModeStore(({ backend }) => backend === 'down');

  const unchecked = verdict.unchecked.filter((spot) => spot !== 'dns' || dns !== 'answered');
  if (backendDown || isError) return { unchecked, underWay: false };
  const isAwaited = (spot: BlindSpot): boolean =>
    spot === 'dns' ? dns === 'awaited' : !facts || (spot === 'load' && lookingCloser);
  return {
    unchecked: unchecked.filter((spot) => !isAwaited(spot)),
    underWay: lookingCloser || unchecked.some(isAwaited),
  };
}
