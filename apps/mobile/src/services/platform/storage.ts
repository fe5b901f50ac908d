import { managedNonce } from '@noble/ciphers/utils.js';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';
import { getRandomBytes } from 'expo-crypto';
import { useSessionStore } from '@/stores/session.store';
import { readStorageKey, writeStorageKey } from './storage-key';

/** Everything under this prefix is the signed-in account's. The 1 is the format version. */
export const ACCOUNT_PREFIX = 'modem.1.account.';

async function loadKey(): Promise<Uint8Array> {
  const stored = await readStorageKey();
  if (stored) return base64.decode(stored);
  const fresh = getRandomBytes(32);
  await writeStorageKey(base64.encode(fresh));
  return fresh;
}

let key: Promise<Uint8Array> | undefined;

async function cipher() {
  key ??= loadKey().catch((error: unknown) => {
    key = undefined;
    throw error;
  });
  const nonce = (length = 24) => getRandomBytes(length) as Uint8Array<ArrayBuffer>;
  return managedNonce(xchacha20poly1305, nonce)(await key);
}

/** The account's data on this phone, as JSON sealed with a key from the system's keychain. */
export const accountStorage = {
  async get<T>(name: string): Promise<T | null> {
    const [sealer, sealed] = await Promise.all([
      cipher(),
      AsyncStorage.getItem(ACCOUNT_PREFIX + name),
    ]);
    if (sealed === null) return null;
    try {
      return JSON.parse(new TextDecoder().decode(sealer.decrypt(base64.decode(sealed)))) as T;
    } catch {
      // Storage restored from another phone's backup comes without its key.
      return null;
    }
  },

  async set(name: string, value: unknown): Promise<void> {
    const plain = new TextEncoder().encode(JSON.stringify(value));
    const sealed = base64.encode((await cipher()).encrypt(plain));
    // Work that was under way at sign-out must not write the account's data back.
    if (useSessionStore.getState().account)
      await AsyncStorage.setItem(ACCOUNT_PREFIX + name, sealed);
  },

  async remove(name: string): Promise<void> {
    // Waits as `set` does, so that writes and removals land in the order they were asked for.
    await cipher();
    await AsyncStorage.removeItem(ACCOUNT_PREFIX + name);
  },

  async wipe(): Promise<void> {
    const names = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(names.filter((name) => name.startsWith(ACCOUNT_PREFIX)));
  },
};
