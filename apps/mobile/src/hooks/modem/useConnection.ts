import type { Capability, Source } from '@modem/core';
import { useStore } from 'zustand';
import { isAtHome, modeOf, readsLocally, type LanState, type Mode } from '@/services/line/mode';
import { chooseRoute, type RouteFacts } from '@/services/line/routing';
import { useOpenLine } from '../session/useLine';

export interface Connection {
  mode: Mode;
  lan: LanState;
  /** The phone is on this modem's network, whichever route its commands take. */
  atHome: boolean;
  backendUp: boolean;
  /** Some route leads to the modem. */
  canAct: boolean;
  routeFor(capability: Capability): Source | null;
}

export const useRouteFacts = (): RouteFacts => useStore(useOpenLine().routes);

export function useConnection(): Connection {
  const { managed } = useOpenLine().record;
  const { mode, remoteCapabilities } = useRouteFacts();
  const backendUp = mode.backend === 'up';
  return {
    mode: modeOf(mode),
    lan: mode.lan,
    atHome: isAtHome(mode),
    backendUp,
    canAct: readsLocally(mode) || (backendUp && managed),
    routeFor: (capability) => chooseRoute(capability, mode, remoteCapabilities),
  };
}

/** The address of the modem's own web page, while the phone is at home. */
export function useModemPage(): string | null {
  const access = useStore(useOpenLine().lan.memory)?.access;
  const { atHome } = useConnection();
  // TR-064 has a port of its own.
  return (atHome && access?.url?.replace(/:49000\/?$/, '')) || null;
}
