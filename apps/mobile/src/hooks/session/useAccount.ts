import type { Account } from '@modem/core';
import { createContext, use } from 'react';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount is for screens inside the tabs');
  return account;
}
