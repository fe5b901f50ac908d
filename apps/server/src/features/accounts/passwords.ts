import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import pLimit from 'p-limit';

/** Stored with each hash. 2^15 rounds with p = 3 is one of OWASP's settings for scrypt. */
const DEFAULT_COST = 15;

/** Node has four threads for such work, and files need one too. */
const onAThread = pLimit(3);

const derive = (password: string, salt: string, cost: number): Promise<Buffer> =>
  onAThread(
    () =>
      new Promise<Buffer>((resolve, reject) => {
        const options = { N: 2 ** cost, r: 8, p: 3, maxmem: 2 ** 27 };
        scrypt(password.normalize(), salt, 32, options, (error, key) =>
          error ? reject(error) : resolve(key),
        );
      }),
  );

export async function hashPassword(password: string, cost = DEFAULT_COST): Promise<string> {
  const salt = randomBytes(16).toString('base64');
  const key = await derive(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('base64')].join('$');
}

/** Takes as long with no hash as with one, so that timing does not tell which usernames exist. */
export async function verifyPassword(password: string, hash: string | null): Promise<boolean> {
  const [, cost = DEFAULT_COST, salt = '', expected] = hash?.split('$') ?? [];
  const key = await derive(password, salt, Number(cost));
  return expected !== undefined && timingSafeEqual(key, Buffer.from(expected, 'base64'));
}
