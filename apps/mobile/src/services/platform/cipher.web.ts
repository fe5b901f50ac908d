import { base64 } from '@scure/base';
import { get, update } from 'idb-keyval';
import { phoneCipher } from './phone-cipher';
import { ACCOUNT_PREFIX, KEY_NAME, type Cipher } from './storage-format';

const { crypto } = window;
const AES = 'AES-GCM';
const NONCE_BYTES = 12;

/** The browser keeps the key, and lets no script read it. */
async function loadKey(): Promise<CryptoKey> {
  const stored = await get<CryptoKey>(KEY_NAME);
  if (stored) return stored;
  const uses: KeyUsage[] = ['encrypt', 'decrypt'];
  let key = await crypto.subtle.generateKey({ name: AES, length: 256 }, false, uses);
  // Another tab may have made one meanwhile.
  await update<CryptoKey>(KEY_NAME, (first) => (key = first ?? key));
  return key;
}

const cipherWith = (key: CryptoKey): Cipher => ({
  async seal(plain) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const body = await crypto.subtle.encrypt({ name: AES, iv }, key, plain.slice());
    return Uint8Array.from([...iv, ...new Uint8Array(body)]);
  },
  async open(sealed) {
    const [iv, body] = [sealed.slice(0, NONCE_BYTES), sealed.slice(NONCE_BYTES)];
    return new Uint8Array(await crypto.subtle.decrypt({ name: AES, iv }, key, body));
  },
});

/** Release 0.1 kept its key beside the data. Stopped halfway, this can run again. */
async function sealAgain(oldKey: string, cipher: Cipher): Promise<void> {
  const old = phoneCipher(base64.decode(oldKey));
  const openOld = async (name: string) => old.open(base64.decode(localStorage.getItem(name) ?? ''));
  for (const name of Object.keys(localStorage).filter((each) => each.startsWith(ACCOUNT_PREFIX))) {
    // The offline cache is there too, and was never sealed.
    const plain = await openOld(name).catch(() => null);
    if (plain) localStorage.setItem(name, base64.encode(await cipher.seal(plain)));
  }
  localStorage.removeItem(KEY_NAME);
}

export async function loadCipher(): Promise<Cipher> {
  const cipher = cipherWith(await loadKey());
  const oldKey = localStorage.getItem(KEY_NAME);
  if (oldKey) await sealAgain(oldKey, cipher);
  return cipher;
}
