import { NO_DEVICE_LABEL, UNKNOWN_DEVICE } from '@modem/core';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { create } from 'zustand';
import DevicesScreen from '@/app/(tabs)/modem/devices';
import { useSnapshot } from '@/hooks/modem/useSnapshot';
import { useLineQuery } from '@/hooks/useLineQuery';
import { renderScreen } from '../support/render';

jest.mock('@/hooks/modem/useSnapshot');
jest.mock('@/hooks/useLineQuery');
jest.mock('@/hooks/session/useLine', () => ({ useLine: () => ({ id: 'line' }) }));
jest.mock('@tanstack/react-query', () => ({
  ...jest.requireActual('@tanstack/react-query'),
  useQuery: jest.fn(() => ({})),
}));
jest.mock('@/hooks/modem/useConnection', () => ({ useConnection: () => ({ mode: 'local' }) }));
jest.mock('@/hooks/devices/useThisPhone', () => ({
  useThisPhone: () => ({ mac: '00:00:00:00:00:02' }),
}));

jest.useFakeTimers();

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

function answer(...todays) {
  const devices = todays.map((today, index) => ({
    mac: mac(index + 1),
    aliases: [],
    label: NO_DEVICE_LABEL,
    lastSeenAt: new Date(Date.now() - 3 * 3600_000).toISOString(),
    today: today && { txBytes: 0, ...today },
    rate: null,
    bestLinkKbps: {},
    drops: 0,
  }));
  return { data: { devices, rooms: [] }, isSuccess: true, dataUpdatedAt: Date.now() };
}

async function show(directory, devices = DEVICES, findings = []) {
  const useDirectory = create(() => directory);
  useLineQuery.mockImplementation(() => useDirectory());
  const snapshot = { devices, repeaters: null, parts: {}, verdict: { findings } };
  useSnapshot.mockReturnValue({ snapshot, facts: null });
  renderScreen(<DevicesScreen />);
  await screen.findByText('Devices');
  return (next) => act(() => useDirectory.setState(next));
}

const rows = () => screen.getAllByTestId('device-row').map((row) => within(row));
const names = () =>
  rows().map((row) => row.getByText(/^(Bedroom TV|Pixel|Tablet)$/).props.children);

test('says who is heavy and who is weak, with each signal in its own unit', async () => {
  await show(answer({ rxBytes: 2e6 }, { rxBytes: 5e9, atLeast: true }, null));
  expect(
    screen.getByText('Pixel has used the most today. Bedroom TV has weak Wi-Fi.'),
  ).toBeTruthy();
  const [pixel, tv, tablet] = rows();
  expect(pixel.getByText(/^70% · 2.4.GHz$/)).toBeTruthy();
  expect(pixel.getByText(/^Today at least 5.GB$/)).toBeTruthy();
  expect(pixel.getByText('This phone')).toBeTruthy();
  expect(tv.getByText(/^−81.dBm · 5.GHz$/)).toBeTruthy();
  expect(tablet.getByText('Last seen 3 hours ago')).toBeTruthy();
});

test('on a full line, leads with who fills it and ranks by now', async () => {
  const full = { code: 'device-saturating', subject: { id: mac(1) } };
  await show(answer({ rxBytes: 2e6 }, { rxBytes: 5e9 }, null), DEVICES, [full]);
  expect(screen.getByText(/^Bedroom TV is filling the line\./)).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Now', checked: true })).toBeTruthy();
});

test('keeps rows in place as traffic changes, until the customer sorts again', async () => {
  const update = await show(answer({ rxBytes: 1 }, { rxBytes: 2 }, null));
  update(answer({ rxBytes: 9e9 }, { rxBytes: 2 }, null));
  expect(rows()[1].getByText(/^Today 9.GB$/)).toBeTruthy();
  expect(names()).toEqual(['Pixel', 'Bedroom TV', 'Tablet']);

  fireEvent.press(screen.getByLabelText('Sort by: Traffic'));
  fireEvent.press(screen.getByText('Most used today first'));
  expect(names()).toEqual(['Bedroom TV', 'Pixel', 'Tablet']);
});

test('filters and searches', async () => {
  await show(answer(null, null, null));
  expect(screen.getByText('This modem does not report traffic for each device.')).toBeTruthy();
  fireEvent.press(screen.getByText('Weak 1'));
  expect(names()).toEqual(['Bedroom TV']);
  fireEvent.changeText(screen.getByLabelText('Search devices'), 'pix');
  fireEvent.press(await screen.findByText('Show all devices'));
  expect(names()).toHaveLength(3);
});

test('lists what the modem gives when the backend is away', async () => {
  await show({ isError: true, dataUpdatedAt: 0 });
  expect(screen.getByText(/This comes straight from your modem/)).toBeTruthy();
  expect(names()).toEqual(['Bedroom TV', 'Pixel', 'Tablet']);
});

test('says what to do when there are no devices', async () => {
  await show(answer(), []);
  expect(screen.getByText('No devices yet')).toBeTruthy();
});

test('claims nothing of a signal or of traffic that was not measured', async () => {
  const first = { rxBytes: 0, atLeast: true };
  await show(answer(first, first), [{ ...DEVICES[0], rssiDbm: null }, DEVICES[1]]);
  expect(screen.getByText(/no signal reading for 1 device/)).toBeTruthy();
  expect(screen.queryByText(/at least 0|No traffic/)).toBeNull();
});
