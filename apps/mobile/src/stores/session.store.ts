import type { Account, Session } from '@modem/core';
import { create } from 'zustand';

export interface SessionState {
  /** Outlives an expired session, so that its stored data is kept for the next sign-in. */
  account: Account | null;
  tokens: Pick<Session, 'token' | 'refreshToken'> | null;
}

export const useSessionStore = create<SessionState>(() => ({ account: null, tokens: null }));
