import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { getRandomBytes } from 'expo-crypto';
import type { Cipher } from './storage-format';

const nonce = (length = 24) => getRandomBytes(length) as Uint8Array<ArrayBuffer>;

/** XChaCha20-Poly1305 in JavaScript, since the phone's engine has no WebCrypto. */
export function phoneCipher(key: Uint8Array): Cipher {
  const cipher = () => managedNonce(xchacha20poly1305, nonce)(key);
  return {
    seal: async (plain) => cipher().encrypt(plain),
    open: async (sealed) => cipher().decrypt(sealed),
  };
}
