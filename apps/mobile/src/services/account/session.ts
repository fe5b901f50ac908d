import { accountRoutes, SECOND, systemClock, type Line, type SignIn } from '@modem/core';
import {
  forgetSession,
  loadSession,
  setSession,
  useSessionStore,
  type SessionState,
} from '@/stores/session.store';
import { api, backend, outbox } from '../backend/api';
import { inBackground } from '../backend/errors';
import { restoreOfflineCache } from '../backend/offline-cache';
import { queryClient } from '../backend/query';
import { phoneId } from '../platform/phone-id';
import { accountStorage } from '../platform/storage';
import { linesQuery, settleLine } from './lines';

function storeChanges({ account, tokens, line }: SessionState, before: SessionState): void {
  if (!account) return;
  if (account !== before.account || tokens !== before.tokens) {
    inBackground(accountStorage.set('session', { account, tokens }), 'store session');
  }
  if (line && (line !== before.line || !before.account)) {
    inBackground(accountStorage.set('line', line), 'store line');
  }
}

/** Loads what the phone kept, with no network, and stores each later change. */
export async function restoreSession(): Promise<void> {
  let stored: Partial<SessionState> = {};
  try {
    const [session, line] = await Promise.all([
      accountStorage.get<Pick<SessionState, 'account' | 'tokens'>>('session'),
      accountStorage.get<Line>('line'),
      restoreOfflineCache(),
    ]);
    stored = { ...session, line };
  } finally {
    loadSession(stored);
    useSessionStore.subscribe(storeChanges);
  }
}

async function forgetAccount(): Promise<void> {
  forgetSession();
  queryClient.clear();
  await accountStorage.wipe();
}

export async function signIn(credentials: SignIn): Promise<void> {
  const body = { ...credentials, phoneId: await phoneId() };
  const session = await api(accountRoutes.login, { body });
  const lines = await backend.call(accountRoutes.lines, {}, { token: session.token });
  if (useSessionStore.getState().account?.id !== session.account.id) await forgetAccount();
  queryClient.setQueryData(linesQuery.queryKey, lines);
  settleLine(lines);
  setSession(session);
}

const LAST_SEND_MS = 3 * SECOND;

/** Tries to send what is waiting, then wipes the account's data from the phone in any case. */
export async function signOut(): Promise<void> {
  await Promise.race([Promise.allSettled([outbox.flush()]), systemClock.sleep(LAST_SEND_MS)]);
  const refreshToken = useSessionStore.getState().tokens?.refreshToken;
  if (refreshToken) inBackground(api(accountRoutes.logout, { body: { refreshToken } }), 'sign out');
  await forgetAccount();
}
