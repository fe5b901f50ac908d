import { ModemError } from '@modem/core';
import { hmac } from '@noble/hashes/hmac.js';
import { sha1 } from '@noble/hashes/legacy.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { I2OSP, OS2IP, pow } from 'micro-rsa-dsa-dh/utils.js';
import { toNumber, toText } from '../shared/values';

export type RandomBytes = (length: number) => Uint8Array;

/** Modems ask for 100 or 1000. Far more would freeze the phone. */
const MAX_ITERATIONS = 20_000;

const xor = (a: Uint8Array, b: Uint8Array): Uint8Array => a.map((byte, at) => byte ^ b[at]!);

export const toBase64 = (text: string): string => base64.encode(utf8ToBytes(text));

/** Bytes that the modem sent as hex. */
export function hexField(value: unknown, what: string): Uint8Array {
  try {
    return hexToBytes(toText(value) ?? '?');
  } catch {
    throw new ModemError('malformed', `the modem's ${what} is not hexadecimal`);
  }
}

/** The password as `password_type` 4 sends it. */
export function hashedPassword(username: string, password: string, token: string): string {
  const digest = (text: string): string => toBase64(bytesToHex(sha256(utf8ToBytes(text))));
  return digest(username + digest(password) + token);
}

export function stretch(secret: string, salt: Uint8Array, iterations: unknown): Uint8Array {
  const count = toNumber(iterations) ?? 0;
  if (!Number.isInteger(count) || count < 1 || count > MAX_ITERATIONS) {
    throw new ModemError('malformed', `the modem's iteration count is not 1 to ${MAX_ITERATIONS}`);
  }
  return pbkdf2(sha256, utf8ToBytes(secret), salt, { c: count, dkLen: 32 });
}

/** Huawei's SCRAM swaps the key and the message of each HMAC, so no stock library fits. */
export function scramProof(salted: Uint8Array, firstNonce: string, serverNonce: string): string {
  const key = hmac(sha256, utf8ToBytes('Client Key'), salted);
  const nonces = utf8ToBytes(`${firstNonce},${serverNonce},${serverNonce}`);
  return bytesToHex(xor(key, hmac(sha256, nonces, sha256(key))));
}

export interface RsaKey {
  modulus: Uint8Array;
  exponent: bigint;
  oaep: boolean;
}

export function toRsaKey(modulusHex: unknown, exponentHex: unknown, oaep: boolean): RsaKey {
  const [n = '', e = ''] = [modulusHex, exponentHex].map((hex) => toText(hex)?.replace(/^0+/, ''));
  if (!/^([\da-f]{2}){128,512}$/i.test(n) || !/^[\da-f]{1,8}$/i.test(e)) {
    throw new ModemError('malformed', "the modem's public key is not a usable RSA key");
  }
  return { modulus: hexToBytes(n), exponent: BigInt(`0x${e}`), oaep };
}

// The paddings of RFC 8017 are spelled out because the RSA library's own draw their randomness
// from WebCrypto, which the phone lacks.
function mgf1(seed: Uint8Array, length: number): Uint8Array {
  const blocks = Array.from({ length: Math.ceil(length / sha1.outputLen) }, (_, counter) =>
    sha1(concatBytes(seed, I2OSP(BigInt(counter), 4))),
  );
  return concatBytes(...blocks);
}

function padOaep(message: Uint8Array, size: number, random: RandomBytes): Uint8Array {
  const block = new Uint8Array(size - sha1.outputLen - 1);
  block.set(sha1(new Uint8Array()));
  block.set([1, ...message], block.length - message.length - 1);
  const seed = random(sha1.outputLen);
  const masked = xor(block, mgf1(seed, block.length));
  return concatBytes(xor(seed, mgf1(masked, seed.length)), masked);
}

function padPkcs1(message: Uint8Array, size: number, random: RandomBytes): Uint8Array {
  const filler = random(size - message.length - 3).map((byte) => byte || 1);
  return Uint8Array.of(2, ...filler, 0, ...message);
}

/** Text as the modem wants secrets: base64, cut into blocks, each encrypted and written in hex. */
export function rsaEncrypt(text: string, key: RsaKey, random: RandomBytes): string {
  const size = key.modulus.length;
  const [pad, room] = key.oaep ? [padOaep, size - 2 * sha1.outputLen - 2] : [padPkcs1, size - 11];
  const message = utf8ToBytes(toBase64(text));
  let hex = '';
  for (let at = 0; at < message.length; at += room) {
    const padded = OS2IP(pad(message.subarray(at, at + room), size, random));
    hex += bytesToHex(I2OSP(pow(padded, key.exponent, OS2IP(key.modulus)), size));
  }
  return hex;
}
