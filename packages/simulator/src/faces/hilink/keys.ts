// The modem's side of RSA, on Node's own crypto so that it shares no code with the driver.
import {
  constants,
  createCipheriv,
  createHmac,
  generateKeyPairSync,
  pbkdf2Sync,
  privateDecrypt,
  type KeyObject,
} from 'node:crypto';
import { FAULT, Refusal } from './messages';
import type { HilinkOptions } from './options';

export const ITERATIONS = 100;
const BLOCK_HEX = /[\da-f]{512}/gi;

let sharedKey: KeyObject | undefined;
const privateKey = (): KeyObject =>
  (sharedKey ??= generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey);

export function publicKey(): { encpubkeyn: string; encpubkeye: string } {
  const { n = '', e = '' } = privateKey().export({ format: 'jwk' });
  const hex = (number: string): string => Buffer.from(number, 'base64url').toString('hex');
  return { encpubkeyn: hex(n), encpubkeye: hex(e) };
}

function decryptBlock(block: Buffer, padding: HilinkOptions['padding']): Buffer {
  const key = privateKey();
  if (padding === 'oaep') return privateDecrypt({ key, oaepHash: 'sha1' }, block);
  // Node no longer removes PKCS#1 v1.5 padding itself.
  const padded = privateDecrypt({ key, padding: constants.RSA_NO_PADDING }, block);
  const end = padded.indexOf(0, 2);
  if (padded[0] !== 0 || padded[1] !== 2 || end < 10) throw new RangeError('bad padding');
  return padded.subarray(end + 1);
}

export function rsaDecrypt(hex: string, padding: HilinkOptions['padding']): string {
  const blocks = hex.match(BLOCK_HEX) ?? [];
  if (blocks.length === 0 || blocks.join('') !== hex) throw new Refusal(FAULT.badValue);
  try {
    const parts = blocks.map((block) => decryptBlock(Buffer.from(block, 'hex'), padding));
    return Buffer.from(Buffer.concat(parts).toString(), 'base64').toString();
  } catch {
    throw new Refusal(FAULT.badValue);
  }
}

/** Encrypts a reply under the caller's 64-digit secret and salt, as `user/pwd` does. */
export function seal(xml: string, secretAndSalt: string): object {
  const salt = Buffer.from(secretAndSalt.slice(64), 'hex');
  const key = pbkdf2Sync(secretAndSalt.slice(0, 64), salt, ITERATIONS, 32, 'sha256');
  const iv = Buffer.concat([key.subarray(16, 24)], 16);
  const cipher = createCipheriv('aes-128-cbc', key.subarray(0, 16), iv);
  const sealed = Buffer.concat([cipher.update(xml), cipher.final()]);
  const hash = createHmac('sha256', key.subarray(24)).update(sealed).digest('hex');
  return { pwd: sealed.toString('hex'), hash, iter: ITERATIONS };
}
