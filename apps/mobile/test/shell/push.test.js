import { accountRoutes } from '@modem/core';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { notify } from '@/services/backend/notifications';
import '@/services/account/push-task';
import { queryClient, routeKey } from '@/services/backend/query';
import { startPushes } from '@/services/backend/push';
import { useSocketStore } from '@/services/backend/socket';
import { accountStorage } from '@/services/platform/storage';
import { onNoticeTapped } from '@/services/platform/system-notices';
import { useSessionStore } from '@/stores/session.store';
import { answerWith } from '../support/backend';

const [[, backgroundTask]] = TaskManager.defineTask.mock.calls;
const message = {
  id: 'm1',
  at: '2027-01-06T10:00:00.000Z',
  lineId: 'line',
  kind: 'from-a-later-release',
  title: 'Your report was updated',
  body: 'A visit has been scheduled.',
  screen: '/support/report/t1',
  data: {},
};

test('a closed app catches up in the background, and notifies once, of any kind', async () => {
  const session = { account: { id: 'a' }, tokens: { token: 'token' } };
  useSessionStore.setState(session);
  await accountStorage.set('session', session);
  useSessionStore.setState({ account: null, tokens: null });
  // The first acknowledgement is lost, so the backend offers the message again.
  let acknowledgements = 0;
  answerWith(({ path }) => {
    if (path.endsWith('/messages')) return { data: [message] };
    const lost = path.endsWith('/acknowledgements') && ++acknowledgements === 1;
    return lost ? undefined : { status: 204 };
  });
  await backgroundTask();
  await backgroundTask();

  expect(acknowledgements).toBe(2);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content).toMatchObject({
    body: 'A visit has been scheduled.',
    data: { href: '/support/report/t1', lineId: 'line' },
  });
});

test('pushes are fetched every 10 s, only while the socket is down', async () => {
  jest.useFakeTimers();
  useSessionStore.setState({ account: { id: 'a' }, tokens: { token: 'token' } });
  const calls = answerWith(({ path }) =>
    path.endsWith('/messages') ? { data: [] } : { status: 204 },
  );
  const fetchesIn = async (ms, first) => {
    calls.length = 0;
    first?.();
    await jest.advanceTimersByTimeAsync(ms);
    return calls.filter(({ path }) => path.endsWith('/messages')).length;
  };
  const stop = startPushes();
  expect(await fetchesIn(1000)).toBe(1);
  expect(await fetchesIn(30_000)).toBe(3);
  expect(calls).toHaveLength(3);
  expect(await fetchesIn(30_000, () => useSocketStore.setState({ connected: true }))).toBe(1);
  useSocketStore.setState({ connected: false });
  stop();
  expect(await fetchesIn(30_000)).toBe(0);
  jest.useRealTimers();
});

test('a notification names its line where the account has several', async () => {
  queryClient.setQueryData(routeKey(accountRoutes.lines), [
    { id: 'town', addressLabel: 'Via Roma 1', technology: 'FTTC' },
    { id: 'lake', addressLabel: 'Via del Lago 2', technology: 'FWA' },
  ]);
  await notify({ title: 'Your modem is back', body: 'It is online.' }, 'lake');
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content.body).toBe(
    'Via del Lago 2 · FWA: It is online.',
  );
});

test('the tap that launched the app opens its screen', () => {
  const content = { data: { href: '/support/report/t1', lineId: 'line' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  const open = jest.fn();
  onNoticeTapped(open)();
  expect(open).toHaveBeenCalledWith('/support/report/t1', 'line');
});
