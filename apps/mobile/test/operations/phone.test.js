// The phone's operations on each platform's code paths, against the real demo.
import { passphraseOf } from '@modem/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import BackgroundService from 'react-native-background-actions';
import { flip, runDemo } from '../support/demo';
import { launch, openLineStore } from '@/services/account/launch';
import { signIn, signOut } from '@/services/account/session';
import { routeForRequest } from '@/services/line/routing';
import { chooseLine } from '@/stores/session.store';

const LINE = 'home-ftth';
const PASSWORD = 'north;south9';
const eventually = (check) => waitFor(check, { timeout: 45_000, interval: 100 });
const line = () => openLineStore.getState().line;
const latest = () => line().operations.store.getState().operations[0];
const startOperation = (request) => line().operations.start(request);
const routed = (request, route) =>
  eventually(() => expect(routeForRequest(request, line().routes.getState())).toBe(route));

runDemo(signOut);

beforeAll(async () => {
  let awake = false;
  BackgroundService.start.mockImplementation(async () => (awake = true));
  BackgroundService.stop.mockImplementation(async () => (awake = false));
  BackgroundService.isRunning.mockImplementation(() => awake);

  await launch();
  await signIn({ kind: 'residential', username: 'home', password: 'demo' });
  await eventually(() => line().watch({ networks: 'current' }));
  await routed({ kind: 'restart' }, 'local');
}, 120_000);

test('a Wi-Fi change outlives its line object, and its password is stored only encrypted', async () => {
  const change = { band: '5', ssid: "Ann's <R&D>", password: PASSWORD };
  const { id, route } = await startOperation({ kind: 'wifi', changes: [change] });
  expect(route).toBe('local');
  await eventually(() => expect(latest().stage).toBe('away'));
  // A changed record closes the line and opens it anew, from what is stored.
  chooseLine({ ...line().record, addressLabel: 'Via Nuova 2' });
  expect(latest()).toBeUndefined();

  await eventually(() => expect(latest()).toMatchObject({ id, state: 'done' }));
  const copies = await line().passphrases.refresh();
  expect(passphraseOf(change, null, copies).current.password).toBe(PASSWORD);

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.some(([name]) => name.includes('.cache.'))).toBe(true);
  expect(JSON.stringify(stored)).not.toMatch(/south9|olive-terrace/);
}, 120_000);

test('a restart keeps the app awake, refuses a second tap, and ends with a notification', async () => {
  // On a busy machine, the Wi-Fi change before this can leave the phone with no route for a moment.
  await routed({ kind: 'restart' }, 'local');
  const taps = await Promise.allSettled([1, 2].map(() => startOperation({ kind: 'restart' })));
  expect(taps).toMatchObject([
    { value: { state: 'running' } },
    { reason: { details: { reason: 'restart-running' } } },
  ]);
  await eventually(() => expect(latest().stage).toBe('waiting'));
  expect(BackgroundService.isRunning()).toBe(true);
  expect(BackgroundService.start).toHaveBeenLastCalledWith(
    expect.any(Function),
    expect.objectContaining({ taskTitle: 'Restarting your modem' }),
  );

  await flip(LINE, 'clock', 60);
  await eventually(() => expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  expect(scheduleNotificationAsync.mock.calls[0][0].content.title).toBe('Your modem is back');
  expect(BackgroundService.isRunning()).toBe(false);
}, 120_000);

test('a change with a duration goes to the backend even at home', async () => {
  const request = { kind: 'wifi', changes: [{ band: 'guest', enabled: true }], guestHours: 1 };
  await routed(request, 'remote');
  expect((await startOperation(request)).route).toBe('remote');
  await eventually(() => expect(latest().state).toBe('done'));
}, 120_000);

test('signing out in the middle of a change leaves nothing of it on the phone', async () => {
  await startOperation({ kind: 'wifi', changes: [{ band: '2.4', password: PASSWORD }] });
  const reading = line().passphrases.refresh();
  await signOut();
  await reading;
  await new Promise((resolve) => setTimeout(resolve, 2000));
  expect(
    (await AsyncStorage.getAllKeys()).filter((name) => /operations|passphrases/.test(name)),
  ).toEqual([]);
});
