import { floorPlanRoutes, lineRoutes, MINUTE } from '@modem/core';
import { adslHome } from '@modem/simulator';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync } from 'expo-location';
import { getIpAddressAsync } from 'expo-network';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { RoomTestSheet } from '@/components/floor-plan/RoomTestSheet';
import { queryClient } from '@/services/backend/query';
import { deviceOf, readingOf } from '../../../../packages/core/test/line/readings';
import { showLine, simulate, snapshotOf } from '../support/line';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const room = { id: 'kitchen', name: 'Kitchen', x: 0, y: 0, w: 4, h: 4 };
const plan = { rooms: [room], pins: [{ kind: 'modem', id: '', x: 2, y: 2 }], samples: [] };
const only = (system) => (Platform.OS === system ? describe : () => {});

const saved = jest.fn(() => plan);
const PHONE_IP = '192.168.1.20';

/** The backend's reading of this phone, taken `ageMs` ago. */
const seenAt = (rssiDbm, ageMs = 0) =>
  snapshotOf(readingOf({ devices: [deviceOf(1, { ip: PHONE_IP, rssiDbm })] }, Date.now() - ageMs));

function show({ home, snapshot = () => seenAt(null) }) {
  getIpAddressAsync.mockResolvedValue(PHONE_IP);
  const answers = [
    [lineRoutes.snapshot, snapshot],
    [floorPlanRoutes.saveReading, ({ body }) => saved(body)],
  ];
  showLine(<RoomTestSheet plan={plan} room={room} onClose={() => {}} />, { home, answers });
}

/** At home, on a modem that only the backend can read. */
async function measure(snapshot, beforeTap) {
  show({ home: simulate(adslHome(1)), snapshot });
  const button = () => screen.getByRole('button', { name: 'Measure' });
  await waitFor(() => expect(button()).toBeEnabled());
  await waitFor(() => expect(queryClient.getQueryData(['phone-address'])).toBe(PHONE_IP));
  // Nothing on the sheet shows that it has been drawn again with that address.
  await new Promise((resolve) => setTimeout(resolve, 200));
  beforeTap?.();
  fireEvent.press(button());
}

test('away from home nothing is measured', async () => {
  show({});
  expect(await screen.findByText(/Connect this phone to your home Wi-Fi/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Measure' })).toBeDisabled();
});

only('android')('on Android', () => {
  test.each([
    [-60, 'Good'],
    [-61, 'Fair'],
    [-75, 'Weak'],
  ])("the phone's own %d dBm is %s", async (rssiDbm, grade) => {
    WifiManager.getCurrentSignalStrength.mockResolvedValueOnce(rssiDbm);
    await measure();
    await screen.findByText(`${grade} · −${-rssiDbm} dBm`);
    const reading = { rssiDbm, source: 'phone', band: '5', correctionDb: -15 };
    expect(saved).toHaveBeenCalledWith(reading);
  });

  test('a refused location permission is explained, links to settings and stores nothing', async () => {
    getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await measure();
    await screen.findByText(/only to apps with the location permission/);
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();
    expect(WifiManager.getCurrentSignalStrength).not.toHaveBeenCalled();
    expect(saved).not.toHaveBeenCalled();
  });

  test('the -127 of a phone that has just lost its Wi-Fi is no reading', async () => {
    WifiManager.getCurrentSignalStrength.mockResolvedValueOnce(-127);
    await measure();
    await screen.findByText(/Connect this phone to your home Wi-Fi/);
    expect(saved).not.toHaveBeenCalled();
  });
});

only('ios')('on iOS, which has no RSSI call', () => {
  test("the modem's reading of this phone is used, and labelled", async () => {
    await measure(() => seenAt(-68));
    await screen.findByText(/This is the modem's reading of this phone/);
    expect(saved.mock.calls[0][0]).toMatchObject({ rssiDbm: -68, source: 'modem' });
    expect(WifiManager.getCurrentSignalStrength).not.toHaveBeenCalled();
    expect(getForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("the backend's reading counts only if it was made after the tap", async () => {
    const snapshot = jest.fn(() => seenAt(-40));
    await measure(snapshot, () =>
      snapshot.mockReturnValueOnce(seenAt(-40, MINUTE)).mockImplementation(() => seenAt(-80)),
    );
    expect(await screen.findByText('Weak · −80 dBm')).toBeTruthy();
  });

  test('where the modem has none either, it says so', async () => {
    await measure();
    await screen.findByText(/Neither this phone nor the modem/);
    expect(saved).not.toHaveBeenCalled();
  });
});
