import type { Account, Line, Session } from '@modem/core';
import { create } from 'zustand';

export interface SessionState {
  /** What the phone has stored is loaded. */
  loaded: boolean;
  /** Outlives an expired session, so that its stored data is kept for the next sign-in. */
  account: Account | null;
  tokens: Pick<Session, 'token' | 'refreshToken'> | null;
  /** The line that the customer chose. It too outlives an expired session. */
  line: Line | null;
}

const SIGNED_OUT = { account: null, tokens: null, line: null };

export const useSessionStore = create<SessionState>(() => ({ loaded: false, ...SIGNED_OUT }));

export const loadSession = (stored: Partial<SessionState>): void =>
  useSessionStore.setState({ ...stored, loaded: true });

export const setSession = ({ account, token, refreshToken }: Session): void =>
  useSessionStore.setState({ account, tokens: { token, refreshToken } });

export const expireSession = (): void => useSessionStore.setState({ tokens: null });

export const forgetSession = (): void => useSessionStore.setState(SIGNED_OUT);

export function chooseLine(line: Line | null): void {
  if (JSON.stringify(line) !== JSON.stringify(chosenLine())) useSessionStore.setState({ line });
}

export const chosenLine = (): Line | null => useSessionStore.getState().line;
