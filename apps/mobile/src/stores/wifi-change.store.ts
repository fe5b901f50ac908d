import type { OperationRequest } from '@modem/core';
import { create } from 'zustand';
import { useSessionStore } from './session.store';

/** What an operation's record leaves out. It holds passphrases, so it lives in memory only. */
export interface SentChange {
  id: string;
  request: OperationRequest;
  /** This phone needs the new name or password to get back on. */
  phoneRejoins: boolean;
}

/** The last Wi-Fi change made on this phone, for whichever screen shows its progress. */
export const useSentChange = create<{ sent: SentChange | null }>(() => ({ sent: null }));

/** It is forgotten when the session or the line changes. */
export function noteSentChange(sent: SentChange): void {
  useSentChange.setState({ sent });
  const stop = useSessionStore.subscribe(({ tokens, line }, before) => {
    if (tokens && line === before.line) return;
    useSentChange.setState({ sent: null });
    stop();
  });
}
