import { bandOfFrequency, roomReadingSchema, type RoomReading } from '@modem/core';
import { Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import { allowLocation } from './location-permission';

type PhoneSignal = Omit<RoomReading, 'correctionDb'> | 'no-permission' | 'not-at-home';

/** What this phone receives. Null on iOS, which tells no app. The network's name is never read. */
export async function readPhoneSignal(): Promise<PhoneSignal | null> {
  if (Platform.OS !== 'android') return null;
  if (!(await allowLocation())) return 'no-permission';
  const rssiDbm = await WifiManager.getCurrentSignalStrength();
  // Android gives -127 when it is on no Wi-Fi.
  if (!roomReadingSchema.shape.rssiDbm.safeParse(rssiDbm).success) return 'not-at-home';
  return { rssiDbm, source: 'phone', band: bandOfFrequency(await WifiManager.getFrequency()) };
}
