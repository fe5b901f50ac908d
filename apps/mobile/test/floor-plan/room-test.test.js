import { UNKNOWN_DEVICE } from '@modem/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { RoomTestSheet } from '@/components/floor-plan/RoomTestSheet';
import { api } from '@/services/backend/api';
import { lanDriver } from '@/services/line/lan-link';
import { useModeStore } from '@/stores/mode.store';
import { renderScreen } from '../support/render';

const mockSave = jest.fn();
const mockLine = { id: 'line', managed: true };
const mockPhone = { ...UNKNOWN_DEVICE, mac: '02:00:00:00:00:01', active: true, band: '5' };
jest.mock('@/services/backend/api');
jest.mock('@/services/line/lan-link');
jest.mock('@/hooks/session/useLine', () => ({ useLine: () => mockLine }));
jest.mock('@/hooks/devices/useThisPhone', () => ({ useThisPhone: () => mockPhone }));
jest.mock('@/hooks/modem/useSnapshot', () => ({ useSnapshot: () => ({}) }));
jest.mock('@/hooks/floor-plan/useFloorPlan', () => ({
  usePlanChanges: () => ({ saveReading: mockSave, wordError: String }),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const room = { id: 'kitchen', name: 'Kitchen', x: 0, y: 0, w: 4, h: 4 };
const plan = { rooms: [room], pins: [{ kind: 'modem', id: '', x: 2, y: 2 }], samples: [] };
const only = (system) => (Platform.OS === system ? describe : () => {});

async function measure({ lanRssi = null, lan = 'local' } = {}) {
  useModeStore.setState({ backend: 'up', lan: { status: lan, capabilities: [] } });
  lanDriver.mockReturnValue({
    read: async () => ({ devices: [{ ...mockPhone, rssiDbm: lanRssi }] }),
  });
  const kept = { gcTime: Infinity };
  const client = new QueryClient({ defaultOptions: { queries: kept, mutations: kept } });
  renderScreen(
    <QueryClientProvider client={client}>
      <RoomTestSheet plan={plan} room={room} onClose={() => {}} />
    </QueryClientProvider>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Measure' }));
}

test('away from home nothing is measured', async () => {
  await measure({ lan: 'away', lanRssi: -50 });
  expect(screen.getByText(/Connect this phone to your home Wi-Fi/)).toBeTruthy();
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
    expect(mockSave).toHaveBeenCalledWith(room, reading);
  });

  test('a refused location permission is explained, links to settings and stores nothing', async () => {
    getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await measure();
    await screen.findByText(/only to apps with the location permission/);
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();
    expect(WifiManager.getCurrentSignalStrength).not.toHaveBeenCalled();
    expect(mockSave).not.toHaveBeenCalled();
  });

  test('the -127 of a phone that has just lost its Wi-Fi is no reading', async () => {
    WifiManager.getCurrentSignalStrength.mockResolvedValueOnce(-127);
    await measure();
    await screen.findByText(/Connect this phone to your home Wi-Fi/);
    expect(mockSave).not.toHaveBeenCalled();
  });
});

only('ios')('on iOS, which has no RSSI call', () => {
  const snapshot = (observedAt, rssiDbm) => ({
    devices: [{ ...mockPhone, rssiDbm }],
    parts: { devices: { observedAt } },
  });

  test("the modem's reading of this phone is used, and labelled", async () => {
    await measure({ lanRssi: -68 });
    await screen.findByText(/This is the modem's reading of this phone/);
    expect(mockSave.mock.calls[0][1]).toMatchObject({ rssiDbm: -68, source: 'modem' });
    expect(WifiManager.getCurrentSignalStrength).not.toHaveBeenCalled();
    expect(getForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test("the backend's reading counts only if it was made after the tap", async () => {
    const answers = [snapshot('then', -40), snapshot('then', -40), snapshot('now', -80)];
    api.mockImplementation(async () => answers.shift());
    await measure();
    expect(await screen.findByText('Weak · −80 dBm')).toBeTruthy();
  });

  test('where the modem has none either, it says so', async () => {
    const answers = [snapshot('then', null), snapshot('now', null)];
    api.mockImplementation(async () => answers.shift());
    await measure();
    await screen.findByText(/Neither this phone nor the modem/);
    expect(mockSave).not.toHaveBeenCalled();
  });
});
