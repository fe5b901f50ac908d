import { accountRoutes, type Line, type SignIn } from '@modem/core';
import { useLineStore } from '@/stores/line.store';
import { useSessionStore, type SessionState } from '@/stores/session.store';
import { api } from '../backend/api';
import { callBackend } from '../backend/http';
import { inBackground } from '../backend/errors';
import { restoreOfflineCache } from '../backend/offline-cache';
import { queryClient, routeKey } from '../backend/query';
import { accountStorage } from '../platform/storage';

/** Loads what the phone kept, with no network, and stores each later change. */
export async function restoreSession(): Promise<void> {
  const [session, line] = await Promise.all([
    accountStorage.get<SessionState>('session'),
    accountStorage.get<Line>('line'),
    restoreOfflineCache(),
  ]);
  if (session) useSessionStore.setState(session);
  useLineStore.setState({ line });

  useSessionStore.subscribe((state) => {
    if (state.account) inBackground(accountStorage.set('session', state), 'store session');
  });
  useLineStore.subscribe((state) => {
    if (state.line) inBackground(accountStorage.set('line', state.line), 'store line');
  });
}

async function forgetAccount(): Promise<void> {
  useSessionStore.setState({ account: null, tokens: null });
  useLineStore.setState({ line: null });
  queryClient.clear();
  await accountStorage.wipe();
}

/** The account's lines, as last heard from the backend. */
export const knownLines = (): Line[] =>
  queryClient.getQueryData(routeKey(accountRoutes.lines)) ?? [];

/** Keeps the chosen line if the account still has it, and skips the picker for a single line. */
export function settleLine(lines: Line[]): void {
  const chosen = useLineStore.getState().line;
  const line = lines.find(({ id }) => id === chosen?.id) ?? (lines.length === 1 ? lines[0] : null);
  if (JSON.stringify(line) !== JSON.stringify(chosen)) useLineStore.setState({ line });
}

export async function signIn(credentials: SignIn): Promise<void> {
  const { account, ...tokens } = await api(accountRoutes.login, { body: credentials });
  const lines = await callBackend(accountRoutes.lines, {}, { token: tokens.token });
  if (useSessionStore.getState().account?.id !== account.id) await forgetAccount();
  queryClient.setQueryData(routeKey(accountRoutes.lines), lines);
  settleLine(lines);
  useSessionStore.setState({ account, tokens });
}

/** Wipes the account's data from the phone, whether or not the backend can be told. */
export async function signOut(): Promise<void> {
  const refreshToken = useSessionStore.getState().tokens?.refreshToken;
  if (refreshToken) inBackground(api(accountRoutes.logout, { body: { refreshToken } }), 'sign out');
  await forgetAccount();
}
