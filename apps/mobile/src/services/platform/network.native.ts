import { normaliseMac, systemClock } from '@modem/core';
import type { CreateAxiosDefaults } from 'axios';
import * as Network from 'expo-network';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { createTurnGate } from '@/utils/turn-gate';

const android = Platform.OS === 'android';
/** A binding catches only sockets opened while it lasts, so a call needs it only to start. */
const BINDING_HOLD_MS = 750;
const BINDING_WAIT_MS = 2000;
const HIDDEN_BSSID = '02:00:00:00:00:00';

/** The drivers send their own cookies, which the system's cookie jar would double. */
export const LAN_HTTP: CreateAxiosDefaults = { withCredentials: false };

let wantBinding = false;
const release = () => WifiManager.forceWifiUsageWithOptions(false, { noInternet: true });

async function switchBinding(side: 'lan' | 'backend'): Promise<void> {
  wantBinding = side === 'lan';
  if (!wantBinding) return release();
  // The request stays pending while there is no Wi-Fi, and must not capture later backend calls.
  const bound = WifiManager.forceWifiUsageWithOptions(true, { noInternet: true }).then(() =>
    wantBinding ? undefined : release(),
  );
  await Promise.race([bound, systemClock.sleep(BINDING_WAIT_MS)]);
}

const gate = createTurnGate<'lan' | 'backend'>('backend', switchBinding, BINDING_HOLD_MS);

/** Android sends LAN calls over mobile data while the Wi-Fi has no Internet, unless bound. */
export async function overLan<T>(call: () => Promise<T>): Promise<T> {
  if (!android) return call();
  const { type } = await Network.getNetworkStateAsync();
  return type === Network.NetworkStateType.WIFI ? call() : gate('lan', call);
}

export const overInternet = <T>(call: () => Promise<T>): Promise<T> =>
  android ? gate('backend', call) : call();

/** Whether a LAN probe can be made: a phone on mobile data must not send one to its carrier. */
export async function hasLan(): Promise<boolean> {
  // iOS gives no sign of its permission, and may call a Wi-Fi with no Internet cellular.
  if (!android) return true;
  const { type } = await Network.getNetworkStateAsync();
  return type === Network.NetworkStateType.ETHERNET || WifiManager.connectionStatus();
}

/** Android tells it only with the location permission; the library has no call for it on iOS. */
export async function phoneBssid(): Promise<string | null> {
  if (!android) return null;
  const bssid = normaliseMac(await WifiManager.getBSSID().catch(() => null));
  return bssid === HIDDEN_BSSID ? null : bssid;
}

/** The phone's own address on the LAN. */
export async function phoneAddress(): Promise<string | null> {
  const address = await Network.getIpAddressAsync().catch(() => null);
  return address === '0.0.0.0' ? null : address;
}
