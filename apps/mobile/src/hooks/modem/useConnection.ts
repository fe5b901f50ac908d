import type { Capability, Source } from '@modem/core';
import { useQuery } from '@tanstack/react-query';
import { chooseRoute, remoteSnapshotQuery } from '@/services/line/readings';
import { isAtHome, modeOf, readsLocally, useModeStore, type Mode } from '@/stores/mode.store';
import { useLine } from '../session/useLine';

export interface Connection {
  mode: Mode;
  /** The phone is on this modem's network, whichever route its commands take. */
  atHome: boolean;
  backendUp: boolean;
  /** Some route leads to the modem. */
  canAct: boolean;
  routeFor(capability: Capability): Source | null;
}

export function useConnection(): Connection {
  const line = useLine();
  const state = useModeStore();
  const { data: remoteCapabilities } = useQuery({
    ...remoteSnapshotQuery(line.id),
    enabled: false,
    select: (snapshot) => snapshot.capabilities,
  });
  const backendUp = state.backend === 'up';
  return {
    mode: modeOf(state),
    atHome: isAtHome(state),
    backendUp,
    canAct: readsLocally(state) || (backendUp && line.managed),
    routeFor: (capability) => chooseRoute(capability, state, remoteCapabilities),
  };
}
