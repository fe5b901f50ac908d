import { ssidSchema, wifiPasswordSchema, type WifiQrNetwork } from '@modem/core';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { allowLocation } from './location-permission';
import type { JoinOutcome } from './wifi-join-outcome';

export const canJoinWifi: boolean = true;

const ANDROID_10 = 29;

/** Android's network builder throws, past the library, on anything else. */
const isJoinable = ({ ssid, password, security }: WifiQrNetwork): boolean =>
  ssidSchema.safeParse(ssid).success &&
  (security === 'open' || wifiPasswordSchema.safeParse(password).success);

async function join({ ssid, security, hidden, ...network }: WifiQrNetwork): Promise<JoinOutcome> {
  const password = security === 'open' ? '' : network.password;
  if (Platform.OS === 'android') {
    // From Android 10 a direct connection serves this app alone, and has no Internet.
    const suggest = Number(Platform.Version) >= ANDROID_10;
    if (suggest && hidden) return 'unsupported';
    if (!(await allowLocation())) return 'declined';
    if (suggest) {
      await WifiManager.suggestWifiNetwork([{ ssid, password, isWpa3: security === 'WPA3' }]);
      return 'suggested';
    }
  }
  await WifiManager.connectToProtectedWifiSSID({
    ssid,
    password,
    isWEP: false,
    isHidden: !!hidden,
  });
  return 'joined';
}

/** Puts this phone on a network. Errors are not reported: they can quote the network's name. */
export async function joinWifi(network: WifiQrNetwork): Promise<JoinOutcome> {
  if (!isJoinable(network)) return 'unsupported';
  return join(network).catch(({ code }: { code?: string }) =>
    code === 'userDenied' ? 'declined' : 'failed',
  );
}
