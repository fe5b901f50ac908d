import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';
import pLimit from 'p-limit';
import { useSessionStore } from '@/stores/session.store';
import { loadCipher } from './cipher';
import { ACCOUNT_PREFIX, type Cipher } from './storage-format';

export { ACCOUNT_PREFIX };

/** Sealing takes its time, and calls must take effect in the order that they were made. */
const inTurn = pLimit(1);
let loaded: Cipher | undefined;

const withCipher = <T>(work: (cipher: Cipher) => Promise<T>): Promise<T> =>
  inTurn(async () => work((loaded ??= await loadCipher())));

/** The account's data on this phone, as JSON sealed with a key that the system keeps. */
export const accountStorage = {
  get: <T>(name: string): Promise<T | null> =>
    withCipher(async (cipher) => {
      const sealed = await AsyncStorage.getItem(ACCOUNT_PREFIX + name);
      if (sealed === null) return null;
      try {
        return JSON.parse(new TextDecoder().decode(await cipher.open(base64.decode(sealed)))) as T;
      } catch {
        // Storage restored from another phone's backup comes without its key.
        return null;
      }
    }),

  set(name: string, value: unknown): Promise<void> {
    const plain = new TextEncoder().encode(JSON.stringify(value));
    return withCipher(async (cipher) => {
      const sealed = base64.encode(await cipher.seal(plain));
      // Work that was under way at sign-out must not write the account's data back.
      if (useSessionStore.getState().account)
        await AsyncStorage.setItem(ACCOUNT_PREFIX + name, sealed);
    });
  },

  remove: (name: string): Promise<void> =>
    inTurn(() => AsyncStorage.removeItem(ACCOUNT_PREFIX + name)),

  wipe: (): Promise<void> =>
    inTurn(async () => {
      const names = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(names.filter((name) => name.startsWith(ACCOUNT_PREFIX)));
    }),
};
