import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { obtainPermission } from './permission';

/** Android keeps the Wi-Fi's signal and its list of networks behind this. No position is read. */
export async function allowLocation(): Promise<boolean> {
  const { granted } = await obtainPermission(
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync,
  );
  return granted;
}
