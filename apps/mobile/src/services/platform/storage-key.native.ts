import * as SecureStore from 'expo-secure-store';

const NAME = 'modem.storage-key';
// Background work reads the session while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readStorageKey = (): Promise<string | null> => SecureStore.getItemAsync(NAME, OPTIONS);
export const writeStorageKey = (key: string): Promise<void> =>
  SecureStore.setItemAsync(NAME, key, OPTIONS);
