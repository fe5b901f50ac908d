import { base64 } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { phoneCipher } from './phone-cipher';
import { KEY_NAME, type Cipher } from './storage-format';

// Background work reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Its key is in the system's keychain. */
export async function loadCipher(): Promise<Cipher> {
  const stored = await SecureStore.getItemAsync(KEY_NAME, OPTIONS);
  if (stored) return phoneCipher(base64.decode(stored));
  const fresh = getRandomBytes(32);
  await SecureStore.setItemAsync(KEY_NAME, base64.encode(fresh), OPTIONS);
  return phoneCipher(fresh);
}
