import { constants, generateKeyPairSync, privateDecrypt, randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { rsaEncrypt, scramProof, stretch, toRsaKey } from '../../src/hilink/crypto';

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const modulus = Buffer.from(privateKey.export({ format: 'jwk' }).n, 'base64url').toString('hex');

const DECRYPTERS = {
  oaep: (block) => privateDecrypt({ key: privateKey, oaepHash: 'sha1' }, block),
  pkcs1(block) {
    const padded = privateDecrypt({ key: privateKey, padding: constants.RSA_NO_PADDING }, block);
    expect([...padded.subarray(0, 2)]).toEqual([0, 2]);
    return padded.subarray(padded.indexOf(0, 2) + 1);
  },
};

afterEach(() => vi.unstubAllGlobals());

test('the SCRAM proof is the one that jinxo13/HuaweiB525Router computes', () => {
  const nonce = 'ab'.repeat(32);
  const salted = stretch('pässword 1', Buffer.from('0f1e2d3c'.repeat(8), 'hex'), '1000');
  expect(scramProof(salted, nonce, `${nonce}ServerNonce0123`)).toBe(
    'cd56b136ee78decade00ca358664730f43c78c1f1df54046a26cf025dbaad3e6',
  );
});

test.each(['oaep', 'pkcs1'])('OpenSSL decrypts %s made without WebCrypto', (padding) => {
  vi.stubGlobal('crypto', undefined);
  const key = toRsaKey(modulus, '010001', padding === 'oaep');
  const zeros = (length) => new Uint8Array(length);
  const texts = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(texts, fc.constantFrom(randomBytes, zeros), (text, random) => {
      const blocks = rsaEncrypt(text, key, random).match(/.{1,512}/g);
      const base64 = blocks.map((hex) => DECRYPTERS[padding](Buffer.from(hex, 'hex'))).join('');
      expect(Buffer.from(base64, 'base64').toString()).toBe(text);
    }),
    { numRuns: 30 },
  );
});

test.each([
  ['', '010001'],
  ['ab'.repeat(16), '010001'],
  ['ab'.repeat(4096), '010001'],
  [modulus, 'f'.repeat(4096)],
])('a key that is missing, weak or huge is refused (%#)', (n, e) => {
  expect(() => toRsaKey(n, e, true)).toThrow('not a usable RSA key');
});
