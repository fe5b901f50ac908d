import { factsOfPlan, type LineFacts } from '@modem/core';
import type { Polling } from '../modem/useLanPolling';
import { useSnapshot, type SnapshotState } from '../modem/useSnapshot';
import { useLine } from '../session/useLine';

/** The snapshot, with facts that hold the line's plan even when the backend has not answered. */
export function useLineStatus(polling?: Polling): SnapshotState & { facts: LineFacts } {
  const line = useLine();
  const state = useSnapshot(polling);
  return { ...state, facts: state.facts ?? factsOfPlan(line) };
}
