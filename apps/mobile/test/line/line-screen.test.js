import {
  DAY,
  lineRoutes,
  MINUTE,
  NEW_LINE_TRACK,
  summariseLine,
  windowOf,
  toSnapshot,
  UNKNOWN_FACTS,
} from '@modem/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import LineScreen from '@/app/(tabs)/modem/line';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { LineContext } from '@/hooks/session/useLine';
import { useLineQuery } from '@/hooks/useLineQuery';
import { useModeStore } from '@/stores/mode.store';
import { deviceOf, NOW, readingOf } from '../../../../packages/core/test/line/readings';
import { renderScreen } from '../support/render';

jest.mock('@/components/modem/LanPrompt', () => ({ LanPrompt: () => null }));
jest.mock('@/hooks/modem/useSnapshot');
jest.mock('@/hooks/useLineQuery');
jest.mock('@/hooks/devices/useGivenNames', () => ({ useGivenNames: () => () => null }));
jest.mock('@/hooks/session/useAccount', () => ({ useAccount: () => ({ kind: 'residential' }) }));
jest.mock('@/hooks/modem/useConnection', () => ({ useConnection: () => ({ mode: 'local' }) }));

const PLAN = { technology: 'FTTC', planDownKbps: 100_000, planUpKbps: 20_000 };
const DSL = {
  access: 'dsl',
  state: 'up',
  online: true,
  downKbps: 96_400,
  snrDownDb: 12.5,
  wanAddress: '203.0.113.9',
};

beforeEach(() => useModeStore.setState(useModeStore.getInitialState()));

function show(parts, drops = [], dnsWorks = null, { track, ...known } = {}) {
  const facts = { ...UNKNOWN_FACTS, ...PLAN, drops, ...known };
  useSnapshot.mockReturnValue({ snapshot: toSnapshot(readingOf(parts), facts, NOW), facts });
  const stored = { track: { ...NEW_LINE_TRACK, ...track }, interruptions: [], stats: [] };
  const history = summariseLine(stored, windowOf('24h', NOW), NOW);
  const dns = dnsWorks === 'awaited' ? undefined : { works: dnsWorks };
  useLineQuery.mockImplementation((route) => ({
    data: route === lineRoutes.checkDns ? dns : history,
  }));
  renderScreen(
    <LineContext value={{ id: 'line', number: '0655504321', managed: true, ...PLAN }}>
      <QueryClientProvider
        client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}
      >
        <LineScreen />
      </QueryClientProvider>
    </LineContext>,
  );
}

test('clears the line, names the weak device and explains a figure on tap', async () => {
  show({ line: DSL, devices: [deviceOf(1, { name: 'Bedroom-TV', rssiDbm: -82 })] });
  await screen.findByText('Your line is fine. Bedroom TV has a weak Wi-Fi signal.');
  expect(screen.getByLabelText('Wi-Fi: problem')).toBeTruthy();
  expect(screen.getByText(/96% of your plan’s 100.Mbit\/s/)).toBeTruthy();

  fireEvent.press(screen.getByText('Download margin'));
  expect(screen.getByText(/how far the signal stands above the noise/)).toBeTruthy();
});

test('says what it could not check, and then calls the line only working', async () => {
  show({ line: DSL, devices: [deviceOf(1, { rssiDbm: null })] }, null);
  await screen.findByText('Your line is working.');
  const unchecked = /Not checked: your devices’ Wi-Fi signal; recent drops; whether websites/;
  expect(screen.getByText(unchecked)).toBeTruthy();
});

test.each([
  ['awaited', 'Still checking…'],
  [true, /^Connected since/],
])('does not call DNS unchecked while its check is %s', async (dnsWorks, caption) => {
  show({ line: { ...DSL, sessionUptimeS: 900 }, devices: [deviceOf(1)] }, [], dnsWorks);
  await screen.findByText(caption);
  expect(screen.getByText(/Not checked: how busy the line is\.$/)).toBeTruthy();
});

test("dates the operator's fault while other checks are under way", async () => {
  const outage = { startedAt: new Date(NOW - MINUTE).toISOString(), expectedFix: null };
  show({ line: DSL }, [], 'awaited', { outage });
  await screen.findByText('There is an outage in your area.');
  expect(screen.getByText(/^Since /)).toBeTruthy();
});

test.each([
  [1, /^No drops in the last 24 hours\.$/],
  [20, /^No drops in the time that we could observe\. The history has no readings after \d/],
])('claims no more than it saw of a day whose last reading is %i min old', async (age, words) => {
  const track = { firstAt: NOW - 2 * DAY, last: { at: NOW - age * MINUTE } };
  show({ line: DSL }, [], null, { track });
  expect(await screen.findByText(words)).toBeTruthy();
});

test('does not round a trickle of traffic to 0% of the line', async () => {
  show({ line: DSL, traffic: { downBytesPerS: 2000, upBytesPerS: 500 } });
  expect(await screen.findByText('Downloads are using less than 0.1% of the line.')).toBeTruthy();
});

test.each([
  [{ status: 'away' }, 1],
  [{ status: 'local', capabilities: null }, 0],
])('advises joining the Wi-Fi only to a phone that is not on it: %j', async (lan, advised) => {
  useModeStore.setState({ lan });
  show({});
  await screen.findByText('We have no recent reading of your modem.');
  expect(screen.queryAllByText(/Join the modem’s Wi-Fi/)).toHaveLength(advised);
});

test('shows no rate or margin for a line that is down', async () => {
  show({ line: { ...DSL, state: 'down', online: false, downKbps: 0, snrDownDb: 0 } });
  await screen.findByText('Your line is down.');
  expect(screen.queryByText(/sync rate|margin/)).toBeNull();
});

test('an online modem with empty signal figures gets no grade', async () => {
  show({ line: { access: 'cellular', state: 'up', online: true } });
  await screen.findByText('This modem reports no signal figures right now.');
  expect(screen.queryByText('Good')).toBeNull();
});

test("shares a report through the phone's sheet, without names or addresses", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  show({ line: DSL, devices: [deviceOf(1, { name: 'Annas-phone', rssiDbm: -82 })] });
  fireEvent.press(await screen.findByText('Share a line report'));
  const [{ message }] = share.mock.calls[0];
  expect(message).toMatch(/Download margin: 12\.5.dB \(Good\)/);
  expect(message).not.toMatch(/Anna|203\.0|02:00/);
});
