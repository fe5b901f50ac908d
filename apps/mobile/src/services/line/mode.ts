import type { Capability, ModemErrorCode } from '@modem/core';
import type { BackendState } from '../backend/client';

/** What the last probe found at the line's LAN address. */
export type LanState =
  | { status: 'probing' | 'away' }
  /** Another modem answers there. */
  | { status: 'stranger' }
  /** A modem answers, but only a login could tell whose it is. */
  | { status: 'unsure' }
  /** It is ours, and we cannot log in. */
  | { status: 'no-login'; cause: ModemErrorCode; retryAfterS?: number }
  /** `capabilities` is null where the modem has no LAN driver, and empty until they are known. */
  | { status: 'local'; capabilities: Capability[] | null };

export interface ModeState {
  backend: BackendState;
  lan: LanState;
}

export type Mode = 'connecting' | 'local' | 'remote' | 'offline';

export function modeOf({ backend, lan }: ModeState): Mode {
  if (lan.status === 'local') return 'local';
  if (backend === 'up') return 'remote';
  return backend === 'unknown' || lan.status === 'probing' ? 'connecting' : 'offline';
}

/** Whether reads go to the modem directly. Being at home alone does not mean that they do. */
export const readsLocally = ({ lan }: Pick<ModeState, 'lan'>): boolean =>
  lan.status === 'local' && lan.capabilities !== null;

/** The line's modem answers on this network, whether or not it can be read. */
export const isAtHome = ({ lan }: Pick<ModeState, 'lan'>): boolean =>
  lan.status === 'local' || lan.status === 'no-login';
