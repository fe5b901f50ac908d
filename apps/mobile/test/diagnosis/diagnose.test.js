import { lineRoutes, toSnapshot, UNKNOWN_FACTS } from '@modem/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import DiagnoseScreen from '@/app/(tabs)/support/diagnose';
import { AccountContext } from '@/hooks/session/useAccount';
import { LineContext } from '@/hooks/session/useLine';
import { api } from '@/services/backend/api';
import { NetworkError } from '@/services/backend/http';
import { lanDriver } from '@/services/line/lan-link';
import { storeLocalReading } from '@/services/line/local-reading';
import { queryClient } from '@/services/backend/query';
import { useLineStore } from '@/stores/line.store';
import { useModeStore } from '@/stores/mode.store';
import { readingOf } from '../../../../packages/core/test/line/readings';
import { renderScreen } from '../support/render';

jest.mock('@/services/backend/api');
jest.mock('@/services/line/lan-link');
jest.mock('@/hooks/devices/useGivenNames', () => ({ useGivenNames: () => () => null }));

const LINE = { id: 'line', technology: 'FTTC', managed: true };
const UP = { access: 'dsl', state: 'up', online: true };
const DOWN = { access: 'dsl', state: 'down', online: false };

/** Opens the screen at home, and gives the means to end each of its calls. */
async function open() {
  const calls = {};
  const held = (name) => new Promise((resolve, reject) => (calls[name] = { resolve, reject }));
  api.mockImplementation((route, { query }) =>
    held(route === lineRoutes.checkDns ? 'dns' : (query?.wake ?? route.path)),
  );
  lanDriver.mockReturnValue({
    read: async () => storeLocalReading(LINE.id, readingOf(await held('lan'), Date.now(), 'local')),
  });
  useLineStore.setState({ line: LINE });
  useModeStore.setState({ backend: 'up', lan: { status: 'local', capabilities: [] } });
  renderScreen(
    <QueryClientProvider client={queryClient}>
      <AccountContext value={{ kind: 'residential' }}>
        <LineContext value={LINE}>
          <DiagnoseScreen />
        </LineContext>
      </AccountContext>
    </QueryClientProvider>,
  );
  await screen.findByText('Reading the modem over your Wi-Fi');
  return {
    asked: () => Object.keys(calls),
    answer: (name, value) => act(async () => calls[name].resolve(value)),
    fail: (name) => act(async () => calls[name].reject(new NetworkError('timeout'))),
  };
}

function fromBackend(dnsWorks) {
  const dns = dnsWorks === null ? null : { at: new Date().toISOString(), works: dnsWorks };
  const facts = { ...UNKNOWN_FACTS, dns };
  const snapshot = toSnapshot(readingOf({ line: UP }, Date.now()), facts, Date.now());
  return { ...snapshot, facts, capabilities: [] };
}

afterEach(() => queryClient.clear());

test('runs its checks together, shows the first finding, and advises only on the last', async () => {
  const { asked, answer } = await open();
  expect(asked()).toEqual(['lan', 'now', 'dns']);
  expect(screen.queryByTestId('verdict')).toBeNull();

  await answer('lan', { line: UP });
  expect(screen.getByText('Your line is working.')).toBeOnTheScreen();
  expect(screen.getByText(/Still checking/)).toBeOnTheScreen();
  expect(screen.queryByText('Solved?')).toBeNull();

  await answer('now', fromBackend(null));
  await answer('dns', { works: false });
  await answer('never', fromBackend(false));
  await screen.findByText('Check again');
  expect(screen.getByRole('heading', { name: 'Restart the modem' })).toBeOnTheScreen();
  expect(screen.queryByText('Your line is working.')).toBeNull();
});

test('a line that is down gets its steps without waiting for the backend', async () => {
  const { asked, answer, fail } = await open();
  await answer('lan', { line: DOWN });
  expect(screen.getByText('Check the cables')).toBeOnTheScreen();

  await fail('dns');
  await fail('now');
  await screen.findByText('Check again');
  expect(screen.getByText('Check the cables')).toBeOnTheScreen();
  expect(asked()).not.toContain('never');
});

test('an earlier reading is not shown as a finding while the checks run', async () => {
  storeLocalReading(LINE.id, readingOf({ line: UP }, Date.now(), 'local'));
  const { fail } = await open();
  await fail('lan');
  expect(screen.getByLabelText('Failed')).toBeOnTheScreen();
  expect(screen.queryByTestId('verdict')).toBeNull();
});
