import { lineRoutes, toInstant } from '@modem/core';
import { fttcHome } from '@modem/simulator';
import { fireEvent, screen } from '@testing-library/react-native';
import DiagnoseScreen from '@/app/(tabs)/support/diagnose';
import { readingOf } from '../../../../packages/core/test/line/readings';
import { showLine, simulate, snapshotOf } from '../support/line';

const UP = { access: 'dsl', state: 'up', online: true };
const online = () => snapshotOf(readingOf({ line: UP, devices: [] }, Date.now()));
const never = () => new Promise(() => {});

test('shows the first finding while other checks run, and advises only on the last', async () => {
  let answerDns;
  const dnsAnswer = new Promise((resolve) => (answerDns = resolve));
  showLine(<DiagnoseScreen />, {
    home: simulate(fttcHome(1)),
    answers: [
      [lineRoutes.snapshot, online],
      [lineRoutes.checkDns, () => dnsAnswer],
    ],
  });
  await screen.findByText('Your line is working.');
  expect(screen.getByText(/Still checking/)).toBeOnTheScreen();
  expect(screen.queryByText('Solved?')).toBeNull();

  answerDns({ works: false, dns: { at: toInstant(Date.now()), works: false } });
  await screen.findByText('Check again');
  expect(screen.getByRole('heading', { name: 'Restart the modem' })).toBeOnTheScreen();
  expect(screen.queryByText('Your line is working.')).toBeNull();
});

test('a line that is down gets its steps without waiting for the backend', async () => {
  const home = simulate(fttcHome(1));
  home.setFault('line-cut');
  const answers = [lineRoutes.snapshot, lineRoutes.checkDns].map((route) => [route, never]);
  showLine(<DiagnoseScreen />, { home, answers });
  expect(await screen.findByText('Check the cables')).toBeOnTheScreen();
});

test('an earlier verdict is not the result of a check that reached nothing', async () => {
  const snapshot = jest.fn(online);
  showLine(<DiagnoseScreen />, { answers: [[lineRoutes.snapshot, snapshot]] });
  const again = await screen.findByText('Check again');
  expect(screen.getByText('Your line is working.')).toBeOnTheScreen();

  snapshot.mockRejectedValue(new Error('no answer'));
  fireEvent.press(again);
  await screen.findByText(/could not check/);
  expect(screen.queryByText('Your line is working.')).toBeNull();
});
