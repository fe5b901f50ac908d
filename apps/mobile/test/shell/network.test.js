import * as Network from 'expo-network';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { hasLan, overInternet, overLan, phoneBssid } from '@/services/platform/network';

const android = Platform.OS === 'android';
let bound = false;
const boundDuring = async () => {
  const atStart = bound;
  await new Promise((resolve) => setTimeout(resolve, 5));
  return [atStart, bound];
};

beforeEach(() => {
  // The Wi-Fi has no Internet, so the system prefers mobile data.
  Network.getNetworkStateAsync.mockResolvedValue({ type: 'CELLULAR', isConnected: true });
  WifiManager.forceWifiUsageWithOptions.mockImplementation(async (on) => void (bound = on));
});

test('with the line down, modem calls go over Wi-Fi and backend calls do not', async () => {
  const sides = [overLan, overInternet, overLan, overLan, overInternet];
  const seen = await Promise.all(sides.map((over) => over(boundDuring)));
  expect(seen).toEqual(sides.map((over) => Array(2).fill(android && over === overLan)));
  expect(bound).toBe(false);
});

test('a call that fails releases the binding', async () => {
  await expect(overLan(() => Promise.reject(new Error('no answer')))).rejects.toThrow();
  expect(await overInternet(boundDuring)).toEqual([false, false]);
});

test('the placeholder that Android gives without the location permission is no BSSID', async () => {
  expect(await phoneBssid()).toBeNull();
  WifiManager.getBSSID.mockResolvedValueOnce('AA:BB:CC:00:00:01');
  expect(await phoneBssid()).toBe(android ? 'aa:bb:cc:00:00:01' : null);
});

test('Android sends no probe over mobile data', async () => {
  WifiManager.connectionStatus.mockResolvedValueOnce(false);
  expect(await hasLan()).toBe(!android);
});
