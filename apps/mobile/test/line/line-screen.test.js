import {
  DAY,
  historyRoutes,
  lineRoutes,
  MINUTE,
  NEW_LINE_TRACK,
  summariseLine,
  toInstant,
  windowOf,
} from '@modem/core';
import { adslHome } from '@modem/simulator';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import LineScreen from '@/app/(tabs)/modem/line';
import { deviceOf, readingOf } from '../../../../packages/core/test/line/readings';
import { showLine, simulate, snapshotOf } from '../support/line';

const DSL = {
  access: 'dsl',
  state: 'up',
  online: true,
  downKbps: 96_400,
  snrDownDb: 12.5,
  wanAddress: '203.0.113.9',
};

function lookUp(works) {
  if (works === 'awaited') return new Promise(() => {});
  return { works, dns: works === null ? null : { at: toInstant(Date.now()), works } };
}

function show(parts, drops = [], dnsWorks = null, { track, home, ...known } = {}) {
  const stored = { track: { ...NEW_LINE_TRACK, ...track }, interruptions: [], stats: [] };
  const read = () => readingOf({ modem: parts.line && {}, ...parts }, Date.now());
  const answers = [
    [lineRoutes.snapshot, () => snapshotOf(read(), { drops, ...known })],
    [lineRoutes.checkDns, () => lookUp(dnsWorks)],
    [historyRoutes.history, summariseLine(stored, windowOf('24h', Date.now()), Date.now())],
  ];
  showLine(<LineScreen />, { home, answers });
}

test('clears the line, names the weak device and explains a figure on tap', async () => {
  show({ line: DSL, devices: [deviceOf(1, { name: 'Bedroom-TV', rssiDbm: -82 })] });
  await screen.findByText('Your line is fine. Bedroom TV has a weak Wi-Fi signal.');
  fireEvent.press(screen.getByText('Show details'));
  await screen.findByText(/−82.dBm/);
  expect(screen.getByText(/96% of your plan’s 100.Mbit\/s/)).toBeTruthy();

  fireEvent.press(screen.getByText('Download margin'));
  expect(screen.getByText(/how far the signal stands above the noise/)).toBeTruthy();
});

test('puts drops, the timeline and the last test before the figures, and grades delay', async () => {
  const round = { by: 'modem', at: toInstant(Date.now()), sent: 10, lost: 0, ms: 14 };
  show({ line: DSL, devices: [deviceOf(1)] }, [], true, {
    pings: [{ ...round, underLoad: false }],
  });
  await screen.findByText('Your line is fine.');
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings.slice(2, 6)).toEqual([
    'Last 24 hours',
    'Today and yesterday',
    'Last speed test',
    'Connection',
  ]);
  expect(screen.getByRole('button', { name: /Delay from the modem/ })).toHaveTextContent(
    /14.ms.*Good/,
  );
});

test('says what it could not check, and then calls the line only working', async () => {
  show({ line: DSL, devices: [deviceOf(1, { rssiDbm: null })] }, null);
  await screen.findByText('Your line is working.');
  const unchecked = /Not checked: your devices’ Wi-Fi signal; recent drops; whether websites/;
  expect(await screen.findByText(unchecked)).toBeTruthy();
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
  const outage = {
    id: 'outage',
    area: 'Roma',
    startedAt: new Date(Date.now() - MINUTE).toISOString(),
    expectedFix: null,
  };
  show({ line: DSL }, [], 'awaited', { outage });
  await screen.findByText('There is an outage in your area.');
  expect(screen.getByText(/^Since /)).toBeTruthy();
});

test.each([
  [1, /^No drops in the last 24 hours\.$/],
  [20, /^No drops in the time that we could observe\. The history has no readings after \d/],
])('claims no more than it saw of a day whose last reading is %i min old', async (age, words) => {
  const track = { firstAt: Date.now() - 2 * DAY, last: { at: Date.now() - age * MINUTE } };
  show({ line: DSL }, [], null, { track });
  expect(await screen.findByText(words)).toBeTruthy();
});

test('does not round a trickle of traffic to 0% of the line', async () => {
  show({ line: DSL, traffic: { downBytesPerS: 2000, upBytesPerS: 500 } });
  expect(await screen.findByText('Downloads are using less than 0.1% of the line.')).toBeTruthy();
});

test.each([
  ['away', undefined, 1],
  ['at home', simulate(adslHome(1)), 0],
])('advises joining the Wi-Fi only to a phone that is not on it: %s', async (_, home, advised) => {
  show({}, [], null, { home, contact: 'unmanaged' });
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
