import type { OperationRequest } from '@modem/core';
import { create } from 'zustand';
import { useOperationsStore } from './operations.store';

/** What an operation's record leaves out. It holds passphrases, so it lives in memory only. */
export interface SentChange {
  id: string;
  request: OperationRequest;
  /** This phone needs the new name or password to get back on. */
  phoneRejoins: boolean;
}

/** The last Wi-Fi change made on this phone, for whichever screen shows its progress. */
export const useSentChange = create<{ sent: SentChange | null }>(() => ({ sent: null }));

// The operations are emptied when the line closes, as at sign-out.
useOperationsStore.subscribe(({ operations }) => {
  if (operations.length === 0) useSentChange.setState({ sent: null });
});
