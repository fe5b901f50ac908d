import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import ScanScreen from '@/app/(tabs)/more/scan';
import { joinWifi } from '@/services/platform/wifi-join';
import { renderScreen } from '../support/render';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));

const android = Platform.OS === 'android';
const network = { ssid: 'Casa', password: 'long enough', security: 'WPA2' };
const systemJoin = android
  ? WifiManager.suggestWifiNetwork
  : WifiManager.connectToProtectedWifiSSID;
const scan = (data) => fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data });

beforeEach(() => {
  if (android) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
});

test('passes over other codes, then hands the scanned network to the system', async () => {
  renderScreen(<ScanScreen />);
  await screen.findByTestId('camera');
  scan('https://operator.example');
  expect(screen.getByText('That is not a Wi-Fi code')).toBeOnTheScreen();
  scan('WIFI:T:SAE;S: Casa\\;1 ;P:long enough;;');
  fireEvent.press(screen.getByRole('button', { name: 'Join this network' }));

  await screen.findByText(android ? /Android now knows/ : /has joined/);
  const login = { ssid: ' Casa;1 ', password: 'long enough' };
  expect(systemJoin).toHaveBeenCalledWith(
    android ? [{ ...login, isWpa3: true }] : { ...login, isWEP: false, isHidden: false },
  );
});

test('a protected network whose code has no password asks for it', async () => {
  renderScreen(<ScanScreen />);
  await screen.findByTestId('camera');
  scan('WIFI:T:WPA;S:Casa;;');
  expect(screen.getByText('Protected by a password')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Join this network' })).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Password'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Join this network' }));
  await screen.findByText(android ? /Android now knows/ : /has joined/);
  expect(systemJoin.mock.calls.flat(2)).toMatchObject([{ password: 'long enough' }]);
});

test('a camera that is blocked leads to the settings', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  renderScreen(<ScanScreen />);
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});

test('a refusal is told from a failure', async () => {
  if (android) getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  else systemJoin.mockRejectedValueOnce({ code: 'userDenied' });
  expect(await joinWifi(network)).toBe('declined');
  systemJoin.mockRejectedValueOnce({ code: 'unableToConnect' });
  expect(await joinWifi(network)).toBe('failed');
});

test('a password that the system would throw on never reaches it', async () => {
  expect(await joinWifi({ ...network, password: 'perché no, però' })).toBe('unsupported');
  expect(systemJoin).not.toHaveBeenCalled();
});
