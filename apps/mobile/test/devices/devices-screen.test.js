import {
  deviceRoutes,
  EMPTY_READING,
  lineRoutes,
  NO_DEVICE_LABEL,
  peopleRoutes,
} from '@modem/core';
import { toInstant, UNKNOWN_DEVICE } from '@modem/core';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import DevicesScreen from '@/app/(tabs)/modem/devices';
import { reloadLine } from '@/services/backend/query';
import { showLine, snapshotOf } from '../support/line';

const mac = (n) => `00:00:00:00:00:0${n}`;
const DEVICES = [
  { name: 'Bedroom-TV', band: '5', rssiDbm: -81 },
  { name: 'Pixel', band: '2.4', signalPercent: 70 },
  { name: 'Tablet', active: false },
].map((fields, index) => ({
  ...UNKNOWN_DEVICE,
  mac: mac(index + 1),
  active: true,
  link: 'wifi',
  ...fields,
}));

const directoryOf = (...todays) => ({
  sampledAt: toInstant(Date.now()),
  rooms: [],
  devices: todays.map((today, index) => ({
    mac: mac(index + 1),
    aliases: [],
    label: NO_DEVICE_LABEL,
    hostName: null,
    maker: null,
    isNew: false,
    firstSeenAt: null,
    lastSeenAt: toInstant(Date.now() - 3 * 3600_000),
    today: today && { txBytes: 0, atLeast: false, ...today },
    month: today && { rxBytes: (index + 1) * 1e10, txBytes: 0, atLeast: false },
    rate: null,
    bestLinkKbps: {},
    drops: 0,
  })),
});

const ANN = {
  id: 'ann',
  name: 'Ann',
  macs: [mac(2)],
  schedules: [],
  pausedUntil: null,
  excusedUntil: null,
  hold: null,
  bedtime: null,
};
const HOUSEHOLD = {
  at: '2026-03-04T21:30:00.000Z',
  timeZone: 'Europe/Rome',
  people: [],
  addresses: [],
  obstacle: null,
  wifiOnly: false,
  capacity: null,
  byReport: false,
  heardAt: null,
};

/** Gives a function that changes the backend's directory. With none, that call fails. */
async function show(directory, { devices = DEVICES, household } = {}) {
  const snapshot = () => {
    const part = { source: 'remote', observedAt: toInstant(Date.now()), absent: null };
    return snapshotOf({ ...EMPTY_READING, devices, parts: { devices: part } });
  };
  showLine(<DevicesScreen />, {
    answers: [
      [lineRoutes.snapshot, snapshot],
      [peopleRoutes.household, { ...HOUSEHOLD, ...household }],
      ...(directory ? [[deviceRoutes.directory, () => directory]] : []),
    ],
  });
  await screen.findByText(/connected\.$|^No devices yet$/);
  return (next) => {
    directory = next;
    return reloadLine('line');
  };
}

const rows = () => screen.getAllByTestId('device-row').map((row) => within(row));
const names = () =>
  rows().map((row) => row.getByText(/^(Bedroom TV|Pixel|Tablet)$/).props.children);

const expectNames = (expected) => waitFor(() => expect(names()).toEqual(expected));

test('names the heaviest user once and the weak one, with each signal in its own unit', async () => {
  await show(directoryOf({ rxBytes: 2e6 }, { rxBytes: 5e9, atLeast: true }, null));
  await expectNames(['Pixel', 'Bedroom TV', 'Tablet']);
  expect(screen.getAllByText(/Pixel/)).toHaveLength(1);
  expect(screen.getByText('Bedroom TV has weak Wi-Fi.')).toBeTruthy();
  const [pixel, tv, tablet] = rows();
  expect(pixel.getByText(/^70% · 2.4.GHz$/)).toBeTruthy();
  expect(pixel.getByText(/^at least 5.GB$/)).toBeTruthy();
  expect(tv.getByText(/^−81.dBm · 5.GHz$/)).toBeTruthy();
  expect(tablet.getByText('Last seen 3 hours ago')).toBeTruthy();
});

test('the period orders the whole list, with devices that are away', async () => {
  await show(directoryOf({ rxBytes: 3 }, { rxBytes: 2 }, { rxBytes: 1 }));
  fireEvent.press(await screen.findByText('This month'));
  await expectNames(['Tablet', 'Pixel', 'Bedroom TV']);
  expect(rows()[0].getByText(/^30.GB$/)).toBeTruthy();
});

test('keeps rows in place as traffic changes, until the customer sorts again', async () => {
  const update = await show(directoryOf({ rxBytes: 1 }, { rxBytes: 2 }, null));
  await expectNames(['Pixel', 'Bedroom TV', 'Tablet']);
  await update(directoryOf({ rxBytes: 9e9 }, { rxBytes: 2 }, null));
  await rows()[1].findByText(/^9.GB$/);
  expect(names()).toEqual(['Pixel', 'Bedroom TV', 'Tablet']);

  fireEvent.press(screen.getByLabelText('Sort by: Traffic'));
  fireEvent.press(await screen.findByText('Most used in the period first'));
  await expectNames(['Bedroom TV', 'Pixel', 'Tablet']);
});

test('says how long a bedtime holds on the line’s clocks, and finds devices by owner', async () => {
  const hold = { reason: 'schedule', personId: 'ann', until: '2026-03-05T06:00:00.000Z' };
  const addresses = [{ mac: mac(2), hold, blocked: true, seenAt: HOUSEHOLD.at, problem: null }];
  await show(directoryOf(), { household: { people: [{ ...ANN, hold }], addresses } });
  expect(await screen.findAllByText('Paused until 07:00')).toHaveLength(2);
  fireEvent.changeText(screen.getByLabelText('Search devices'), 'ann');
  await expectNames(['Pixel']);
  expect(screen.getByText('All 1')).toBeTruthy();
});

test('says before a pause what the modem cannot block', async () => {
  const devices = DEVICES.map((device) => ({ ...device, link: 'cable' }));
  await show(directoryOf(), { devices, household: { people: [ANN], wifiOnly: true } });
  fireEvent.press(await screen.findByText('Ann'));
  expect(await screen.findByText(/these stay online: Pixel\./)).toBeTruthy();
});

test('offers no pause with no ACS, and says why', async () => {
  await show(directoryOf(), { household: { people: [ANN], obstacle: 'unmanaged' } });
  fireEvent.press(await screen.findByText('Ann'));
  await screen.findByText(/this modem is not managed remotely/);
  expect(screen.queryByText(/^Pause (for|until)/)).toBeNull();
});

test('filters and searches', async () => {
  await show(directoryOf(null, null, null));
  await screen.findByText('This modem does not report traffic for each device.');
  fireEvent.press(screen.getByText('Weak 1'));
  expect(names()).toEqual(['Bedroom TV']);
  fireEvent.changeText(screen.getByLabelText('Search devices'), 'pix');
  fireEvent.press(await screen.findByText('Show all devices'));
  expect(names()).toHaveLength(3);
});

test('lists what the modem gives when names and traffic cannot be had', async () => {
  await show(null);
  await screen.findByText(/This comes straight from your modem/);
  expect(names()).toEqual(['Bedroom TV', 'Pixel', 'Tablet']);
});

test('says what to do when there are no devices', async () => {
  await show(directoryOf(), { devices: [] });
  expect(screen.getByText('No devices yet')).toBeTruthy();
});

test('claims nothing of a signal or of traffic that was not measured', async () => {
  const first = { rxBytes: 0, atLeast: true };
  await show(directoryOf(first, first), {
    devices: [{ ...DEVICES[0], rssiDbm: null }, DEVICES[1]],
  });
  await screen.findByText('Figures will come with the modem’s next reading.');
  expect(screen.getByText(/no signal reading for 1 device/)).toBeTruthy();
  expect(screen.queryByText(/at least 0|No traffic/)).toBeNull();
});
