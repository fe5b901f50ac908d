import type { Capability, ModemErrorCode } from '@modem/core';
import { create } from 'zustand';

/** What the last probe found at the line's LAN address. */
export type LanState =
  | { status: 'probing' | 'away' | 'no-permission' }
  /** Another modem answers there. */
  | { status: 'stranger' }
  /** A modem answers, but only a login could tell whose it is. */
  | { status: 'unsure' }
  /** It is ours, and we cannot log in. */
  | { status: 'no-login'; cause: ModemErrorCode; retryAfterS?: number }
  /** `capabilities` is null where the modem has no LAN driver, and empty until they are known. */
  | { status: 'local'; capabilities: Capability[] | null };

export interface ModeState {
  backend: 'unknown' | 'up' | 'down';
  lan: LanState;
}

export const useModeStore = create<ModeState>(() => ({
  backend: 'unknown',
  lan: { status: 'probing' },
}));

export type Mode = 'connecting' | 'local' | 'remote' | 'offline';

export function modeOf({ backend, lan }: ModeState): Mode {
  if (lan.status === 'local') return 'local';
  if (backend === 'up') return 'remote';
  return backend === 'unknown' || lan.status === 'probing' ? 'connecting' : 'offline';
}

/** Whether reads go to the modem directly. Being at home alone does not mean that they do. */
export const readsLocally = ({ lan }: ModeState): boolean =>
  lan.status === 'local' && lan.capabilities !== null;

/** The line's modem answers on this network, whether or not it can be read. */
export const isAtHome = ({ lan }: ModeState): boolean =>
  lan.status === 'local' || lan.status === 'no-login';

/** Calls back each time the backend starts to answer. */
export const onBackendUp = (callback: () => void): (() => void) =>
  useModeStore.subscribe((now, before) => {
    if (now.backend === 'up' && before.backend !== 'up') callback();
  });
