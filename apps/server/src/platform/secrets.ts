import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export interface Secrets {
  /** Encrypts text for a database column. */
  seal(text: string): string;
  /** Throws if the value was sealed with another key, or altered. */
  open(sealed: string): string;
  /** A keyed hash of the text, good for one purpose only. */
  sign(purpose: string, text: string): string;
  /** A key for one purpose, which tells nothing of the master key. */
  deriveKey(purpose: string): Buffer;
}

export const randomToken = (): string => randomBytes(32).toString('base64url');

const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

export const isSameSecret = (first: string, second: string): boolean =>
  timingSafeEqual(digest(first), digest(second));

export function createSecrets(masterKey: string): Secrets {
  const deriveKey = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', masterKey, 'modem-manager', purpose, 32));
  const key = deriveKey('seal');

  return {
    deriveKey,
    sign: (purpose, text) =>
      createHmac('sha256', deriveKey(purpose)).update(text).digest('base64url'),
    seal(text) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', key, iv);
      const encrypted = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), encrypted]).toString('base64');
    },
    open(sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, IV_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAuthTag(bytes.subarray(IV_BYTES, IV_BYTES + TAG_BYTES));
      const text = decipher.update(bytes.subarray(IV_BYTES + TAG_BYTES));
      return Buffer.concat([text, decipher.final()]).toString();
    },
  };
}
