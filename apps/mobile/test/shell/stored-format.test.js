// The fixture is a phone's storage as format 1 wrote it. Every later version must open it whole.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand';
import * as SecureStore from 'expo-secure-store';
import { boot } from '@/services/account/boot';
import { phoneDeps } from '@/services/account/line-deps';
import { outbox } from '@/services/backend/api';
import { openLine } from '@/services/line/open-line';
import { accountStorage } from '@/services/platform/storage';
import { usePreferences } from '@/stores/preferences.store';
import { chosenLine, useSessionStore } from '@/stores/session.store';
import { operationRoutes, ticketRequestSchema, wifiPassphraseSchema } from '@modem/core';
import { answerWith } from '../support/backend';
import stored from './fixtures/storage-format-1.json';

const LINE = 'family-fttc';

beforeAll(async () => {
  for (const entry of Object.entries(stored.keychain)) await SecureStore.setItemAsync(...entry);
  await AsyncStorage.multiSet(Object.entries(stored.items));
  await boot();
});

/** Opens the stored line with no network, until `look` finds what it wants. */
async function seenOffline(look) {
  answerWith(() => undefined);
  const life = new AbortController();
  const deps = phoneDeps(
    chosenLine(),
    createStore(() => true),
  );
  const network = {
    ...deps.network,
    hasLan: async () => true,
    lanHttp: () => new Promise(() => {}),
  };
  const line = openLine({ ...deps, network }, life.signal);
  await waitFor(() => expect(look(line)).toBeTruthy());
  const found = look(line);
  life.abort();
  return found;
}

test('the session, the chosen line and the preferences', () => {
  expect(useSessionStore.getState()).toMatchObject({
    account: { kind: 'residential', lineIds: expect.arrayContaining([LINE]) },
    tokens: { token: expect.any(String), refreshToken: expect.any(String) },
  });
  expect(chosenLine()).toMatchObject({ id: LINE, technology: 'FTTC' });
  expect(usePreferences.getState().collapsed).toEqual({ shortcuts: true });
});

test("the modem's login, and the one that it refused", async () => {
  const { access, typed, refused } = await seenOffline(({ lan }) => lan.memory.getState());
  expect(typed.password).toBe('on-the-label');
  expect(Object.values(refused)).toEqual([[access.credential]]);
});

test('the passphrases, the unconfirmed one included', async () => {
  const copies = wifiPassphraseSchema
    .array()
    .parse(await accountStorage.get(`passphrases.${LINE}`));
  expect(copies.map(({ password }) => password)).toContain('blue-otter-77');
});

test("a report's draft", async () => {
  const draft = ticketRequestSchema.parse(await accountStorage.get(`report-draft.${LINE}`));
  expect(draft.description).toBe('Nothing arrives <since> Monday');
});

test('a Wi-Fi change under way, and its unsent report', async () => {
  const calls = answerWith(() => ({ status: 204 }));
  await outbox.flush();
  const report = operationRoutes.report.body.parse(calls.find(({ body }) => body.operation).body);
  expect(report.request.changes).toMatchObject([{ ssid: "Ann's <R&D>" }]);

  const known = await seenOffline(({ operations }) => operations.store.getState().operations[0]);
  expect(known).toMatchObject({ id: report.operation.id });
});
