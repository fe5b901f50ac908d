// The client side of LibreSpeed's endpoints. It refuses whatever would make a line look faster.
import { TestError } from './errors';
import { MAX_UPLOAD_BYTES, type SpeedTransport } from './speed-engine';
import {
  FRESH_AND_ANONYMOUS,
  readChunks,
  withQuery,
  type TestFetch,
  type TestResponse,
} from './web-client';

/** A phone's `fetch` cannot slow the sender, so this bounds what can pile up for each stream. */
const DOWNLOAD_MEBIBYTES = 16;
/** The most that Web Crypto fills in one call. */
const RANDOM_BLOCK_BYTES = 65_536;
const SAMPLE_BYTES = 2048;
/** A random sample holds nearly all 256 values. Zeros hold one, and a web page under 100. */
const MIN_DISTINCT_BYTES = 200;
/** Costs a browser no preflight, and stops iOS from calling the body a form that PHP would parse. */
const UPLOAD_HEADERS = { 'content-type': 'text/plain' };

export interface LibreSpeedOptions<Body> {
  /** The folder that holds `garbage.php` and `empty.php`. */
  url: string;
  fetch: TestFetch<Body>;
  /** This many random bytes, in the form that this `fetch` sends best. */
  uploadBody(bytes: number): Body;
}

export const speedDownloadUrl = (folder: string, mebibytes: number): string =>
  withQuery(`${folder}/garbage.php`, { ckSize: mebibytes });

export const speedUploadUrl = (folder: string): string => `${folder}/empty.php`;

function checkHeaders({ status, headers }: TestResponse): void {
  if (status === 429 || status === 503) throw new TestError('busy');
  if (status < 200 || status > 299) throw new TestError('refused');
  const cached = Number(headers.get('age')) > 0 || /\bhit\b/i.test(headers.get('x-cache') ?? '');
  if (cached) throw new TestError('altered');
}

/** Phones unpack a body and hide that they did, so its first bytes must prove incompressible. */
async function readRandom(response: TestResponse, onBytes: (count: number) => void): Promise<void> {
  const encoding = response.headers.get('content-encoding') ?? 'identity';
  if (encoding !== 'identity') throw new TestError('altered');
  const seen = new Set<number>();
  let received = 0;
  await readChunks(response, (chunk) => {
    if (received >= SAMPLE_BYTES) return onBytes(chunk.length);
    for (const byte of chunk.subarray(0, SAMPLE_BYTES - received)) seen.add(byte);
    received += chunk.length;
    if (received < SAMPLE_BYTES) return;
    if (seen.size < MIN_DISTINCT_BYTES) throw new TestError('altered');
    onBytes(received);
  });
  if (received < SAMPLE_BYTES) throw new TestError('altered');
}

/** A page in place of the empty answer comes from something else, such as a captive portal. */
const readNothing = (response: TestResponse): Promise<void> =>
  readChunks(response, (chunk) => {
    if (chunk.length > 0) throw new TestError('altered');
  });

/** One buffer for every upload of a test, filled only as far as the line's speed calls for. */
export function randomUploadBytes(
  fillRandom: (block: Uint8Array<ArrayBuffer>) => unknown,
): (length: number) => Uint8Array<ArrayBuffer> {
  const buffer = new Uint8Array(MAX_UPLOAD_BYTES);
  let filled = 0;
  return (length) => {
    for (; filled < length; filled += RANDOM_BLOCK_BYTES) {
      fillRandom(buffer.subarray(filled, filled + RANDOM_BLOCK_BYTES));
    }
    return buffer.subarray(0, length);
  };
}

export function libreSpeedTransport<Body>({
  url,
  fetch,
  uploadBody,
}: LibreSpeedOptions<Body>): SpeedTransport {
  async function exchange(
    address: string,
    init: Pick<Parameters<TestFetch<Body>>[1], 'method' | 'headers' | 'body' | 'signal'>,
    read: (response: TestResponse) => Promise<void>,
  ): Promise<void> {
    try {
      // No cache has seen this address. A redirect would turn an upload into an empty GET.
      const unique = withQuery(address, { cors: 'true', r: Math.random() });
      const response = await fetch(unique, { ...FRESH_AND_ANONYMOUS, redirect: 'manual', ...init });
      checkHeaders(response);
      await read(response);
    } catch (error) {
      throw error instanceof TestError ? error : new TestError('no-answer');
    }
  }

  return {
    ping: (signal) => exchange(speedUploadUrl(url), { signal }, readNothing),
    download: (onBytes, signal) =>
      exchange(speedDownloadUrl(url, DOWNLOAD_MEBIBYTES), { signal }, (response) =>
        readRandom(response, onBytes),
      ),
    upload: (bytes, signal) =>
      exchange(
        speedUploadUrl(url),
        { method: 'POST', headers: UPLOAD_HEADERS, body: uploadBody(bytes), signal },
        readNothing,
      ),
  };
}
